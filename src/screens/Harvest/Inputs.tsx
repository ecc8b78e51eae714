import {RecordForm} from '../../components/form';
import {InputLines} from '../../components/harvest/InputLines';
import {FormFigure} from '../../components/harvest/FormFigure';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {inputsCostCents} from '../../rules/harvest/inputs';

function Cost({plan}: {plan: HarvestPlan}) {
    const inputs = plan.inputs.filter(line => line.doseHa * line.applications * line.packPriceCents > 0);
    const cents = inputsCostCents({...plan, inputs, lostDate: null});
    return <FormFigure label={planMeasures(plan).moneyPerArea(cents / plan.areaHa)} value={formatMoney(cents)} />;
}

export default function PlanInputs({id}: {id: string}) {
    return (
        <RecordForm
            editOnly
            entity={HarvestPlan}
            id={id}
            draftKey={`planInputs/${id}`}
            title={t('harvest.inputs.edit')}
            figure={plan => <Cost plan={plan} />}>
            <Section>
                <Hint>{t('harvest.inputs.hint')}</Hint>
                <InputLines name="inputs" isPriced />
            </Section>
        </RecordForm>
    );
}
