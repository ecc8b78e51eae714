import {useState} from 'react';
import {EmailField, PasswordField} from '../../components/accounts/CredentialFields';
import {RecoveryCode} from '../../components/accounts/RecoveryCode';
import {Banner} from '../../components/detail/Banner';
import {Form} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {useLongWork} from '../../components/overlays/LongWork';
import {Section} from '../../components/detail/Section';
import {type User, WITHHELD_DOMAIN} from '../../entities/User';
import type {Backup} from '../../factories/backup/backupFile';
import {t} from '../../locales';
import type {Admission} from '../../services/accounts/signIn';
import {setUpFromBackup} from '../../services/backup/setUp';
import {BackupFacts} from './BackupFacts';

/** The restore before anyone has signed in. */
export function SetUpForm({backup, administrator}: {backup: Backup; administrator: User}) {
    const [run, progress] = useLongWork();
    const [admission, setAdmission] = useState<Admission>();
    return admission ? (
        <RecoveryCode {...admission} />
    ) : (
        <>
            <Form
                title={t('backup.restoreTitle')}
                saveLabel={t('backup.restore')}
                submitOnEnter
                draftKey={null}
                load={() => ({
                    email: administrator.email.endsWith(WITHHELD_DOMAIN) ? '' : administrator.email,
                    password: '',
                })}
                save={async values =>
                    (await run(t('backup.restoring'), onProgress => setUpFromBackup(backup, values, onProgress))) ??
                    false
                }
                onSaved={setAdmission}>
                <BackupFacts backup={backup} />
                {backup.organization.syncEnabled && <Banner tone="warning">{t('backup.wasSynced')}</Banner>}
                <Section title={t('common.roles.admin')}>
                    <Hint>{t('backup.passwordHint')}</Hint>
                    <EmailField />
                    <PasswordField isNew label={t('backup.newPassword')} />
                </Section>
            </Form>
            {progress}
        </>
    );
}
