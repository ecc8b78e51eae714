import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Crops/List': NoParams;
        'Crops/Detail': {id: string};
        'Crops/Form': {id?: string};
        'Crops/Cultivar': {id?: string; cropId?: string; name?: string};
        'Crops/Package': {id?: string; cropId?: string};
    }
}

export const cropsArea = defineArea({
    tab: 'Harvest',
    screens: {
        'Crops/List': () => import('./List'),
        'Crops/Detail': () => import('./Detail'),
        'Crops/Form': () => import('./Form'),
        'Crops/Cultivar': () => import('./Cultivar'),
        'Crops/Package': () => import('./Package'),
    },
    only: {'Crops/Form': ['supervisor'], 'Crops/Cultivar': ['supervisor'], 'Crops/Package': FIELD_STAFF},
    menu: [{route: 'Crops/List', title: 'crops.title', icon: 'barley', group: 'catalogues', order: 20}],
});
