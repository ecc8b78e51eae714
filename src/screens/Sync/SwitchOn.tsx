import {AddressField} from '../../components/accounts/AddressField';
import {PasswordField} from '../../components/accounts/CredentialFields';
import {Banner} from '../../components/detail/Banner';
import {Form, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {ownAddress} from '../../device/network/ownAddress';
import {t} from '../../locales';
import {switchSyncOn} from '../../services/accounts/server';

export default function SwitchOn() {
    return (
        <Form
            title={t('sync.switchOn')}
            saveLabel={t('sync.switchOn')}
            submitOnEnter
            draftKey="switchSyncOn"
            load={() => ({address: ownAddress, contractCode: '', password: ''})}
            save={switchSyncOn}>
            <Banner>{t('sync.switchOnHint')}</Banner>
            <Section>
                <AddressField />
                <TextField
                    name="contractCode"
                    label={t('sync.contractCode')}
                    hint={t('sync.contractCodeHint')}
                    autoCapitalize="characters"
                />
                <PasswordField label={t('sync.yourPassword')} />
            </Section>
        </Form>
    );
}
