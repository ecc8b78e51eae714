import type {UseFormReturn} from 'react-hook-form';
import {PhotoField} from '../../components/attachments';
import {CustomerField} from '../../components/customers/CustomerField';
import {Figures} from '../../components/detail/Figures';
import {DateInput, FieldRow, NumberField, RecordForm, SelectField, TextField, useField} from '../../components/form';
import {CropField, SeasonField, useCrops} from '../../components/harvest/CropField';
import {Section} from '../../components/detail/Section';
import {Hint} from '../../components/text/Hint';
import {useDocumentForm} from '../../components/trade/useDocumentForm';
import {usePositionIfAny} from '../../components/trade/usePositionIfAny';
import {WarehouseField} from '../../components/trade/WarehouseField';
import {useRead, useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {Crop} from '../../entities/Crop';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import type {Routes} from '../../navigation/routes';
import {seasonOf} from '../../rules/seasons';
import {discountTableFor, weigh, type Weighing} from '../../rules/trade/weighing';
import {today} from '../../services/session/clock';
import {getRecord} from '../../services/database';
import {isLikelyFrom, likelySeason, listReceivablePlans, usualWarehouseId} from '../../services/receipts/receipts';
import {Discounts} from './Discounts';
import {formatKg} from './receiptRow';

type Form = UseFormReturn<ProductionReceipt & object>;

/** A new customer, crop or date brings its likeliest plan and that plan's season; a new season only picks among its plans. */
async function proposePlan(form: Form, keepsSeason = false): Promise<void> {
    const {customerId, cropId, date, season} = form.getValues();
    const day = date || today();
    const [plans, crop] = await Promise.all([listReceivablePlans(customerId, cropId, day), getRecord(Crop, cropId)]);
    const plan = plans.find(each => (keepsSeason ? each.season === season : isLikelyFrom(each, day)));
    form.setValue('planId', plan?.id ?? null);
    form.setValue('season', plan?.season ?? (keepsSeason ? season : likelySeason(crop, day)));
}

function DayField({form}: {form: Form}) {
    const field = useField<string | null>('date');
    function onChange(date: string | null) {
        field.onChange(date);
        return date && proposePlan(form);
    }
    return <DateInput {...field} name="date" label={t('common.date')} onChange={onChange} />;
}

function PlanField({receipt: {customerId, cropId, season, date}}: {receipt: ProductionReceipt}) {
    const options = useRead(listReceivablePlans, customerId, cropId, date || today())
        .data?.filter(plan => plan.season === season)
        .map(plan => ({
            value: plan.id,
            label: joinDetails(plan.propertyName, formatArea(plan.areaHa)),
            detail: formatDate(plan.harvestDate),
        }));
    return <SelectField name="planId" label={t('receipts.plan')} noneLabel={t('common.none')} options={options} />;
}

export default function ReceiptForm({id, customerId, planId}: Routes['Receipts/Form']) {
    const {organization} = useSession();
    const crops = useCrops();
    const {data: stored} = useRecord(ProductionReceipt, id);
    const position = usePositionIfAny(!id);
    const {saveWith, onSaved} = useDocumentForm(ProductionReceipt, id, 'Receipts/Detail');

    const tableFor = (cropId: string) =>
        stored?.cropId === cropId
            ? discountTableFor(stored)
            : discountTableFor(
                  organization,
                  crops?.find(crop => crop.id === cropId),
              );

    function weighingOf({cropId, grossKg, tareKg, moisturePct, impurityPct}: ProductionReceipt): Weighing | null {
        const measured = {grossKg, tareKg, moisturePct: moisturePct ?? 0, impurityPct: impurityPct ?? 0};
        return Object.values(measured).every(Number.isFinite) && grossKg > tareKg
            ? {...measured, ...tableFor(cropId)}
            : null;
    }

    async function initial() {
        const plan = await getRecord(HarvestPlan, planId);
        const origin = plan
            ? {customerId: plan.customerId, cropId: plan.cropId, season: plan.season, planId}
            : {customerId};
        return {date: today(), season: seasonOf(today()), warehouseId: await usualWarehouseId(), ...origin};
    }

    return (
        <RecordForm
            entity={ProductionReceipt}
            id={id}
            title={t(id ? 'receipts.edit' : 'receipts.add')}
            initial={initial}
            save={(receipt, changes) =>
                saveWith({...tableFor(receipt.cropId), ...(!id && {position})})(receipt, changes)
            }
            onSaved={onSaved}
            figure={receipt => {
                const weighing = weighingOf(receipt);
                const netKg = receipt.weighedKg ?? (weighing ? weigh(weighing).netKg : 0);
                return <Figures figures={[{label: t('receipts.net'), value: netKg > 0 ? formatKg(netKg) : '—'}]} />;
            }}>
            {(receipt, form) => {
                const weighing = weighingOf(receipt);
                return (
                    <>
                        <Section>
                            <CustomerField disabled={!!id} onChosen={() => proposePlan(form)} />
                            <FieldRow>
                                <DayField form={form} />
                                <TextField
                                    name="ticket"
                                    label={t('receipts.ticketNumber')}
                                    autoCapitalize="characters"
                                />
                            </FieldRow>
                            <FieldRow>
                                <CropField onChosen={() => proposePlan(form)} />
                                <SeasonField onChosen={() => proposePlan(form, true)} />
                            </FieldRow>
                            <PlanField receipt={receipt} />
                        </Section>
                        <Section title={t('receipts.weighing')}>
                            <FieldRow>
                                <NumberField name="grossKg" label={t('receipts.gross')} suffix="kg" />
                                <NumberField name="tareKg" label={t('receipts.tare')} suffix="kg" />
                            </FieldRow>
                            <FieldRow>
                                <NumberField name="moisturePct" label={t('receipts.moisture')} suffix="%" />
                                <NumberField name="impurityPct" label={t('receipts.impurity')} suffix="%" />
                            </FieldRow>
                            {receipt.weighedKg ? (
                                <Hint>
                                    {t('erp.weighed')} {t('erp.locked')}
                                </Hint>
                            ) : (
                                weighing && <Discounts weighing={weighing} />
                            )}
                        </Section>
                        <Section>
                            <WarehouseField
                                name="warehouseId"
                                label={t('receipts.warehouse')}
                                noneLabel={t('common.none')}
                            />
                            <PhotoField name="ticketPhoto" label={t('receipts.ticket')} />
                        </Section>
                    </>
                );
            }}
        </RecordForm>
    );
}
