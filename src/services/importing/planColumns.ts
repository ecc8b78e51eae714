import {dateColumn} from '../../factories/sheets/dateColumn';
import {areaColumn, massColumn, yieldColumn} from '../../factories/sheets/measureColumns';
import {numberColumn} from '../../factories/sheets/numberColumns';
import type {SheetRow} from '../../factories/sheets/readTable';
import {parsedColumn, textColumn} from '../../factories/sheets/textColumns';
import {parseSeason, type Season} from '../../rules/seasons';
import {CUSTOMER_ALIASES, GROWER_COLUMNS, PROPERTY_ALIASES} from './customerColumns';

/** A single year, as winter crops are labelled, gives '' and leaves the season to the planting date. */
export function seasonIn(text: string): Season | null {
    const years = text.normalize('NFKC').replace(/^\D+/, '');
    return /^(20\d\d)([/\\-]\1)?$/.test(years) ? '' : parseSeason(years);
}

export const PLAN_COLUMNS = {
    name: textColumn(['Customer', 'Cliente'], {
        required: true,
        carried: true,
        namesCustomer: true,
        aliases: CUSTOMER_ALIASES,
        example: 'Maria Souza',
    }),
    taxId: {...GROWER_COLUMNS.taxId, carried: true},
    property: textColumn(['Property', 'Propriedade'], {
        required: true,
        carried: true,
        aliases: PROPERTY_ALIASES,
        example: 'Sítio Boa Vista',
    }),
    propertyAreaHa: areaColumn(['Property area (ha)', 'Área da propriedade (ha)'], {
        aliases:
            'farm area, area fazenda, area imovel, area total propriedade, total farm area, farm size, area total, total area',
        carried: true,
        example: 120.5,
    }),
    municipality: GROWER_COLUMNS.municipality,
    state: GROWER_COLUMNS.state,
    plot: textColumn(['Plot', 'Talhão'], {aliases: 'field, gleba, nome talhao, plot name, field name'}),
    crop: textColumn(['Crop', 'Cultura'], {
        required: true,
        aliases: 'cultivo, lavoura, produto, crop name',
        example: ['Soybean', 'Soja'],
    }),
    cultivar: textColumn(['Cultivar', 'Cultivar'], {aliases: 'variedade, variety, hibrido, hybrid'}),
    season: parsedColumn(['Season', 'Safra'], {
        aliases: 'ano safra, ano agricola, crop year, crop season, harvest year',
        parse: seasonIn,
        problem: 'errors.season',
        example: '2026/27',
    }),
    areaHa: areaColumn(['Area (ha)', 'Área (ha)'], {
        required: true,
        aliases:
            'area plantada, planted area, area plantio, area cultivada, area cultura, crop area, area planejada, planned area, area semeada, area liquida, net area, area util, hectares, alqueires, acres, ha',
        example: 100,
    }),
    yieldKgHa: yieldColumn(['Yield (kg/ha)', 'Produtividade (kg/ha)'], {
        required: true,
        aliases: `produtividade esperada, produtividade estimada, produtividade prevista, produtividade media, rendimento,
            rendimento esperado, expected yield, estimated yield, target yield, prod, produt, kg ha, sc ha, sacas ha, t ha`,
        example: 3600,
    }),
    plantDate: dateColumn(['Planting date', 'Plantio'], {
        aliases: `data plantio, planting, plant date, planted, planted on, semeadura, data semeadura, sowing, sowing date,
            dt plantio, previsao plantio, plantio previsto, inicio plantio, data inicio plantio, data prevista plantio`,
        example: '2026-10-01',
    }),
    harvestDate: dateColumn(['Harvest date', 'Colheita'], {
        aliases: `data colheita, harvest, harvesting date, dt colheita, previsao colheita, colheita prevista,
            expected harvest, expected harvest date, data prevista colheita`,
        example: '2027-02-03',
    }),
    owner: GROWER_COLUMNS.owner,
    notes: textColumn(['Notes', 'Observações'], {aliases: 'obs, observacao, notas, note, comments', multiline: true}),
    status: textColumn(['Status', 'Situação']),
    actualPlantDate: dateColumn(['Actual start', 'Início real'], {
        aliases: 'plantio real, plantio realizado, data real plantio, actual planting, actual planting date',
    }),
    actualEndDate: dateColumn(['Actual end', 'Fim real'], {
        aliases: 'colheita real, colheita realizada, data real colheita, actual harvest, actual harvest date',
    }),
    harvestedKg: massColumn(['Harvested (kg)', 'Total colhido (kg)'], {
        aliases:
            'colhido, producao colhida, producao real, producao realizada, producao obtida, total harvested, actual production',
    }),
    actualYieldKgHa: yieldColumn(['Actual yield (kg/ha)', 'Produtividade real (kg/ha)'], {
        aliases:
            'produtividade realizada, produtividade obtida, produtividade colhida, rendimento real, harvested yield',
    }),
    packageName: textColumn(['Package', 'Pacote'], {aliases: 'pacote insumos, pacote tecnologico, input package'}),
    plantsHa: numberColumn(['Population (plants/ha)', 'População (plantas/ha)'], {
        aliases: 'plantas ha, plants ha, populacao plantas, plant population',
    }),
};
export type PlanRow = SheetRow<typeof PLAN_COLUMNS>;
