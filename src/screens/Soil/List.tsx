import {useState} from 'react';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {SplitView} from '../../components/page/SplitView';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Routes} from '../../navigation/routes';
import {listAnalyses} from '../../services/soil/analyses';
import {AnalysisRow} from './AnalysisRow';
import {useSoilActions} from './useSoilActions';

export default function AnalysisList({propertyId}: Routes['Soil/List']) {
    const [search, setSearch] = useState('');
    const pages = usePages(listAnalyses, {propertyId, search});
    const {add, load, map} = useSoilActions(propertyId);
    return (
        <SplitView detail="Soil/Detail">
            {(open, selectedId) => (
                <Screen title={t('soil.title')} body="fill" actions={[map, add]} menu={[load]}>
                    {!propertyId && (
                        <FilterBar>
                            <SearchBox label={t('harvest.search')} value={search} onChange={setSearch} />
                        </FilterBar>
                    )}
                    <PagedList
                        pages={pages}
                        isFiltered={search !== ''}
                        sectionOf={analysis => joinDetails(analysis.customerName, analysis.propertyName)}
                        empty={{
                            icon: 'flask-outline',
                            title: t('soil.empty'),
                            message: t('soil.emptyHint'),
                            actions: [add, load],
                        }}
                        row={analysis => (
                            <AnalysisRow
                                analysis={analysis}
                                selected={analysis.id === selectedId}
                                onPress={() => open(analysis.id)}
                            />
                        )}
                    />
                </Screen>
            )}
        </SplitView>
    );
}
