import type {MapShape} from '../../components/map/MapView';
import {isDrawn} from '../../services/land/plots';
import type {Farm} from '../../services/land/properties';

export function outlineShapes({id, boundary}: Pick<Farm, 'id' | 'boundary'>): MapShape[] {
    return boundary ? [{id, boundary, outline: true}] : [];
}

export function plotShapes(plots: Farm['plots']): MapShape[] {
    return plots.filter(isDrawn).map(({id, boundary, name}) => ({id, boundary, label: name}));
}
