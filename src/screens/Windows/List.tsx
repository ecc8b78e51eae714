import {useState} from 'react';
import {addAction} from '../../components/controls/commonActions';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {RiskLegend, RiskStrip} from '../../components/windows/RiskStrip';
import {PlantingWindow} from '../../entities/PlantingWindow';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {townLabel} from '../../services/properties/municipalities';
import {listWindows} from '../../services/windows/windows';
import {cropCycleName, describeCase, describeSpans} from '../../locales/windowWords';

export default function WindowList() {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(PlantingWindow);
    const [search, setSearch] = useState('');
    const actions = [
        mayEdit && {label: t('windows.import'), icon: 'file-import-outline', onPress: () => go('Windows/Import')},
        mayEdit && addAction(t('windows.new'), () => go('Windows/Form')),
    ];

    return (
        <Screen title={t('windows.title')} actions={actions} body="fill">
            <FilterBar>
                <SearchBox label={t('windows.searchTowns')} value={search} onChange={setSearch} />
                <RiskLegend />
            </FilterBar>
            <PagedList
                pages={usePages(listWindows, search)}
                rowHeight={110}
                isFiltered={search !== ''}
                empty={{
                    icon: 'calendar-range-outline',
                    title: t('windows.none'),
                    message: t('windows.noneHint'),
                    actions,
                }}
                sectionOf={({town, state}) => townLabel({name: town, state})}
                row={row => (
                    <Row
                        title={joinDetails(cropCycleName(row.cropName, row.secondCrop), describeSpans(row.risks))}
                        subtitle={joinDetails(describeCase(row), row.isExample && t('windows.example'))}
                        syncState={row.syncState}
                        onPress={mayEdit ? () => go('Windows/Form', {id: row.id}) : undefined}>
                        <RiskStrip risks={row.risks} />
                    </Row>
                )}
            />
        </Screen>
    );
}
