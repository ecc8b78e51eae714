import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Legend} from '../../components/charts/Legend';
import {Banner} from '../../components/detail/Banner';
import {EmptyState} from '../../components/lists/EmptyState';
import {FilterBar} from '../../components/lists/FilterBar';
import {Row} from '../../components/lists/Row';
import {MapView} from '../../components/map/MapView';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {groupBy} from '../../lib/lists';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type MappedSoil, MAX_MAPPED_SAMPLES, soilMap} from '../../services/soil/analyses';
import {formatMeasure, type SoilMeasure} from '../../services/soil/wording';
import {layout} from '../../styles/layout';
import {groundOf} from '../../styles/paint';
import {useAppTheme} from '../../styles/theme';
import {MeasureInput} from './MeasureInput';

/** Red, amber and green among the theme's series. */
const WORST_TO_BEST = [3, 1, 0];
const BETTER_LOW: SoilMeasure[] = ['aluminium', 'acidity', 'alSaturation'];

function PlotsByResult({placed, measure}: {placed: MappedSoil[]; measure: SoilMeasure}) {
    const {go} = useNavigator();
    const {series, colors} = useAppTheme();
    const [selectedId, select] = useState<string | null>(null);
    const selected = placed.find(({id}) => selectedId?.startsWith(id));

    const {legend, shapes, markers} = useMemo(() => {
        const values = placed.map(({value}) => value).sort((a, b) => a - b);
        const inks = BETTER_LOW.includes(measure) ? [...WORST_TO_BEST].reverse() : WORST_TO_BEST;
        const rankOf = (value: number) => (values.indexOf(value) + values.lastIndexOf(value) + 1) / 2 / values.length;
        const colorOf = (value: number) => series[inks[Math.floor(rankOf(value) * inks.length)]];
        const rangeOf = (some: number[]) =>
            [...new Set([some[0], some[some.length - 1]].map(value => formatMeasure(measure, value)))].join(' – ');
        return {
            legend: [...groupBy(values, colorOf)].map(([color, some]) => ({color, label: rangeOf(some)})),
            shapes: placed.flatMap(({id, name, boundary, value}) =>
                boundary
                    ? {
                          id: `${id}/shape`,
                          boundary,
                          color: colorOf(value),
                          label: joinDetails(name, formatMeasure(measure, value)),
                      }
                    : [],
            ),
            markers: placed.map(({id, point, value}) => ({id, ...point, color: colorOf(value)})),
        };
    }, [placed, measure, series]);

    return (
        <>
            <MapView
                label={t('soil.map')}
                shapes={shapes}
                markers={markers}
                selectedId={selectedId}
                onSelect={select}
            />
            <View style={groundOf(colors.surface)}>
                <View style={layout.padded}>
                    <Legend items={legend} />
                </View>
                {!!selected && (
                    <Row
                        title={selected.name}
                        value={formatMeasure(measure, selected.value)}
                        onPress={() => go('Soil/Detail', {id: selected.id})}
                    />
                )}
            </View>
        </>
    );
}

export default function SoilMap({propertyId}: Routes['Soil/Map']) {
    const [measure, setMeasure] = useState<SoilMeasure>('baseSaturation');
    return (
        <Screen title={t('soil.map')} body="fill">
            <FilterBar>
                <MeasureInput value={measure} onChange={setMeasure} />
            </FilterBar>
            <Loaded reading={useRead(soilMap, measure, propertyId)}>
                {({placed, unplaced, isCut}) =>
                    placed.length > 0 ? (
                        <View style={layout.fill}>
                            {isCut && <Banner>{t('soil.mapCut', {count: MAX_MAPPED_SAMPLES})}</Banner>}
                            {unplaced > 0 && <Banner>{t('soil.unplaced', {count: unplaced})}</Banner>}
                            <PlotsByResult placed={placed} measure={measure} />
                        </View>
                    ) : (
                        <EmptyState
                            icon="map-search-outline"
                            title={t('soil.mapEmpty')}
                            message={t('soil.mapEmptyHint')}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}
