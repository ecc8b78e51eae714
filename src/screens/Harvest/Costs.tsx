import {FieldRow, MoneyField, NumberField, RecordForm, TextField} from '../../components/form';
import {useCrop} from '../../components/harvest/CropField';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {t} from '../../locales';
import {planMeasures} from '../../locales/planMeasures';

function CostFields({plan}: {plan: HarvestPlan}) {
    const crop = useCrop(plan.cropId);
    const show = planMeasures(plan, crop);
    const inSacks = planMeasures({...plan, massUnit: 'sack'}, crop).units.yield;
    return (
        <>
            <Section>
                <MoneyField
                    name="priceCents"
                    label={t('crops.pricePerSack')}
                    hint={
                        crop?.priceCents
                            ? t('harvest.money.priceHint', {price: show.perSack(crop.priceCents)})
                            : undefined
                    }
                />
                <FieldRow>
                    <NumberField
                        name="rentCentsPerHa"
                        label={t('harvest.money.rentInMoney')}
                        unit={show.units.moneyPerArea}
                    />
                    <NumberField name="rentKgHa" label={t('harvest.money.rentInGrain')} unit={inSacks} />
                </FieldRow>
            </Section>
            <Section title={t('harvest.money.otherCosts')}>
                <Hint>{t('harvest.money.otherHint')}</Hint>
                <RepeatedFields
                    name="otherCosts"
                    addLabel={t('harvest.money.addCost')}
                    blank={{name: '', centsPerHa: null}}>
                    {path => (
                        <FieldRow>
                            <TextField name={path('name')} label={t('harvest.money.costName')} />
                            <NumberField
                                name={path('centsPerHa')}
                                label={t('harvest.money.amount')}
                                unit={show.units.moneyPerArea}
                            />
                        </FieldRow>
                    )}
                </RepeatedFields>
            </Section>
        </>
    );
}

export default function PlanCosts({id}: {id: string}) {
    return (
        <RecordForm editOnly entity={HarvestPlan} id={id} draftKey={`planCosts/${id}`} title={t('harvest.money.edit')}>
            {plan => <CostFields plan={plan} />}
        </RecordForm>
    );
}
