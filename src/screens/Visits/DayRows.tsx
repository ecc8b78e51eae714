import {useState} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import type {Actions} from '../../components/overlays/feedback';
import type {StatusProps} from '../../components/detail/Status';
import {useMayWrite} from '../../hooks/useSession';
import {CancelVisitSheet} from '../../components/visits/CancelVisitSheet';
import {VisitRow} from '../../components/visits/VisitRow';
import {openInMaps} from '../../device/runtime/links';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatDuration} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {takesLunch, type Working} from '../../rules/visits/workingDay';
import type {AgendaDay, AgendaVisit} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';

export function navigateAction({place, propertyName, customerName}: AgendaVisit): Actions[number] {
    return (
        place && {
            label: t('visits.route.navigate'),
            icon: 'navigation-variant-outline',
            onPress: () => openInMaps(place, propertyName ?? customerName),
        }
    );
}

/** The sheet of what can be done with a planned visit. Render the node. */
export function useVisitMenu() {
    const {go} = useNavigator();
    const mayPlan = useMayWrite(Visit);
    const [menu, setMenu] = useState<{visit: AgendaVisit; first: Actions} | null>(null);
    const [cancelling, setCancelling] = useState<AgendaVisit | null>(null);
    const actionsOf = (visit: AgendaVisit): Actions => [
        navigateAction(visit),
        mayPlan && {
            label: t('visits.agenda.move'),
            icon: 'calendar-edit-outline',
            onPress: () => go('Visits/Form', {id: visit.id}),
        },
        mayPlan && {
            label: t('visits.agenda.cancel'),
            icon: 'calendar-remove-outline',
            destructive: true,
            onPress: () => setCancelling(visit),
        },
    ];
    return {
        button: (visit: AgendaVisit, first: Actions = []): Actions[number] =>
            visit.status === 'planned' &&
            (mayPlan || !!visit.place) && {
                label: t('visits.agenda.actionsFor', {name: visit.customerName}),
                onPress: () => setMenu({visit, first}),
            },
        node: (
            <>
                {menu && (
                    <ActionSheet
                        title={menu.visit.customerName}
                        actions={[...menu.first, ...actionsOf(menu.visit)]}
                        onClose={() => setMenu(null)}
                    />
                )}
                {cancelling && <CancelVisitSheet visit={cancelling} onClose={() => setCancelling(null)} />}
            </>
        ),
    };
}

export function warningsFor(visit: AgendaVisit, working: Working, clashName?: string, lateMin = 0): StatusProps[] {
    const labels = [
        clashName
            ? t('visits.agenda.clash', {name: clashName})
            : lateMin > 0 && t('visits.agenda.late', {duration: formatDuration(Math.ceil(lateMin))}),
        takesLunch(visit, working) && t('visits.agenda.takesLunch'),
        !visit.place && visit.kind !== 'call' && t('visits.agenda.noLocation'),
    ];
    return labels.flatMap(label => (label ? [{label, tone: 'warning'}] : []));
}

/** A day's visits in order, each with its estimated time and what is wrong with it. */
export function DayRows({day: {date, visits, plan, clashes}}: {day: AgendaDay}) {
    const menu = useVisitMenu();
    return (
        <>
            {visits.map((visit, index) => {
                const isAhead = visit.status === 'planned' && date >= today();
                const stop = isAhead ? plan.stops.find(other => other.visit.id === visit.id) : undefined;
                return (
                    <View key={visit.id}>
                        {index > 0 && <Divider />}
                        <VisitRow
                            visit={visit}
                            estimate={stop?.begin}
                            warnings={isAhead ? warningsFor(visit, plan.working, clashes[visit.id], stop?.lateMin) : []}
                            actions={[menu.button(visit)]}
                        />
                    </View>
                );
            })}
            {menu.node}
        </>
    );
}
