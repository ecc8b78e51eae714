import type {DraftOf} from '../../entities/core/entity';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {type Boundary, innerPoint} from '../../rules/geo';
import {findOverlaps} from '../../rules/geo/overlaps';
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

/** Creates a plot, or changes the given fields of a stored one. */
export function savePlot(id: string, changes: Partial<DraftOf<typeof Plot>>): Promise<Plot> {
    return write(async tx => {
        const plot = await tx.save(Plot, {...(await tx.get(Plot, id)), ...changes, id} as DraftOf<typeof Plot>);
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
