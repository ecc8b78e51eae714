import Big from 'big.js';
import {addDays, type CalendarDate} from '../dates';
import type {Cents} from '../money';
import {tidy} from '../units';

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
    const cost = Big(line.packPriceCents).times(quantityOf(line, areaHa)).div(line.packSize);
    return cost.round(0, Big.roundHalfUp).toNumber();
}

export function inputsCostCents({inputs, areaHa}: {inputs: InputLine[]; areaHa: number}): Cents {
    return inputs.reduce((sum, line) => sum + lineCostCents(line, areaHa), 0);
}

/** A line's applications, whose values add up to the line's cost to the cent. */
export function applicationsOf(line: InputLine, areaHa: number, startDate: CalendarDate): Application[] {
    const cost = lineCostCents(line, areaHa);
    const quantity = tidy(line.doseHa * areaHa);
    const costOfFirst = (count: number) => Math.round((cost * count) / line.applications);
    return Array.from({length: line.applications}, (_, index) => ({
        date: addDays(startDate, line.day + index * line.intervalDays),
        quantity,
        packs: quantity / line.packSize,
        valueCents: costOfFirst(index + 1) - costOfFirst(index),
    }));
}
