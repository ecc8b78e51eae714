import type {ColumnContext, ColumnOf, ColumnOptions} from '../../factories/sheets/column';
import {dateColumn} from '../../factories/sheets/dateColumn';
import {figureReader, notANumber} from '../../factories/sheets/numberColumns';
import type {SheetRow} from '../../factories/sheets/readTable';
import type {Cell} from '../../factories/sheets/sheet';
import {parsedColumn, textColumn} from '../../factories/sheets/textColumns';
import {t} from '../../locales';
import type {Wording} from '../../locales/keys';
import type {Unit} from '../../locales/measures';
import {refuse} from '../../rules/refusal';
import type {Ion} from '../../rules/soil/analysis';
import {toStored} from '../../rules/units';
import {CUSTOMER_ALIASES, PROPERTY_ALIASES} from '../importing/customerColumns';
import {type LaboratoryUnit, laboratoryUnitIn, medianOf} from './laboratorySheet';
import {ionUnit} from './wording';

const NOT_ANALYSED = /^(n\.? ?[sadr]\.?|\*+|n[aã]o (solicitad|analisad|determinad)[oa])$/i;
const MOST_DEPTH_CM = 200;

interface Scale {
    units: Partial<Record<LaboratoryUnit, Unit>>;
    /** The unit that figures of this size are likely in. */
    likely?(median: number): LaboratoryUnit;
}

const CHARGES: Scale = {units: {cmolc: ionUnit('cmolc'), mmolc: ionUnit('mmolc')}, likely: () => 'cmolc'};
const ion = (name: Ion): Scale => ({
    units: {...CHARGES.units, mg: ionUnit('mg', name)},
    likely: median => (name === 'sodium' && median > 1 ? 'mg' : 'cmolc'),
});
const content = (mostPct: number): Scale => ({
    units: {percent: {label: '%', factor: 1}, perMille: {label: 'g/kg, g/dm³', factor: 0.1}},
    likely: median => (median > mostPct ? 'perMille' : 'percent'),
});
const AS_WRITTEN: Scale = {units: {}};

/** Each unit is shown in the preview, where it can be changed. */
function factorOf({units, likely}: Scale, context: ColumnContext): number {
    if (!likely) {
        return 1;
    }
    const named = laboratoryUnitIn(context.unit);
    const written = named && units[named] ? named : undefined;
    const guessed = !written || context.unit.endsWith('?');
    const chosen = context.settle({
        id: 'unit',
        why: t(guessed ? 'soil.sheet.unitGuessed' : 'soil.sheet.unitStated'),
        options: Object.entries(units).map(([value, {label}]) => ({value: value as LaboratoryUnit, label})),
        chosen: written ?? likely(medianOf(context.cells)),
        guessed,
    });
    return (units[chosen] as Unit).factor;
}

function resultColumn<Required extends boolean = false>(
    titles: Wording,
    scale: Scale,
    options: ColumnOptions<Required> = {},
) {
    const reader = (context: ColumnContext) => {
        const [read, factor] = [figureReader(context), factorOf(scale, context)];
        return (cell: Cell) => {
            if (NOT_ANALYSED.test(String(cell).normalize('NFKC'))) {
                return options.required ? refuse('errors.required') : null;
            }
            // "<0,1" is too little to detect.
            const {amount, unit} = String(cell).startsWith('<') ? {amount: 0, unit: ''} : read(cell);
            return unit === '' || unit === '%' ? toStored(amount, unit ? 1 : factor) : notANumber(cell);
        };
    };
    return {...options, titles, kind: 'number', reader} as ColumnOf<number, Required>;
}

/** The last range in a text that can be a layer, as in "2 (20-40)" or "0,0 a 0,2 m". "Lot 3-4" is not one. */
export function depthIn(text: string): [number, number] | null {
    const ranges = [
        ...text.matchAll(/(?:^|[^\d.,])(?=(\d+(?:[.,]\d+)?) ?(?:cm)? ?(?:[-–_/]|a|to) ?(\d+(?:[.,]\d+)?))/gi),
    ];
    const layers = ranges.map(([, ...ends]) => {
        const [from, to] = ends.map(end => Number(end.replace(',', '.')));
        return (to <= 1 ? [Math.round(from * 100), Math.round(to * 100)] : [from, to]) as [number, number];
    });
    return (
        layers
            .filter(([from, to]) => from < to && to <= MOST_DEPTH_CM && (from === 0 || (from % 5) + (to % 5) === 0))
            .pop() ?? null
    );
}

export const SOIL_COLUMNS = {
    customer: textColumn(['Customer', 'Cliente'], {
        aliases: `solicitante, proprietario, ${CUSTOMER_ALIASES}`,
        example: 'Maria Souza',
    }),
    property: textColumn(['Property', 'Propriedade'], {aliases: PROPERTY_ALIASES, example: 'Sítio Boa Vista'}),
    plot: textColumn(['Plot', 'Talhão'], {aliases: 'gleba, field, lote, nome talhao', example: 'T1'}),
    sample: textColumn(['Sample', 'Amostra'], {
        aliases: `identificacao, identificacao amostra, descricao amostra, id amostra, sample id, protocolo, lab,
            determinacao, determinacoes, parametro, parametros`,
        example: '1',
    }),
    date: dateColumn(['Date', 'Data'], {
        aliases: 'data coleta, coleta, sampled on, data amostragem, data entrada, data analise, data laudo, emissao',
        example: '2026-06-12',
    }),
    depth: parsedColumn(['Depth (cm)', 'Profundidade (cm)'], {
        aliases: 'prof, camada, depth cm, profundidade cm, prof cm, camada cm, profundidade m, prof m',
        parse: depthIn,
        problem: 'soil.sheet.badDepth',
        example: '0-20',
    }),
    depthFrom: textColumn(['Depth from (cm)', 'Profundidade inicial (cm)'], {
        aliases: 'prof inicial, prof ini, limite superior, top depth',
    }),
    depthTo: textColumn(['Depth to (cm)', 'Profundidade final (cm)'], {
        aliases: 'prof final, prof fim, limite inferior, bottom depth',
    }),
    laboratory: textColumn(['Laboratory', 'Laboratório']),
    ph: resultColumn(['pH', 'pH'], AS_WRITTEN, {aliases: 'ph cacl2, ph cacl, ph h2o, ph agua', example: 5.2}),
    calcium: resultColumn(['Ca (cmolc/dm³)', 'Ca (cmolc/dm³)'], ion('calcium'), {
        required: true,
        aliases: 'calcio, calcium',
        example: 3.4,
    }),
    magnesium: resultColumn(['Mg (cmolc/dm³)', 'Mg (cmolc/dm³)'], ion('magnesium'), {
        required: true,
        aliases: 'magnesio, magnesium',
        example: 1.1,
    }),
    potassium: resultColumn(['K (cmolc/dm³)', 'K (cmolc/dm³)'], ion('potassium'), {required: true, example: 0.25}),
    potassiumAgain: resultColumn(['K 2 (mg/dm³)', 'K 2 (mg/dm³)'], ion('potassium')),
    sodium: resultColumn(['Na (cmolc/dm³)', 'Na (cmolc/dm³)'], ion('sodium'), {aliases: 'sodio, sodium'}),
    aluminium: resultColumn(['Al (cmolc/dm³)', 'Al (cmolc/dm³)'], ion('aluminium'), {
        aliases: 'aluminio, aluminium, aluminum',
        example: 0.1,
    }),
    acidity: resultColumn(['H+Al (cmolc/dm³)', 'H+Al (cmolc/dm³)'], CHARGES, {
        required: true,
        aliases: 'hal, acidez potencial, h al smp',
        example: 4.2,
    }),
    pMehlich: resultColumn(['P Mehlich (mg/dm³)', 'P Mehlich (mg/dm³)'], AS_WRITTEN, {
        aliases: 'p meh, p mehl, p mel, p mehlich 1, p melich, fosforo mehlich',
        example: 9.5,
    }),
    pResin: resultColumn(['P resin (mg/dm³)', 'P resina (mg/dm³)'], AS_WRITTEN, {aliases: 'p res, fosforo resina'}),
    phosphorus: resultColumn(['P (mg/dm³)', 'P (mg/dm³)'], AS_WRITTEN, {aliases: 'fosforo, phosphorus'}),
    clayPct: resultColumn(['Clay (%)', 'Argila (%)'], content(90), {example: 52}),
    organicMatterPct: resultColumn(['Organic matter (%)', 'Matéria orgânica (%)'], content(9), {
        aliases: 'mo, m o, mos, om, mat org',
    }),
    statedCec: resultColumn(['CEC (cmolc/dm³)', 'CTC (cmolc/dm³)'], CHARGES, {
        aliases: 'ctc p h 7, ctc p h 7 0, ctc p h7, ctc p h7 0, ctc a p h 7 0, ctc ph 7, ctc ph7, ctc total, ctc t, t',
    }),
    statedBaseSaturation: resultColumn(['V (%)', 'V (%)'], AS_WRITTEN, {
        aliases: 'sat bases, saturacao bases, saturacao por bases, base saturation',
    }),
    statedAlSaturation: resultColumn(['m (%)', 'm (%)'], AS_WRITTEN, {
        aliases: 'sat al, saturacao al, saturacao por aluminio, al saturation',
    }),
};
export type SoilRow = SheetRow<typeof SOIL_COLUMNS>;
