import {addDays, type CalendarDate, daysBetween} from '../dates';
import {seasonOf} from '../seasons';
import {type Land, type LandUser, overusesOf} from './landUse';
import {type PlanDates, spanOf} from './plan';

type Sequenced = LandUser & PlanDates & {previousPlanId: string | null};

/** Planted from December to June after a crop of the same season. One that replaces a lost crop is not a second. */
export function isSecondCrop(plantDate: CalendarDate, previous: Pick<LandUser, 'startDate' | 'status'>): boolean {
    const month = Number(plantDate.slice(5, 7));
    return (
        previous.status !== 'lost' &&
        seasonOf(previous.startDate) === seasonOf(plantDate) &&
        (month === 12 || month <= 6)
    );
}

export interface Postponement<Plan> {
    /** With its new dates. */
    plan: Plan;
    formerPlantDate: CalendarDate;
    days: number;
}

/**
 * What a later harvest does to the crops that wait for the same land: each is put off until the land is free and keeps
 * its cycle, and may put off the one after it. Only crops that are not yet planted can move.
 */
export function postponementsAfter<Plan extends Sequenced>(
    changed: Sequenced,
    propertyPlans: Plan[],
    land: Land,
): Postponement<Plan>[] {
    const formerEnd = propertyPlans.find(plan => plan.id === changed.id)?.endDate ?? changed.endDate;
    if (changed.status === 'lost' || changed.endDate <= formerEnd) {
        return [];
    }
    const others = propertyPlans.filter(plan => plan.id !== changed.id);
    const canMove = (plan: Plan) =>
        plan.status === 'planned' &&
        plan.plantDate !== null &&
        (plan.startDate >= formerEnd || plan.previousPlanId === changed.id);
    const delayed: Sequenced[] = [changed];
    const settled: Sequenced[] = [changed, ...others.filter(plan => !canMove(plan))];
    const postponements: Postponement<Plan>[] = [];

    for (const next of others.filter(canMove).sort((a, b) => a.startDate.localeCompare(b.startDate))) {
        const inTheWay = overusesOf(next, settled, land).flatMap(overuse => overuse.inTheWay);
        const freeOn = delayed
            .filter(earlier => earlier.id === next.previousPlanId || inTheWay.includes(earlier))
            .reduce((latest, {endDate}) => (endDate > latest ? endDate : latest), next.startDate);
        const days = daysBetween(next.startDate, freeOn);
        const dated = {...next, plantDate: freeOn, harvestDate: addDays(next.harvestDate, days)};
        const plan = {...dated, ...spanOf(dated)};
        settled.push(plan);
        if (days > 0) {
            delayed.push(plan);
            postponements.push({plan, formerPlantDate: next.startDate, days});
        }
    }
    return postponements;
}

/** The dates that a plan had before a step, its own or an earlier crop's, moved its harvest by `days`. */
export interface Shift {
    planId: string;
    plantDate: CalendarDate;
    harvestDate: CalendarDate;
    days: number;
}

/** The plan on its former dates. Null if it was not moved, or has been given other dates since. */
export function shiftedBack<Plan extends Sequenced>(plan: Plan, shifts: Shift[]): Plan | null {
    const shift = shifts.find(
        ({planId, plantDate, harvestDate, days}) =>
            planId === plan.id &&
            addDays(harvestDate, days) === plan.harvestDate &&
            [plantDate, addDays(plantDate, days)].includes(plan.plantDate ?? ''),
    );
    return shift ? {...plan, plantDate: shift.plantDate, harvestDate: shift.harvestDate} : null;
}

/** The order in which plans that move together each find their new days free: those that move later go last first. */
export function inMovingOrder<Move>(
    moves: Move[],
    endsOf: (move: Move) => [from: CalendarDate, to: CalendarDate],
): Move[] {
    const isLater = (move: Move) => endsOf(move)[1] > endsOf(move)[0];
    const byEnd = (a: Move, b: Move) => Number(endsOf(a)[0] > endsOf(b)[0]) - Number(endsOf(a)[0] < endsOf(b)[0]);
    const sorted = [...moves].sort(byEnd);
    return [...sorted.filter(move => !isLater(move)), ...sorted.filter(isLater).reverse()];
}
