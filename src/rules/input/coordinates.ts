import {distanceKm} from '../geo/distance';
import {type Bounds, isWithin, type LatLng} from '../geo/shapes';
import {refuse} from '../refusal';

export interface CoordinateReading {
    point: LatLng;
    /** `swapped`: longitude came first, and that was put right. `outside`: taken as given, but not in the country. */
    doubt: 'swapped' | 'outside' | null;
}

const MAX_LENGTH = 2000;
const NEARBY_KM = 500;
const COUNTRY_BOUNDS: Record<string, Bounds | undefined> = {BR: [-74.1, -33.8, -32.3, 5.3]};

const DECIMAL = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const ONLY_DECIMAL = new RegExp(`^${DECIMAL}$`);
/** The pin of a link comes before the centre of its view. */
const LINKS = [
    `!3d${DECIMAL}!4d${DECIMAL}`,
    `mlat=${DECIMAL}&mlon=${DECIMAL}`,
    String.raw`[?&](?:q|query|ll|destination|daddr|coordinate|to)=(?:loc:|ll\.)?${DECIMAL},[+ ]*${DECIMAL}`,
    `/(?:place|search)/${DECIMAL},[+ ]*${DECIMAL}`,
    `(?:@|geo:)${DECIMAL},${DECIMAL}`,
    String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const FIGURE = String.raw`(\d+(?:[.,]\d+)?)`;
/** O and L are the Portuguese west and east. */
const ANGLE = new RegExp(
    `^([NSEWOL])? ?([-+])? ?${FIGURE}(?:(?: ?[°:] ?| )${FIGURE}(?:(?: ?[':] ?| )${FIGURE} ?"?| ?')?| ?°)? ?([NSEWOL])?$`,
);

interface Angle {
    degrees: number;
    axis: 'lat' | 'lng' | null;
}

function normalise(text: string): string {
    return text
        .replace(/[º˚]/g, '°')
        .replace(/[’‘′´`]/g, "'")
        .replace(/[”“″]|''/g, '"')
        .replace(/[−–]/g, '-')
        .replace(/[\s()[\]\u200e\u200f]+/g, ' ')
        .toUpperCase()
        .replace(/\bLAT(?:ITUDE)?\b[ .:=]*/, '')
        .replace(/\b(?:LNG|LON|LONG|LONGITUDE)\b[ .:=]*/, '')
        .trim();
}

function readAngle(text: string): Angle | null {
    const [, before, sign, ...rest] = ANGLE.exec(text.trim()) ?? [];
    const figures = rest.slice(0, 3).flatMap(figure => (figure ? [Number(figure.replace(',', '.'))] : []));
    const [degrees, minutes = 0, seconds = 0] = figures;
    const side = before ?? rest[3] ?? '';
    const isNegative = /[SWO]/.test(side);
    const isMuddled = (before && rest[3]) || (sign === '-' && side && !isNegative) || minutes >= 60 || seconds >= 60;
    if (figures.length === 0 || isMuddled || !figures.slice(0, -1).every(Number.isInteger)) {
        return null;
    }
    return {
        degrees: (sign === '-' || isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
        axis: side ? (/[NS]/.test(side) ? 'lat' : 'lng') : null,
    };
}

/** Commas and spaces also occur inside an angle, so every cut is tried, and the one that gives two alike must be alone. */
function readPair(text: string): [Angle, Angle] {
    const formOf = (half: string) => `${half.match(new RegExp(FIGURE, 'g'))?.length} ${/[NSEWOL]/.test(half)}`;
    const pairs = new Map<string, [Angle, Angle]>();
    for (const {index, 0: gap} of text.length <= 100 ? text.matchAll(/ ?[,;/] ?| |[NSEWOL"]/g) : []) {
        const end = /[NSEWOL"]/.test(gap) ? index + 1 : index;
        const halves = [text.slice(0, end), text.slice(index + gap.length)];
        const [first, second] = halves.map(readAngle);
        const isOneNumber = gap === ',' && /^[-+]?\d+,\d+$/.test(text);
        if (first && second && !isOneNumber && formOf(halves[0]) === formOf(halves[1])) {
            pairs.set(`${first.degrees} ${second.degrees}`, [first, second]);
        }
    }
    return pairs.size === 1 ? [...pairs.values()][0] : refuse('map.coordinates.unreadable');
}

function readLink(link: string): [Angle, Angle] {
    const plain = link.replace(/%(2[0BC]|3A)/gi, decodeURIComponent);
    const found = LINKS.map(pattern => pattern.exec(plain)).find(Boolean) ?? refuse('map.coordinates.linkWithout');
    return [
        {degrees: Number(found[1]), axis: 'lat'},
        {degrees: Number(found[2]), axis: 'lng'},
    ];
}

/** Whether the point is off the land of a country whose extent is known. */
export function isOutsideCountry(point: LatLng, country: string): boolean {
    const bounds = COUNTRY_BOUNDS[country];
    return !!bounds && !isWithin(point, bounds);
}

function settle([first, second]: [Angle, Angle], country: string, near?: LatLng | null): CoordinateReading {
    if (first.axis && first.axis === second.axis) {
        refuse('map.coordinates.unreadable');
    }
    const isGlobal = (point: LatLng) => isWithin(point, [-180, -90, 180, 90]);
    const isLikely = (point: LatLng) =>
        isGlobal(point) &&
        (COUNTRY_BOUNDS[country] ? !isOutsideCountry(point, country) : !!near && distanceKm(point, near) < NEARBY_KM);
    const given = {lat: first.degrees, lng: second.degrees};
    const turned = {lat: second.degrees, lng: first.degrees};

    const isMarked = first.axis !== null || second.axis !== null;
    const isTurned = isMarked
        ? first.axis === 'lng' || second.axis === 'lat'
        : !isGlobal(given) || (!isLikely(given) && isLikely(turned));
    const point = isTurned ? turned : given;
    if (!isGlobal(point)) {
        refuse('map.coordinates.outOfRange');
    }
    return {point, doubt: isOutsideCountry(point, country) ? 'outside' : isTurned && !isMarked ? 'swapped' : null};
}

/**
 * Reads decimals with either mark, degrees with minutes and seconds, or a map link; anything else is a Refusal.
 * The country, or else a point known to be near, shows when latitude and longitude were swapped.
 */
export function parseCoordinates(text: string, country = '', near?: LatLng | null): CoordinateReading {
    const head = text.slice(0, MAX_LENGTH);
    return settle(
        /https?:\/\/|geo:|\w\.[a-z]{2,}\//i.test(head) ? readLink(head) : readPair(normalise(head)),
        country,
        near,
    );
}

/** The same for a sheet's two columns. */
export function readLatLng(latText: string, lngText: string, country = ''): CoordinateReading {
    const read = (text: string) =>
        ONLY_DECIMAL.test(text)
            ? {degrees: Number(text), axis: null}
            : readAngle(normalise(text.slice(0, MAX_LENGTH))) ?? refuse('map.coordinates.unreadable');
    return settle([read(latText), read(lngText)], country);
}

/** Six decimals are a tenth of a metre. Map apps expect the decimal point in every language. */
export function formatCoordinates({lat, lng}: LatLng): string {
    return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
