import {currentRegion} from '../../locales/format';
import type {Wording} from '../../locales/keys';
import {type CoordinateReading, parseCoordinates, readLatLng} from '../../rules/input/coordinates';
import {assertRefusal, type Problem, refuse} from '../../rules/refusal';
import type {ColumnOf, ColumnOptions} from './column';
import {figureOf, splitFigure} from './numberColumns';
import type {Cell} from './sheet';

/** Degrees never run to thousands, so either mark is the decimal one. Minutes and seconds are passed on as typed. */
function angleOf(cell: Cell): string {
    // Most cells are plain decimals, which need none of the work below.
    if (typeof cell === 'string' && /^-?[1-9]\d{0,2}[.,]\d+$/.test(cell)) {
        return cell.replace(',', '.');
    }
    const {digits, unit} = splitFigure(String(cell));
    const degrees = unit === '' && !digits.includes(' ') ? figureOf(digits.replace(',', '.'), '.') : NaN;
    return Number.isNaN(degrees) ? String(cell) : String(degrees);
}

export function coordinateColumn(titles: Wording, options: ColumnOptions<false>): ColumnOf<string, false> {
    return {...options, titles, kind: 'code', reader: () => angleOf};
}

type Cells = Record<'lat' | 'lng' | 'coordinates', string | null>;

/** A row's position, from two columns or from one. Zeros stand for none. */
export function positionOf({lat, lng, coordinates}: Cells): Partial<CoordinateReading> & {problem?: Problem} {
    const {country} = currentRegion();
    try {
        if ((lat ?? '0') === '0' && (lng ?? '0') === '0') {
            return coordinates === null ? {} : parseCoordinates(coordinates, country);
        }
        return lat === null || lng === null ? refuse('sheets.halfPosition') : readLatLng(lat, lng, country);
    } catch (error) {
        assertRefusal(error);
        return {problem: error.problems[0]};
    }
}
