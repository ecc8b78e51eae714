import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Properties/Detail': {id: string};
        'Properties/Form': {id?: string; customerId: string};
        'Properties/Boundary': {id: string};
        'Properties/Import': {id: string};
        'Properties/Plot': {id?: string; propertyId: string};
        'Properties/Municipalities': NoParams;
    }
}

export const propertiesArea = defineArea({
    tab: 'Home',
    screens: {
        'Properties/Detail': () => import('./Detail'),
        'Properties/Form': () => import('./Form'),
        'Properties/Boundary': () => import('./Boundary'),
        'Properties/Import': () => import('./Import'),
        'Properties/Plot': () => import('./Plot'),
        'Properties/Municipalities': () => import('./Municipalities'),
    },
    only: {
        'Properties/Form': FIELD_STAFF,
        'Properties/Boundary': FIELD_STAFF,
        'Properties/Import': FIELD_STAFF,
        'Properties/Plot': FIELD_STAFF,
        'Properties/Municipalities': FIELD_STAFF,
    },
    menu: [
        {
            route: 'Properties/Municipalities',
            title: 'properties.towns.title',
            icon: 'city-variant-outline',
            group: 'catalogues',
            order: 35,
        },
    ],
    parts: {customer: [{order: 25, load: () => import('./CustomerProperties')}]},
});
