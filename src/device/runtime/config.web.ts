export const mapboxToken: string = import.meta.env.MAPBOX_TOKEN ?? '';
