import type {Spray} from '../../entities/visitRecord';
import {newId} from '../../lib/ids';
import {sum} from '../../lib/lists';
import {addDays} from '../../rules/dates';
import {isFound, verdictOf} from '../../rules/scouting/verdict';
import {tidy} from '../../rules/units';
import {lastSprayer, type OfferedProduct} from '../../services/scouting/sprays';
import {today} from '../../services/session/clock';
import type {GrowingOn, VisitFile} from '../../services/visits/record/visitFile';

const USUAL_DAYS_TO_APPLY = 3;

export type SprayValues = Omit<Spray, 'cropId' | 'areaHa' | 'products'> & {
    cropId: string | null;
    areaHa: number | null;
    products: OfferedProduct[];
    mixName: string;
};

/** What is planted on the plots or, with none chosen, on the whole property. */
export function areaUnder(plotIds: string[], growingOn: GrowingOn, cropId: string | null): number | null {
    const areas = (plotIds.length > 0 ? plotIds : [null]).map(id => growingOn(id, cropId).areaHa ?? 0);
    return tidy(sum(areas)) || null;
}

/** Against what the visit found at its action level, else against all that it found. */
export async function proposedSpray({visit}: VisitFile, growingOn: GrowingOn): Promise<SprayValues> {
    const found = visit.observations.filter(seen => seen.problem && isFound(seen) !== false);
    const toAct = found.filter(seen => verdictOf(seen) === 'act');
    const causes = toAct.length > 0 ? toAct : found;
    const cropId = causes[0]?.cropId ?? growingOn(null).cropId;
    const ofCrop = causes.filter(seen => seen.cropId === cropId);
    const plotIds = ofCrop.every(seen => seen.plotId) ? [...new Set(ofCrop.flatMap(seen => seen.plotId ?? []))] : [];
    return {
        id: newId(),
        target: [...new Set(ofCrop.map(seen => seen.problem))].join(', '),
        cropId,
        plotIds,
        areaHa: areaUnder(plotIds, growingOn, cropId),
        products: [],
        ...(await lastSprayer(visit.customerId)),
        applyBy: addDays([visit.date, today()].sort()[1], USUAL_DAYS_TO_APPLY),
        note: '',
        mixName: '',
    };
}
