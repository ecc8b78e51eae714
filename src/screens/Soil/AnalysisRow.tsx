import {Row, type RowProps} from '../../components/lists/Row';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import type {ListedAnalysis} from '../../services/soil/analyses';
import {formatDepth, formatMeasure} from '../../services/soil/wording';

export function AnalysisRow({analysis, ...props}: {analysis: ListedAnalysis} & Pick<RowProps, 'selected' | 'onPress'>) {
    return (
        <Row
            {...props}
            icon="flask-outline"
            title={analysis.plotName ?? t('harvest.wholeProperty')}
            subtitle={joinDetails(formatDate(analysis.date), formatDepth(analysis))}
            value={`V ${formatMeasure('baseSaturation', analysis.baseSaturation)}`}
            syncState={analysis.syncState}
        />
    );
}
