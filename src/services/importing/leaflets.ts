import {Crop} from '../../entities/Crop';
import {Leaflet, leafletId} from '../../entities/Leaflet';
import {type DoseUnit, Product} from '../../entities/Product';
import type {Column, ColumnOptions} from '../../factories/sheets/column';
import {figureReader, notANumber} from '../../factories/sheets/numberColumns';
import {importableSheet} from '../../factories/sheets/template';
import {textColumn} from '../../factories/sheets/textColumns';
import {byId, groupBy} from '../../lib/lists';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {formatNumber, joinDetails} from '../../locales/format';
import type {Wording} from '../../locales/keys';
import {cropNamed} from '../../rules/harvest/starterCrops';
import {convertDose} from '../../rules/scouting/doses';
import type {ListedLeaflet} from '../scouting/leaflets';
import {type Change, defineImporter, repeatGuard} from './importer';
import {DOSE_UNIT_WORDS} from './products';

/** `mL`, `L/ha` or `kg p.c./ha`. A dose per 100 L of water or per alqueire is not one of them. */
function doseUnitOf(text: string): DoseUnit | undefined {
    const word = fold(text).replace(/\s*(p\.?c\.?)?\s*((\/|por |per )\s*(ha|hectare))?$/, '');
    const units = Object.keys(DOSE_UNIT_WORDS) as DoseUnit[];
    return units.find(unit => fold(DOSE_UNIT_WORDS[unit].join(', ')).split(', ').includes(word));
}

function hoursIn(text: string): number | undefined {
    return /^(d|dias?|days?)$/.test(fold(text)) ? 24 : /^(h|hs|horas?|hours?)$/.test(fold(text)) ? 1 : undefined;
}

/** A figure whose unit may be written after it or in the header. */
function unitColumn<Unit>(
    titles: Wording,
    unitOf: (text: string) => Unit | undefined,
    options: ColumnOptions,
): Column<{amount: number; unit?: Unit} | null> {
    return {
        ...options,
        titles,
        kind: 'number',
        isUnit: text => unitOf(text) !== undefined,
        reader(context) {
            const read = figureReader(context);
            return cell => {
                const {amount, unit} = read(cell);
                const written = unit || context.unit;
                return {amount, unit: written ? unitOf(written) ?? notANumber(`${amount} ${written}`) : undefined};
            };
        },
    };
}

const columns = {
    product: textColumn(['Product', 'Produto'], {
        required: true,
        carried: true,
        aliases: 'nome produto, marca comercial, produto comercial, name, nome, descricao',
        example: ['Fungicide 300 SC', 'Fungicida 300 SC'],
    }),
    crop: textColumn(['Crop', 'Cultura'], {required: true, example: ['Soybean', 'Soja']}),
    minDoseHa: unitColumn(['Lowest dose', 'Dose mínima'], doseUnitOf, {
        aliases: 'dose min, min dose, minimum dose',
        example: 0.3,
    }),
    maxDoseHa: unitColumn(['Highest dose', 'Dose máxima'], doseUnitOf, {
        aliases: 'dose max, max dose, maximum dose',
        example: 0.5,
    }),
    doseUnit: textColumn(['Dose unit', 'Unidade da dose'], {aliases: 'unidade, unit, un', example: 'L/ha'}),
    preHarvestDays: unitColumn(['Pre-harvest interval', 'Intervalo de segurança'], hoursIn, {
        aliases: 'carencia, periodo carencia, phi, preharvest interval',
        example: ['30 days', '30 dias'],
    }),
    reentryHours: unitColumn(['Re-entry interval', 'Intervalo de reentrada'], hoursIn, {
        aliases: 'reentrada, rei, re entry, reentry',
        example: '24 h',
    }),
};

type Span = {amount: number; unit?: number} | null;
const daysOf = (span: Span) => (span ? Math.ceil((span.amount * (span.unit ?? 24)) / 24) : undefined);
const hoursOf = (span: Span) => (span ? span.amount * (span.unit ?? 1) : undefined);

export const leafletImporter = defineImporter({
    title: 'sprays.leaflets.title',
    hint: 'sprays.leaflets.importHint',
    columns,
    describe: row => ({
        title: joinDetails(row.product, row.crop),
        details: joinDetails(
            [row.minDoseHa, row.maxDoseHa]
                .map(dose => (dose ? `${formatNumber(dose.amount, 4)} ${dose.unit ?? row.doseUnit ?? ''}`.trim() : '…'))
                .join(' – '),
            row.preHarvestDays && t('sprays.preHarvest', {count: daysOf(row.preHarvestDays) ?? 0}),
            row.reentryHours && t('sprays.reentry', {hours: hoursOf(row.reentryHours) ?? 0}),
        ),
    }),
    async save(rows, job) {
        const products = groupBy(await job.tx.find(Product), product => product.sortName);
        const [crops, stored] = [await job.tx.find(Crop), byId(await job.tx.find(Leaflet))];
        const refuseRepeat = repeatGuard(job, 'sprays.leaflets.twice');
        const changes = rows.flatMap(({line, ...row}): Change<typeof Leaflet>[] => {
            const [packs, crop] = [products.get(fold(row.product)), cropNamed(crops, row.crop)];
            if (!packs || !crop) {
                job.refuse(line, packs ? 'sprays.leaflets.unknownCrop' : 'sprays.leaflets.unknownProduct', {
                    name: packs ? row.crop : row.product,
                });
                return [];
            }
            // A product that is sold in several packs has one leaflet for all of them.
            return packs.map(({id: productId, doseUnit}) => {
                const id = leafletId(productId, crop.id);
                refuseRepeat(id, line);
                const rowUnit = row.doseUnit ? doseUnitOf(row.doseUnit) ?? row.doseUnit : doseUnit;
                const [minDoseHa, maxDoseHa] = [row.minDoseHa, row.maxDoseHa].map(dose => {
                    const converted = dose ? convertDose(dose.amount, dose.unit ?? rowUnit, doseUnit) : undefined;
                    if (converted === null) {
                        job.refuse(line, 'sprays.leaflets.otherUnit', {typed: dose?.unit ?? rowUnit, unit: doseUnit});
                    }
                    return converted;
                });
                const intervals = {preHarvestDays: daysOf(row.preHarvestDays), reentryHours: hoursOf(row.reentryHours)};
                const before = stored.get(id);
                const kept = (dose?: number | null) =>
                    before && dose ? convertDose(dose, before.doseUnit, doseUnit) : null;
                const range = {
                    minDoseHa: minDoseHa ?? kept(before?.minDoseHa),
                    maxDoseHa: maxDoseHa ?? kept(before?.maxDoseHa),
                };
                return {
                    lines: [line],
                    before,
                    fields: {id, productId, cropId: crop.id, doseUnit, ...range, ...intervals},
                };
            });
        });
        await job.put(Leaflet, 'sprays.leaflets.title', changes);
    },
});

export function leafletSheet(leaflets: ListedLeaflet[]) {
    const onePerName = new Map(leaflets.map(leaflet => [`${fold(leaflet.productName)}\n${leaflet.cropId}`, leaflet]));
    const rows = [...onePerName.values()].map(leaflet => ({
        ...leaflet,
        product: leaflet.productName,
        crop: leaflet.cropName,
        doseUnit: `${leaflet.doseUnit}/ha`,
    }));
    return importableSheet(t('sprays.leaflets.title'), columns, rows);
}
