import Config from 'react-native-config';

/** Empty when `.env` sets none: maps then draw on the blank grid. */
export const mapboxToken: string = Config.MAPBOX_TOKEN ?? '';
