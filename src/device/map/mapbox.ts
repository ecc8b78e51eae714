import Mapbox from '@rnmapbox/maps';
import {mapboxToken} from '../runtime/config';

export const mapboxReady = Mapbox.setAccessToken(mapboxToken).then(() => Mapbox.setTelemetryEnabled(false));
