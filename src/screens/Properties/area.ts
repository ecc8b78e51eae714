import {defineArea} from '../../navigation/area';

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
    parts: {customer: [{order: 20, load: () => import('./CustomerProperties')}]},
});
