import {View} from 'react-native';
import {Banner} from '../../../components/detail/Banner';
import {Section} from '../../../components/detail/Section';
import {Row} from '../../../components/lists/Row';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import type {PlanDetail} from '../../../services/harvest/detail';
import {planSoil} from '../../../services/soil/planSoil';
import {formatMeasure} from '../../../services/soil/wording';
import {layout} from '../../../styles/layout';

export function SoilSection({detail: {plan}, mayPlan}: {detail: PlanDetail; mayPlan: boolean}) {
    const {go} = useNavigator();
    const {parts = [], areDosesStale} = useRead(planSoil, plan.id).data ?? {};
    const mayDose = mayPlan && parts.some(part => part.topsoil);
    return (
        <Section
            rows
            title={t('soil.short')}
            actions={[mayDose && {label: t('soil.doses.open'), onPress: () => go('Soil/Doses', {planId: plan.id})}]}>
            {mayDose && areDosesStale && (
                <View style={layout.padded}>
                    <Banner tone="warning">{t('soil.doses.stale')}</Banner>
                </View>
            )}
            {parts.map(({plotId, name, topsoil, analysisId, isOld}) =>
                topsoil ? (
                    <Row
                        key={plotId}
                        icon="flask-outline"
                        title={name}
                        subtitle={formatDate(topsoil.date)}
                        value={`V ${formatMeasure('baseSaturation', topsoil.baseSaturation)}`}
                        status={isOld && {label: t('soil.doses.old'), tone: 'warning'}}
                        onPress={() => go('Soil/Detail', {id: analysisId})}
                    />
                ) : (
                    <Row
                        key={plotId}
                        icon="flask-empty-plus-outline"
                        title={t('soil.doses.missing')}
                        subtitle={plotId ? name : undefined}
                        onPress={
                            mayPlan
                                ? () => go('Soil/Form', {propertyId: plan.propertyId, plotId: plotId ?? undefined})
                                : undefined
                        }
                    />
                ),
            )}
        </Section>
    );
}
