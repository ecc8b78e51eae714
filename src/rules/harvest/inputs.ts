import {addDays, type CalendarDate} from '../dates';
import type {Cents} from '../money';
import {tidy} from '../units';
import {sum} from '../../lib/lists';
import {valueCents} from './value';

export interface InputLine {
    doseHa: number;
    applications: number;
    day: number;
    intervalDays: number;
    packSize: number;
    packPriceCents: Cents;
}

export interface Application {
    date: CalendarDate;
    /** In the product's dose unit. */
    quantity: number;
    /** In the unit that it is sold in, not rounded. */
    packs: number;
    valueCents: Cents;
}

export function quantityOf(line: InputLine, areaHa: number): number {
    return tidy(line.doseHa * line.applications * areaHa);
}

export function packsToBuy(quantity: number, packSize: number): number {
    return Math.ceil(tidy(quantity / packSize));
}

/** The cost of what goes on the land. What is left in the last pack is not this crop's cost. */
export function lineCostCents(line: InputLine, areaHa: number): Cents {
    return valueCents(quantityOf(line, areaHa), line.packPriceCents, line.packSize);
}

interface Supplied<Line> {
    inputs: Line[];
    areaHa: number;
    startDate: CalendarDate;
    lostDate: CalendarDate | null;
}

/**
 * Every application of a plan. Those of a line add up to its cost to the cent. A lost crop needs nothing after the day
 * it was lost.
 */
export function scheduleOf<Line extends InputLine>({inputs, areaHa, startDate, lostDate}: Supplied<Line>) {
    const schedule: (Application & {line: Line})[] = [];
    for (const line of inputs) {
        const cost = lineCostCents(line, areaHa);
        const quantity = tidy(line.doseHa * areaHa);
        const costOfFirst = (count: number) => Math.round((cost * count) / line.applications);
        for (let index = 0; index < line.applications; index++) {
            const date = addDays(startDate, line.day + index * line.intervalDays);
            if (lostDate === null || date <= lostDate) {
                const cents = costOfFirst(index + 1) - costOfFirst(index);
                schedule.push({line, date, quantity, packs: quantity / line.packSize, valueCents: cents});
            }
        }
    }
    return schedule;
}

export function inputsCostCents(plan: Supplied<InputLine>): Cents {
    const costs =
        plan.lostDate === null
            ? plan.inputs.map(line => lineCostCents(line, plan.areaHa))
            : scheduleOf(plan).map(application => application.valueCents);
    return sum(costs);
}
