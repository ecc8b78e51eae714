import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {Banner} from '../../components/detail/Banner';
import {Form} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {signInAgain} from '../../services/accounts/server';

export default function SignIn() {
    const {email} = useSession().user;
    return (
        <Form
            title={t('accounts.signIn')}
            saveLabel={t('accounts.signIn')}
            submitOnEnter
            draftKey={null}
            load={() => ({email, password: ''})}
            save={signInAgain}>
            <Banner>{t('sync.signInAgainHint')}</Banner>
            <Section>
                <EmailField />
                <PasswordField />
            </Section>
        </Form>
    );
}
