import {useFormContext} from 'react-hook-form';
import {CustomerField} from '../../../components/customers/CustomerField';
import {attempt} from '../../../components/overlays/feedback';
import {CheckField, DateField, FieldRow, TextField} from '../../../components/form';
import {CropField, SeasonField, useCrop} from '../../../components/harvest/CropField';
import {PropertyField} from '../../../components/properties/PropertyField';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {WindowCheck} from '../../../components/windows/WindowCheck';
import {WindowKeyFields} from '../../../components/windows/WindowKeyFields';
import type {Crop} from '../../../entities/Crop';
import type {HarvestPlan} from '../../../entities/HarvestPlan';
import {t} from '../../../locales';
import {addDays, daysBetween} from '../../../rules/dates';
import {seasonSpan} from '../../../rules/harvest/plan';
import {isSecondCrop} from '../../../rules/harvest/sequence';
import {type Season, seasonOf} from '../../../rules/seasons';
import {loadLand} from '../../../services/harvest/land';
import {soleProperty} from '../../../services/harvest/newPlan';
import {NextCropEffect} from './NextCropEffect';
import {Proposal} from './Proposal';
import {SizeFields} from './SizeFields';

/** A saved plan keeps its own cycle when its planting moves. */
function proposedHarvest(plan: HarvestPlan, crop?: Crop, saved?: HarvestPlan) {
    const start = crop?.perennial ? seasonSpan(plan.season).startDate : plan.actualPlantDate ?? plan.plantDate;
    const cycleDays = saved?.cropId === plan.cropId ? daysBetween(saved.startDate, saved.harvestDate) : crop?.cycleDays;
    return start && cycleDays ? addDays(start, cycleDays) : null;
}

export function PlanFields({plan, isNew, openedIn}: {plan: HarvestPlan; isNew: boolean; openedIn: Season}) {
    const {setValue} = useFormContext();
    const crop = useCrop(plan.cropId);
    const here = useRead(loadLand, plan.propertyId).data ?? null;
    const saved = here?.plans.find(other => other.id === plan.id);
    const previous = here?.plans.find(other => other.id === plan.previousPlanId);
    const isAnnual = !crop?.perennial;
    const start = plan.actualPlantDate ?? plan.plantDate;
    const cycleDays = isAnnual && start && plan.harvestDate ? daysBetween(start, plan.harvestDate) : 0;

    function chooseProperty(id: string | null) {
        setValue('propertyId', id);
        setValue('plots', []);
        setValue('previousPlanId', null);
    }

    return (
        <>
            <Section>
                <CustomerField
                    disabled={!isNew}
                    onChosen={id => attempt(async () => chooseProperty(await soleProperty(id)))}
                />
                <PropertyField
                    name="propertyId"
                    label={t('common.property')}
                    customerId={plan.customerId}
                    onChosen={chooseProperty}
                />
                <FieldRow>
                    <CropField />
                    <SeasonField />
                </FieldRow>
            </Section>
            <SizeFields plan={plan} crop={crop} here={here} isNew={isNew} />
            <Section>
                <FieldRow>
                    {isAnnual && <DateField name="plantDate" label={t('harvest.plantDate')} />}
                    {isAnnual && !!saved?.actualPlantDate && (
                        <DateField name="actualPlantDate" label={t('harvest.steps.plantedOn')} />
                    )}
                    <DateField
                        name="harvestDate"
                        label={t('harvest.harvestDate')}
                        hint={cycleDays > 0 ? t('harvest.days', {count: cycleDays}) : undefined}
                    />
                </FieldRow>
                {(isNew || !!saved) && <Proposal name="harvestDate" value={proposedHarvest(plan, crop, saved)} />}
                {isNew && <Proposal name="season" value={plan.plantDate ? seasonOf(plan.plantDate) : openedIn} />}
                {isNew && !!previous && (
                    <Proposal name="secondCrop" value={plan.plantDate && isSecondCrop(plan.plantDate, previous)} />
                )}
                {!!here && !!saved && <NextCropEffect plan={plan} here={here} />}
                {isAnnual && <CheckField name="secondCrop" label={t('harvest.secondCrop')} />}
                {isAnnual && <WindowCheck {...plan} plantDate={start} />}
            </Section>
            <Section title={t('harvest.moreDetails')}>
                <TextField name="cultivar" label={t('harvest.cultivar')} />
                {isAnnual && <WindowKeyFields />}
                <TextField name="notes" label={t('common.notes')} multiline />
            </Section>
        </>
    );
}
