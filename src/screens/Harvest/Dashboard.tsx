import {Fragment} from 'react';
import {Chips} from '../../components/controls/Chips';
import {EmptyState} from '../../components/lists/EmptyState';
import {Figures} from '../../components/detail/Figures';
import {useCrop} from '../../components/harvest/CropField';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {formatMoney, formatNumber, formatPercent} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {formatProduction} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {seasonDashboard} from '../../services/harvest/dashboard';
import {Breakdowns, MEASURES} from './dashboard/Breakdowns';
import {type FilterParams, seasonParam} from './filterParams';
import {usePlanExport} from './usePlanExport';
import {SeasonAndCrop} from './SeasonAndCrop';

export default function Dashboard(params: Routes['Harvest/Dashboard']) {
    const {go, setParams} = useNavigator();
    const filter = {season: seasonParam(params.season), cropId: params.cropId};
    const {season, cropId} = filter;
    const measure = MEASURES.find(each => each === params.measure) ?? 'areaHa';
    const reading = useRead(seasonDashboard, filter);
    const [exportActions, exportDialog] = usePlanExport(filter);
    const crop = useCrop(cropId);
    const openPlans = (narrowing: FilterParams = {}) => go('Harvest/Plans', {...filter, ...narrowing});

    return (
        <Screen
            title={t('harvest.dashboard.title')}
            body="wide"
            actions={[{label: t('harvest.map.title'), icon: 'map-outline', onPress: () => go('Harvest/Map', filter)}]}
            menu={exportActions}>
            <SeasonAndCrop {...filter} />
            <Loaded reading={reading}>
                {dashboard => {
                    const {totals, deliveredKg, unplannedGrowers} = dashboard;
                    return (
                        <>
                            <Section>
                                <Figures
                                    figures={[
                                        {
                                            label: t('harvest.plantedArea'),
                                            value: formatArea(totals.areaHa),
                                            note: t('harvest.plans', {count: totals.plans}),
                                            onPress: () => openPlans(),
                                        },
                                        {
                                            label: t('harvest.expected'),
                                            value: formatProduction(totals.kg, crop),
                                            note: t('harvest.dashboard.planned', {
                                                total: formatProduction(totals.firstKg, crop),
                                            }),
                                            onPress: () => openPlans(),
                                        },
                                        deliveredKg > 0 && {
                                            label: t('harvest.delivered.title'),
                                            value: formatProduction(deliveredKg, crop),
                                            note:
                                                totals.kg > 0
                                                    ? t('harvest.delivered.share', {
                                                          percent: formatPercent(deliveredKg / totals.kg),
                                                      })
                                                    : undefined,
                                        },
                                        {
                                            label: t('harvest.dashboard.demand'),
                                            value: formatMoney(totals.inputsCents, 0),
                                            onPress: () => openPlans(),
                                        },
                                        {
                                            label: t('harvest.unplanned.title'),
                                            value: formatNumber(unplannedGrowers),
                                            tone: unplannedGrowers > 0 ? 'warning' : undefined,
                                            onPress: () => go('Harvest/Unplanned', {season}),
                                        },
                                    ]}
                                />
                            </Section>
                            {totals.plans === 0 ? (
                                <EmptyState
                                    icon="chart-box-outline"
                                    title={t('harvest.empty', {season})}
                                    message={t('harvest.emptyHint')}
                                    actions={[{label: t('harvest.title'), onPress: () => openPlans()}]}
                                />
                            ) : (
                                // The key keeps one season's demand from standing under another's totals.
                                <Fragment key={JSON.stringify(dashboard.filter)}>
                                    <Chips
                                        label={t('harvest.dashboard.measure')}
                                        options={optionsOf('harvest.dashboard.measures', MEASURES)}
                                        value={measure}
                                        onPress={value => setParams({measure: value})}
                                    />
                                    <Breakdowns
                                        dashboard={dashboard}
                                        measure={measure}
                                        crop={crop}
                                        openPlans={openPlans}
                                    />
                                </Fragment>
                            )}
                        </>
                    );
                }}
            </Loaded>
            {exportDialog}
        </Screen>
    );
}
