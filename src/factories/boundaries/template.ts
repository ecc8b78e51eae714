import {t} from '../../locales';
import type {NamedBytes} from '../../rules/files';
import {offsetByKm} from '../../rules/geo';
import type {LatLng, Vertex} from '../../rules/geo/shapes';
import {writeBoundaries} from './writeBoundaries';

const SOMEWHERE_IN_BRAZIL = {lat: -15.6, lng: -47.7};
const CORNERS_KM = [
    [0, 0],
    [0.5, 0],
    [0.5, 0.5],
    [0, 0.5],
];

/** A KML of two square plots beside the property, to be reshaped in a map editor and imported. */
export function boundaryTemplate(place: LatLng | null): NamedBytes {
    const plots = [0, 1].map(index => {
        const ring = CORNERS_KM.map(([east, north]): Vertex => {
            const {lat, lng} = offsetByKm(place ?? SOMEWHERE_IN_BRAZIL, east + index * 0.6, north);
            return [lng, lat];
        });
        return {name: `${t('properties.plot')} ${index + 1}`, boundary: [[ring]], areaHa: null};
    });
    return writeBoundaries(t('properties.plots'), plots, 'kml');
}
