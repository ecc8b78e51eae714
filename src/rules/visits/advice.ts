import {sumOf} from '../../lib/lists';
import {tidy} from '../units';

/** Dose times area, in the dose's unit; null until both are given. */
export function totalOf({dosePerHa, areaHa}: {dosePerHa: number | null; areaHa: number | null}): number | null {
    return dosePerHa && areaHa ? tidy(dosePerHa * areaHa) : null;
}

interface Planting {
    cropId: string;
    areaHa: number;
    plots: {plotId: string; areaHa: number}[];
}

/**
 * What to propose for a plot, or for the whole property when `plotId` is null: its crop, unless there are several,
 * and the area planted with it, else the land's own.
 */
export function growingOn(plotId: string | null, plans: Planting[], landHa: number | null) {
    const onPlot = plans.flatMap(({cropId, plots}) =>
        plots.filter(use => use.plotId === plotId).map(({areaHa}) => ({cropId, areaHa})),
    );
    const unplaced = plans.filter(plan => plan.plots.length === 0);
    const found = !plotId ? plans : onPlot.length > 0 ? onPlot : unplaced;
    const isOneCrop = new Set(found.map(({cropId}) => cropId)).size === 1;
    const areaHa = isOneCrop && found !== unplaced ? sumOf(found, use => use.areaHa) : landHa;
    return {cropId: isOneCrop ? found[0].cropId : null, areaHa: Number(areaHa?.toFixed(2)) || null};
}
