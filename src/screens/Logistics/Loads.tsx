import {addAction} from '../../components/controls/commonActions';
import {useExport} from '../../components/exporting';
import {FilterBar} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {StatusChips} from '../../components/trade/StatusChips';
import {usePages} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Load, LOAD_STATUSES} from '../../entities/Load';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listLoads, type LoadRow} from '../../services/logistics/logistics';
import {LoadLine} from './LoadLine';

export default function Loads({status}: Routes['Logistics/Loads']) {
    const {go} = useNavigator();
    const pages = usePages(listLoads, {status});
    const add = useMayWrite(Load) && addAction(t('logistics.addLoad'), () => go('Logistics/LoadForm'));
    const [exportAction, exportDialog] = useExport<LoadRow>(async () => ({
        name: t('logistics.loads'),
        rows: await listLoads({status}),
        columns: [
            {title: t('common.crop'), value: load => load.cropName},
            {title: t('common.date'), value: load => load.date, kind: 'date'},
            {title: t('logistics.truck'), value: load => load.truck},
            {title: `${t('logistics.volume')} (kg)`, value: load => load.volumeKg},
            {title: t('logistics.origin'), value: load => load.originName},
            {title: t('logistics.destination'), value: load => load.destinationName},
            {title: t('common.status'), value: load => t(`logistics.status.${load.status}`)},
        ],
    }));

    return (
        <Screen title={t('logistics.loads')} actions={[exportAction, add]} body="fill">
            <FilterBar>
                <StatusChips statuses={LOAD_STATUSES} labelOf={each => t(`logistics.status.${each}`)} />
            </FilterBar>
            <PagedList
                pages={pages}
                isFiltered={!!status}
                empty={{icon: 'truck-outline', title: t('logistics.noLoads'), actions: [add]}}
                sectionOf={load => formatDate(load.date, 'monthYear')}
                row={load => <LoadLine load={load} />}
            />
            {exportDialog}
        </Screen>
    );
}
