import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {useRead} from '../../../components/useRead';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import type {Slots} from '../../../navigation/area';
import {useNavigator} from '../../../navigation/context';
import {cropsInTheGround} from '../../../services/farm/visitFile';

export default function CropsCard({visitId}: Slots['briefing']) {
    const {go} = useNavigator();
    const plans = useRead(cropsInTheGround, visitId).data ?? [];
    return (
        plans.length > 0 && (
            <Section rows title={t('farm.inTheGround')}>
                {plans.map(({id, crop, cultivar, areaHa, stage, currentHarvestDate}) => (
                    <Row
                        key={id}
                        icon="sprout-outline"
                        title={joinDetails(crop.name, cultivar, formatArea(areaHa))}
                        subtitle={joinDetails(
                            stage && t('farm.expectedStage', {stage: `${stage.code} ${stage.name}`}),
                            t('farm.harvestOn', {date: formatDate(currentHarvestDate, 'dayMonth')}),
                        )}
                        actions={[
                            {
                                label: t('farm.reviseYield'),
                                icon: 'chart-line',
                                onPress: () => go('Harvest/Estimate', {planId: id, visitId}),
                            },
                        ]}
                        onPress={() => go('Harvest/Detail', {id})}
                    />
                ))}
            </Section>
        )
    );
}
