import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {readOwnRecovery} from '../../services/accounts/credentials';

/** Shown to an administrator until she has a recovery code on paper. */
export default function HomeCard() {
    const {go} = useNavigator();
    const own = useRead(readOwnRecovery).data;
    return !own || (own.account.recovery && !own.recoveryCode) ? null : (
        <Section rows>
            <Row
                icon="key-outline"
                tone="warning"
                title={t(own.recoveryCode ? 'accounts.recoveryUnwritten' : 'accounts.recoveryMissing')}
                subtitle={t('accounts.recoveryUse')}
                onPress={() => go('Accounts/Recovery')}
            />
        </Section>
    );
}
