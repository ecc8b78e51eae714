import {Crop} from '../../entities/Crop';
import {Municipality} from '../../entities/Municipality';
import {PlantingWindow} from '../../entities/PlantingWindow';
import {findHeader} from '../../factories/sheets/header';
import type {Cell, Worksheet} from '../../factories/sheets/sheet';
import {groupBy, memoize, memoizeLast} from '../../lib/lists';
import {t} from '../../locales';
import {plainWords} from '../../rules/customers/words';
import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {db, sql} from '../database';
import {townOf} from '../importing/farms';
import type {OpenedSheets, Progress} from '../importing/importer';
import {readWhole} from '../importing/runImport';
import {WINDOW_COLUMNS, zarcCropIn} from './windowColumns';

export const ZARC_FILE_MB = 1000;
const STREAMED_FROM_BYTES = 4 * MEGABYTE;
const MOST_CROPS_NAMED = 12;

/** Towns that only have a window for every case count too, so that the table's own windows replace it. */
function ownTowns(): Promise<{name: string; state: string}[]> {
    return db.rows(sql`SELECT name, state FROM ${Municipality} UNION SELECT town, state FROM ${PlantingWindow}
        WHERE season IS NULL AND cultivarGroup IS NULL AND soil IS NULL`);
}

async function openSieve() {
    const [crops, towns] = await Promise.all([db.find(Crop, sql`active = 1`), ownTowns()]);
    const byName = groupBy(towns, town => plainWords(town.name));
    const isOwnCrop = memoize(name => !!zarcCropIn(crops, name));
    const isOwnTown = memoizeLast((cells: string) => {
        const [municipality, stateCell] = cells.split('\t');
        const {name, state} = townOf({municipality, state: stateCell || null});
        return !!byName
            .get(plainWords(name ?? ''))
            ?.some(own => !own.state || !state || own.state.toUpperCase() === state);
    });
    const leftOut = {rows: 0, crops: new Set<string>()};

    function sieveFor(sheet: Worksheet) {
        const {row, places} = findHeader(sheet, WINDOW_COLUMNS);
        const indexes = ['crop', 'town', 'state'].map(name => places[name]?.[0].index ?? -1);
        const [crop, town, state] = indexes.map(index => (cells: Cell[]) => String(cells[index] ?? '').trim());
        if (!places.crop || !places.town) {
            refuse('windows.notATable');
        }
        function wants(cells: Cell[]): boolean {
            const isHere = isOwnTown(`${town(cells)}\t${state(cells)}`);
            if (isHere && !isOwnCrop(crop(cells))) {
                leftOut.crops.add(crop(cells));
            }
            leftOut.rows += Number(!isHere && crop(cells) !== '');
            return isHere && isOwnCrop(crop(cells));
        }
        return {headRows: row + 1, width: Math.max(...indexes) + 1, wants};
    }
    const notes = () => [
        ...(leftOut.rows > 0 ? [t('windows.otherTowns', {count: leftOut.rows})] : []),
        ...(leftOut.crops.size > 0
            ? [
                  t('windows.otherCrops', {
                      count: leftOut.crops.size,
                      names: [...leftOut.crops].sort().slice(0, MOST_CROPS_NAMED).join(', '),
                  }),
              ]
            : []),
    ];
    return {sieveFor, notes, hasTowns: towns.length > 0};
}

function isAsPublished(sheet: Worksheet): boolean {
    const {places} = findHeader(sheet, WINDOW_COLUMNS);
    return ['firstYear', 'crop', 'town'].every(name => name in places);
}

/** The ministry's table, and any large one, is cut down to the organisation's towns and crops. Others are taken whole. */
export async function openZarc(file: FileSource, {onProgress}: Progress, isCut = isAsPublished): Promise<OpenedSheets> {
    const {sieveFor, notes, hasTowns} = await openSieve();
    if (file.size > STREAMED_FROM_BYTES && !/\.(xlsx?|ods|zip)$/i.test(file.name)) {
        const {readLargeCsv} = await import('../../factories/sheets/readLargeCsv');
        const sheet = hasTowns ? await readLargeCsv(file, sieveFor, onProgress) : refuse('windows.noTowns');
        return {sheets: [sheet], notes: notes()};
    }
    const sheets = (await readWhole(file)).map((sheet): Worksheet => {
        if (!hasTowns || !isCut(sheet)) {
            return sheet;
        }
        const {headRows, wants} = sieveFor(sheet);
        const lines = sheet.rows.flatMap((cells, at) => (at < headRows || wants(cells) ? at + 1 : []));
        return {name: sheet.name, separator: sheet.separator, lines, rows: lines.map(line => sheet.rows[line - 1])};
    });
    return {sheets, notes: notes()};
}
