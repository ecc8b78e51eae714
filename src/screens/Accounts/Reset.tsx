import {useState} from 'react';
import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {RecoveryCode} from '../../components/accounts/RecoveryCode';
import {Banner} from '../../components/Banner';
import {attempt} from '../../components/feedback';
import {Form, TextField} from '../../components/form';
import {Section} from '../../components/Section';
import {t} from '../../locales';
import {type Admission, enterAs, resetPassword} from '../../services/accounts/signIn';

export default function Reset() {
    const [admission, setAdmission] = useState<Admission>();
    return admission ? (
        <RecoveryCode {...admission} />
    ) : (
        <Form
            title={t('accounts.resetTitle')}
            submitOnEnter
            load={() => ({email: '', code: '', password: ''})}
            save={resetPassword}
            onSaved={reset => (reset.recoveryCode ? setAdmission(reset) : attempt(() => enterAs(reset.account)))}>
            <Banner>{t('accounts.resetHint')}</Banner>
            <Section>
                <EmailField />
                <TextField
                    name="code"
                    label={t('accounts.code')}
                    autoCapitalize="characters"
                    autoComplete="one-time-code"
                />
                <PasswordField isNew label={t('accounts.newPassword')} />
            </Section>
        </Form>
    );
}
