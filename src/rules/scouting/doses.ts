import {addDays, type CalendarDate} from '../dates';
import {tidy} from '../units';

const MEASURES: Record<string, number>[] = [
    {mL: 1, L: 1000},
    {g: 1, kg: 1000, t: 1_000_000},
];

/** Null between units that measure different things, such as litres and kilograms. */
export function convertDose(dose: number, from: string, to: string): number | null {
    const sizes = MEASURES.find(measure => measure[from] && measure[to]);
    return from === to ? dose : sizes ? tidy((dose * sizes[from]) / sizes[to]) : null;
}

/** Half of ten, so that a misplaced decimal mark is caught in a dose that was not quite the usual one. */
const SLIP_FACTOR = 5;

export function isFarFromUsual(dose: number, usual: number[]): boolean {
    return usual.length > 0 && (dose >= Math.max(...usual) * SLIP_FACTOR || dose <= Math.min(...usual) / SLIP_FACTOR);
}

interface Applied {
    date: CalendarDate;
    productName: string;
    preHarvestDays: number | null;
}

/** The day when every known interval has run, and the products that could put it later because theirs is not known. */
export function firstSafeHarvest(applied: Applied[]): {date: CalendarDate | null; unknownFor: string[]} {
    const ends = applied.flatMap(({date, preHarvestDays}) =>
        preHarvestDays === null ? [] : addDays(date, preHarvestDays),
    );
    const unknown = applied.filter(({preHarvestDays}) => preHarvestDays === null);
    return {date: ends.sort().pop() ?? null, unknownFor: [...new Set(unknown.map(({productName}) => productName))]};
}
