import {defineArea} from '../../navigation/area';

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
            {order: 10, load: async () => ({default: (await import('./Waiting')).WaitingForMe})},
            {order: 58, load: async () => ({default: (await import('./Waiting')).WaitingForOthers})},
        ],
    },
});
