import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Legend} from '../../components/charts/Legend';
import {addAction} from '../../components/controls/commonActions';
import {MapView} from '../../components/map/MapView';
import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {isDrawn, type Overlap} from '../../services/properties/plots';
import {placeOf} from '../../rules/geo';
import {type Farm} from '../../services/properties/properties';
import {layout, useIsWide} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {outlineShapes} from './farmShapes';

const PLOTS_AT_A_TIME = 20;

interface Props {
    farm: Farm;
    overlaps?: Record<string, Overlap | undefined>;
    mayEdit: boolean;
}

export const describeOverlap = ({name, ha}: Overlap) => t('properties.overlaps', {name, area: formatArea(ha)});

export function FarmMap({farm, overlaps, mayEdit}: Props) {
    const {go} = useNavigator();
    const {colors, series} = useAppTheme();
    const {shapes, markers, legend} = useMemo(() => {
        const kinds = {
            owned: {label: t('properties.tenures.owned'), color: series[0]},
            rented: {label: t('properties.tenures.rented'), color: series[1]},
            overlap: {label: t('properties.overlap'), color: colors.error},
        };
        const plots = farm.plots.filter(isDrawn).map(({id, name, boundary, tenure}) => ({
            id,
            boundary,
            label: name,
            color: kinds[overlaps?.[id] ? 'overlap' : tenure].color,
        }));
        return {
            shapes: [...outlineShapes(farm), ...plots],
            markers: [
                ...(farm.point ? [{...farm.point, id: 'point', color: colors.secondary}] : []),
                ...(farm.gate ? [{...farm.gate, id: 'gate', title: t('properties.gate'), color: series[2]}] : []),
            ],
            legend: Object.values(kinds).filter(kind => plots.some(plot => plot.color === kind.color)),
        };
    }, [farm, overlaps, colors, series]);
    const openPlot = (id: string) =>
        farm.plots.some(plot => plot.id === id) && go('Properties/Plot', {id, propertyId: farm.id});

    return (
        <View style={layout.stack}>
            <MapView
                label={t('properties.mapOf', {name: farm.name})}
                height={useIsWide() ? 360 : 260}
                near={placeOf(farm)}
                shapes={shapes}
                markers={markers}
                onSelect={mayEdit ? openPlot : undefined}
            />
            {legend.length > 1 && <Legend items={legend} />}
        </View>
    );
}

export function PlotList({farm, overlaps, mayEdit}: Props) {
    const {go} = useNavigator();
    const [shown, setShown] = useState(PLOTS_AT_A_TIME);
    return (
        <Section
            rows
            title={t('properties.plots')}
            actions={[
                mayEdit && addAction(t('properties.newPlot'), () => go('Properties/Plot', {propertyId: farm.id})),
            ]}
            emptyText={farm.plots.length === 0 && t('properties.noPlots')}>
            {farm.plots.slice(0, shown).map(({id, name, tenure, boundary, areaHa, notes, syncState}) => {
                const overlap = overlaps?.[id];
                return (
                    <Row
                        key={id}
                        icon="vector-polygon"
                        title={name}
                        subtitle={joinDetails(
                            t(`properties.tenures.${tenure}`),
                            !boundary && t('properties.noBoundary'),
                            overlap && describeOverlap(overlap),
                            notes.slice(0, 120),
                        )}
                        value={formatArea(areaHa)}
                        status={overlap && {label: t('properties.overlap'), tone: 'warning'}}
                        syncState={syncState}
                        onPress={mayEdit ? () => go('Properties/Plot', {id, propertyId: farm.id}) : undefined}
                    />
                );
            })}
            {farm.plots.length > shown && (
                <Row icon="chevron-down" title={t('properties.showMore')} onPress={() => setShown(shown * 3)} />
            )}
        </Section>
    );
}
