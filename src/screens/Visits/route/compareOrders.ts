import {t} from '../../../locales';
import {formatDuration, formatKm} from '../../../locales/format';
import {type DayPlan, orderOf, type Shortened} from '../../../rules/visits/dayPlan';
import type {AgendaVisit} from '../../../services/visits/agenda/agenda';
import type {Tone} from '../../../styles/theme';

const NOTICEABLE_MIN = 0.5;
const NOTICEABLE_KM = 0.05;

export interface Verdict {
    message: string;
    tone: Tone;
}

type Plan = DayPlan<AgendaVisit>;

const latenessOf = ({stops, overtimeMin}: Plan) =>
    Math.round(stops.reduce((sum, stop) => sum + stop.lateMin, overtimeMin));

/** The quickest way by road can be the longer one. */
function savingOf(own: Plan, best: Plan): string {
    const [time, km] = [formatDuration(Math.round(own.minutes - best.minutes)), own.km - best.km];
    return Math.abs(km) < NOTICEABLE_KM
        ? time
        : t(km > 0 ? 'visits.route.timeAndKm' : 'visits.route.timeForKm', {time, km: formatKm(Math.abs(km))});
}

/** Which of the user's order and the solver's to drive, and how to say so before and after it is taken. */
export function compareOrders(own: Plan, best: Plan, {unfitting, proven}: Shortened<AgendaVisit>) {
    const isQuicker = own.minutes - best.minutes >= NOTICEABLE_MIN;
    const choose = (plan: Plan, tone: Tone, taken: string, offered = taken) => ({
        visitIds: orderOf(plan),
        isDifferent: String(orderOf(plan)) !== String(orderOf(own)),
        offered: {tone, message: offered},
        taken: {tone, message: taken, minutes: plan.minutes},
    });
    // A long day is not searched in full, so an order that the user found may be the better one.
    if (!own.atFault && (best.atFault || !isQuicker)) {
        return choose(own, 'good', t(proven ? 'visits.route.alreadyShortest' : 'visits.route.noShorterFound'));
    }
    const [saved, wouldSave] = (['saved', 'wouldSave'] as const).map(key =>
        isQuicker ? t(`visits.route.${key}`, {saving: savingOf(own, best)}) : '',
    );
    if (unfitting.length > 0) {
        const cannotFit = t('visits.route.cannotFit', {names: unfitting.map(visit => visit.customerName).join(', ')});
        const fault = unfitting.length === own.stops.length ? t('visits.route.tooLate') : cannotFit;
        const gain = wouldSave || (latenessOf(best) < latenessOf(own) && t('visits.route.wouldBeLessLate'));
        return gain ? choose(best, 'bad', `${fault} ${saved}`.trim(), `${fault} ${gain}`) : choose(own, 'bad', fault);
    }
    if (isQuicker) {
        const wouldFitAndSave = t('visits.route.wouldFitAndSave', {saving: savingOf(own, best)});
        return choose(best, 'good', saved, own.atFault && !best.atFault ? wouldFitAndSave : wouldSave);
    }
    const added = best.km - own.km;
    const fits =
        added > NOTICEABLE_KM ? t('visits.route.longerToFit', {km: formatKm(added)}) : t('visits.route.nowFits');
    return choose(best, 'good', fits, t('visits.route.wouldFit'));
}
