import {Row} from '../../../components/lists/Row';
import {Hint} from '../../../components/text/Hint';
import {describeProblem, t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {inputsCostCents} from '../../../rules/harvest/inputs';
import type {PreviewedPlan} from '../../../services/harvest/bulkChange';
import type {PlanSummary} from '../../../services/harvest/plans';
import {cropTitle} from '../PlanRow';

const datesOf = ({actualPlantDate, plantDate, harvestDate}: PlanSummary) =>
    [actualPlantDate ?? plantDate, harvestDate].flatMap(date => (date ? formatDate(date, 'dayMonth') : [])).join(' – ');

/** All that a change to many plans can touch, as the user reads it. */
function aspectsOf(plan: PlanSummary): string[] {
    const show = planMeasures(plan, plan.crop);
    const priceCents = plan.priceCents ?? plan.crop.priceCents;
    return [
        plan.cultivar || t('bulkChange.noCultivar'),
        plan.packageName || t('bulkChange.noPackage'),
        plan.inputs.length > 0 ? show.moneyPerArea(inputsCostCents(plan) / plan.areaHa) : t('bulkChange.noInputs'),
        priceCents === null ? '–' : show.perSack(priceCents),
        datesOf(plan),
    ];
}

function describeOutcome({plan, outcome}: PreviewedPlan): string {
    if (!outcome) {
        return joinDetails(datesOf(plan), plan.cultivar, plan.packageName);
    }
    if ('key' in outcome) {
        return describeProblem(outcome);
    }
    const after = aspectsOf(outcome);
    return aspectsOf(plan)
        .flatMap((was, at) => (was === after[at] ? [] : `${was} → ${after[at]}`))
        .join('\n');
}

export function ChangeRow({
    previewed,
    isWanted,
    onPress,
}: {
    previewed: PreviewedPlan;
    isWanted: boolean;
    onPress(): void;
}) {
    const {plan, outcome} = previewed;
    const isBarred = !!outcome && 'key' in outcome;
    const isChosen = isWanted && !isBarred;
    return (
        <Row
            icon={isBarred ? 'minus-circle-outline' : isWanted ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isChosen ? 'good' : undefined}
            title={joinDetails(cropTitle(plan), planMeasures(plan).area(plan.areaHa), plan.propertyName)}
            status={!isChosen && {label: t('bulkChange.leftOut')}}
            onPress={isBarred ? undefined : onPress}>
            <Hint>{describeOutcome(previewed)}</Hint>
        </Row>
    );
}
