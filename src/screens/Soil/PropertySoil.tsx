import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listAnalyses} from '../../services/soil/analyses';
import {AnalysisRow} from './AnalysisRow';
import {useSoilActions} from './useSoilActions';

const MOST_SHOWN = 4;

export default function PropertySoil({propertyId}: {propertyId: string}) {
    const {go} = useNavigator();
    const {data: analyses} = useRead(listAnalyses, {propertyId}, {limit: MOST_SHOWN + 1, offset: 0});
    const {add, load, map} = useSoilActions(propertyId);
    const count = analyses?.length ?? 0;
    return (
        <Section
            rows
            title={t('soil.title')}
            emptyText={!!analyses && count === 0 && t('soil.emptyHint')}
            actions={[count > 0 && map, load, add]}>
            {analyses?.slice(0, MOST_SHOWN).map(analysis => (
                <AnalysisRow
                    key={analysis.id}
                    analysis={analysis}
                    onPress={() => go('Soil/Detail', {id: analysis.id})}
                />
            ))}
            {count > MOST_SHOWN && (
                <Row icon="dots-horizontal" title={t('common.seeAll')} onPress={() => go('Soil/List', {propertyId})} />
            )}
        </Section>
    );
}
