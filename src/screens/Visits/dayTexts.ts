import {t} from '../../locales';
import {formatDuration, formatKm, formatTime, joinDetails} from '../../locales/format';
import type {DayPlan} from '../../rules/visits/dayPlan';
import {finishPlace, type Working} from '../../rules/visits/workingDay';
import type {AgendaDay, AgendaVisit} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';

export const keptVisits = (day: AgendaDay) => day.visits.filter(visit => visit.status !== 'cancelled');

export const finishLabel = (working: Working) =>
    t(finishPlace(working) ? 'visits.route.backAt' : 'visits.route.endsAt');

export function estimatesNote({roadFactor, speedKmh}: Working): string {
    return t('visits.route.estimates', {factor: roadFactor, speed: speedKmh});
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
