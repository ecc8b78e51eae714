import {AddressField} from '../../components/accounts/AddressField';
import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {ActionButton} from '../../components/controls/Buttons';
import {Form} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {suggestedAddress} from '../../services/accounts/server';
import {signIn} from '../../services/accounts/signIn';
import {Joining} from './Joining';

export default function SignIn() {
    const {go} = useNavigator();
    return (
        <Form
            title={t('accounts.signIn')}
            saveLabel={t('accounts.signIn')}
            submitOnEnter
            draftKey={null}
            load={async () => ({email: '', password: '', address: await suggestedAddress()})}
            save={signIn}
            onSaved={() => {}}>
            <Section>
                <AddressField />
                <EmailField />
                <PasswordField />
                <ActionButton mode="text" label={t('accounts.forgotPassword')} onPress={() => go('Accounts/Reset')} />
            </Section>
            <Joining />
        </Form>
    );
}
