import {useMemo, useState} from 'react';
import {useLongWork} from '../../../components/overlays/LongWork';
import {useSession} from '../../../hooks/useSession';
import {runWatched} from '../../../lib/steps';
import {t} from '../../../locales';
import {formatKm} from '../../../locales/format';
import {minuteOfDayAt} from '../../../rules/dates';
import type {LatLng} from '../../../rules/geo';
import {type DayOrder, orderOf, planDay, type Restart, shortenDay} from '../../../rules/visits/dayPlan';
import type {Working} from '../../../rules/visits/workingDay';
import {type AgendaDay, builtOrder, fromNow, loadDayToPlan} from '../../../services/visits/agenda/agenda';
import {saveDayOrder} from '../../../services/visits/agenda/scheduling';
import {compareOrders, type Verdict} from './compareOrders';

/** What the last change did, and the order to go back to. */
interface Outcome extends Verdict {
    before: DayOrder;
    /** The day's driving when it was said. A closed road or another visit outdates it. */
    minutes: number;
    /** What shortening would do to a route just built. */
    next?: ReturnType<typeof compareOrders>;
}

/** Every change shows at once and is then saved. In the demo it is only shown. */
export function useRouteEditor(agentId: string, day: AgendaDay) {
    const {isDemo} = useSession();
    const [runLongWork, progress] = useLongWork();
    // It stands in for the stored order until that has been read again.
    const [pending, setPending] = useState<{order: DayOrder; working: Working; over: AgendaDay} | null>(null);
    const [lastOutcome, setOutcome] = useState<Outcome | null>(null);
    const {order, working} = pending && (isDemo || pending.over === day) ? pending : {...day, ...day.plan};
    const plan = useMemo(() => planDay(day.visits, order, working), [day, order, working]);
    const outcome = lastOutcome?.minutes === plan.minutes ? lastOutcome : null;

    async function apply(changed: DayOrder, result: Outcome | null = null, driving = working) {
        setPending({order: changed, working: driving, over: day});
        setOutcome(result);
        try {
            await (isDemo || saveDayOrder(agentId, day.date, changed));
        } catch (error) {
            setPending(null);
            setOutcome(null);
            throw error;
        }
    }

    /** Reads the day afresh, as what is shown may be an earlier reading, and looks for a better order than the one chosen. */
    const search = (title: string, choose: (fresh: AgendaDay) => DayOrder, restart?: Restart) =>
        runLongWork(title, async onProgress => {
            const stored = await loadDayToPlan(agentId, day.date, [restart, order.restart]);
            const fresh = isDemo ? {...stored, order} : stored;
            const chosen = choose(fresh);
            const planFor = (visitIds: string[]) => planDay(fresh.visits, {...chosen, visitIds}, fresh.plan.working);
            const own = planFor(chosen.visitIds);
            const found = await runWatched(shortenDay(own), onProgress);
            return {before: fresh.order, chosen, own, compared: compareOrders(own, planFor(found.visitIds), found)};
        });

    async function build() {
        const found = await search(t('visits.route.build'), builtOrder);
        if (found) {
            const {before, chosen, own, compared} = found;
            const message = t('visits.route.built', {km: formatKm(own.km)});
            await apply(chosen, {tone: 'info', message, before, minutes: own.minutes, next: compared}, own.working);
        }
    }

    async function shorten(restart?: Restart) {
        const found = await search(
            t('visits.route.shorten'),
            fresh => ({...fromNow(fresh.order, day.date), ...(restart && {restart})}),
            restart,
        );
        if (found) {
            const {
                before,
                chosen,
                own,
                compared: {visitIds, taken},
            } = found;
            const message = restart && taken.tone === 'good' ? t('visits.route.replanned') : taken.message;
            await apply({...chosen, visitIds}, {...taken, message, before}, own.working);
        }
    }

    function offerOf({next, before}: Outcome) {
        const take = () => next && apply({...order, visitIds: next.visitIds}, {...next.taken, before});
        return next && {...next.offered, take: next.isDifferent && take};
    }

    return {
        agentId,
        plan,
        isRestarted: !!order.restart || plan.depart === order.notBeforeMinute,
        outcome,
        offer: outcome && offerOf(outcome),
        progress,
        build,
        shorten: () => shorten(),
        replanFrom: ({lat, lng}: LatLng) => shorten({lat, lng, minute: minuteOfDayAt(Date.now())}),
        forgetRestart: () => apply({visitIds: orderOf(plan), restart: null, notBeforeMinute: null}),
        undo: () => outcome && apply(outcome.before),
        move(from: number, to: number) {
            const visitIds = orderOf(plan);
            visitIds.splice(to, 0, ...visitIds.splice(from, 1));
            return apply({...order, visitIds});
        },
    };
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;
