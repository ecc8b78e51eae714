import {View} from 'react-native';
import {Chart} from '../../../components/charts/Chart';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useMayWrite} from '../../../hooks/useSession';
import {YieldEstimate} from '../../../entities/YieldEstimate';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {useNavigator} from '../../../navigation/context';
import {isOpenPlan} from '../../../rules/harvest/plan';
import {removeRecord} from '../../../services/database';
import type {PlanDetail} from '../../../services/harvest/detail';
import {layout} from '../../../styles/layout';

function YieldChart({detail: {plan, estimates}}: {detail: PlanDetail}) {
    const unit = planMeasures(plan, plan.crop).units.yield;
    const points = [
        {name: t('harvest.estimates.plan'), kgHa: plan.yieldKgHa},
        ...estimates.map(({date, yieldKgHa}) => ({name: formatDate(date, 'dayMonth'), kgHa: yieldKgHa})),
        ...(plan.status === 'harvested' ? [{name: t('harvest.harvest'), kgHa: plan.currentYieldKgHa}] : []),
    ];
    return points.length === 1 ? null : (
        <View style={layout.padded}>
            <Chart
                label={t('harvest.estimates.title')}
                height={160}
                categories={points.map(point => point.name)}
                series={[
                    {
                        label: `${t('harvest.yield')} (${unit.label})`,
                        values: points.map(({kgHa}) => kgHa / unit.factor),
                    },
                    {
                        label: t('harvest.estimates.first'),
                        kind: 'limit',
                        values: points.map(() => plan.yieldKgHa / unit.factor),
                    },
                ]}
            />
        </View>
    );
}

export function YieldSection({detail}: {detail: PlanDetail}) {
    const {plan, estimates} = detail;
    const {go} = useNavigator();
    const show = planMeasures(plan, plan.crop);
    const mayRevise = useMayWrite(YieldEstimate) && isOpenPlan(plan);
    const remove = async (id: string) => notifyWithUndo(t('common.deleted'), await removeRecord(YieldEstimate, id));
    return (
        <Section
            rows
            title={t('harvest.estimates.title')}
            actions={[
                mayRevise && {
                    label: t('harvest.estimates.revise'),
                    onPress: () => go('Harvest/Estimate', {planId: plan.id}),
                },
            ]}>
            <YieldChart detail={detail} />
            <Row
                icon="flag-outline"
                title={t('harvest.estimates.first')}
                subtitle={show.mass(plan.expectedKg)}
                value={show.yield(plan.yieldKgHa)}
            />
            {estimates.map(({id, date, cause, note, visitId, yieldKgHa, syncState}) => (
                <Row
                    key={id}
                    date={date}
                    title={t(`harvest.causes.${cause}`)}
                    subtitle={joinDetails(show.yield(yieldKgHa), visitId && t('harvest.estimates.fromVisit'), note)}
                    syncState={syncState}
                    onPress={visitId ? () => go('Visits/Detail', {id: visitId}) : undefined}
                    actions={[
                        mayRevise && {
                            label: t('harvest.estimates.remove', {date: formatDate(date)}),
                            icon: 'delete-outline',
                            onPress: () => remove(id),
                        },
                    ]}
                />
            ))}
        </Section>
    );
}
