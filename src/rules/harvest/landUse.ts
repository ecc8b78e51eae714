import {areaOf, type PlanStatus, type Span} from './plan';

export interface LandUser extends Span {
    id: string;
    status: PlanStatus;
    areaHa: number;
    plots: {plotId: string; areaHa: number}[];
}

export interface Land {
    name: string;
    /** Null when nobody has given it, and then there is no limit. */
    areaHa: number | null;
    plots: {id: string; name: string; areaHa: number}[];
}

/** A property or plot that is asked for more than it has. */
export interface Overuse<Plan> {
    plotId: string | null;
    name: string;
    limitHa: number;
    askedHa: number;
    /** What the other plans take on the fullest day. */
    takenHa: number;
    inTheWay: Plan[];
}

const hundredths = (ha: number) => Math.round(ha * 100 + 1e-6);
export const roundedArea = (ha: number) => hundredths(ha) / 100;

export const excessOf = ({askedHa, takenHa, limitHa}: Omit<Overuse<unknown>, 'plotId' | 'name' | 'inTheWay'>) =>
    (hundredths(askedHa + takenHa) - hundredths(limitHa)) / 100;

/** Plots that are planted whole count to 0.01 ha, unless their sum would then differ from the land's. */
export function withWholePlots(uses: LandUser['plots'], plots: Land['plots']): LandUser['plots'] {
    const sized = (size: (ha: number) => number) =>
        uses.map(use => {
            const whole = plots.find(
                ({id, areaHa}) => id === use.plotId && [areaHa, roundedArea(areaHa)].includes(use.areaHa),
            );
            return whole ? {...use, areaHa: size(whole.areaHa)} : use;
        });
    const total = (some: LandUser['plots']) => hundredths(areaOf({plots: some, areaHa: 0}));
    const [rounded, exact] = [sized(roundedArea), sized(ha => ha)];
    return total(rounded) === total(exact) ? rounded : exact;
}

export function overlapInTime(a: Span, b: Span): boolean {
    return a.startDate < b.endDate && b.startDate < a.endDate;
}

/** The plans in the ground on the span's fullest day. Use only rises on a planting day, so those are the days tried. */
function fullestDay<Plan extends LandUser>(span: Span, others: Plan[], shareOf: (plan: Plan) => number) {
    const rivals = others.filter(other => other.status !== 'lost' && overlapInTime(span, other) && shareOf(other) > 0);
    let fullest = {takenHa: 0, inTheWay: [] as Plan[]};
    if (rivals.length === 0) {
        return fullest;
    }
    for (const day of new Set(rivals.map(({startDate}) => (startDate > span.startDate ? startDate : span.startDate)))) {
        const inTheWay = rivals.filter(rival => rival.startDate <= day && day < rival.endDate);
        const takenHa = inTheWay.reduce((sum, rival) => sum + shareOf(rival), 0);
        fullest = takenHa > fullest.takenHa ? {takenHa, inTheWay} : fullest;
    }
    return fullest;
}

const shareOfPlot = (plotId: string) => (plan: LandUser) => plan.plots.find(use => use.plotId === plotId)?.areaHa ?? 0;

/** A plot counts for no more than its true area, so that many areas rounded up to 0.01 ha still fit their property. */
function shareOfProperty(land: Land): (plan: LandUser) => number {
    const areas = new Map(land.plots.map(plot => [plot.id, plot.areaHa]));
    return ({plots, areaHa}) =>
        plots.length === 0
            ? areaHa
            : plots.reduce((sum, use) => sum + Math.min(use.areaHa, areas.get(use.plotId) ?? Infinity), 0);
}

/** Where a plan does not fit beside the property's other plans that are in the ground at the same time. */
export function overusesOf<Plan extends LandUser>(plan: LandUser, plans: Plan[], land: Land): Overuse<Plan>[] {
    if (plan.status === 'lost') {
        return [];
    }
    const others = plans.filter(other => other.id !== plan.id);
    function measure(plotId: string | null, name: string, limitHa: number, shareOf: (plan: LandUser) => number) {
        const {takenHa, inTheWay} = fullestDay(plan, others, shareOf);
        return {plotId, name, limitHa, askedHa: shareOf(plan), takenHa, inTheWay};
    }
    const uses = land.plots
        .filter(plot => shareOfPlot(plot.id)(plan) > 0)
        .map(plot => measure(plot.id, plot.name, plot.areaHa, shareOfPlot(plot.id)));
    if (land.areaHa !== null) {
        uses.push(measure(null, land.name, land.areaHa, shareOfProperty(land)));
    }
    return uses.filter(use => excessOf(use) > 0);
}

/** How much of the property, or of one plot, no plan takes during a span. Null when its area is not known. */
export function freeAreaHa(span: Span, plans: LandUser[], land: Land, plotId?: string): number | null {
    const limitHa = plotId ? land.plots.find(plot => plot.id === plotId)?.areaHa ?? null : land.areaHa;
    const {takenHa} = fullestDay(span, plans, plotId ? shareOfPlot(plotId) : shareOfProperty(land));
    return limitHa === null ? null : Math.max(0, hundredths(limitHa) - hundredths(takenHa)) / 100;
}

/** Whether two plans of one property may stand on the same ground. A plan without plots may be anywhere. */
export function mayShareGround(a: Pick<LandUser, 'plots'>, b: Pick<LandUser, 'plots'>): boolean {
    return (
        a.plots.length === 0 ||
        b.plots.length === 0 ||
        a.plots.some(use => b.plots.some(other => other.plotId === use.plotId))
    );
}
