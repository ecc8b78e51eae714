import type {MapShape} from '../../components/map/MapView';
import {isDrawn} from '../../services/properties/plots';
import type {Farm} from '../../services/properties/properties';

export function outlineShapes({id, boundary}: Pick<Farm, 'id' | 'boundary'>): MapShape[] {
    return boundary ? [{id, boundary, outline: true}] : [];
}

export function plotShapes(plots: Farm['plots']): MapShape[] {
    return plots.filter(isDrawn).map(({id, boundary, name}) => ({id, boundary, label: name}));
}
