import {DateField, Form, NumberField, TextField} from '../../../components/form';
import {t} from '../../../locales';
import {planMeasures} from '../../../locales/planMeasures';
import {addDays, type CalendarDate, daysBetween} from '../../../rules/dates';
import {refuse} from '../../../rules/refusal';
import {today} from '../../../services/session/clock';
import type {PlanDetail} from '../../../services/harvest/detail';
import {recordHarvest, recordLoss, recordPlanting} from '../../../services/harvest/editing';
import {confirmYield} from '../confirmYield';
import {NextCropEffect} from '../form/NextCropEffect';
import {Proposal} from '../form/Proposal';

interface Props {
    detail: PlanDetail;
    onClose(): void;
}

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
    return (
        <Form
            title={t('harvest.steps.harvest')}
            onClose={onClose}
            draftKey={`plan/${plan.id}/harvest`}
            load={() => ({actualHarvestDate: likelyDay(plan.harvestDate), harvestedKg: null as number | null})}
            save={async harvest =>
                (await confirmYield((harvest.harvestedKg ?? 0) / plan.areaHa, plan.crop, show)) &&
                recordHarvest(plan.id, harvest)
            }>
            {harvest => (
                <>
                    <DateField name="actualHarvestDate" label={t('harvest.steps.harvestedOn')} />
                    <NumberField
                        name="harvestedKg"
                        label={t('harvest.steps.harvestedTotal')}
                        unit={show.units.mass}
                        hint={
                            harvest.harvestedKg
                                ? show.yield(harvest.harvestedKg / plan.areaHa)
                                : `${t('harvest.expected')}: ${show.mass(plan.currentKg)}`
                        }
                    />
                    <NextCropEffect plan={{...plan, ...harvest, status: 'harvested'}} here={here} />
                </>
            )}
        </Form>
    );
}

export function LossSheet({detail: {plan}, onClose}: Props) {
    return (
        <Form
            title={t('harvest.steps.loss')}
            onClose={onClose}
            draftKey={`plan/${plan.id}/loss`}
            load={() => ({lostDate: today(), lostReason: ''})}
            save={loss => recordLoss(plan.id, loss)}>
            <DateField name="lostDate" label={t('common.date')} hint={t('harvest.steps.lossHint')} />
            <TextField name="lostReason" label={t('common.reason')} />
        </Form>
    );
}
