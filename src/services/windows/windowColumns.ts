import type {Crop} from '../../entities/Crop';
import type {Column, ValuesOf} from '../../factories/sheets/column';
import {numberColumn} from '../../factories/sheets/numberColumns';
import {type Choices, choiceColumn, parsedColumn, textColumn} from '../../factories/sheets/textColumns';
import {
    CULTIVAR_GROUPS,
    MANAGEMENT_LEVELS,
    openSpans,
    PERIODS,
    type SOIL_CLASSES,
} from '../../rules/harvest/plantingWindows';
import {cropNamed} from '../../rules/harvest/starterCrops';
import {parseSeason, type Season, seasonStarting} from '../../rules/seasons';
import {plainWords} from '../../rules/customers/words';
import {townOf} from '../importing/farms';

type Period = `dec${number}`;
/** `any` is a code that says that the key does not apply. */
type KeyChoices<Values extends readonly string[]> = Choices<Values[number] | 'any'>;

const PERIOD_KEYS = Array.from({length: PERIODS}, (_, index): Period => `dec${index + 1}`);

// The numbers are the ministry's codes.
const GROUP_CODES = [20, 21, 22, 24, 25, 26];
const GROUPS = Object.fromEntries([
    ...CULTIVAR_GROUPS.map((group, at) => [
        group,
        [`Group ${group}, ${at + 1}`, `Grupo ${group}, grupo ${at + 1}, ${GROUP_CODES[at]}`],
    ]),
    ['any', ['Perennial, semi-perennial', 'Perene, semiperene, 13, 19']],
]) as KeyChoices<typeof CULTIVAR_GROUPS>;
const SOILS = Object.fromEntries([
    ['sandy', ['Sandy, type 1', 'Arenoso, tipo 1, 1']],
    ['medium', ['Medium, loam, type 2', 'Textura média, medio, media, tipo 2, 2']],
    ['clay', ['Clay, type 3', 'Argiloso, tipo 3, 3']],
    ...[1, 2, 3, 4, 5, 6].map(level => [`AD${level}`, [`AD${level}`, `AD ${level}, ${10 + level}`]]),
]) as Choices<(typeof SOIL_CLASSES)[number]>;
const LEVELS = Object.fromEntries([
    ...MANAGEMENT_LEVELS.map((level, at) => [level, [level, `NM ${at + 1}, ${at + 1}`]]),
    ['any', ['Not applicable', 'Não se aplica, 0']],
]) as KeyChoices<typeof MANAGEMENT_LEVELS>;

const SECOND_CROP = /\b(2 ?[ao]? safra|segunda safra|safrinha|(second|2nd) crop)\b/;
const NOT_THE_CROP =
    /\b(1 ?[ao]? safra|primeira safra|(first|1st) crop|herbaceo|(de )?sequeiro|rainfed|irrigad[oa]|irrigated)\b/g;
const SAYS_NOTHING = /^(0|nao se aplica|not applicable|sequeiro|rainfed|irrigad[oa]|irrigated)$/;

const periodColumns = Object.fromEntries(
    PERIOD_KEYS.map((key, index) => [
        key,
        numberColumn([key, key], {
            required: true,
            mayHaveGaps: true,
            aliases: `dec ${index + 1}, decendio ${index + 1}, ${index + 1}`,
            example: index > 25 && index < 33 ? 20 : 0,
        }),
    ]),
) as Record<Period, Column<number | null>>;

/** Perennials have no season, which gives 0. */
const yearColumn = (title: string, aliases: string) =>
    parsedColumn([title, title], {
        aliases,
        parse: text =>
            /^2[., ]?0\d\d([.,]0+)?$/.test(text)
                ? Number(text.replace(/\D/g, '').slice(0, 4))
                : /^(0|perene|sem safra)$/i.test(text)
                ? 0
                : null,
        problem: 'windows.notAYear',
    });

/** What tells one window of a crop and town from another. */
export const KEY_COLUMNS = {
    season: parsedColumn(['Season', 'Safra'], {parse: parseSeason, problem: 'errors.season', example: '2026/27'}),
    firstYear: yearColumn('SafraIni', 'safra ini, safra inicial'),
    lastYear: yearColumn('SafraFin', 'safra fin, safra final'),
    cultivarGroup: choiceColumn(['Group', 'Grupo'], {
        choices: GROUPS,
        aliases: 'ciclo, cultivar group, cod ciclo',
        example: 'I',
    }),
    soil: choiceColumn(['Soil', 'Solo'], {choices: SOILS, aliases: 'tipo solo, soil class, cod solo', example: 'AD6'}),
    managementLevel: choiceColumn(['Management level', 'Nível de manejo'], {choices: LEVELS, aliases: 'cod nm, nm'}),
};

export const WINDOW_COLUMNS = {
    crop: textColumn(['Crop', 'Cultura'], {required: true, aliases: 'nome cultura', example: ['Soybean', 'Soja']}),
    state: textColumn(['State', 'UF'], {aliases: 'estado', example: 'PR'}),
    town: textColumn(['Municipality', 'Município'], {required: true, aliases: 'cidade, town', example: 'Cascavel'}),
    ...KEY_COLUMNS,
    management: textColumn(['Irrigation', 'Outros manejos'], {
        aliases: 'manejo, irrigacao, nome outros manejos',
        example: ['Rainfed', 'Sequeiro'],
    }),
    climate: textColumn(['Climate', 'Clima'], {aliases: 'nome clima'}),
    productivity: textColumn(['Productivity', 'Produtividade']),
    ...periodColumns,
};

export type WindowValues = ValuesOf<typeof WINDOW_COLUMNS>;

/** ZARC writes the cycle and the irrigation into the crop's name: "Milho 2ª Safra", "Trigo Sequeiro". */
export function zarcCropIn(crops: Crop[], name: string): Crop | undefined {
    return (
        cropNamed(crops, name) ??
        cropNamed(crops, plainWords(name).replace(SECOND_CROP, '').replace(NOT_THE_CROP, '').trim())
    );
}

/** A crop that is published for a single year belongs to the season in which its window opens. */
function seasonIn({season, firstYear, lastYear}: WindowValues, risks: number[]): Season | null {
    const opensBeforeJuly = (openSpans(risks)[0]?.[0] ?? 0) < PERIODS / 2;
    const year = lastYear && (!firstYear || (firstYear === lastYear && opensBeforeJuly)) ? lastYear - 1 : firstYear;
    return season ?? (year ? seasonStarting(year) : null);
}

export const variantOf = (...texts: (string | null)[]) =>
    texts.filter(text => text && !SAYS_NOTHING.test(plainWords(text))).join(', ');

const periodsIn = (row: WindowValues) =>
    PERIOD_KEYS.map(key => (row as WindowValues & Record<Period, number | null>)[key]);

/** An empty period is "not recommended", unless the row writes zeros for that, or has no period at all. */
export function isCutShort(row: WindowValues): boolean {
    const periods = periodsIn(row);
    return periods.includes(null) && (periods.includes(0) || !periods.some(Boolean));
}

export function windowIn(row: WindowValues) {
    const crop = plainWords(row.crop);
    const watering = `${crop} ${plainWords(row.management ?? '')}`;
    const {name, state} = townOf({municipality: row.town, state: row.state});
    // A spreadsheet holds a cell formatted as 20% as 0.2.
    const risks = periodsIn(row).map(risk => (risk && risk < 1 ? Math.round(risk * 100) : risk ?? 0));
    return {
        secondCrop: SECOND_CROP.test(crop),
        town: name as string,
        state,
        season: seasonIn(row, risks),
        cultivarGroup: row.cultivarGroup === 'any' ? null : row.cultivarGroup,
        soil: row.soil,
        managementLevel: row.managementLevel === 'any' ? null : row.managementLevel,
        water: /sequeiro|rainfed/.test(watering)
            ? ('rainfed' as const)
            : /irriga/.test(watering)
            ? ('irrigated' as const)
            : null,
        variant: variantOf(row.management, row.climate, row.productivity),
        risks,
    };
}
