import {useState} from 'react';
import {BarList} from '../../components/charts/BarList';
import {Chips} from '../../components/controls/Chips';
import {useCropColor} from '../../components/harvest/CropField';
import {FilterBar} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {usePages, useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type Season, shiftSeason} from '../../rules/seasons';
import {type CropYields, harvestedYields, listPlotResults} from '../../services/harvest/results';
import {seasonParam} from './filterParams';
import {cropTitle} from './PlanRow';
import {PlotResultRows} from './PlotResultRows';
import {SeasonAndCrop} from './SeasonAndCrop';

const VIEWS = ['cultivar', 'date', 'plot'] as const;

type Filter = {season: Season; cropId?: string};

function useEmptyState({season}: Filter) {
    const {setParams} = useNavigator();
    const former = shiftSeason(season, -1);
    return {
        icon: 'tractor',
        title: t('harvestResults.empty', {season}),
        message: t('harvestResults.emptyHint'),
        actions: [{label: former, onPress: () => setParams({season: former})}],
    };
}

function Yields({filter, by}: {filter: Filter; by: 'cultivar' | 'date'}) {
    const colorOf = useCropColor();
    const crops = useRead(harvestedYields, filter);

    function barsOf({crop, total, ...groups}: CropYields) {
        const show = planMeasures({}, crop);
        return [...groups[by], total].map(({label, yieldKgHa, areaHa, plans, lostHa}) => ({
            label,
            amount: yieldKgHa,
            text: areaHa > 0 ? show.yield(yieldKgHa) : '–',
            color: colorOf(crop.id),
            detail: joinDetails(
                show.area(areaHa),
                t('harvest.plans', {count: plans}),
                lostHa > 0 && t('harvestResults.lost', {area: show.area(lostHa)}),
            ),
        }));
    }

    return (
        <PagedList<CropYields>
            pages={crops}
            empty={useEmptyState(filter)}
            sectionOf={yields => cropTitle(yields)}
            row={yields => <BarList bars={barsOf(yields)} />}
        />
    );
}

function Plots({filter}: {filter: Filter}) {
    const {go} = useNavigator();
    return (
        <PagedList
            pages={usePages(listPlotResults, filter)}
            empty={useEmptyState(filter)}
            sectionOf={plan => joinDetails(plan.customerName, plan.propertyName)}
            row={plan => (
                <PlotResultRows
                    results={plan.results}
                    crop={cropTitle(plan)}
                    onPress={() => go('Harvest/Detail', {id: plan.id})}
                />
            )}
        />
    );
}

export default function Results({cropId, ...params}: Routes['Harvest/Results']) {
    const [view, setView] = useState<(typeof VIEWS)[number]>('cultivar');
    const filter = {season: seasonParam(params.season), cropId};
    return (
        <Screen title={t('harvestResults.title')} body="fill">
            <FilterBar>
                <SeasonAndCrop {...filter} />
                <Chips
                    label={t('harvestResults.view')}
                    options={optionsOf('harvestResults.views', VIEWS)}
                    value={view}
                    onPress={setView}
                />
            </FilterBar>
            {view === 'plot' ? <Plots filter={filter} /> : <Yields filter={filter} by={view} />}
        </Screen>
    );
}
