import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {CheckField, ChoiceField, RecordForm, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {User} from '../../entities/User';
import {optionsOf, t} from '../../locales';
import {ROLES} from '../../rules/roles';
import {saveUser} from '../../services/accounts/users';
import {TeamField} from './TeamField';

export default function UserForm({id}: {id?: string}) {
    const {syncEnabled} = useSession().organization;
    return (
        <RecordForm
            entity={User}
            id={id}
            title={t(id ? 'accounts.editUser' : 'accounts.newUser')}
            initial={() => ({role: 'agent' as const})}
            save={values => saveUser(values, values.password)}>
            <Section>
                <TextField name="name" label={t('common.name')} autoCapitalize="words" />
                <EmailField />
                <ChoiceField name="role" label={t('accounts.role')} options={optionsOf('common.roles', ROLES)} />
                <TeamField />
                <TextField
                    name="registration"
                    label={t('accounts.registration')}
                    hint={t('accounts.registrationHint')}
                />
                {!syncEnabled && (
                    <PasswordField
                        isNew
                        label={t(id ? 'accounts.newPassword' : 'accounts.password')}
                        hint={t('accounts.userPasswordHint')}
                    />
                )}
                {!!id && <CheckField name="active" label={t('accounts.active')} />}
            </Section>
        </RecordForm>
    );
}
