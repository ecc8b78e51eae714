import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Chips} from '../../../components/controls/Chips';
import {FieldLabel, FieldNote, FieldRow, NumberField, SelectInput} from '../../../components/form';
import {Section} from '../../../components/detail/Section';
import type {Crop} from '../../../entities/Crop';
import type {HarvestPlan} from '../../../entities/HarvestPlan';
import {optionsOf, t} from '../../../locales';
import {currentRegion} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {freeAreaHa, roundedArea, withWholePlots} from '../../../rules/harvest/landUse';
import {areaOf, spanOf} from '../../../rules/harvest/plan';
import {proposeYield} from '../../../rules/harvest/yields';
import {AREA_UNITS, MASS_UNITS} from '../../../rules/units';
import type {PlannedLand} from '../../../services/harvest/land';
import {layout} from '../../../styles/layout';
import {Proposal} from './Proposal';

interface Props {
    plan: HarvestPlan;
    crop?: Crop;
    here: PlannedLand | null;
    isNew: boolean;
}

function UnitChoices({plan}: {plan: HarvestPlan}) {
    const {setValue} = useFormContext();
    const choice = (name: 'areaUnit' | 'massUnit', units: typeof AREA_UNITS | typeof MASS_UNITS) => (
        <SelectInput
            compact
            label={t(`harvest.${name}`)}
            options={optionsOf('common.units', units)}
            value={plan[name] ?? currentRegion()[name]}
            onChange={unit => setValue(name, unit)}
        />
    );
    return (
        <View style={layout.wrap}>
            <FieldLabel>{t('harvest.units')}</FieldLabel>
            {choice('areaUnit', AREA_UNITS)}
            {choice('massUnit', MASS_UNITS)}
        </View>
    );
}

/** The plots, the area and the yield, each with what the land allows or has given before. */
export function SizeFields({plan, crop, here, isNew}: Props) {
    const {setValue, clearErrors} = useFormContext();
    const show = planMeasures(plan, crop);
    const others = here?.plans.filter(other => other.id !== plan.id) ?? [];
    const plots = here?.land.plots ?? [];
    const proposal = crop && proposeYield(plan, others, crop.usualYieldKgHa);
    const span = crop?.perennial
        ? spanOf({...plan, plantDate: null})
        : plan.plantDate && plan.harvestDate && spanOf(plan);

    function roomIn(totalHa: number | null | undefined, plotId?: string) {
        if (!here || !totalHa) {
            return undefined;
        }
        const freeHa = span ? freeAreaHa(span, others, here.land, plotId) : null;
        return freeHa === null || freeHa >= roundedArea(totalHa)
            ? t('harvest.outOf', {total: show.area(totalHa)})
            : t('harvest.freeOf', {free: show.area(freeHa), total: show.area(totalHa)});
    }

    function togglePlot(plotId: string) {
        const kept = plan.plots.filter(use => use.plotId !== plotId);
        const areaHa = plots.find(plot => plot.id === plotId)?.areaHa ?? 0;
        clearErrors();
        setValue('plots', withWholePlots(kept.length < plan.plots.length ? kept : [...kept, {plotId, areaHa}], plots));
    }

    const gone = plan.plots.filter(use => !plots.some(plot => plot.id === use.plotId));
    const options = [
        ...plots.map(({id, name}) => ({value: id, label: name})),
        ...gone.map(use => ({value: use.plotId, label: t('harvest.deletedPlot')})),
    ];

    return (
        <Section>
            <UnitChoices plan={plan} />
            {!!here && options.length > 0 && (
                <View>
                    <FieldLabel>{t('harvest.plots')}</FieldLabel>
                    <Chips
                        label={t('harvest.plots')}
                        options={options}
                        value={plan.plots.map(use => use.plotId)}
                        onPress={togglePlot}
                    />
                    <FieldNote
                        hint={
                            plan.plots.length === 0
                                ? t('harvest.plotsHint')
                                : `${t('common.total')}: ${show.area(areaOf(plan))}`
                        }
                    />
                </View>
            )}
            <FieldRow>
                {plan.plots.length === 0 && (
                    <NumberField
                        name="areaHa"
                        label={t('harvest.plantedArea')}
                        unit={show.units.area}
                        hint={roomIn(here?.land.areaHa)}
                    />
                )}
                {plan.plots.map(({plotId, areaHa}, index) => {
                    const plot = plots.find(each => each.id === plotId);
                    return (
                        <NumberField
                            key={`${index}/${plotId}`}
                            name={`plots.${index}.areaHa`}
                            label={t('harvest.areaIn', {plot: plot?.name ?? t('harvest.deletedPlot')})}
                            unit={show.units.area}
                            decimals={areaHa === plot?.areaHa ? 2 : undefined}
                            hint={roomIn(plot?.areaHa, plotId)}
                        />
                    );
                })}
                <NumberField
                    name="yieldKgHa"
                    label={t('harvest.expectedYield')}
                    unit={show.units.yield}
                    hint={
                        proposal
                            ? t(`harvest.basis.${proposal.basis}`, {
                                  yield: show.yield(proposal.yieldKgHa),
                                  count: proposal.seasons,
                              })
                            : undefined
                    }
                />
            </FieldRow>
            {isNew && <Proposal name="areaHa" value={here?.land.areaHa && roundedArea(here.land.areaHa)} />}
            {isNew && <Proposal name="yieldKgHa" value={proposal?.yieldKgHa} />}
        </Section>
    );
}
