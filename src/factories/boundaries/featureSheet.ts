import {t} from '../../locales';
import type {NamedBytes} from '../../rules/files';
import type {Boundary} from '../../rules/geo';
import {refuse} from '../../rules/refusal';
import {type Column, titleOf} from '../sheets/column';
import {type Cell, cleanText, SHEET_LIMITS, type Worksheet} from '../sheets/sheet';
import {textColumn} from '../sheets/textColumns';
import {isNameAttribute} from './attributes';
import type {Pause} from './layer';

const MOST_ATTRIBUTES = SHEET_LIMITS.columns / 5;

/** Its cell holds the boundary as JSON, or else why there is none. */
const boundary: Column<Boundary> = {
    titles: ['Boundary', 'Contorno'],
    required: true,
    kind: 'code',
    reader: () => cell =>
        String(cell).startsWith('[[[[')
            ? JSON.parse(String(cell))
            : refuse('erp.boundaries.unusable', '', {why: String(cell)}),
};

export const FEATURE_COLUMNS = {boundary, name: textColumn(['Name in the file', 'Nome no arquivo'])};

const cellOf = (value: unknown): Cell =>
    typeof value === 'string' ? cleanText(value) : Number.isFinite(value) ? (value as number) : '';

/** A boundary file as a sheet with a row for each feature, so that its attributes are matched and chosen as columns are. */
export async function featureSheet(file: NamedBytes, pause?: Pause): Promise<{sheets: Worksheet[]; notes: string[]}> {
    const {layers, chosen, reading} = await (await import('./readBoundaries')).readBoundaries(file, pause);
    const {features = [], warnings} = reading;
    const gaveTheNames = (key: string) =>
        isNameAttribute(key) && features.every(({properties, name}) => properties[key] === name);
    const attributes = [...new Set(features.flatMap(({properties}) => Object.keys(properties)))]
        .filter(key => !gaveTheNames(key))
        .slice(0, MOST_ATTRIBUTES);
    const rows = features.map(({properties, name, outcome}) => [
        typeof outcome === 'string' ? outcome : JSON.stringify(outcome),
        name,
        ...attributes.map(key => cellOf(properties[key])),
    ]);
    const {name} = layers[chosen];
    return {
        sheets: [{name, rows: [[...Object.values(FEATURE_COLUMNS).map(titleOf), ...attributes], ...rows]}],
        notes:
            layers.length > 1 ? [...warnings, t('erp.boundaries.oneLayer', {name, layers: layers.length})] : warnings,
    };
}
