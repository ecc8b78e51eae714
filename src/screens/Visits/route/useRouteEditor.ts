import {useMemo, useState} from 'react';
import {runWatched} from '../../../lib/steps';
import {useLongWork} from '../../../components/overlays/LongWork';
import {useSession} from '../../../hooks/useSession';
import {t} from '../../../locales';
import {formatKm, formatPercent} from '../../../locales/format';
import {minuteOfDayAt} from '../../../rules/dates';
import type {LatLng} from '../../../rules/geo';
import {type DayOrder, type DayPlan, orderOf, planDay, shortenDay} from '../../../rules/visits/dayPlan';
import {type AgendaDay, type AgendaVisit, builtOrder, fromNow, loadDay} from '../../../services/visits/agenda/agenda';
import {saveDayOrder} from '../../../services/visits/agenda/scheduling';
import type {Tone} from '../../../styles/theme';

const NOTICEABLE_KM = 0.05;

/** What the last change did, and the order to go back to. */
export interface Outcome {
    message: string;
    tone: Tone;
    before: DayOrder;
}

type Plan = DayPlan<AgendaVisit>;

function savingOf(before: Plan, after: Plan, proven: boolean): string {
    const saved = before.km - after.km;
    if (saved > NOTICEABLE_KM) {
        return t('visits.route.saved', {km: formatKm(saved), percent: formatPercent(saved / before.km)});
    }
    if (before.atFault) {
        return saved < -NOTICEABLE_KM
            ? t('visits.route.longerToFit', {km: formatKm(-saved)})
            : t('visits.route.nowFits');
    }
    return t(proven ? 'visits.route.alreadyShortest' : 'visits.route.noShorterFound');
}

/** Every change shows at once and is then saved. In the demo it is only shown. */
export function useRouteEditor(agentId: string, day: AgendaDay) {
    const {isDemo} = useSession();
    const [runLongWork, progress] = useLongWork();
    // It stands in for the stored order until that has been read again.
    const [pending, setPending] = useState<{order: DayOrder; over: DayOrder} | null>(null);
    const [outcome, setOutcome] = useState<Outcome | null>(null);
    const order = pending && (isDemo || pending.over === day.order) ? pending.order : day.order;
    const plan = useMemo(() => planDay(day.visits, order, day.plan.working), [day, order]);
    const planFor = (changed: DayOrder) => planDay(day.visits, changed, plan.working);

    async function apply(changed: DayOrder, result: Outcome | null = null) {
        setPending({order: changed, over: day.order});
        setOutcome(result);
        try {
            await (isDemo || saveDayOrder(agentId, day.date, changed));
        } catch (error) {
            setPending(null);
            setOutcome(null);
            throw error;
        }
    }

    async function shorten(restart = order.restart) {
        const from = {...fromNow(order, day.date), restart};
        const before = planFor(from);
        const found = await runLongWork(t('visits.route.shorten'), onProgress =>
            runWatched(shortenDay(before), onProgress),
        );
        if (!found) {
            return;
        }
        const after = planFor({...from, visitIds: found.visitIds});
        // A long day is not searched in full, so an order that the user found may be the better one.
        const keepsOwn = !before.atFault && (!!after.atFault || after.km > before.km - NOTICEABLE_KM);
        const names = found.unfitting.map(visit => visit.customerName).join(', ');
        const saving =
            restart === order.restart
                ? savingOf(before, keepsOwn ? before : after, found.proven)
                : t('visits.route.replanned');
        await apply(
            {...from, visitIds: orderOf(keepsOwn ? before : after)},
            names && !keepsOwn
                ? {tone: 'bad', message: t('visits.route.cannotFit', {names}), before: order}
                : {tone: 'good', message: saving, before: order},
        );
    }

    return {
        plan,
        isRestarted: !!order.restart || plan.depart === order.notBeforeMinute,
        outcome,
        progress,
        shorten: () => shorten(),
        replanFrom: ({lat, lng}: LatLng) => shorten({lat, lng, minute: minuteOfDayAt(Date.now())}),
        forgetRestart: () => apply({visitIds: orderOf(plan), restart: null, notBeforeMinute: null}),
        undo: () => outcome && apply(outcome.before),
        async build() {
            // It may run as the screen opens, while what is shown is still an earlier reading of the day.
            const fresh = await loadDay(agentId, day.date);
            const before = isDemo ? order : fresh.order;
            const built = builtOrder({...fresh, order: before});
            const km = formatKm(planDay(fresh.visits, built, fresh.plan.working).km);
            return apply(built, {tone: 'info', message: t('visits.route.built', {km}), before});
        },
        move(from: number, to: number) {
            const visitIds = orderOf(plan);
            visitIds.splice(to, 0, ...visitIds.splice(from, 1));
            return apply({...order, visitIds});
        },
    };
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;
