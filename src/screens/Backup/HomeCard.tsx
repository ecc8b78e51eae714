import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {useNavigator} from '../../navigation/context';
import {BackupAge} from './BackupAge';

export default function HomeCard() {
    const {organization, isDemo} = useSession();
    const {go} = useNavigator();
    return organization.syncEnabled || isDemo ? null : (
        <Section rows>
            <BackupAge onPress={() => go('Backup/Maintenance')} />
        </Section>
    );
}
