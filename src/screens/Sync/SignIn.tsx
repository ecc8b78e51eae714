import {PasswordField} from '../../components/accounts/CredentialFields';
import {Banner} from '../../components/detail/Banner';
import {Form} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {signInAgain} from '../../services/accounts/server';

export default function SignIn() {
    return (
        <Form
            title={t('accounts.signIn')}
            saveLabel={t('accounts.signIn')}
            submitOnEnter
            draftKey={null}
            load={() => ({password: ''})}
            save={signInAgain}>
            <Banner>{t('sync.signInAgainHint')}</Banner>
            <Section>
                <PasswordField />
            </Section>
        </Form>
    );
}
