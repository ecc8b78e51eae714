import {Row} from '../../components/lists/Row';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {PlotResult} from '../../services/harvest/results';

export function PlotResultRows({results, crop, onPress}: {results: PlotResult[]; crop?: string; onPress?(): void}) {
    return results.map(({name, area, planned, actual, difference, isShort}, index) => (
        <Row
            key={index}
            title={name}
            subtitle={`${joinDetails(crop, area)}\n${t('harvest.dashboard.planned', {total: planned})}`}
            value={actual}
            status={{label: difference, tone: isShort ? 'warning' : 'good'}}
            onPress={onPress}
        />
    ));
}
