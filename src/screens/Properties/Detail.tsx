import {editAction, removeAction, useOpenCustomer} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {type Actions, notify, notifyWithUndo} from '../../components/overlays/feedback';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Parts} from '../../components/page/Parts';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {Property} from '../../entities/Property';
import {useRead} from '../../hooks/useRead';
import {shareFile} from '../../device/files/files';
import {openInMaps} from '../../device/runtime/links';
import type {Customer} from '../../entities/Customer';
import type {Plot} from '../../entities/Plot';
import {useMayWrite, useSession} from '../../hooks/useSession';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {formatCoordinates} from '../../rules/input/coordinates';
import {exportBoundaries} from '../../services/properties/boundaryFiles';
import {isDrawn, plotOverlaps} from '../../services/properties/plots';
import {placeOf} from '../../rules/geo';
import {type Farm, getFarm, removeProperty} from '../../services/properties/properties';
import {FarmMap, PlotList} from './Plots';

const FORMATS = {kml: 'KML', geojson: 'GeoJSON'} as const;
/** Plots traced one by one never add up to their property exactly. */
const TRACING_MARGIN = 1.01;

const hectaresOf = (plots: Plot[]) => sumOf(plots, plot => plot.areaHa);

function exportActions(farm: Farm, what: 'plots' | 'boundary'): Actions {
    const leftOut = what === 'plots' ? farm.plots.filter(plot => !plot.boundary).length : 0;
    return (Object.keys(FORMATS) as (keyof typeof FORMATS)[]).map(format => ({
        label: t(what === 'plots' ? 'properties.exportPlots' : 'properties.exportBoundary', {format: FORMATS[format]}),
        icon: 'export-variant',
        async onPress() {
            if ((await shareFile(await exportBoundaries(farm, what, format))) && leftOut > 0) {
                notify(t('properties.leftOutOfExport', {count: leftOut}));
            }
        },
    }));
}

function FarmPage({farm}: {farm: Farm & {customer: Customer}}) {
    const {id, customerId, name, plots, boundary, areaHa, totalHa, point, gate} = farm;
    const {go, back} = useNavigator();
    const {user} = useSession();
    const mayEdit = useMayWrite(Property) && (user.role !== 'agent' || farm.customer.ownerId === user.id);
    const {data: overlaps} = useRead(plotOverlaps, customerId);
    const openCustomer = useOpenCustomer(customerId, farm.customer.name);
    const place = placeOf(farm);
    const [plotsHa, rentedHa] = [hectaresOf(plots), hectaresOf(plots.filter(plot => plot.tenure === 'rented'))];
    const edit = () => go('Properties/Form', {id, customerId});

    async function remove() {
        const undo = await removeProperty(id);
        back();
        notifyWithUndo(t('common.deleted'), undo);
    }

    return (
        <Screen
            title={t('common.property')}
            actions={[mayEdit && editAction(t('properties.editProperty'), edit)]}
            menu={[
                openCustomer,
                ...(plots.some(isDrawn) ? exportActions(farm, 'plots') : []),
                ...(boundary ? exportActions(farm, 'boundary') : []),
                mayEdit && removeAction(t('properties.deleteProperty'), remove),
            ]}>
            <Summary
                title={name}
                subtitle={joinDetails(farm.customer.name, farm.municipality)}
                figures={[
                    totalHa !== null && {
                        label: t('properties.area'),
                        value: formatArea(totalHa),
                        note: t(`properties.areaFrom.${boundary ? 'boundary' : areaHa ? 'typed' : 'plots'}`),
                    },
                    plots.length > 0 && {
                        label: t('properties.inPlots'),
                        value: formatArea(plotsHa),
                        note: joinDetails(
                            t('properties.plotCount', {count: plots.length}),
                            rentedHa > 0 && t('properties.ofWhichRented', {area: formatArea(rentedHa)}),
                        ),
                    },
                ]}
                actions={[
                    mayEdit && {
                        label: t(boundary ? 'properties.editBoundary' : 'properties.drawBoundary'),
                        icon: 'vector-polyline-edit',
                        onPress: () => go('Properties/Boundary', {id}),
                    },
                    mayEdit && {
                        label: t('common.import'),
                        icon: 'file-import-outline',
                        onPress: () => go('Properties/Import', {id}),
                    },
                    place && {
                        label: t('properties.directions'),
                        icon: 'directions',
                        onPress: () => openInMaps(place, name),
                    },
                ]}>
                {(place || plots.some(isDrawn)) && <FarmMap farm={farm} overlaps={overlaps} mayEdit={mayEdit} />}
            </Summary>
            {!place && (
                <Banner tone="warning" action={mayEdit && {label: t('properties.setLocation'), onPress: edit}}>
                    {t('properties.noLocationHint')}
                </Banner>
            )}
            {areaHa !== null && plotsHa > areaHa * TRACING_MARGIN && (
                <Banner tone="warning">
                    {t('properties.plotsExceed', {plots: formatArea(plotsHa), property: formatArea(areaHa)})}
                </Banner>
            )}
            <PlotList farm={farm} overlaps={overlaps} mayEdit={mayEdit} />
            <Parts slot="property" props={{customerId, propertyId: id}} />
            {!!(point || gate || farm.access || farm.landRegistry || farm.ruralRegistry || farm.erpCode) && (
                <Section title={t('properties.details')}>
                    <Facts
                        facts={[
                            [
                                t('properties.point'),
                                point &&
                                    joinDetails(
                                        formatCoordinates(point),
                                        t(point.manual ? 'map.position.manual' : 'map.position.fromGps'),
                                    ),
                            ],
                            [t('properties.gate'), gate && formatCoordinates(gate)],
                            [t('properties.access'), farm.access],
                            [t('properties.landRegistry'), farm.landRegistry],
                            [t('properties.ruralRegistry'), farm.ruralRegistry],
                            [t('customers.erpCode'), farm.erpCode],
                        ]}
                    />
                </Section>
            )}
        </Screen>
    );
}

export default function PropertyDetail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(getFarm, id)} screenTitle={t('common.property')}>
            {farm => <FarmPage farm={farm} />}
        </Loaded>
    );
}
