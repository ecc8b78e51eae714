import {describeProblem, t} from '../../locales';
import type {NamedBytes} from '../../rules/files';
import {areaHaOf, type Boundary} from '../../rules/geo';
import {faultOf} from '../../rules/geo/validity';
import {assertRefusal, Refusal, refuse} from '../../rules/refusal';
import {detailsOf, namesOf} from './attributes';
import {boundaryOf} from './geometry';
import {type Layer, type LayerContent, type Pause} from './layer';
import {openLayers} from './openLayers';

export interface FoundField extends ReturnType<typeof detailsOf> {
    name: string;
    boundary: Boundary;
    areaHa: number;
}

export interface LayerReading {
    fields: FoundField[];
    /** The features that could not be taken. */
    problems: {where: string; message: string}[];
    /** Every feature in the file's order, with its attributes and what became of it. */
    features?: {properties: Record<string, unknown>; name: string; outcome: Boundary | string}[];
    /** What may be wrong with the fields that were taken. */
    warnings: string[];
    /** Why the layer as a whole gave nothing. */
    refusal?: Refusal;
}

export interface BoundaryFile {
    layers: Layer[];
    /** The index of the layer that was read. */
    chosen: number;
    reading: LayerReading;
}

const noPause: Pause = async () => {};

async function contentOf(layer: Layer, pause: Pause): Promise<LayerContent> {
    let cancellation: unknown;
    const watched: Pause = fraction => pause(fraction).catch(error => Promise.reject((cancellation = error)));
    // The parsers throw whatever they run into on a damaged file.
    return layer
        .read(watched)
        .catch(error =>
            error instanceof Refusal || error === cancellation ? Promise.reject(error) : refuse('boundaries.damaged'),
        );
}

async function measure({features, unknownProjection, isUnshifted}: LayerContent, pause: Pause): Promise<LayerReading> {
    const reading: Required<Omit<LayerReading, 'refusal'>> = {fields: [], problems: [], warnings: [], features: []};
    const names = namesOf(features);
    const mended: string[] = [];
    let isInMetres = false;
    for (const [index, feature] of features.entries()) {
        await pause(index / features.length);
        const number = String(index + 1);
        const boundary = boundaryOf(feature.geometry);
        const fault = feature.problem ?? (typeof boundary === 'string' ? {key: boundary} : faultOf(boundary));
        const whole =
            fault?.key === 'properties.faults.crosses' &&
            (await import('./slivers')).withoutSlivers(boundary as Boundary);
        if (fault && !whole) {
            isInMetres ||= fault.key === 'properties.faults.notDegrees';
            const where = [t('boundaries.feature', {number}), names[index]].filter(Boolean).join(': ');
            const message = describeProblem(fault);
            reading.problems.push({where, message});
            reading.features.push({properties: feature.properties, name: names[index], outcome: message});
        } else {
            const name = names[index] || t('boundaries.unnamed', {number});
            const sound = whole || (boundary as Boundary);
            if (whole) {
                mended.push(name);
            }
            reading.fields.push({...detailsOf(feature), name, boundary: sound, areaHa: areaHaOf(sound)});
            reading.features.push({properties: feature.properties, name, outcome: sound});
        }
    }
    if (isInMetres && reading.fields.length === 0) {
        refuse(unknownProjection ? 'boundaries.unknownProjection' : 'boundaries.noProjection', '', {
            name: unknownProjection ?? '',
        });
    }
    if (isUnshifted) {
        reading.warnings.push(t('boundaries.unshifted'));
    }
    if (mended.length > 0) {
        reading.warnings.push(t('boundaries.mended', {names: mended.join(', ')}));
    }
    return reading;
}

/** A layer that is refused still gives a reading, so that the user can choose another. */
export async function readLayer(layer: Layer, pause = noPause): Promise<LayerReading> {
    try {
        const content = await contentOf(layer, done => pause(done / 2));
        return await measure(content, done => pause((1 + done) / 2));
    } catch (error) {
        assertRefusal(error);
        return {fields: [], problems: [], warnings: [], refusal: error};
    }
}

/** Opens KML, KMZ, GeoJSON, GPX, ISOXML, WKT or a zipped shapefile at its likeliest layer that has boundaries. */
export async function readBoundaries(file: NamedBytes, pause = noPause): Promise<BoundaryFile> {
    const layers = await openLayers(file);
    const failures: LayerReading[] = [];
    for (const [chosen, layer] of layers.entries()) {
        const reading = await readLayer(layer, pause);
        if (reading.fields.length > 0) {
            // A likelier layer that was refused may be the one that the user wanted.
            const refused = failures.flatMap(({refusal}, at) =>
                refusal ? [{where: layers[at].name, message: describeProblem(refusal.problems[0])}] : [],
            );
            return {layers, chosen, reading: {...reading, problems: [...refused, ...reading.problems]}};
        }
        failures.push(reading);
    }
    const [problem] = failures.flatMap(({problems}) => problems);
    throw (
        failures.find(({refusal}) => refusal)?.refusal ??
        new Refusal([{path: '', key: problem ? 'boundaries.noneUsable' : 'boundaries.noneFound', params: problem}])
    );
}
