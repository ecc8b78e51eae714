import {sumOf} from '../../lib/lists';
import {areaHaOf, type Boundary} from '../geo';
import {type Part, toMultiPolygon} from '../geo/shapes';
import {simplifyPart} from '../geo/simplify';

interface Place {
    id: string;
    name: string;
    boundary: Boundary | null;
    areaHa: number | null;
}
export type Parcel = Place & {propertyId: string};

export interface DrawnLand {
    properties: Place[];
    plots: Parcel[];
}

interface Planted {
    propertyId: string | null;
    plotIds: string[];
    areaHa: number;
}

/** A gleba: one closed ring, with its holes, as a bank takes it. */
export interface FinancedArea {
    number: number;
    parcel: Parcel;
    part: Part;
    /** False when no simpler ring was found that does not cross itself. */
    isValid: boolean;
    areaHa: number;
    drawnHa: number;
    drawnVertices: number;
}

export const drawnHaOf = (parcels: Parcel[]) => sumOf(parcels, ({boundary, areaHa}) => (boundary ? Number(areaHa) : 0));

const asParcel = (property: Place): Parcel => ({...property, propertyId: property.id});

/** A crop on a whole property lies on its outline or on its plots, whichever is nearer to the crop's area. */
export function parcelsOf({propertyId, plotIds, areaHa}: Planted, land: DrawnLand): Parcel[] {
    if (plotIds.length > 0) {
        return land.plots.filter(({id}) => plotIds.includes(id));
    }
    const outline = land.properties.filter(({id}) => id === propertyId).map(asParcel);
    const plots = land.plots.filter(plot => plot.propertyId === propertyId && plot.boundary);
    const distance = (parcels: Parcel[]) => Math.abs((drawnHaOf(parcels) || Infinity) - areaHa);
    return distance(plots) < distance(outline) ? plots : outline;
}

/** The land of a crop-cost project's crops. For any other kind, the properties that it serves. */
export function financedAreasOf(
    project: {kind: string; crops: Planted[]; maxPoints: number},
    land: DrawnLand,
): FinancedArea[] {
    const planted = project.crops.flatMap(crop => parcelsOf(crop, land)).map(({id}) => id);
    const parcels = land.properties.flatMap(property => {
        const [outline, plots] = [asParcel(property), land.plots.filter(plot => plot.propertyId === property.id)];
        if (project.kind === 'cropCosts') {
            return [outline, ...plots].filter(({id}) => planted.includes(id));
        }
        return property.boundary ? [outline] : plots;
    });
    return parcels
        .flatMap(parcel => (parcel.boundary ?? []).map(drawn => ({parcel, drawn})))
        .map(({parcel, drawn}, index) => {
            // Wound as KML asks, so that a point has the same number there, on the sheet and on the sketch.
            const {part, isValid} = simplifyPart(toMultiPolygon([drawn]).coordinates[0], project.maxPoints - 1);
            return {
                ...{parcel, part, isValid},
                number: index + 1,
                areaHa: areaHaOf([part]),
                drawnHa: areaHaOf([drawn]),
                drawnVertices: drawn[0].length,
            };
        });
}
