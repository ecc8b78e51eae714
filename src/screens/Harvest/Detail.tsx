import {useState} from 'react';
import {addAction, editAction, useDeleteAction, useOpenCustomer} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {confirm, notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {PlanSprays} from '../../components/scouting/PlanSprays';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {WindowCheck} from '../../components/windows/WindowCheck';
import {shareFile} from '../../device/files/files';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {describeProblem, t} from '../../locales';
import {formatPercent, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import {isOpenPlan} from '../../rules/harvest/plan';
import {today} from '../../services/session/clock';
import {type PlanDetail, planDetail} from '../../services/harvest/detail';
import {stepBack} from '../../services/harvest/steps';
import {growerPlanPdf} from '../../services/harvest/growerPlan';
import {plotResultsOf} from '../../services/harvest/results';
import {planFacts} from '../../services/harvest/wording';
import {DeliveredSection} from './detail/DeliveredSection';
import {InputsSection} from './detail/InputsSection';
import {LandSection} from './detail/LandSection';
import {MoneySection} from './detail/MoneySection';
import {SeedSection} from './detail/SeedSection';
import {SoilSection} from './detail/SoilSection';
import {StageSection} from './detail/StageSection';
import {HarvestSheet, LossSheet, PlantingSheet} from './detail/StepSheets';
import {YieldSection} from './detail/YieldSection';
import {cropTitle, planStatus} from './PlanRow';
import {PlotResultRows} from './PlotResultRows';
import {useMayPlan} from './useMayPlan';

const SHEETS = {planting: PlantingSheet, harvest: HarvestSheet, loss: LossSheet};

function PlanPage({detail}: {detail: PlanDetail}) {
    const {plan, flags} = detail;
    const {id, customerId, status, season} = plan;
    const {go} = useNavigator();
    const [step, setStep] = useState<keyof typeof SHEETS | null>(null);
    const mayPlan = useMayPlan(customerId);
    const show = planMeasures(plan, plan.crop);
    const StepSheet = step && SHEETS[step];
    const change = plan.currentYieldKgHa / plan.yieldKgHa - 1;

    const remove = useDeleteAction(HarvestPlan, id);
    const openCustomer = useOpenCustomer(customerId);

    async function takeBack() {
        const title = t(`harvest.steps.undo.${status as 'planted'}`);
        const question = {
            title,
            message: t('harvest.steps.erasesTotal', {total: show.mass(plan.currentKg)}),
            yes: t('harvest.steps.takeBack'),
        };
        if (status !== 'harvested' || (await confirm(question))) {
            notifyWithUndo(t('harvest.steps.takenBack'), await stepBack(id));
        }
    }

    const edit = mayPlan && editAction(t('common.edit'), () => go('Harvest/Form', {id}));
    const harvest = {label: t('harvest.steps.harvest'), icon: 'tractor', onPress: () => setStep('harvest')};
    const addNext = addAction(t('harvest.addNext'), () => go('Harvest/Form', {previousPlanId: id}));
    const canStepBack = !isOpenPlan(plan) || (status === 'planted' && plan.plantDate !== null);

    return (
        <Screen
            title={t('harvest.plan')}
            subtitle={season}
            actions={[edit]}
            menu={[
                {
                    label: t('harvest.pdf.share'),
                    icon: 'file-pdf-box',
                    onPress: async () => shareFile(await growerPlanPdf(customerId, season)),
                },
                openCustomer,
                mayPlan && {
                    label: t('projects.fromPlan'),
                    icon: 'clipboard-text-outline',
                    onPress: () => go('Projects/New', {planId: plan.id}),
                },
                mayPlan && status === 'planned' && harvest,
                mayPlan && status === 'harvested' && {...harvest, label: t('harvest.steps.correctHarvest')},
                mayPlan &&
                    isOpenPlan(plan) && {
                        label: t('harvest.steps.loss'),
                        icon: 'weather-hail',
                        onPress: () => setStep('loss'),
                    },
                mayPlan &&
                    canStepBack && {
                        label: t(`harvest.steps.undo.${status as 'planted'}`),
                        icon: 'undo',
                        onPress: takeBack,
                    },
                mayPlan && remove,
            ]}>
            {flags.map((flag, index) => (
                <Banner key={index} tone="warning" action={edit}>
                    {describeProblem(flag)}
                </Banner>
            ))}
            {status === 'planned' && plan.startDate < today() && <Banner>{t('harvest.plantingPassed')}</Banner>}
            {status === 'planted' && plan.harvestDate < today() && <Banner>{t('harvest.harvestPassed')}</Banner>}
            <Summary
                title={joinDetails(cropTitle(plan), plan.propertyName)}
                subtitle={plan.customerName}
                statuses={[
                    planStatus(status),
                    status === 'planted' && plan.stage && {label: `${plan.stage.code} ${plan.stage.name}`},
                ]}
                syncState={plan.syncState}
                figures={[
                    {
                        label: t(status === 'harvested' ? 'harvest.statuses.harvested' : 'harvest.expected'),
                        value: show.mass(plan.currentKg),
                        note: show.inKg(plan.currentKg),
                    },
                    {
                        label: t('harvest.yield'),
                        value: show.yield(plan.currentYieldKgHa),
                        note:
                            Math.abs(change) >= 0.005
                                ? t(change > 0 ? 'harvest.abovePlan' : 'harvest.belowPlan', {
                                      percent: formatPercent(Math.abs(change)),
                                  })
                                : undefined,
                    },
                    {label: t('harvest.area'), value: show.area(plan.areaHa)},
                ]}
                actions={[
                    mayPlan &&
                        status === 'planned' && {
                            label: t('harvest.steps.planting'),
                            icon: 'seed-outline',
                            onPress: () => setStep('planting'),
                        },
                    mayPlan && status === 'planted' && harvest,
                    mayPlan && plan.plantDate !== null && detail.next.length === 0 && addNext,
                ]}>
                <Facts facts={[...planFacts(detail), [t('common.notes'), plan.notes]]} />
            </Summary>
            {isOpenPlan(plan) && <WindowCheck {...plan} plantDate={plan.actualPlantDate ?? plan.plantDate} />}
            <StageSection detail={detail} />
            {status === 'harvested' && (
                <Section rows title={t('harvestResults.againstPlan')}>
                    <PlotResultRows results={plotResultsOf(plan, detail.here.land.plots)} />
                </Section>
            )}
            <YieldSection detail={detail} />
            <DeliveredSection detail={detail} />
            <InputsSection detail={detail} mayPlan={mayPlan} />
            {isOpenPlan(plan) && <SoilSection detail={detail} mayPlan={mayPlan} />}
            <SeedSection detail={detail} mayPlan={mayPlan} />
            <PlanSprays planId={id} />
            <MoneySection detail={detail} mayPlan={mayPlan} />
            <LandSection detail={detail} />
            {StepSheet && <StepSheet detail={detail} onClose={() => setStep(null)} />}
        </Screen>
    );
}

export default function PlanDetailScreen({id}: {id: string}) {
    return (
        <Loaded reading={useRead(planDetail, id)} screenTitle={t('harvest.plan')}>
            {detail => <PlanPage detail={detail} />}
        </Loaded>
    );
}
