import {Crop} from '../../entities/Crop';
import {PlantingWindow, plantingWindowId} from '../../entities/PlantingWindow';
import type {Table} from '../../factories/sheets/readTable';
import type {Worksheet} from '../../factories/sheets/sheet';
import {byId, memoize} from '../../lib/lists';
import {joinDetails} from '../../locales/format';
import {plainWords} from '../../rules/customers/words';
import type {Problem} from '../../rules/refusal';
import {sql} from '../database';
import {type Change, defineImporter} from '../importing/importer';
import {townLabel} from '../properties/municipalities';
import {isCutShort, KEY_COLUMNS, variantOf, WINDOW_COLUMNS, windowIn, zarcCropIn} from './windowColumns';
import {describeCase, describeSpans} from '../../locales/windowWords';
import {openZarc, ZARC_FILE_MB} from './zarcFile';

const TELLS_NO_WINDOWS_APART =
    /^((cod|codigo) ?)?(ibge|geocodigo|cultura|munic(ipio)?|uf|(meso|micro)(r?regiao)?|regiao|(data |n )?portaria|id|obs|observac(ao|oes)|notes?|remarks?|comments?|comentarios?|fonte|source|unnamed \d+)$/;
/** Codes that say no more than the name beside them. */
const NAMED_BY: Record<string, string | undefined> = {codclima: 'climate', codoutrosmanejos: 'management'};

/** A key that was passed over would make its window hold for every case, so one that is not understood stops the file. */
function objectionTo(
    {headers, headerRow, places, problems}: Table<typeof WINDOW_COLUMNS>,
    {rows, lines}: Worksheet,
): Problem | undefined {
    if (lines && rows.length === headerRow + 1) {
        return {path: '', key: 'windows.nothingKept'};
    }
    const matched = new Set(Object.values(places).flatMap(some => some.map(place => place.index)));
    const column = headers.find((header, index) => {
        const words = plainWords(header);
        const isHarmless =
            words === '' ||
            TELLS_NO_WINDOWS_APART.test(words) ||
            places[NAMED_BY[words.replace(/ /g, '')] ?? '']?.length > 0;
        return (
            !matched.has(index) &&
            !isHarmless &&
            rows.some((cells, at) => at > headerRow && (cells[index] ?? '') !== '')
        );
    });
    const unread = problems.find(problem => problem.column && problem.column in KEY_COLUMNS);
    return column
        ? {path: '', key: 'windows.unknownColumn', params: {column}}
        : unread && {path: '', key: 'windows.unknownKey', params: {row: String(unread.line), message: unread.message}};
}

const NO_KEYS = {season: null, cultivarGroup: null, soil: null, managementLevel: null};

export const windowImporter = defineImporter({
    title: 'windows.title',
    hint: 'windows.importHint',
    columns: WINDOW_COLUMNS,
    opener: {fileMb: ZARC_FILE_MB, open: openZarc},
    objection: objectionTo,
    describe(row) {
        const read = windowIn(row);
        return {
            title: joinDetails(row.crop, townLabel({name: read.town, state: read.state})),
            details: joinDetails(describeSpans(read.risks), describeCase(read)),
        };
    },
    async save(rows, job) {
        const crops = await job.tx.find(Crop);
        const cropOf = memoize(name => zarcCropIn(crops, name));
        const windows = rows.map(windowIn);
        const towns = [...new Set(windows.map(({town}) => town))].map(plainWords);
        const stored = byId(await job.tx.find(PlantingWindow, sql`townKey IN ${towns}`));
        const changes = new Map<string, Change<typeof PlantingWindow>>();
        const misread = new Map<string, Change<typeof PlantingWindow>>();
        for (const [at, row] of rows.entries()) {
            const crop = cropOf(row.crop);
            if (!crop) {
                job.refuse(row.line, 'windows.unknownCrop', {name: row.crop});
                continue;
            }
            if (isCutShort(row)) {
                job.refuse(row.line, 'windows.cutShort');
                continue;
            }
            // The ministry states both in every row, so an empty one does not mean "any".
            if (row.firstYear && !(row.soil && row.cultivarGroup)) {
                job.refuse(row.line, 'windows.missingKey');
                continue;
            }
            const [lines, read] = [[row.line], {...windows[at], cropId: crop.id}];
            const id = plantingWindowId(read);
            const earlier = changes.get(id);
            if (!earlier) {
                changes.set(id, {lines, before: stored.get(id), fields: {...read, id, isExample: false}});
            } else if (String(earlier.fields.risks) !== String(read.risks)) {
                job.refuse(row.line, 'windows.contradicts', {row: String(earlier.lines[0])});
            }
            // The first release stored the ministry's rows without their keys, as one window for every case.
            const before =
                row.firstYear &&
                stored.get(plantingWindowId({...read, ...NO_KEYS, variant: variantOf(row.management, row.climate)}));
            if (before) {
                misread.set(before.id, {lines, before, fields: {deleted: true}});
            }
        }
        await job.put(PlantingWindow, 'windows.title', [...new Map([...misread, ...changes]).values()]);
    },
});
