import {Crop} from '../../entities/Crop';
import {PlantingWindow, plantingWindowId} from '../../entities/PlantingWindow';
import type {Column, ValuesOf} from '../../factories/sheets/column';
import {numberColumn} from '../../factories/sheets/numberColumns';
import {type Choices, choiceColumn, parsedColumn, textColumn} from '../../factories/sheets/textColumns';
import {joinDetails} from '../../locales/format';
import {cropNamed} from '../../rules/harvest/starterCrops';
import {CULTIVAR_GROUPS, PERIODS, type SOIL_CLASSES} from '../../rules/harvest/plantingWindows';
import {parseSeason} from '../../rules/seasons';
import {plainWords} from '../../rules/customers/words';
import {sql} from '../database';
import {townOf} from '../importing/farms';
import {type Change, defineImporter} from '../importing/importer';
import {townLabel} from '../properties/municipalities';
import {describeCase, describeSpans} from './windowWords';

type Period = `dec${number}`;
type Group = (typeof CULTIVAR_GROUPS)[number];

const PERIOD_KEYS = Array.from({length: PERIODS}, (_, index): Period => `dec${index + 1}`);
const GROUPS = Object.fromEntries(
    CULTIVAR_GROUPS.map((group, index) => [
        group,
        [`Group ${group}, ${index + 1}`, `Grupo ${group}, grupo ${index + 1}`] as const,
    ]),
) as Choices<Group>;
const SOILS = {
    sandy: ['Sandy, type 1', 'Arenoso, tipo 1'],
    medium: ['Medium, loam, type 2', 'Textura média, medio, media, tipo 2'],
    clay: ['Clay, type 3', 'Argiloso, tipo 3'],
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`AD${level}`, [`AD${level}`, `AD ${level}`]])),
} as unknown as Choices<(typeof SOIL_CLASSES)[number]>;

const SECOND_CROP = /\b(2 ?[ao]? safra|segunda safra|safrinha|(second|2nd) crop)\b/;
const NOT_THE_CROP =
    /\b(1 ?[ao]? safra|primeira safra|(first|1st) crop|herbaceo|(de )?sequeiro|rainfed|irrigad[oa]|irrigated)\b/g;
const SAYS_NOTHING = /^(nao se aplica|not applicable|sequeiro|rainfed|irrigad[oa]|irrigated)$/;

const periodColumns = Object.fromEntries(
    PERIOD_KEYS.map((key, index) => [
        key,
        numberColumn([key, key], {
            required: true,
            aliases: `dec ${index + 1}, decendio ${index + 1}, ${index + 1}`,
            example: index > 25 && index < 33 ? 20 : 0,
        }),
    ]),
) as Record<Period, Column<number>>;

const columns = {
    season: parsedColumn(['Season', 'Safra'], {parse: parseSeason, problem: 'errors.season', example: '2026/27'}),
    crop: textColumn(['Crop', 'Cultura'], {required: true, aliases: 'nome cultura', example: ['Soybean', 'Soja']}),
    state: textColumn(['State', 'UF'], {aliases: 'estado', example: 'PR'}),
    town: textColumn(['Municipality', 'Município'], {required: true, aliases: 'cidade, town', example: 'Cascavel'}),
    cultivarGroup: choiceColumn(['Group', 'Grupo'], {choices: GROUPS, aliases: 'ciclo, cultivar group', example: 'I'}),
    soil: choiceColumn(['Soil', 'Solo'], {choices: SOILS, aliases: 'tipo solo, soil class', example: 'AD6'}),
    management: textColumn(['Irrigation', 'Outros manejos'], {
        aliases: 'manejo, irrigacao, nome outros manejos',
        example: ['Rainfed', 'Sequeiro'],
    }),
    climate: textColumn(['Climate', 'Clima'], {aliases: 'nome clima'}),
    ...periodColumns,
};

type Row = ValuesOf<typeof columns>;

/** ZARC writes the cycle and the irrigation into the crop's name: "Milho 2ª Safra", "Trigo Sequeiro". */
function readRow(row: Row) {
    const crop = plainWords(row.crop);
    const watering = `${crop} ${plainWords(row.management ?? '')}`;
    const {name, state} = townOf({municipality: row.town, state: row.state});
    return {
        cropName: crop.replace(SECOND_CROP, '').replace(NOT_THE_CROP, '').trim(),
        secondCrop: SECOND_CROP.test(crop),
        town: name as string,
        state,
        season: row.season,
        cultivarGroup: row.cultivarGroup,
        soil: row.soil,
        managementLevel: null,
        water: /sequeiro|rainfed/.test(watering)
            ? ('rainfed' as const)
            : /irriga/.test(watering)
            ? ('irrigated' as const)
            : null,
        variant: [row.management, row.climate].filter(text => text && !SAYS_NOTHING.test(plainWords(text))).join(', '),
        // A spreadsheet holds a cell formatted as 20% as 0.2.
        risks: PERIOD_KEYS.map(key => (row as Row & Record<Period, number>)[key]).map(risk =>
            risk > 0 && risk < 1 ? Math.round(risk * 100) : risk,
        ),
    };
}

export const windowImporter = defineImporter({
    title: 'windows.title',
    hint: 'windows.importHint',
    columns,
    describe(row) {
        const read = readRow(row);
        return {
            title: joinDetails(row.crop, townLabel({name: read.town, state: read.state})),
            details: joinDetails(describeSpans(read.risks), describeCase(read)),
        };
    },
    async save(rows, job) {
        const crops = await job.tx.find(Crop);
        const towns = [...new Set(rows.map(row => plainWords(readRow(row).town)))];
        const stored = new Map((await job.tx.find(PlantingWindow, sql`townKey IN ${towns}`)).map(row => [row.id, row]));
        const changes = new Map<string, Change<typeof PlantingWindow>>();
        for (const row of rows) {
            const {cropName, ...read} = readRow(row);
            const crop = cropNamed(crops, row.crop) ?? cropNamed(crops, cropName);
            if (!crop) {
                job.refuse(row.line, 'windows.unknownCrop', {name: row.crop});
                continue;
            }
            const id = plantingWindowId({...read, cropId: crop.id});
            const earlier = changes.get(id);
            if (!earlier) {
                changes.set(id, {
                    lines: [row.line],
                    before: stored.get(id),
                    fields: {...read, id, cropId: crop.id, isExample: false},
                });
            } else if (String(earlier.fields.risks) !== String(read.risks)) {
                job.refuse(row.line, 'windows.contradicts', {row: String(earlier.lines[0])});
            }
        }
        await job.put(PlantingWindow, 'windows.title', [...changes.values()]);
    },
});
