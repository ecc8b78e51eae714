import {Row} from '../../../components/lists/Row';
import {RowsIfAny} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import type {Slots} from '../../../navigation/area';
import {useNavigator} from '../../../navigation/context';
import {cropsInTheGround} from '../../../services/visits/record/visitFile';

export default function CropsCard({visitId}: Slots['briefing']) {
    const {go} = useNavigator();
    const plans = useRead(cropsInTheGround, visitId).data ?? [];
    return (
        <RowsIfAny title={t('visits.record.inTheGround')}>
            {plans.map(({id, crop, cultivar, areaHa, stage, currentHarvestDate}) => (
                <Row
                    key={id}
                    icon="sprout-outline"
                    title={joinDetails(crop.name, cultivar, formatArea(areaHa))}
                    subtitle={joinDetails(
                        stage && t('visits.record.expectedStage', {stage: `${stage.code} ${stage.name}`}),
                        t('visits.record.harvestOn', {date: formatDate(currentHarvestDate, 'dayMonth')}),
                    )}
                    actions={[
                        {
                            label: t('visits.record.reviseYield'),
                            icon: 'chart-line',
                            onPress: () => go('Harvest/Estimate', {planId: id, visitId}),
                        },
                    ]}
                    onPress={() => go('Harvest/Detail', {id})}
                />
            ))}
        </RowsIfAny>
    );
}
