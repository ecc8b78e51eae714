import {RecordForm} from '../../components/form';
import {useCrop, useCrops} from '../../components/harvest/CropField';
import {FormFigure} from '../../components/harvest/FormFigure';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {areaOf, expectedKgOf} from '../../rules/harvest/plan';
import {addPlan, changePlan} from '../../services/harvest/editing';
import {newPlan} from '../../services/harvest/newPlan';
import {getPlan} from '../../services/harvest/plans';
import {seasonParam} from './filterParams';
import {PlanFields} from './form/PlanFields';

function ExpectedProduction({plan}: {plan: HarvestPlan}) {
    const show = planMeasures(plan, useCrop(plan.cropId));
    const {data: saved} = useRead(getPlan, plan.id);
    // A revision, or the harvest, outranks the first estimate that this form holds.
    const revised = saved && saved.cropId === plan.cropId && saved.currentYieldKgHa !== saved.yieldKgHa;
    const kg = expectedKgOf({...plan, areaHa: areaOf(plan)});
    return (
        <FormFigure
            label={
                revised
                    ? joinDetails(
                          t('harvest.estimates.first'),
                          t('harvest.estimates.sofar', {yield: show.yield(saved.currentYieldKgHa)}),
                      )
                    : joinDetails(t('harvest.expected'), kg > 0 && show.inKg(kg))
            }
            value={kg > 0 ? show.mass(kg) : '–'}
        />
    );
}

export default function PlanForm({id, ...origin}: Routes['Harvest/Form']) {
    const {back, replace} = useNavigator();
    const crops = useCrops();
    const season = seasonParam(origin.season);

    async function save(plan: HarvestPlan, changes: Partial<HarvestPlan>) {
        const crop = crops?.find(each => each.id === plan.cropId);
        const settled = {areaHa: areaOf(plan), ...(crop?.perennial && {plantDate: null})};
        if (!id) {
            return addPlan({...plan, ...settled});
        }
        const {result, undo} = await changePlan(id, {...changes, ...settled});
        notifyWithUndo(t('common.saved'), undo);
        return result;
    }

    return (
        <RecordForm
            entity={HarvestPlan}
            id={id}
            title={t(id ? 'harvest.edit' : 'harvest.new')}
            initial={() => newPlan({...origin, season})}
            save={save}
            onSaved={plan => (id ? back() : replace('Harvest/Detail', {id: plan.id}))}
            figure={plan => <ExpectedProduction plan={plan} />}>
            {plan => <PlanFields plan={plan} isNew={!id} openedIn={season} />}
        </RecordForm>
    );
}
