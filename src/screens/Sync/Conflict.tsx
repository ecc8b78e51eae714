import {Banner} from '../../components/detail/Banner';
import {EmptyState} from '../../components/lists/EmptyState';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {describeProblem, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Problem} from '../../rules/refusal';
import {allowedChanges, type Conflict, discard, keepAllowedChanges, sendAgain} from '../../services/sync/conflicts';
import {readConflict} from '../../services/sync/overview';
import type {Names} from '../../services/sync/recordNames';
import {Copies} from './Copies';
import {fieldLabel, recordTitle} from '../../services/sync/describe';
import {screenOf} from './recordRoutes';

const reasonOf = (problem: Problem) =>
    [fieldLabel(problem.path.split('.')[0]), describeProblem(problem)].filter(Boolean).join(': ');

function Resolution({names, ...conflict}: Conflict & {names: Names}) {
    const {go, back} = useNavigator();
    const {store, user} = useSession();
    const {entity, record, problems, serverCopy} = conflict;
    const allowed = allowedChanges(conflict, user.role).flatMap(field => fieldLabel(field) ?? []);
    const screen = !record.deleted && screenOf(entity, record);

    async function giveUp() {
        notifyWithUndo(t('sync.conflicts.discarded'), await discard(store, conflict));
        back();
    }

    return (
        <>
            <Summary
                title={recordTitle(entity.name, record, names)}
                actions={[
                    allowed.length > 0 && {
                        label: t('sync.conflicts.keepAllowed'),
                        onPress: () => keepAllowedChanges(store, conflict, user.role).then(back),
                    },
                    screen && {label: t('sync.conflicts.fix'), onPress: () => go(...screen)},
                    {label: t('sync.conflicts.sendAgain'), onPress: () => sendAgain(store, conflict).then(back)},
                    {label: t('sync.conflicts.discard'), destructive: true, onPress: giveUp},
                ]}>
                <Banner tone="bad">{problems.map(reasonOf).join('\n')}</Banner>
                {allowed.length > 0 && <Hint>{t('sync.conflicts.keepAllowedHint', {fields: allowed.join(', ')})}</Hint>}
            </Summary>
            <Copies
                {...{entity, names}}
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
