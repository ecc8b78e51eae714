import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {useCrop, useCropColor} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {SplitView} from '../../components/page/SplitView';
import {usePages, useReadWhen} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {formatProduction} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import {totalsOf} from '../../services/harvest/dashboard';
import {flaggedPlanIds} from '../../services/harvest/land';
import {listPlans} from '../../services/harvest/plans';
import {filterOf, type FilterParams, NARROWINGS} from './filterParams';
import {PlanFilters} from './PlanFilters';
import {PlanRow} from './PlanRow';
import {useMayPlan} from './useMayPlan';
import {usePlanExport} from './usePlanExport';

export default function PlanList(params: FilterParams) {
    const {go, setParams} = useNavigator();
    const [search, setSearch] = useState('');
    const chosen = filterOf(params);
    const {season, cropId, status} = chosen;
    const {data: ids = []} = useReadWhen(!!params.flagged, flaggedPlanIds, season);
    const filter = {...chosen, search, ids: params.flagged ? ids : undefined};
    const pages = usePages(listPlans, filter);
    const {data: totals} = useReadWhen(pages.isCurrent, totalsOf, filter);
    const {data: flagged = []} = useReadWhen(pages.isCurrent, flaggedPlanIds, season);
    const [exportActions, exportDialog] = usePlanExport(filter);
    const crop = useCrop(cropId);
    const colorOf = useCropColor();
    const mayPlan = useMayPlan();

    const isNarrowed = NARROWINGS.some(name => params[name]);
    const openDashboard = () => go('Harvest/Dashboard', {season, cropId});
    const add = mayPlan && addAction(t('harvest.new'), () => go('Harvest/Form', {season}));
    const copy = mayPlan && {
        label: t('harvest.copy.title'),
        icon: 'content-copy',
        onPress: () => go('Harvest/Copy', {season}),
    };
    const load = mayPlan && {
        label: t('harvest.import'),
        icon: 'file-import-outline',
        onPress: () => go('Harvest/Import'),
    };

    const header = (
        <View>
            {flagged.length > 0 && !params.flagged && (
                <View style={styles.banner}>
                    <Banner
                        tone="warning"
                        action={{label: t('common.seeAll'), onPress: () => setParams({flagged: 'yes'})}}>
                        {t('harvest.flagged', {count: flagged.length})}
                    </Banner>
                </View>
            )}
            {!!pages.data?.length && (
                <Row
                    icon="chart-box-outline"
                    tone="good"
                    title={totals ? joinDetails(formatArea(totals.areaHa), formatProduction(totals.kg, crop)) : season}
                    subtitle={joinDetails(
                        totals && t('harvest.plans', {count: totals.plans}),
                        t('harvest.dashboard.open'),
                    )}
                    onPress={openDashboard}
                />
            )}
        </View>
    );

    return (
        <SplitView detail="Harvest/Detail">
            {(open, selectedId) => (
                <Screen
                    title={t('harvest.title')}
                    body="fill"
                    actions={[add]}
                    menu={[
                        {label: t('harvest.dashboard.title'), icon: 'chart-box-outline', onPress: openDashboard},
                        {
                            label: t('harvest.map.title'),
                            icon: 'map-outline',
                            onPress: () => go('Harvest/Map', {season, cropId}),
                        },
                        {
                            label: t('harvest.unplanned.title'),
                            icon: 'account-question-outline',
                            onPress: () => go('Harvest/Unplanned', {season}),
                        },
                        {
                            label: t('harvestResults.title'),
                            icon: 'poll',
                            onPress: () => go('Harvest/Results', {season, cropId}),
                        },
                        {label: t('soil.title'), icon: 'flask-outline', onPress: () => go('Soil/List')},
                        mayPlan && {
                            label: t('bulkChange.title'),
                            icon: 'playlist-edit',
                            onPress: () => go('Harvest/BulkChange', {...chosen, label: params.label} as FilterParams),
                        },
                        copy,
                        load,
                        ...exportActions,
                        {label: t('windows.title'), icon: 'calendar-range-outline', onPress: () => go('Windows/List')},
                        {label: t('crops.title'), icon: 'barley', onPress: () => go('Crops/List')},
                    ]}>
                    <PlanFilters params={params} search={search} onSearch={setSearch} />
                    <PagedList
                        pages={pages}
                        header={header}
                        isFiltered={!!(search || cropId || status) || isNarrowed}
                        sectionOf={plan => plan.customerName}
                        empty={{
                            icon: 'sprout-outline',
                            title: t('harvest.empty', {season}),
                            message: t('harvest.emptyHint'),
                            actions: [add, copy, load],
                        }}
                        row={plan => (
                            <PlanRow
                                plan={plan}
                                color={colorOf(plan.cropId)}
                                isFlagged={flagged.includes(plan.id)}
                                selected={plan.id === selectedId}
                                onPress={() => open(plan.id)}
                            />
                        )}
                    />
                    {exportDialog}
                </Screen>
            )}
        </SplitView>
    );
}

const styles = StyleSheet.create({banner: {padding: 8}});
