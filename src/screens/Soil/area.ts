import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Soil/List': {propertyId?: string};
        'Soil/Detail': {id: string};
        'Soil/Form': {id?: string; propertyId?: string; plotId?: string};
        'Soil/Import': {propertyId?: string};
        'Soil/Map': {propertyId?: string};
        'Soil/Doses': {planId: string};
        'Soil/Table': {id?: string; cropId?: string};
    }
}

export const soilArea = defineArea({
    tab: 'Harvest',
    screens: {
        'Soil/List': () => import('./List'),
        'Soil/Detail': () => import('./Detail'),
        'Soil/Form': () => import('./Form'),
        'Soil/Import': () => import('./Import'),
        'Soil/Map': () => import('./Map'),
        'Soil/Doses': () => import('./Doses'),
        'Soil/Table': () => import('./Table'),
    },
    only: {
        'Soil/Form': FIELD_STAFF,
        'Soil/Import': FIELD_STAFF,
        'Soil/Doses': FIELD_STAFF,
        'Soil/Table': ['supervisor'],
    },
    parts: {property: [{order: 30, load: () => import('./PropertySoil')}]},
});
