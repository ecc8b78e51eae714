import {useState} from 'react';
import {addAction, importAction} from '../../components/controls/commonActions';
import {useExport} from '../../components/exporting';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Leaflet} from '../../entities/Leaflet';
import {intervalsText, rangeText} from '../../factories/visits/sprayWording';
import {usePages} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {EVERY_ROW} from '../../services/database';
import {leafletSheet} from '../../services/importing/leaflets';
import {listLeaflets} from '../../services/scouting/leaflets';

export default function Leaflets() {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(Leaflet);
    const [search, setSearch] = useState('');
    const [exportAll, exportDialog] = useExport(async () => leafletSheet(await listLeaflets(search, EVERY_ROW)));
    const add = mayEdit && addAction(t('sprays.leaflets.add'), () => go('Scouting/Leaflet', {}));
    const bringIn = mayEdit && importAction(t('common.import'), () => go('Scouting/LeafletImport'));

    return (
        <Screen title={t('sprays.leaflets.title')} body="fill" actions={[add]} menu={[bringIn, exportAll]}>
            <FilterBar>
                <SearchBox value={search} onChange={setSearch} />
            </FilterBar>
            <PagedList
                pages={usePages(listLeaflets, search)}
                isFiltered={search !== ''}
                empty={{
                    icon: 'beaker-check-outline',
                    title: t('sprays.leaflets.empty'),
                    message: t('sprays.leaflets.emptyHint'),
                    actions: [add, bringIn],
                }}
                row={leaflet => (
                    <Row
                        title={joinDetails(leaflet.productName, leaflet.cropName)}
                        subtitle={joinDetails(rangeText(leaflet), intervalsText(leaflet))}
                        syncState={leaflet.syncState}
                        onPress={mayEdit ? () => go('Scouting/Leaflet', {id: leaflet.id}) : undefined}
                    />
                )}
            />
            {exportDialog}
        </Screen>
    );
}
