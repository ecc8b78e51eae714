import {MEGABYTE} from '../../rules/files';
import {MAX_VERTICES} from '../../rules/geo/validity';
import {type Problem, refuse} from '../../rules/refusal';

export const BOUNDARY_LIMITS = {
    /** For the file itself and for each file in a zip. */
    fileBytes: 32 * MEGABYTE,
    unzippedBytes: 150 * MEGABYTE,
    zipDepth: 3,
    filesInZip: 1000,
    features: 20_000,
    points: 1_000_000,
};

export function assertFeatureCount(count: number): void {
    if (count > BOUNDARY_LIMITS.features) {
        refuse('boundaries.tooManyFeatures', '', {limit: BOUNDARY_LIMITS.features});
    }
}

export function assertPointCount(count: number): void {
    if (count > BOUNDARY_LIMITS.points) {
        refuse('boundaries.tooManyPoints', '', {limit: BOUNDARY_LIMITS.points});
    }
}

/** A feature with more points than this is not read at all. Below it, dropping repeated ones may bring it within the limit. */
export const MOST_POINTS_READ = 2 * MAX_VERTICES;
export const TOO_MANY_VERTICES: Problem = {
    path: '',
    key: 'properties.faults.tooManyVertices',
    params: {limit: MAX_VERTICES},
};

/** Awaited between steps with the fraction done. It lets the screen draw, and may throw to cancel. */
export type Pause = (fraction: number) => Promise<void>;

/** A feature as the file has it. Nothing about it has been checked. */
export interface RawFeature {
    geometry: unknown;
    properties: Record<string, unknown>;
    /** Why its geometry could not be read. */
    problem?: Problem;
}

export interface LayerContent {
    features: RawFeature[];
    /** A projection that the file names and that could not be converted. */
    unknownProjection?: string;
    /** Its datum is an old one, and its shift to WGS 84 is not known. */
    isUnshifted?: boolean;
}

/** One shapefile, KML, GPX or GeoJSON. It is read only when it is chosen. */
export interface Layer {
    name: string;
    read(pause: Pause): Promise<LayerContent>;
}
