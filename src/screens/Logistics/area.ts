import type {Load} from '../../entities/Load';
import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Logistics/Board': NoParams;
        'Logistics/Loads': {status?: Load['status']};
        'Logistics/LoadForm': {id?: string};
        'Logistics/Warehouses': NoParams;
    }
}

export const logisticsArea = defineArea({
    tab: 'Home',
    screens: {
        'Logistics/Board': () => import('./Board'),
        'Logistics/Loads': () => import('./Loads'),
        'Logistics/LoadForm': () => import('./LoadForm'),
        'Logistics/Warehouses': () => import('./Warehouses'),
    },
    only: {
        'Logistics/Board': ['supervisor', 'analyst'],
        'Logistics/Loads': ['supervisor', 'analyst'],
        'Logistics/LoadForm': ['supervisor'],
        'Logistics/Warehouses': ['admin'],
    },
    menu: [
        {route: 'Logistics/Board', title: 'logistics.title', icon: 'truck-outline', group: 'work', order: 44},
        {
            route: 'Logistics/Warehouses',
            title: 'logistics.warehouses',
            icon: 'silo-outline',
            group: 'catalogues',
            order: 60,
        },
    ],
});
