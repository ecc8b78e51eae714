import {useState} from 'react';
import {AddressField} from '../../components/accounts/AddressField';
import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {RecoveryCode} from '../../components/accounts/RecoveryCode';
import {Banner} from '../../components/detail/Banner';
import {ActionButton} from '../../components/controls/Buttons';
import {attempt, notify} from '../../components/overlays/feedback';
import {Form, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {mailCode, suggestedAddress} from '../../services/accounts/server';
import {type Admission, enterAs, resetPassword} from '../../services/accounts/signIn';
import {Joining} from './Joining';

export default function Reset() {
    const [admission, setAdmission] = useState<Admission>();
    return admission ? (
        <RecoveryCode {...admission} />
    ) : (
        <Form
            title={t('accounts.resetTitle')}
            submitOnEnter
            draftKey={null}
            load={async () => ({email: '', code: '', password: '', address: await suggestedAddress()})}
            save={resetPassword}
            onSaved={reset => (reset.recoveryCode ? setAdmission(reset) : attempt(() => enterAs(reset.account)))}>
            {({address, email}) => (
                <>
                    <Banner>{t(address === null ? 'accounts.resetHint' : 'sync.resetHint')}</Banner>
                    <Section>
                        <AddressField />
                        <EmailField />
                        {address !== null && (
                            <ActionButton
                                mode="text"
                                label={t('sync.mailCode')}
                                onPress={async () =>
                                    notify(
                                        t(
                                            (await mailCode({address: address ?? '', email}))
                                                ? 'sync.mailed'
                                                : 'sync.noMail',
                                        ),
                                    )
                                }
                            />
                        )}
                        <TextField
                            name="code"
                            label={t('accounts.code')}
                            autoCapitalize="characters"
                            autoComplete="one-time-code"
                        />
                        <PasswordField isNew label={t('accounts.newPassword')} />
                    </Section>
                    <Joining />
                </>
            )}
        </Form>
    );
}
