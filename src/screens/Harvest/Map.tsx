import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/detail/Banner';
import {Legend} from '../../components/charts/Legend';
import {Chips} from '../../components/controls/Chips';
import {EmptyState} from '../../components/lists/EmptyState';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput} from '../../components/form';
import {CropInput, SeasonInput, useCropColor} from '../../components/harvest/CropField';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {Loaded} from '../../components/page/Loaded';
import {MapView} from '../../components/map/MapView';
import {ListHeading} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {addMonths} from '../../rules/dates';
import {type Season, seasonOf, startYearOf} from '../../rules/seasons';
import {today} from '../../services/session/clock';
import type {PlanSummary} from '../../services/harvest/plans';
import {type MappedPlan, MAX_MAPPED_PLANS, seasonMap} from '../../services/harvest/seasonMap';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {seasonParam} from './filterParams';
import {PlanRow} from './PlanRow';

const COLOURINGS = ['crop', 'stage'] as const;

/** Today, if it is in the season, and the middle of each month up to the last winter harvests. */
function daysOf(season: Season) {
    const middles = Array.from({length: 15}, (_, index) => addMonths(`${startYearOf(season)}-07-15`, index));
    const options = middles.map(value => ({value, label: formatDate(value)}));
    return seasonOf(today()) === season
        ? [{value: today(), label: t('common.today')}, ...options.filter(({value}) => value !== today())]
        : options;
}

const stageLabel = ({crop, stage}: PlanSummary) => `${crop.name} ${stage?.code ?? t('harvest.map.sown')}`;

function CropMap({placed, colouring}: {placed: MappedPlan[]; colouring: (typeof COLOURINGS)[number]}) {
    const {go} = useNavigator();
    const {series, colors} = useAppTheme();
    const colorOf = useCropColor();
    const [selectedId, select] = useState<string | null>(null);
    const selected = placed.find(({plan}) => selectedId?.startsWith(plan.id))?.plan;

    const {legend, shapes, markers} = useMemo(() => {
        const labelOf = (plan: PlanSummary) => (colouring === 'crop' ? plan.crop.name : stageLabel(plan));
        const inOrder = placed
            .map(({plan}) => plan)
            .sort((a, b) => a.crop.name.localeCompare(b.crop.name) || (a.stage?.day ?? -1) - (b.stage?.day ?? -1));
        const samples = [...new Map(inOrder.map(plan => [labelOf(plan), plan]))];
        const inks = new Map(
            samples.map(([label, plan], index) => [
                label,
                colouring === 'crop' ? colorOf(plan.cropId) : series[index % series.length],
            ]),
        );
        const look = (plan: PlanSummary) => ({color: inks.get(labelOf(plan))});
        return {
            legend: [...inks].map(([label, color]) => ({label, color})),
            shapes: placed.flatMap(({plan, boundaries}) =>
                boundaries.map((boundary, index) => ({
                    id: `${plan.id}/${index}`,
                    boundary,
                    label: labelOf(plan),
                    ...look(plan),
                })),
            ),
            // At the scale of a district a field is a speck, so each plan also has a marker.
            markers: placed.flatMap(({plan, point}) =>
                point
                    ? [
                          {
                              id: plan.id,
                              ...point,
                              ...look(plan),
                              label: colouring === 'stage' ? plan.stage?.code : undefined,
                          },
                      ]
                    : [],
            ),
        };
    }, [placed, colouring, colorOf, series]);

    return (
        <>
            <MapView
                label={t('harvest.map.title')}
                shapes={shapes}
                markers={markers}
                selectedId={selectedId}
                onSelect={select}
            />
            <View style={{backgroundColor: colors.surface}}>
                <View style={styles.legend}>
                    <Legend items={legend} />
                </View>
                {!!selected && (
                    <>
                        <ListHeading>{selected.customerName}</ListHeading>
                        <PlanRow
                            plan={selected}
                            color={colorOf(selected.cropId)}
                            onPress={() => go('Harvest/Detail', {id: selected.id})}
                        />
                    </>
                )}
            </View>
        </>
    );
}

export default function SeasonMap(params: Routes['Harvest/Map']) {
    const choice = useParamChoice();
    const season = seasonParam(params.season);
    const days = daysOf(season);
    const [chosenDay, chooseDay] = useState<string | null>(null);
    const [colouring, setColouring] = useState<(typeof COLOURINGS)[number]>('crop');
    const usualDay = seasonOf(today()) === season ? today() : `${startYearOf(season)}-12-15`;
    const day = days.find(({value}) => value === chosenDay)?.value ?? usualDay;
    const reading = useRead(seasonMap, {season, cropId: params.cropId}, day);
    return (
        <Screen title={t('harvest.map.title')} body="fill">
            <FilterBar>
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                    <SeasonInput {...choice('season', season)} />
                    <SelectInput compact label={t('common.date')} options={days} value={day} onChange={chooseDay} />
                    <CropInput {...choice('cropId', params.cropId)} noneLabel={t('harvest.allCrops')} />
                </ScrollView>
                <Chips
                    label={t('harvest.map.colour')}
                    options={optionsOf('harvest.map.by', COLOURINGS)}
                    value={colouring}
                    onPress={setColouring}
                />
            </FilterBar>
            <Loaded reading={reading}>
                {({placed, isCut, unplaced}) =>
                    placed.some(({point}) => point) ? (
                        <View style={layout.fill}>
                            {isCut && <Banner>{t('harvest.map.cut', {count: MAX_MAPPED_PLANS})}</Banner>}
                            {unplaced > 0 && <Banner>{t('harvest.map.unplaced', {count: unplaced})}</Banner>}
                            <CropMap placed={placed} colouring={colouring} />
                        </View>
                    ) : (
                        <EmptyState
                            icon="map-search-outline"
                            title={t('harvest.map.empty')}
                            message={t(unplaced > 0 ? 'harvest.map.unplaced' : 'harvest.map.emptyHint', {
                                count: unplaced,
                            })}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({chips: {gap: 8}, legend: {padding: 12}});
