import {Banner} from '../../components/detail/Banner';
import {EmptyState} from '../../components/lists/EmptyState';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {discard, reopen, sendAgain} from '../../services/sync/conflicts';
import {describeProblems, fieldLabel, recordTitle} from '../../services/sync/describe';
import {type ConflictView, readConflict} from '../../services/sync/overview';
import {Copies} from './Copies';
import {screenOf} from './recordRoutes';

function Resolution({names, allowed, passesNow, ...conflict}: ConflictView) {
    const {go, back} = useNavigator();
    const {store, actor} = useSession();
    const {entity, record, was, fields, problems, serverCopy} = conflict;
    const kept = allowed.flatMap(field => fieldLabel(field) ?? []);
    const screen = (!was || (serverCopy && !serverCopy.deleted)) && screenOf(entity, record);

    async function giveUp() {
        notifyWithUndo(t('sync.conflicts.discarded'), await discard(store, conflict));
        back();
    }

    return (
        <>
            <Summary
                title={recordTitle(entity.name, record, names)}
                actions={[
                    passesNow && {
                        label: t('sync.conflicts.sendAgain'),
                        onPress: () => sendAgain(store, conflict, actor).then(back),
                    },
                    kept.length > 0 && {
                        label: t('sync.conflicts.keepAllowed'),
                        onPress: () => sendAgain(store, conflict, actor, allowed).then(back),
                    },
                    screen && {
                        label: t(was ? 'sync.reviews.open' : 'sync.conflicts.fix'),
                        onPress: () => reopen(store, conflict).then(() => go(...screen)),
                    },
                    {label: t('sync.conflicts.discard'), destructive: true, onPress: giveUp},
                ]}>
                <Banner tone="bad">{describeProblems(problems)}</Banner>
                {kept.length > 0 && <Hint>{t('sync.conflicts.keepAllowedHint', {fields: kept.join(', ')})}</Hint>}
            </Summary>
            <Copies
                {...{entity, names, fields}}
                copies={[
                    {title: t('sync.conflicts.mine'), record},
                    {title: t('sync.serverCopy'), record: serverCopy},
                ]}
            />
        </>
    );
}

export default function ConflictDetail({type, id}: {type: string; id: string}) {
    const reading = useRead(readConflict, type, id);
    return (
        <Screen title={t('common.conflict')}>
            {reading.data === null ? (
                <EmptyState icon="cloud-check-outline" title={t('sync.conflicts.resolved')} />
            ) : (
                <Loaded reading={reading}>{conflict => <Resolution {...conflict} />}</Loaded>
            )}
        </Screen>
    );
}
