import {CheckInput, DateField, Form, NumberField, TextField} from '../../../components/form';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {t} from '../../../locales';
import {planMeasures} from '../../../locales/planMeasures';
import {addDays, type CalendarDate, daysBetween} from '../../../rules/dates';
import {refuse} from '../../../rules/refusal';
import {today} from '../../../services/session/clock';
import type {Undo} from '../../../services/database';
import type {PlanDetail} from '../../../services/harvest/detail';
import {harvestedKgOf, recordHarvest, recordLoss, recordPlanting} from '../../../services/harvest/steps';
import {NextCropEffect} from '../form/NextCropEffect';
import {Proposal} from '../form/Proposal';

interface Props {
    detail: PlanDetail;
    onClose(): void;
}

const offerUndo = (undo: Undo) => notifyWithUndo(t('common.saved'), undo);

/** A date that has long gone by is more likely to be right than today is. */
function likelyDay(planned: CalendarDate): CalendarDate {
    return daysBetween(planned, today()) > 30 ? planned : today();
}

export function PlantingSheet({detail: {plan, here}, onClose}: Props) {
    const harvestAfter = (planted: CalendarDate) => addDays(planted, daysBetween(plan.startDate, plan.harvestDate));
    const day = likelyDay(plan.startDate);
    return (
        <Form
            title={t('harvest.steps.planting')}
            onClose={onClose}
            onSaved={offerUndo}
            draftKey={`plan/${plan.id}/planting`}
            load={() => ({actualPlantDate: day, harvestDate: harvestAfter(day)})}
            save={dates =>
                dates.actualPlantDate === null
                    ? refuse('errors.required', 'actualPlantDate')
                    : recordPlanting(plan.id, dates)
            }>
            {dates => (
                <>
                    <DateField name="actualPlantDate" label={t('harvest.steps.plantedOn')} />
                    <DateField name="harvestDate" label={t('harvest.harvestDate')} />
                    <Proposal name="harvestDate" value={dates.actualPlantDate && harvestAfter(dates.actualPlantDate)} />
                    <NextCropEffect plan={{...plan, ...dates, status: 'planted'}} here={here} />
                </>
            )}
        </Form>
    );
}

export function HarvestSheet({detail: {plan, here}, onClose}: Props) {
    const show = planMeasures(plan, plan.crop);
    const {actualHarvestDate, harvestedKg, plotHarvests} = plan;
    const unweighed = plan.plots.map(({plotId}) => ({plotId, harvestedKg: NaN}));
    return (
        <Form
            title={t(actualHarvestDate ? 'harvest.steps.correctHarvest' : 'harvest.steps.harvest')}
            onClose={onClose}
            onSaved={offerUndo}
            draftKey={`plan/${plan.id}/harvest`}
            load={() => ({
                actualHarvestDate: actualHarvestDate ?? likelyDay(plan.harvestDate),
                harvestedKg,
                plotHarvests,
            })}
            save={harvest => recordHarvest(plan.id, harvest)}>
            {(harvest, form) => {
                const kg = harvestedKgOf(harvest);
                const hint = kg
                    ? show.yield(kg / plan.areaHa)
                    : `${t('harvest.expected')}: ${show.mass(plan.currentKg)}`;
                const isByPlot = harvest.plotHarvests.length > 0;
                return (
                    <>
                        <DateField name="actualHarvestDate" label={t('harvest.steps.harvestedOn')} />
                        {!isByPlot && (
                            <NumberField
                                name="harvestedKg"
                                label={t('harvest.steps.harvestedTotal')}
                                unit={show.units.mass}
                                hint={hint}
                            />
                        )}
                        {harvest.plotHarvests.map(({plotId}, index) => (
                            <NumberField
                                key={plotId}
                                name={`plotHarvests.${index}.harvestedKg`}
                                label={
                                    here.land.plots.find(plot => plot.id === plotId)?.name ?? t('harvest.deletedPlot')
                                }
                                unit={show.units.mass}
                            />
                        ))}
                        {(plan.plots.length > 1 || isByPlot) && (
                            <CheckInput
                                label={t('harvest.steps.byPlot')}
                                hint={isByPlot ? hint : undefined}
                                value={isByPlot}
                                onChange={isOn => form.setValue('plotHarvests', isOn ? unweighed : [])}
                            />
                        )}
                        <NextCropEffect plan={{...plan, ...harvest, status: 'harvested'}} here={here} />
                    </>
                );
            }}
        </Form>
    );
}

export function LossSheet({detail: {plan}, onClose}: Props) {
    return (
        <Form
            title={t('harvest.steps.loss')}
            onClose={onClose}
            onSaved={offerUndo}
            draftKey={`plan/${plan.id}/loss`}
            load={() => ({lostDate: today(), lostReason: ''})}
            save={loss => recordLoss(plan.id, loss)}>
            <DateField name="lostDate" label={t('common.date')} hint={t('harvest.steps.lossHint')} />
            <TextField name="lostReason" label={t('common.reason')} />
        </Form>
    );
}
