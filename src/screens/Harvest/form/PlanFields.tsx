import {useFormContext} from 'react-hook-form';
import {CustomerField} from '../../../components/customers/CustomerField';
import {Banner} from '../../../components/detail/Banner';
import {CultivarField} from '../../../components/harvest/CultivarField';
import {attempt} from '../../../components/overlays/feedback';
import {CheckField, DateField, FieldRow, TextField} from '../../../components/form';
import {CropField, SeasonField, useCrop} from '../../../components/harvest/CropField';
import {PropertyField} from '../../../components/properties/PropertyField';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {WindowCheck} from '../../../components/windows/WindowCheck';
import {WindowKeyFields} from '../../../components/windows/WindowKeyFields';
import type {Crop} from '../../../entities/Crop';
import type {Cultivar} from '../../../entities/Cultivar';
import type {HarvestPlan} from '../../../entities/HarvestPlan';
import {t} from '../../../locales';
import {addDays, daysBetween} from '../../../rules/dates';
import {seasonSpan} from '../../../rules/harvest/plan';
import {isSecondCrop} from '../../../rules/harvest/sequence';
import {type Season, seasonOf} from '../../../rules/seasons';
import {cultivarNamed, listCultivars} from '../../../services/harvest/cultivars';
import {loadLand} from '../../../services/harvest/land';
import {soleProperty} from '../../../services/harvest/newPlan';
import {NextCropEffect} from './NextCropEffect';
import {Proposal} from './Proposal';
import {SizeFields} from './SizeFields';

/** A saved plan keeps its own cycle when its planting moves, until it is given another crop or cultivar. */
function proposedHarvest(plan: HarvestPlan, crop?: Crop, cultivar?: Cultivar, saved?: HarvestPlan) {
    const start = crop?.perennial ? seasonSpan(plan.season).startDate : plan.actualPlantDate ?? plan.plantDate;
    const ownDays = saved?.cropId === plan.cropId ? daysBetween(saved.startDate, saved.harvestDate) : crop?.cycleDays;
    const cycleDays = (saved?.cultivar !== plan.cultivar && cultivar?.cycleDays) || ownDays;
    return start && cycleDays ? addDays(start, cycleDays) : null;
}

export function PlanFields({plan, isNew, openedIn}: {plan: HarvestPlan; isNew: boolean; openedIn: Season}) {
    const {setValue} = useFormContext();
    const crop = useCrop(plan.cropId);
    const cultivar = cultivarNamed(useRead(listCultivars, plan.cropId).data ?? [], plan.cultivar);
    const here = useRead(loadLand, plan.propertyId).data ?? null;
    const saved = here?.plans.find(other => other.id === plan.id);
    const previous = here?.plans.find(other => other.id === plan.previousPlanId);
    const isAnotherCrop = !!saved && saved.cropId !== plan.cropId;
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
                <PropertyField customerId={plan.customerId} onChosen={chooseProperty} />
                <FieldRow>
                    <CropField onChosen={id => setValue('cultivar', saved?.cropId === id ? saved.cultivar : '')} />
                    <SeasonField />
                </FieldRow>
                {isAnotherCrop && <Banner tone="warning">{t('harvest.anotherCrop')}</Banner>}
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
                {(isNew || !!saved) && (
                    <Proposal name="harvestDate" value={proposedHarvest(plan, crop, cultivar, saved)} />
                )}
                {isNew && <Proposal name="season" value={plan.plantDate ? seasonOf(plan.plantDate) : openedIn} />}
                {isNew && !!previous && (
                    <Proposal name="secondCrop" value={plan.plantDate && isSecondCrop(plan.plantDate, previous)} />
                )}
                {!!here && !!saved && <NextCropEffect plan={plan} here={here} />}
                {isAnnual && <CheckField name="secondCrop" label={t('harvest.secondCrop')} />}
                {isAnnual && <WindowCheck {...plan} plantDate={start} />}
            </Section>
            <Section title={t('harvest.moreDetails')}>
                <CultivarField
                    cropId={plan.cropId}
                    onChosen={chosen => chosen?.cultivarGroup && setValue('cultivarGroup', chosen.cultivarGroup)}
                />
                {isAnnual && <WindowKeyFields />}
                <TextField name="notes" label={t('common.notes')} multiline />
            </Section>
        </>
    );
}
