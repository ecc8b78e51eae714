import {useState} from 'react';
import {DateField, FieldRow, NumberField, RecordForm, SelectField, TextField} from '../../components/form';
import {FormFigure} from '../../components/harvest/FormFigure';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {Visit} from '../../entities/Visit';
import {ESTIMATE_CAUSES, YieldEstimate} from '../../entities/YieldEstimate';
import {optionsOf, t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {today} from '../../services/session/clock';
import {getRecord} from '../../services/database';
import {getPlan, type PlanSummary} from '../../services/harvest/plans';
import {CountsCalculator} from './form/CountsCalculator';

function EstimateForm({plan, visitId}: {plan: PlanSummary; visitId?: string}) {
    const [isCounting, setIsCounting] = useState(false);
    const show = planMeasures(plan, plan.crop);

    async function initial() {
        const visitDate = (await getRecord(Visit, visitId))?.date;
        const date = visitDate && visitDate < today() ? visitDate : today();
        return {customerId: plan.customerId, planId: plan.id, visitId, date};
    }

    return (
        <RecordForm
            entity={YieldEstimate}
            title={t('harvest.estimates.new')}
            subtitle={joinDetails(plan.crop.name, plan.propertyName)}
            initial={initial}
            figure={({yieldKgHa}) => (
                <FormFigure
                    label={t('harvest.expected')}
                    value={show.mass((yieldKgHa ?? plan.currentYieldKgHa) * plan.areaHa)}
                />
            )}>
            {(_, form) => (
                <>
                    <Section>
                        <FieldRow>
                            <NumberField
                                name="yieldKgHa"
                                label={t('harvest.expectedYield')}
                                unit={show.units.yield}
                                hint={t('harvest.estimates.sofar', {yield: show.yield(plan.currentYieldKgHa)})}
                            />
                            <DateField name="date" label={t('common.date')} />
                        </FieldRow>
                        <SelectField
                            name="cause"
                            label={t('harvest.estimates.cause')}
                            options={optionsOf('harvest.causes', ESTIMATE_CAUSES)}
                        />
                        <TextField name="note" label={t('common.notes')} multiline />
                    </Section>
                    <Section
                        title={t('harvest.counts.title')}
                        emptyText={!isCounting && t('harvest.counts.hint')}
                        actions={[
                            !isCounting && {label: t('harvest.counts.open'), onPress: () => setIsCounting(true)},
                        ]}>
                        <CountsCalculator
                            thousandGrainG={plan.crop.thousandGrainG}
                            show={show}
                            onUse={(yieldKgHa, working) => {
                                form.setValue('yieldKgHa', yieldKgHa);
                                form.setValue('cause', form.getValues('cause') ?? 'fieldCount');
                                form.setValue('note', form.getValues('note') || working);
                                setIsCounting(false);
                            }}
                        />
                    </Section>
                </>
            )}
        </RecordForm>
    );
}

export default function Estimate({planId, visitId}: {planId: string; visitId?: string}) {
    return (
        <Loaded reading={useRead(getPlan, planId)} screenTitle={t('harvest.estimates.new')}>
            {plan => <EstimateForm plan={plan} visitId={visitId} />}
        </Loaded>
    );
}
