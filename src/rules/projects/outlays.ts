import {groupBy, sum, sumOf} from '../../lib/lists';
import {addDays, type CalendarDate} from '../dates';
import {dueDateOf, type LoanTerms, type Simulation} from '../finance/loan';
import type {Cents} from '../money';
import {cropRevenueCents, lineCents} from './budget';

interface Line {
    quantity: number;
    unitPriceCents: number;
    date: CalendarDate | null;
    use?: {applications: number; intervalDays: number};
}

interface Financed {
    lines: Line[];
    budgetCents: Cents;
    financedCents: Cents;
}

interface Dated {
    date: CalendarDate | null;
    cents: Cents;
}

/** A month is known by its first day. */
export const monthOf = (date: CalendarDate): CalendarDate => `${date.slice(0, 7)}-01`;

/** Parts in proportion to the weights, which add up to the cent. */
function shareOut(cents: Cents, weights: number[]): Cents[] {
    const total = sum(weights);
    let [weighed, given] = [0, 0];
    return weights.map(weight => {
        weighed += weight;
        const part = Math.round(cents * (weighed / total)) - given;
        given += part;
        return part;
    });
}

/** An input that is applied several times is paid for at each. */
export function outlaysOf(line: Line): Dated[] {
    const {applications, intervalDays} = line.use ?? {applications: 1, intervalDays: 0};
    return shareOut(lineCents(line), Array(applications).fill(1)).map((cents, index) => ({
        cents,
        date: line.date && addDays(line.date, index * intervalDays),
    }));
}

function allOutlays({lines, budgetCents}: Financed): Dated[] {
    const outlays = lines.flatMap(outlaysOf).filter(({cents}) => cents > 0);
    return outlays.length > 0 || budgetCents === 0 ? outlays : [{date: null, cents: budgetCents}];
}

/** The financed share of each month's outlays. Those before the release, or with no date, come with the first. */
export function releasesOf(project: Financed, {releaseDate}: LoanTerms) {
    const byMonth = groupBy(allOutlays(project), ({date}) => monthOf(date && date > releaseDate ? date : releaseDate));
    const months = [...byMonth.keys()].sort();
    const outlays = months.map(month => sumOf(byMonth.get(month) ?? [], ({cents}) => cents));
    return shareOut(project.financedCents, outlays).map((financedCents, at) => ({
        month: months[at],
        outlayCents: outlays[at],
        financedCents,
    }));
}

/** Each month in which money moves; what has no date comes last. A crop is sold in the month of its harvest. */
export function monthlyFlowOf(
    project: Financed & {crops: (Parameters<typeof cropRevenueCents>[0] & {harvestDate: CalendarDate | null})[]},
    loan: LoanTerms,
    {rows, chargesCents}: Simulation,
) {
    const flows: Dated[][] = [
        releasesOf(project, loan).map(({month, financedCents}) => ({date: month, cents: financedCents})),
        project.crops.map(crop => ({date: crop.harvestDate, cents: cropRevenueCents(crop)})),
        allOutlays(project),
        [
            {date: loan.releaseDate, cents: chargesCents},
            ...rows.map(row => ({date: dueDateOf(loan, row.number), cents: row.paymentCents})),
        ],
    ];
    const keyOf = ({date}: Dated) => (date ? monthOf(date) : 'undated');
    const moving = flows.flat().filter(({cents}) => cents > 0);
    let runningCents = 0;
    return [...new Set(moving.map(keyOf))].sort().map(key => {
        const [releasedCents, salesCents, outlayCents, repaidCents] = flows.map(flow =>
            sumOf(flow, item => (keyOf(item) === key ? item.cents : 0)),
        );
        runningCents += releasedCents + salesCents - outlayCents - repaidCents;
        return {
            month: key === 'undated' ? null : key,
            releasedCents,
            salesCents,
            outlayCents,
            repaidCents,
            runningCents,
        };
    });
}
