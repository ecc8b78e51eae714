import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Properties/Detail': {id: string};
        'Properties/Form': {id?: string; customerId: string};
        'Properties/Boundary': {id: string};
        'Properties/Import': {id: string};
        'Properties/Plot': {id?: string; propertyId: string};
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
    },
    only: {
        'Properties/Form': FIELD_STAFF,
        'Properties/Boundary': FIELD_STAFF,
        'Properties/Import': FIELD_STAFF,
        'Properties/Plot': FIELD_STAFF,
    },
    parts: {customer: [{order: 25, load: () => import('./CustomerProperties')}]},
});
