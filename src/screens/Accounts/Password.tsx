import {PasswordField} from '../../components/accounts/CredentialFields';
import {Banner} from '../../components/detail/Banner';
import {Section} from '../../components/detail/Section';
import {Form} from '../../components/form';
import {notify} from '../../components/overlays/feedback';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {changePassword} from '../../services/accounts/credentials';

export default function Password() {
    const {back} = useNavigator();
    const {syncEnabled} = useSession().organization;
    return (
        <Form
            title={t('accounts.changePassword')}
            submitOnEnter
            draftKey={null}
            load={() => ({password: '', newPassword: ''})}
            save={changePassword}
            onSaved={() => {
                back();
                notify(t('accounts.passwordChanged'));
            }}>
            {syncEnabled && <Banner>{t('accounts.changePasswordHint')}</Banner>}
            <Section>
                <PasswordField label={t('accounts.currentPassword')} />
                <PasswordField isNew name="newPassword" label={t('accounts.newPassword')} />
            </Section>
        </Form>
    );
}
