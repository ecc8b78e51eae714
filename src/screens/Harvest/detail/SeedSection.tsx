import {useState} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {Facts} from '../../../components/detail/Figures';
import {Section} from '../../../components/detail/Section';
import {FieldRow, Form, NumberField} from '../../../components/form';
import {CultivarField} from '../../../components/harvest/CultivarField';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {Hint} from '../../../components/text/Hint';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {isOpenPlan} from '../../../rules/harvest/plan';
import {loadCatalogue} from '../../../services/harvest/catalogue';
import type {PlanDetail} from '../../../services/harvest/detail';
import {workOutSeed} from '../../../services/harvest/editing';
import type {PlanSummary} from '../../../services/harvest/plans';
import {seedOf} from '../../../services/harvest/revision';
import {seedFacts} from '../../../services/harvest/wording';
import {Proposal} from '../form/Proposal';

function SeedFields({plan}: {plan: PlanSummary}) {
    const {data: catalogue} = useRead(loadCatalogue);
    const seed = catalogue && seedOf(plan, catalogue);
    const facts = seedFacts({plan, cultivar: seed?.cultivar, seedProduct: seed?.product}).slice(1);
    const lacksPacks = facts.length > 0 && !facts[facts.length - 1][1];
    return (
        <>
            <CultivarField cropId={plan.cropId} />
            <FieldRow basis={130}>
                <NumberField name="plantsHa" label={t('harvest.counts.plantsPerHa')} />
                <NumberField name="rowSpacingCm" label={t('harvest.counts.rowSpacingCm')} suffix="cm" />
                <NumberField name="emergencePct" label={t('cultivars.emergence')} suffix="%" />
                <NumberField name="seedMarginPct" label={t('cultivars.margin')} suffix="%" />
            </FieldRow>
            <Proposal name="plantsHa" value={seed?.cultivar?.plantsHa} />
            <Facts facts={facts} />
            {lacksPacks && <Hint>{t('cultivars.needsWeight')}</Hint>}
        </>
    );
}

export function SeedSection({detail, mayPlan}: {detail: PlanDetail; mayPlan: boolean}) {
    const {plan, otherSeed} = detail;
    const {cultivar, plantsHa, rowSpacingCm, emergencePct, seedMarginPct} = plan;
    const [isEditing, setIsEditing] = useState(false);
    const mayEdit = mayPlan && isOpenPlan(plan) && plan.plantDate !== null;
    if (!plantsHa && !mayEdit) {
        return null;
    }
    return (
        <Section
            title={t('cultivars.seed')}
            actions={[mayEdit && {label: t('cultivars.workOut'), onPress: () => setIsEditing(true)}]}>
            {!!otherSeed && (
                <Banner tone="warning">{t('cultivars.otherSeed', {planted: cultivar, bought: otherSeed})}</Banner>
            )}
            {mayEdit && !otherSeed && detail.isSeedStale && <Banner>{t('cultivars.staleSeed')}</Banner>}
            {plantsHa ? <Facts facts={seedFacts(detail)} /> : <Hint>{t('cultivars.seedHint')}</Hint>}
            {isEditing && (
                <Form
                    title={t('cultivars.seed')}
                    draftKey={`plan/${plan.id}/seed`}
                    onClose={() => setIsEditing(false)}
                    load={() => ({cultivar, plantsHa, rowSpacingCm, emergencePct, seedMarginPct})}
                    save={sowing => workOutSeed(plan.id, sowing)}
                    onSaved={undo => notifyWithUndo(t('common.saved'), undo)}>
                    {sowing => <SeedFields plan={{...plan, ...sowing}} />}
                </Form>
            )}
        </Section>
    );
}
