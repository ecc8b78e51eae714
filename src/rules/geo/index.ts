export {areaHaOf} from './area';
export {distanceKm, distanceToBoundaryKm, offsetByKm} from './distance';
export {fitProjection, scaleBar} from './projection';
export {
    type Boundary,
    innerPoint,
    isInside,
    type LatLng,
    placeOf,
    toLatLng,
    toVertex,
    type Vertex,
    verticesOf,
} from './shapes';
