import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import type {Layer, Pause} from '../../factories/boundaries/layer';
import type {FoundField, LayerReading} from '../../factories/boundaries/readBoundaries';
import {type BoundaryFormat, writeBoundaries} from '../../factories/boundaries/writeBoundaries';
import {inChunks} from '../../lib/chunks';
import type {NamedBytes} from '../../rules/files';
import {type Boundary, innerPoint, isInside, placeOf, verticesOf} from '../../rules/geo';
import {findOverlaps} from '../../rules/geo/overlaps';
import {refuse} from '../../rules/refusal';
import {fold} from '../../lib/text';
import {type Undo, updateWithUndo, writeWithUndo} from '../database';
import {groupBy} from '../../lib/lists';
import {isDrawn, type Overlap, placeProperty, plotNamer} from './plots';
import {type Farm} from './properties';

/** A layer with more than this is a region's, not one farm's. */
const MOST_FIELDS_OF_A_FARM = 500;
/** Merging is exact arithmetic, and cannot pause for the screen. */
export const MOST_VERTICES_MERGED = 3000;
const PLOTS_PER_TURN = 50;

export interface PreviewField extends FoundField {
    id: string;
    /** The stored plot that this one is a new copy of. */
    updates?: Plot;
    overlap?: Overlap;
}

export interface BoundaryPreview extends Omit<LayerReading, 'fields'> {
    fileName: string;
    layers: Layer[];
    layerIndex: number;
    fields: PreviewField[];
    isRegional: boolean;
    preselected: string[];
}

const loadReader = () => import('../../factories/boundaries/readBoundaries');
const READING_SHARE = 0.85;
const whileReading = (pause: Pause) => (done: number) => pause(done * READING_SHARE);

/** A field updates a plot of its name that lies in its place or has no boundary; a plot with its very shape too. */
function matchStoredPlots(fields: PreviewField[], plots: Plot[]): void {
    const byName = groupBy(plots, plot => fold(plot.name));
    const byArea = groupBy(plots.filter(isDrawn), plot => plot.areaHa);
    const taken = new Set<Plot>();
    for (const field of plots.length > 0 ? fields : []) {
        const isFree = (plot: Plot) =>
            !taken.has(plot) && (!plot.boundary || isInside(innerPoint(field.boundary), plot.boundary));
        field.updates = byName.get(fold(field.name))?.find(isFree) ?? byArea.get(field.areaHa)?.find(isFree);
        if (field.updates) {
            taken.add(field.updates);
        }
    }
}

async function review(reading: LayerReading, farm: Farm, pause: Pause) {
    const fields: PreviewField[] = reading.fields.map((field, index) => ({...field, id: String(index)}));
    matchStoredPlots(fields, farm.plots);
    const updated = new Set(fields.map(field => field.updates));
    const staying = farm.plots.filter(isDrawn).filter(plot => !updated.has(plot));
    const overlaps = await findOverlaps([...fields, ...staying], done =>
        pause(READING_SHARE + done * (1 - READING_SHARE)),
    );
    for (const field of fields) {
        const found = overlaps.get(field);
        field.overlap = found && {name: found.other.name, ha: found.ha};
    }
    const isRegional = fields.length > MOST_FIELDS_OF_A_FARM;
    const place = placeOf(farm);
    const likely = isRegional ? fields.filter(field => place && isInside(place, field.boundary)) : fields;
    return {...reading, refusal: reading.refusal, fields, isRegional, preselected: likely.map(({id}) => id)};
}

/** What a file holds for this farm. Nothing is stored. */
export async function previewBoundaries(file: NamedBytes, farm: Farm, pause: Pause): Promise<BoundaryPreview> {
    const {layers, chosen, reading} = await (await loadReader()).readBoundaries(file, whileReading(pause));
    return {fileName: file.name, layers, layerIndex: chosen, ...(await review(reading, farm, pause))};
}

export async function previewLayer(
    preview: BoundaryPreview,
    layerIndex: number,
    farm: Farm,
    pause: Pause,
): Promise<BoundaryPreview> {
    const reading = await (await loadReader()).readLayer(preview.layers[layerIndex], whileReading(pause));
    return {...preview, layerIndex, ...(await review(reading, farm, pause))};
}

/** Saves all of them or none. A plot that is updated keeps its name. */
export function importPlots(
    {id: propertyId, customerId}: Property,
    fields: PreviewField[],
    pause: Pause,
): Promise<Undo> {
    return writeWithUndo(async tx => {
        const freeName = await plotNamer(tx, propertyId);
        for (const [turn, chunk] of inChunks(fields, PLOTS_PER_TURN).entries()) {
            await pause((turn * PLOTS_PER_TURN) / fields.length);
            const drafts = chunk.map(({name, boundary, tenure, notes, updates}) => ({
                ...(updates ?? {customerId, propertyId, name: freeName(name)}),
                boundary,
                tenure: tenure ?? updates?.tenure,
                notes: notes ?? updates?.notes,
            }));
            await placeProperty(tx, await tx.saveMany(Plot, drafts));
        }
    });
}

/** Several fields are merged into one outline, so that land that they share counts once. */
export async function importPropertyBoundary(propertyId: string, fields: PreviewField[]): Promise<Undo> {
    const [first, ...others] = fields.map(field => field.boundary);
    if (others.length > 0 && verticesOf(first.concat(...others)).length > MOST_VERTICES_MERGED) {
        refuse('boundaries.tooManyToMerge', '', {limit: MOST_VERTICES_MERGED});
    }
    const boundary = others.length > 0 ? ((await import('polyclip-ts')).union(first, ...others) as Boundary) : first;
    return updateWithUndo(Property, propertyId, {boundary});
}

export async function exportBoundaries(
    farm: Farm,
    what: 'plots' | 'boundary',
    format: BoundaryFormat,
): Promise<NamedBytes> {
    const {name, boundary, areaHa} = farm;
    return writeBoundaries(
        name,
        what === 'boundary' && boundary ? [{name, boundary, areaHa}] : farm.plots.filter(isDrawn),
        format,
    );
}
