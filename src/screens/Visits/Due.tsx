import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import type {StatusProps} from '../../components/detail/Status';
import {useRead} from '../../hooks/useRead';
import {Tags} from '../../components/visits/VisitRow';
import {t} from '../../locales';
import {formatDate, formatKm} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {daysBetween, daysFrom} from '../../rules/dates';
import {loadDay} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';
import {type DueCustomer, listDue, listDueNear, ownsCustomers, scheduleDue} from '../../services/visits/due';
import {layout} from '../../styles/layout';
import {BesideMap, drawnRouteOf, RouteMap} from './RouteMap';
import {linkedDate, useAgendaOwner} from './useAgendaOwner';
import {usePlanningLinks} from './usePlanningLinks';

const MOST_REASONS = 3;
const DAYS_OFFERED = 8;

function lateness({reasons}: DueCustomer): StatusProps {
    const days = daysBetween(reasons[0].dueDate, today());
    if (days === 0) {
        return {label: t('common.today'), tone: 'warning'};
    }
    return days > 0
        ? {label: t('visits.route.due.late', {count: days}), tone: 'bad'}
        : {label: t('visits.route.due.soon', {count: -days}), tone: 'info'};
}

function readDue(agentId: string, nearDate: string | null): Promise<(DueCustomer & {addedKm?: number})[]> {
    return nearDate ? listDueNear(agentId, nearDate) : listDue(agentId);
}

/** The day's route, with the customers who are due around it. */
function DueMap({agentId, date, customers}: {agentId: string; date: string; customers?: DueCustomer[]}) {
    const {go} = useNavigator();
    const plan = useRead(loadDay, agentId, date).data?.plan;
    const routes = useMemo(() => (plan ? [drawnRouteOf(plan)] : []), [plan]);
    const others = useMemo(
        () => customers?.map(({id, name, property}) => ({id, customerName: name, place: property?.place ?? null})),
        [customers],
    );
    const open = (id: string) =>
        go(others?.some(customer => customer.id === id) ? 'Customers/Detail' : 'Visits/Detail', {id});
    return plan && <RouteMap routes={routes} working={plan.working} others={others} onSelect={open} />;
}

export default function Due(params: Routes['Visits/Due']) {
    const {go, setParams} = useNavigator();
    const links = usePlanningLinks();
    const {agentId, mayPlan, leadsTeam, link, picker, name} = useAgendaOwner(params.agentId);
    const date = [linkedDate(params.date), today()].sort()[1];
    const isNear = !!params.near;
    const customers = useRead(readDue, agentId, isNear ? date : null);
    const hasPortfolio = useRead(ownsCustomers, agentId).data ?? true;
    const dayName = (day: string) => (day === today() ? t('common.today') : formatDate(day, 'weekdayDayMonth'));
    const when = formatDate(date, 'weekdayDayMonth');

    async function schedule(customer: DueCustomer) {
        const undo = await scheduleDue(customer, {agentId, date}, isNear);
        notifyWithUndo(t('visits.route.due.scheduled', {name: customer.name, date: when}), undo);
    }

    return (
        <Screen
            title={t('visits.route.due.title')}
            subtitle={name}
            body="fill"
            actions={[
                mayPlan && links.week(link),
                leadsTeam && {label: t('visits.agenda.rules.title'), icon: 'tune', onPress: () => go('Visits/Rules')},
            ]}>
            <FilterBar>
                <Chips
                    label={t('visits.route.due.order')}
                    options={[
                        {value: false, label: t('visits.route.due.urgent')},
                        {
                            value: true,
                            label: t(date === today() ? 'visits.route.due.nearToday' : 'visits.route.due.near'),
                        },
                    ]}
                    value={isNear}
                    onPress={near => setParams({near: near ? 'yes' : undefined})}
                />
                <View style={layout.wrap}>
                    <Hint>{t('visits.route.due.day')}</Hint>
                    <SelectInput
                        compact
                        label={t('visits.route.due.day')}
                        options={[...new Set([...daysFrom(today(), DAYS_OFFERED), date])].map(value => ({
                            value,
                            label: dayName(value),
                        }))}
                        value={date}
                        onChange={day => setParams({date: day ?? undefined})}
                    />
                    {picker}
                </View>
            </FilterBar>
            <BesideMap map={<DueMap agentId={agentId} date={date} customers={customers.data} />}>
                {() => (
                    <PagedList
                        pages={customers}
                        rowHeight={100}
                        empty={
                            isNear
                                ? {
                                      icon: 'map-marker-path',
                                      title: t('visits.route.due.emptyNear'),
                                      message: t('visits.route.due.emptyNearHint'),
                                      actions: [mayPlan && links.setBase(link)],
                                  }
                                : {
                                      icon: 'check-all',
                                      title: t('visits.route.due.empty'),
                                      message: t(
                                          hasPortfolio
                                              ? 'visits.route.due.emptyHint'
                                              : picker
                                              ? 'visits.route.due.chooseAgent'
                                              : 'visits.route.due.noCustomers',
                                      ),
                                      actions: [{label: t('customers.title'), onPress: () => go('Customers/List')}],
                                  }
                        }
                        row={customer => (
                            <Row
                                title={customer.name}
                                onPress={() => go('Customers/Detail', {id: customer.id})}
                                actions={[
                                    mayPlan && {
                                        label: t('visits.route.due.schedule', {name: customer.name, date: when}),
                                        icon: 'calendar-plus-outline',
                                        onPress: () => schedule(customer),
                                    },
                                ]}>
                                {customer.reasons.slice(0, MOST_REASONS).map((reason, rank) => (
                                    <View key={rank} style={styles.reason}>
                                        <Hint aria-hidden>•</Hint>
                                        <Hint style={layout.fill}>{t(reason.key, reason.params)}</Hint>
                                    </View>
                                ))}
                                {customer.reasons.length > MOST_REASONS && (
                                    <Hint small>
                                        {t('visits.route.due.more', {count: customer.reasons.length - MOST_REASONS})}
                                    </Hint>
                                )}
                                <Tags
                                    tags={[
                                        customer.addedKm !== undefined && {
                                            label: `+${formatKm(customer.addedKm)}`,
                                            tone: 'good',
                                        },
                                        lateness(customer),
                                        {label: t('visits.agenda.rules.class', {class: customer.class})},
                                        !customer.property?.place && {label: t('visits.agenda.noLocation')},
                                    ]}
                                />
                            </Row>
                        )}
                    />
                )}
            </BesideMap>
        </Screen>
    );
}

const styles = StyleSheet.create({reason: {flexDirection: 'row', gap: 6}});
