import {Row, type RowProps} from '../../../components/lists/Row';
import {Text} from '../../../components/text/Text';
import {Tags} from '../../../components/visits/VisitRow';
import type {Observation, Recommendation} from '../../../entities/visitRecord';
import {doseText, totalText} from '../../../factories/visits/sprayWording';
import {countText, cropAndStage, plotName} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import type {VisitFile} from '../../../services/visits/record/visitFile';
import {findingTags} from './flags';

type Props = Pick<RowProps, 'onPress' | 'actions' | 'selected'> & {file: VisitFile};

export function ObservationRow({seen, file, ...row}: Props & {seen: Observation}) {
    return (
        <Row
            {...row}
            title={joinDetails(plotName(file.plots, seen.plotId), seen.problem)}
            subtitle={joinDetails(cropAndStage(file.crops, seen), countText(seen))}>
            <Tags tags={findingTags(seen)} />
            {!!seen.note && !row.selected && <Text variant="bodyMedium">{seen.note}</Text>}
        </Row>
    );
}

export function RecommendationRow({advice, file, ...row}: Props & {advice: Recommendation}) {
    return (
        <Row
            {...row}
            title={advice.productName || t('visits.record.advice')}
            subtitle={joinDetails(
                plotName(file.plots, advice.plotId),
                doseText(advice),
                !!advice.areaHa && formatArea(advice.areaHa),
            )}
            value={totalText(advice)}>
            {!!advice.note && !row.selected && <Text variant="bodyMedium">{advice.note}</Text>}
        </Row>
    );
}
