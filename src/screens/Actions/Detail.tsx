import {BarList} from '../../components/charts/BarList';
import {Meter} from '../../components/charts/Meter';
import {useDeleteAction} from '../../components/controls/commonActions';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {Text} from '../../components/text/Text';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {TacticalAction} from '../../entities/TacticalAction';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatDate, formatNumber, formatPercent, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {readAction} from '../../services/actions/actions';
import {updateRecord} from '../../services/database';
import {actionStatus} from './actionRow';
import {Members, useShownCount} from './Members';

type Props = NonNullable<Awaited<ReturnType<typeof readAction>>> & {onMore(): void};

function ActionPage({action, segmentNames: names, byAgent, toReach, hasReachedSome, myCustomerIds, onMore}: Props) {
    const {id, title, progress, goalCount, closed, segment} = action;
    const {go} = useNavigator();
    const {role} = useSession().user;
    const remove = useDeleteAction(TacticalAction, id);
    const mayEdit = mayWrite(TacticalAction, role);
    const mayWork = mayWrite(Visit, role) && !closed;
    const progressLabel = t(role === 'agent' ? 'actions.yourProgress' : 'actions.progress');

    return (
        <Screen
            title={t('actions.one')}
            menu={[
                mayEdit && {
                    label: t(closed ? 'actions.reopen' : 'actions.close'),
                    icon: 'flag-checkered',
                    onPress: () => updateRecord(TacticalAction, id, {closed: !closed}),
                },
                mayEdit && remove,
            ]}>
            <Summary
                title={title}
                statuses={[actionStatus(action), {label: t(`actions.goals.${action.goal}`)}]}
                syncState={action.syncState}
                figures={[
                    {
                        label: progressLabel,
                        value: formatPercent(progress / goalCount),
                        note: t('actions.of', {done: progress, target: goalCount}),
                    },
                    {label: t('actions.deadline'), value: formatDate(action.deadline)},
                ]}
                actions={[
                    mayWork &&
                        myCustomerIds.length > 0 && {
                            label: t('actions.planWeek'),
                            onPress: () => go('Visits/Week', {customerIds: myCustomerIds.join(), actionId: id}),
                        },
                    mayEdit && {label: t('common.edit'), onPress: () => go('Actions/Form', {id})},
                ]}>
                <Meter label={progressLabel} fraction={progress / goalCount} />
                {action.brief !== '' && <Text variant="bodyMedium">{action.brief}</Text>}
            </Summary>
            <Section title={t('actions.segment')}>
                <Facts
                    facts={[
                        [
                            t('common.status'),
                            segment.statuses.map(status => t(`customers.statuses.${status}`)).join(', ') ||
                                t('actions.any'),
                        ],
                        [t('actions.class'), segment.classes.join(', ') || t('actions.any')],
                        [t('actions.municipality'), names.municipality],
                        [t('common.agent'), names.agent],
                        [t('actions.grows'), names.crop && joinDetails(names.crop, segment.season)],
                        [t('actions.needs'), names.product && joinDetails(names.product, segment.season)],
                    ]}
                />
            </Section>
            {role !== 'agent' && byAgent.length > 0 && (
                <Section title={t('actions.byAgent')} rows>
                    <BarList
                        full={goalCount}
                        bars={byAgent.map(({name, count}) => ({
                            label: name,
                            amount: count,
                            text: `${formatNumber(count)} (${formatPercent(count / goalCount)})`,
                        }))}
                    />
                </Section>
            )}
            <Section
                title={t('actions.toReach', {count: toReach.count})}
                rows
                emptyText={
                    toReach.count === 0 &&
                    t(
                        hasReachedSome
                            ? 'actions.allReached'
                            : role === 'agent'
                            ? 'actions.noneOfYours'
                            : 'actions.nobody',
                    )
                }>
                <Members
                    members={toReach}
                    onMore={onMore}
                    actionsOf={({id: customerId, name}) => [
                        mayWork && {
                            label: t('actions.visit', {name}),
                            icon: 'calendar-plus-outline',
                            onPress: () => go('Visits/Form', {customerId, actionId: id, purpose: title}),
                        },
                        mayWork &&
                            action.goal === 'orders' && {
                                label: t('actions.order', {name}),
                                icon: 'cart-plus',
                                onPress: () => go('Orders/Form', {customerId, actionId: id}),
                            },
                    ]}
                />
            </Section>
        </Screen>
    );
}

export default function Detail({id}: {id: string}) {
    const [shown, showMore] = useShownCount();
    return (
        <Loaded reading={useRead(readAction, id, shown)} screenTitle={t('actions.one')}>
            {page => <ActionPage {...page} onMore={showMore} />}
        </Loaded>
    );
}
