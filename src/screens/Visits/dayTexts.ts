import type {StatusProps} from '../../components/detail/Status';
import {t} from '../../locales';
import {formatDuration, formatKm, formatTime, joinDetails} from '../../locales/format';
import type {LatLng} from '../../rules/geo';
import {driveBetween} from '../../rules/roads/driving';
import type {DayPlan} from '../../rules/visits/dayPlan';
import {finishPlace, type Working} from '../../rules/visits/workingDay';
import type {AgendaDay, AgendaVisit} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';

export const keptVisits = (day: AgendaDay) => day.visits.filter(visit => visit.status !== 'cancelled');

export const finishLabel = (working: Working) =>
    t(finishPlace(working) ? 'visits.route.backAt' : 'visits.route.endsAt');

export function estimatesNote({roads, roadFactor, speedKmh}: Working): string {
    return roads ? t(`roads.notes.${roads}`) : t('visits.route.estimates', {factor: roadFactor, speed: speedKmh});
}

/** Marks a leg whose figures do not come from where the note says that they do. */
export function legMark(working: Working, from: LatLng | null, to: LatLng | null): StatusProps | null {
    const {source} = driveBetween(working, from, to);
    if (source === 'corrected') {
        return {label: t('roads.legs.corrected'), tone: 'info'};
    }
    return from && to && source === 'estimated' && working.roads === 'ready'
        ? {label: t('roads.legs.estimated'), tone: 'warning'}
        : null;
}

/** Such as "2 of 6 done · ≈ 84 km · Back at 16:20". */
export function dayHeadline(day: AgendaDay): string {
    const {plan} = day;
    const total = keptVisits(day).length;
    const done = day.visits.filter(visit => visit.status === 'done').length;
    const isAhead = plan.stops.length > 0 && day.date >= today();
    return joinDetails(
        done > 0 ? t('visits.agenda.doneOf', {done, total}) : t('visits.agenda.count', {count: total}),
        isAhead && `≈ ${formatKm(plan.km)}`,
        isAhead && `${finishLabel(plan.working)} ${formatTime(plan.finish)}`,
    );
}

export function faultOf({atFault, overtimeMin}: DayPlan<AgendaVisit>): string | null {
    if (!atFault) {
        return null;
    }
    const duration = formatDuration(Math.ceil(atFault.lateMin || overtimeMin));
    return t(atFault.lateMin > 0 ? 'visits.route.lateAt' : 'visits.route.overtime', {
        name: atFault.visit.customerName,
        duration,
    });
}
