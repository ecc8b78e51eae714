import type {FieldsOf} from '../../entities/core/entity';
import {NutrientTable} from '../../entities/NutrientTable';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {formatNumber} from '../../locales/format';
import type {Problem} from '../../rules/refusal';
import {type Charges, saturationsOf} from '../../rules/soil/analysis';
import {defineDoubt, oddFigure} from '../doubts/doubt';
import {twinDoubt} from '../doubts/twinDoubt';
import {formatMeasure, measureName} from './wording';

/** Laboratories round each figure first, so theirs may be this far from ours. */
const STATED = [
    ['cec', 'statedCec', 0.2],
    ['baseSaturation', 'statedBaseSaturation', 0.5],
    ['alSaturation', 'statedAlSaturation', 1],
] as const;

/** What farmed soils hold, in cmolc/dm³. A figure in the wrong unit is at least ten times off. */
const LIKELY = [
    ['cec', 'calcium', 1.5, 35],
    ['magnesium', 'magnesium', 0.02, 12],
    ['potassium', 'potassium', 0.005, 2],
] as const;

type Figures = Charges & Pick<FieldsOf<typeof SoilAnalysis>, (typeof STATED)[number][1]>;

export function doubtsAbout(figures: Figures): Problem[] {
    const ours = {...figures, ...saturationsOf(figures)};
    const unlikely = LIKELY.flatMap(([measure, path, least, most]): Problem[] => {
        const params = {name: measureName(measure), value: formatMeasure(measure, ours[measure])};
        return ours[measure] < least || ours[measure] > most ? [{path, key: 'soil.doubts.unlikely', params}] : [];
    });
    const disagreeing = STATED.flatMap(([measure, path, allowed]): Problem[] => {
        const [own, stated] = [ours[measure], figures[path]];
        const rounding = measure !== 'cec' && Number.isInteger(stated) ? 0.5 : 0;
        const params = {
            name: measureName(measure),
            ours: formatMeasure(measure, own),
            theirs: formatMeasure(measure, stated),
        };
        return own !== null && stated !== null && Math.abs(own - stated) > allowed + rounding
            ? [{path, key: 'soil.doubts.disagrees', params}]
            : [];
    });
    return [...unlikely, ...disagreeing];
}

export const analysisDoubts = defineDoubt(SoilAnalysis, doubtsAbout);

const USUAL_NUTRIENT_KG_HA = 100;

/** A rich soil's band may be as low as it likes. */
export const nutrientTableDoubts = defineDoubt(NutrientTable, ({bands}) =>
    bands.map(
        ({nutrientKgHa}, at) =>
            nutrientKgHa > USUAL_NUTRIENT_KG_HA &&
            oddFigure(
                `bands.${at}.nutrientKgHa`,
                nutrientKgHa,
                USUAL_NUTRIENT_KG_HA,
                kg => `${formatNumber(kg)} kg/ha`,
            ),
    ),
);

export const analysisTwins = twinDoubt(SoilAnalysis, {at: 'sample', within: 'propertyId'});
export const nutrientTableTwins = twinDoubt(NutrientTable, {
    at: 'date',
    by: ({cropId, soilTest, date}) => [cropId, soilTest, date],
});
