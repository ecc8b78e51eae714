import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {addAction} from '../../components/controls/commonActions';
import {MapView} from '../../components/map/MapView';
import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {Property} from '../../entities/Property';
import {useMayWriteFor} from '../../hooks/useMayWriteFor';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {placeOf} from '../../rules/geo';
import {farmsOfCustomer} from '../../services/properties/properties';
import {outlineShapes, plotShapes} from './farmShapes';

export default function CustomerProperties({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const {data: farms} = useRead(farmsOfCustomer, customerId);
    const mayEdit = useMayWriteFor(Property, customerId);
    const scene = useMemo(
        () => ({
            shapes: farms?.flatMap(farm =>
                [...outlineShapes(farm), ...plotShapes(farm.plots)].map(shape => ({
                    ...shape,
                    id: farm.id,
                    label: undefined,
                })),
            ),
            markers: farms?.flatMap(farm => {
                const place = placeOf(farm);
                return place ? [{...place, id: farm.id, title: farm.name}] : [];
            }),
        }),
        [farms],
    );
    const open = (id: string) => go('Properties/Detail', {id});

    return (
        <Section
            rows
            title={t('properties.properties')}
            actions={[mayEdit && addAction(t('properties.newProperty'), () => go('Properties/Form', {customerId}))]}
            emptyText={farms?.length === 0 && t('properties.noProperties')}>
            {!!scene.markers?.length && (
                <View style={styles.map}>
                    <MapView {...scene} label={t('properties.propertiesMap')} height={200} onSelect={open} />
                </View>
            )}
            {farms?.map(farm => (
                <Row
                    key={farm.id}
                    icon="barn"
                    title={farm.name}
                    subtitle={joinDetails(
                        farm.municipality,
                        farm.plots.length > 0 && t('properties.plotCount', {count: farm.plots.length}),
                    )}
                    value={farm.totalHa === null ? undefined : formatArea(farm.totalHa)}
                    status={farm.lat === null && {label: t('properties.noLocation'), tone: 'warning'}}
                    syncState={farm.syncState}
                    onPress={() => open(farm.id)}
                />
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({map: {paddingHorizontal: 16, paddingBottom: 4}});
