/* eslint-disable no-bitwise -- a road's kind is its class with two flags */
/** A class's place in this list is its number in a pack, so new ones go at the end. */
const STARTER_CLASS_KMH = {
    motorway: 100,
    trunk: 90,
    primary: 80,
    secondary: 70,
    tertiary: 55,
    link: 45,
    unclassified: 40,
    track: 25,
    residential: 30,
    service: 20,
    living_street: 15,
};

export type RoadClass = keyof typeof STARTER_CLASS_KMH;
export const ROAD_CLASSES = Object.keys(STARTER_CLASS_KMH) as RoadClass[];

export interface Speeds {
    classKmh: Record<RoadClass, number>;
    /** No unpaved road is driven faster, whatever its class. */
    unpavedKmh: number;
}

export const STARTER_SPEEDS: Speeds = {classKmh: STARTER_CLASS_KMH, unpavedKmh: 35};

export type Tags = Partial<Record<string, string>>;

const CLASS_BITS = 15;
const UNPAVED = 16;
const ONE_WAY = 32;
export const KIND_COUNT = 64;

const UNPAVED_SURFACES = new Set('unpaved dirt earth ground gravel fine_gravel compacted sand grass mud'.split(' '));
const DIRECTIONS = new Map(Object.entries({yes: 1, true: 1, 1: 1, '-1': -1, reverse: -1, no: 0, false: 0, 0: 0}));

export const classOf = (kind: number) => ROAD_CLASSES[kind & CLASS_BITS];
export const isOneWay = (kind: number) => (kind & ONE_WAY) !== 0;
const isUnpaved = (kind: number) => (kind & UNPAVED) !== 0;

/** What OpenStreetMap's tags make of a way, or null if a pickup cannot use it. Private roads are open: the agent is invited. */
export function roadOf(tags: Tags): {kind: number; isReversed: boolean} | null {
    const {highway = '', oneway = '', surface = ''} = tags;
    const named = highway.endsWith('_link') ? 'link' : highway === 'road' ? 'unclassified' : highway;
    const roadClass = ROAD_CLASSES.indexOf(named as RoadClass);
    const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
    if (roadClass < 0 || tags.area === 'yes' || access === 'no') {
        return null;
    }
    const direction = DIRECTIONS.get(oneway) ?? Number(tags.junction === 'roundabout' || highway === 'motorway');
    const kind = roadClass | (UNPAVED_SURFACES.has(surface) ? UNPAVED : 0) | (direction === 0 ? 0 : ONE_WAY);
    return {kind, isReversed: direction < 0};
}

export const kmhOf = ({classKmh, unpavedKmh}: Speeds, kind: number) =>
    Math.min(classKmh[classOf(kind)], isUnpaved(kind) ? unpavedKmh : Infinity);
