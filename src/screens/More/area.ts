import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'More/Menu': NoParams;
    }
}

export const moreArea = defineArea({
    tab: 'More',
    screens: {'More/Menu': () => import('./Menu')},
});
