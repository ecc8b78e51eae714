import {useState} from 'react';
import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {RecoveryCode} from '../../components/accounts/RecoveryCode';
import {Banner} from '../../components/detail/Banner';
import {Form, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {createOrganization} from '../../services/accounts/register';
import type {Admission} from '../../services/accounts/signIn';

export default function Register() {
    const [admission, setAdmission] = useState<Admission>();
    return admission ? (
        <RecoveryCode {...admission} />
    ) : (
        <Form
            title={t('accounts.createOrganization')}
            saveLabel={t('accounts.create')}
            submitOnEnter
            draftKey="register"
            load={() => ({organization: '', name: '', email: '', password: ''})}
            save={createOrganization}
            onSaved={setAdmission}>
            <Banner>{t('accounts.createHint')}</Banner>
            <Section>
                <TextField name="organization" label={t('accounts.organizationName')} autoCapitalize="words" />
                <TextField name="name" label={t('accounts.yourName')} autoCapitalize="words" autoComplete="name" />
                <EmailField />
                <PasswordField isNew />
            </Section>
        </Form>
    );
}
