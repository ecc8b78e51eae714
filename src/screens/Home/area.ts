import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Home/Hub': NoParams;
    }
}

export const homeArea = defineArea({
    tab: 'Home',
    screens: {'Home/Hub': () => import('./Hub')},
    parts: {
        home: [
            {order: 6, load: () => import('./NarrowTiles')},
            {order: 19, roles: FIELD_STAFF, load: () => import('./FirstRoute')},
            {order: 10, load: async () => ({default: (await import('./Waiting')).WaitingForMe})},
            {order: 58, load: async () => ({default: (await import('./Waiting')).WaitingForOthers})},
        ],
    },
});
