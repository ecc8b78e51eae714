import {addAction, importAction} from '../../components/controls/commonActions';
import {useExport} from '../../components/exporting';
import {useState} from 'react';
import {CodeText} from '../../components/accounts/RecoveryCode';
import {Hint} from '../../components/text/Hint';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Sheet} from '../../components/overlays/Sheet';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {CODE_LIFETIME_HOURS} from '../../entities/User';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {issueCode, listUsers} from '../../services/accounts/users';

export default function UserList() {
    const {go} = useNavigator();
    const me = useSession().user;
    const users = useRead(listUsers);
    const [issued, setIssued] = useState<{name: string; code: string} | null>(null);
    const [exportAction, exportDialog] = useExport(async () =>
        (await import('../../services/importing/users')).userSheet(await listUsers()),
    );
    const bringIn = importAction(t('common.import'), () => go('Users/Import'));
    const add = addAction(t('accounts.newUser'), () => go('Users/Form'));

    return (
        <Screen title={t('accounts.users')} actions={[bringIn, exportAction, add]} body="fill">
            <PagedList
                pages={users}
                empty={{icon: 'account-multiple-outline', title: t('accounts.users'), actions: [add]}}
                row={({id, name, role, email, active, syncState}) => (
                    <Row
                        icon="account-outline"
                        title={name}
                        subtitle={joinDetails(t(`common.roles.${role}`), email)}
                        status={!active && {label: t('accounts.inactive')}}
                        syncState={syncState}
                        onPress={() => go('Users/Form', {id})}
                        actions={[
                            active &&
                                id !== me.id && {
                                    label: t('accounts.issueCode', {name}),
                                    icon: 'key-outline',
                                    onPress: async () => setIssued({name, code: await issueCode(id)}),
                                },
                        ]}
                    />
                )}
            />
            {issued && (
                <Sheet padded title={t('accounts.issueCode', {name: issued.name})} onClose={() => setIssued(null)}>
                    <CodeText>{issued.code}</CodeText>
                    <Hint>{t('accounts.issuedCodeHint', {hours: CODE_LIFETIME_HOURS})}</Hint>
                </Sheet>
            )}
            {exportDialog}
        </Screen>
    );
}
