import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Properties/Detail': {id: string};
        'Properties/Form': {id?: string; customerId: string};
        'Properties/Boundary': {id: string};
        'Properties/Import': {id: string};
        'Plots/Form': {id?: string; propertyId: string};
    }
}

export const propertiesArea = defineArea({
    tab: 'Home',
    screens: {
        'Properties/Detail': () => import('./Detail'),
        'Properties/Form': () => import('./PropertyForm'),
        'Properties/Boundary': () => import('./BoundaryForm'),
        'Properties/Import': () => import('./Import'),
        'Plots/Form': () => import('./PlotForm'),
    },
    only: {
        'Properties/Form': FIELD_STAFF,
        'Properties/Boundary': FIELD_STAFF,
        'Properties/Import': FIELD_STAFF,
        'Plots/Form': FIELD_STAFF,
    },
    parts: {customer: [{order: 25, load: () => import('./CustomerProperties')}]},
});
