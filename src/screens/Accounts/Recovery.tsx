import {PasswordField} from '../../components/accounts/CredentialFields';
import {RecoveryCode} from '../../components/accounts/RecoveryCode';
import {Banner} from '../../components/detail/Banner';
import {Section} from '../../components/detail/Section';
import {Form} from '../../components/form';
import {refreshReads, useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {readOwnRecovery, renewRecoveryCode} from '../../services/accounts/credentials';

export default function Recovery() {
    const {back} = useNavigator();
    const own = useRead(readOwnRecovery).data;
    const onKept = () => {
        back();
        return refreshReads();
    };
    return own?.recoveryCode ? (
        <RecoveryCode {...own} onKept={onKept} />
    ) : (
        <Form
            title={t('accounts.recoveryCode')}
            saveLabel={t('accounts.newRecoveryCode')}
            submitOnEnter
            draftKey={null}
            load={() => ({password: ''})}
            save={renewRecoveryCode}
            onSaved={refreshReads}>
            <Banner>{t('accounts.newRecoveryHint')}</Banner>
            <Section>
                <PasswordField label={t('sync.yourPassword')} />
            </Section>
        </Form>
    );
}
