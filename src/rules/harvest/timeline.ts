import {addDays, addMonths, type CalendarDate, daysBetween} from '../dates';
import type {Season} from '../seasons';
import {type Land, type LandUser, overlapInTime} from './landUse';
import {seasonSpan, type Span} from './plan';

/** Plans that overlap in time go on separate lines. */
function inLines<Plan extends Span>(plans: Plan[]): Plan[][] {
    const lines: Plan[][] = [];
    for (const plan of plans) {
        const line = lines.find(placed => !placed.some(other => overlapInTime(plan, other)));
        if (line) {
            line.push(plan);
        } else {
            lines.push([plan]);
        }
    }
    return lines;
}

/** A lane for each plot, and one (with a null plot) for plans on the property as a whole, over whole months. */
export function layOutSeason<Plan extends LandUser & {season: Season}>(
    season: Season,
    propertyPlans: Plan[],
    land: Land,
) {
    const plans = propertyPlans.filter(plan => plan.season === season);
    const spans = plans.length > 0 ? plans : [seasonSpan(season)];
    const days = spans.flatMap(span => [span.startDate, addDays(span.endDate, -1)]).sort();
    const months = [`${days[0].slice(0, 7)}-01`];
    const monthAfterLast = () => addMonths(months[0], months.length);
    while (monthAfterLast() <= days[days.length - 1]) {
        months.push(monthAfterLast());
    }
    const length = daysBetween(months[0], monthAfterLast());

    const isOn = (plan: Plan, plotId: string) => plan.plots.some(use => use.plotId === plotId);
    const unplaced = plans.filter(plan => !land.plots.some(plot => isOn(plan, plot.id)));
    const lanes = [
        ...(unplaced.length > 0 ? [{plot: null, lines: inLines(unplaced)}] : []),
        ...land.plots.map(plot => ({plot, lines: inLines(plans.filter(plan => isOn(plan, plot.id)))})),
    ];
    return {
        months,
        lanes: lanes.filter(lane => lane.lines.length > 0 || unplaced.length === 0),
        /** From 0 at the left edge to 1 at the right. */
        positionOf: (date: CalendarDate) => daysBetween(months[0], date) / length,
    };
}
