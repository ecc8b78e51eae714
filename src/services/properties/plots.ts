import type {DraftOf} from '../../entities/core/entity';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {type Boundary, innerPoint} from '../../rules/geo';
import {findOverlaps} from '../../rules/geo/overlaps';
import {plainWords} from '../../rules/customers/words';
import {refuse} from '../../rules/refusal';
import {db, sql, type Transaction, write} from '../database';

export type DrawnPlot = Plot & {boundary: Boundary};
export interface Overlap {
    name: string;
    ha: number;
}

export const isDrawn = (plot: Plot): plot is DrawnPlot => plot.boundary !== null;

/** A property that had no place takes one from its first drawn plot, so that routes can reach it. */
export async function placeProperty(tx: Transaction, plots: Plot[]): Promise<void> {
    const drawn = plots.find(isDrawn);
    if (drawn && (await tx.require(Property, drawn.propertyId)).lat === null) {
        await tx.update(Property, drawn.propertyId, {point: {...innerPoint(drawn.boundary), manual: true}});
    }
}

/** Sheets know a plot by its name, so a name that the property already has gets a number: "Sede (2)". */
export async function plotNamer(tx: Transaction, propertyId: string, exceptId = ''): Promise<(name: string) => string> {
    const others = await tx.rows<Pick<Plot, 'name'>>(
        sql`SELECT name FROM ${Plot} WHERE propertyId = ${propertyId} AND id <> ${exceptId}`,
    );
    const lastNumbers = new Map(others.map(({name}) => [plainWords(name), 1]));
    return function free(name: string): string {
        const number = (lastNumbers.get(plainWords(name)) ?? 0) + 1;
        lastNumbers.set(plainWords(name), number);
        return number === 1 ? name : free(`${name} (${number})`);
    };
}

/** Creates a plot, or changes the given fields of a stored one. */
export function savePlot(id: string, changes: Partial<DraftOf<typeof Plot>>): Promise<Plot> {
    return write(async tx => {
        const stored = await tx.get(Plot, id);
        const plot = await tx.save(Plot, {...stored, ...changes, id} as DraftOf<typeof Plot>);
        if (plot.name !== stored?.name && (await plotNamer(tx, plot.propertyId, id))(plot.name) !== plot.name) {
            refuse('harvest.errors.plotNameTaken', 'name');
        }
        await placeProperty(tx, [plot]);
        return plot;
    });
}

/** By plot id, a plot of the same customer that it overlaps. */
export async function plotOverlaps(customerId: string): Promise<Record<string, Overlap | undefined>> {
    const plots = (await db.find(Plot, sql`customerId = ${customerId}`)).filter(isDrawn);
    const overlaps = await findOverlaps(plots);
    return Object.fromEntries([...overlaps].map(([plot, {other, ha}]) => [plot.id, {name: other.name, ha}]));
}
