import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';
import type {FilterParams} from './filterParams';

declare module '../../navigation/routes' {
    interface Routes {
        'Harvest/List': FilterParams;
        /** The same list, opened from a total. */
        'Harvest/Plans': FilterParams;
        'Harvest/Detail': {id: string};
        'Harvest/Form': {
            id?: string;
            customerId?: string;
            propertyId?: string;
            season?: string;
            previousPlanId?: string;
        };
        'Harvest/Inputs': {id: string};
        'Harvest/Costs': {id: string};
        'Harvest/Estimate': {planId: string; visitId?: string};
        'Harvest/Timeline': {propertyId: string};
        'Harvest/Dashboard': {season?: string; cropId?: string; measure?: string};
        'Harvest/Map': {season?: string; cropId?: string};
        'Harvest/Unplanned': {season: string};
        'Harvest/BulkChange': FilterParams;
        'Harvest/Results': {season?: string; cropId?: string};
        'Harvest/Import': NoParams;
        'Harvest/Copy': {season?: string; customerId?: string};
    }
}

export const harvestArea = defineArea({
    tab: 'Harvest',
    screens: {
        'Harvest/List': () => import('./List'),
        'Harvest/Plans': () => import('./List'),
        'Harvest/Detail': () => import('./Detail'),
        'Harvest/Form': () => import('./Form'),
        'Harvest/Inputs': () => import('./Inputs'),
        'Harvest/Costs': () => import('./Costs'),
        'Harvest/Estimate': () => import('./Estimate'),
        'Harvest/Timeline': () => import('./Timeline'),
        'Harvest/Dashboard': () => import('./Dashboard'),
        'Harvest/Map': () => import('./Map'),
        'Harvest/Unplanned': () => import('./Unplanned'),
        'Harvest/Import': () => import('./Import'),
        'Harvest/BulkChange': () => import('./BulkChange'),
        'Harvest/Results': () => import('./Results'),
        'Harvest/Copy': () => import('./Copy'),
    },
    only: {
        'Harvest/Form': FIELD_STAFF,
        'Harvest/Inputs': FIELD_STAFF,
        'Harvest/Costs': FIELD_STAFF,
        'Harvest/Estimate': FIELD_STAFF,
        'Harvest/Import': FIELD_STAFF,
        'Harvest/BulkChange': FIELD_STAFF,
        'Harvest/Copy': FIELD_STAFF,
    },
    menu: [
        {
            route: 'Harvest/Dashboard',
            title: 'harvest.dashboard.title',
            icon: 'chart-box-outline',
            group: 'work',
            order: 41,
        },
    ],
    parts: {
        customer: [{order: 60, load: () => import('./CustomerPlans')}],
        property: [{order: 20, load: () => import('./PropertyCrops')}],
    },
});
