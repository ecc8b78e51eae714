import type {CalendarDate} from '../dates';
import {type Season, startYearOf} from '../seasons';

/** ZARC's cultivar groups, from the shortest cycle to the longest. */
export const CULTIVAR_GROUPS = ['I', 'II', 'III', 'IV', 'V', 'VI'] as const;
/** The older texture types, and the available-water classes that replace them crop by crop. */
export const SOIL_CLASSES = ['sandy', 'medium', 'clay', 'AD1', 'AD2', 'AD3', 'AD4', 'AD5', 'AD6'] as const;
export const isWaterClass = (soil: string) => soil.startsWith('AD');
/** How well the soil is managed, a further key of soybean's table. */
export const MANAGEMENT_LEVELS = ['NM1', 'NM2', 'NM3', 'NM4'] as const;
export const WATER_REGIMES = ['rainfed', 'irrigated'] as const;

/** Three to a month: days 1–10, 11–20, and 21 to its end. */
export const PERIODS = 36;

export function periodOf(date: CalendarDate): number {
    return (Number(date.slice(5, 7)) - 1) * 3 + Math.min(2, Math.floor((Number(date.slice(8)) - 1) / 10));
}

/** The unbroken stretches in which planting is recommended, as first and last period. One may run over New Year. */
export function openSpans(risks: readonly number[]): [first: number, last: number][] {
    const isOpen = (period: number) => risks[(period + PERIODS) % PERIODS] > 0;
    const starts = risks.flatMap((_, period) => (isOpen(period) && !isOpen(period - 1) ? [period] : []));
    if (starts.length === 0) {
        return isOpen(0) ? [[0, PERIODS - 1]] : [];
    }
    return starts.map(first => {
        let last = first;
        while (isOpen(last + 1)) {
            last++;
        }
        return [first, last % PERIODS];
    });
}

/** What tells apart the windows of one crop in one town. Null is "any" in a window, and "not known" in a plan. */
const WINDOW_KEYS = ['state', 'cultivarGroup', 'soil', 'water', 'managementLevel', 'variant'] as const;
export type WindowKey = (typeof WINDOW_KEYS)[number];
export type WindowKeys = Record<WindowKey, string | null>;

export interface WindowRow extends WindowKeys {
    /** Null for a window that holds in every season. */
    season: Season | null;
    risks: number[];
}

export type WindowVerdict =
    /** `unmatched` are the plan's values that no window of its crop and town has. */
    | {isChecked: false; unmatched: WindowKey[]}
    | {
          isChecked: true;
          /** The risks that the matching windows give for the day, ascending, with 0 for "outside". */
          risks: number[];
          /** What the plan would have to state for there to be only one. */
          dependsOn: WindowKey[];
          /** For each period, the lowest risk of any matching window. */
          bestRisks: number[];
          /** What all the matching windows have in common. */
          basis: Omit<WindowRow, 'risks'>;
      };

/** The plan's own season, else windows with none, else the latest earlier season, else the next later one. */
function ofNearestSeason(rows: WindowRow[], season: Season): WindowRow[] {
    const distance = (row: WindowRow) => {
        const years = row.season === null ? 0.5 : startYearOf(season) - startYearOf(row.season);
        return years < 0 ? 1000 - years : years;
    };
    const nearest = Math.min(...rows.map(distance));
    return rows.filter(row => distance(row) === nearest);
}

/** Judges a planting date by the windows of the plan's crop and town. */
export function checkWindow(
    rows: WindowRow[],
    plan: WindowKeys & {season: Season},
    plantDate: CalendarDate,
): WindowVerdict {
    const fits = (row: WindowRow, key: WindowKey) => !row[key] || !plan[key] || row[key] === plan[key];
    const fitting = ofNearestSeason(
        rows.filter(row => WINDOW_KEYS.every(key => fits(row, key))),
        plan.season,
    );
    if (fitting.length === 0) {
        // Another state's windows belong to another town of the same name.
        const local = rows.filter(row => fits(row, 'state'));
        const clashing = WINDOW_KEYS.filter(key => local.some(row => !fits(row, key)));
        const absent = clashing.filter(key => !local.some(row => fits(row, key)));
        return {isChecked: false, unmatched: absent.length > 0 ? absent : clashing};
    }
    // A window for the plan's very soil or group wins over one for any.
    const refines = (a: WindowRow, b: WindowRow) =>
        WINDOW_KEYS.every(key => a[key] === b[key] || (!b[key] && plan[key]));
    const matching = fitting.filter(row => !fitting.some(other => refines(other, row) && !refines(row, other)));

    const period = periodOf(plantDate);
    const risks = [...new Set(matching.map(row => row.risks[period]))].sort((a, b) => a - b);
    const differenceOf = (a: WindowRow, b: WindowRow) => {
        const unequal = WINDOW_KEYS.filter(key => !plan[key] && a[key] !== b[key]);
        const stated = unequal.filter(key => a[key] && b[key]);
        return stated.length > 0 ? stated : unequal;
    };
    const differences = matching.flatMap(a =>
        matching.filter(b => a.risks[period] < b.risks[period]).map(b => differenceOf(a, b)),
    );
    // Windows that differ in one thing alone show that it matters. In a table with gaps there may be no such pair.
    const decisive = differences.filter(keys => keys.length === 1).flat();
    const unexplained = differences.filter(keys => !keys.some(key => decisive.includes(key))).flat();
    const common = (key: WindowKey) => (matching.every(row => row[key] === matching[0][key]) ? matching[0][key] : null);
    const bestIn = (at: number) => Math.min(...matching.map(row => row.risks[at] || Infinity));

    return {
        isChecked: true,
        risks,
        dependsOn: WINDOW_KEYS.filter(key => decisive.includes(key) || unexplained.includes(key)),
        bestRisks: Array.from({length: PERIODS}, (_, at) => (Number.isFinite(bestIn(at)) ? bestIn(at) : 0)),
        basis: {
            season: matching[0].season,
            ...(Object.fromEntries(WINDOW_KEYS.map(key => [key, common(key)])) as WindowKeys),
        },
    };
}
