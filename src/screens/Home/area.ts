import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Home/Hub': NoParams;
    }
}

export const homeArea = defineArea({
    tab: 'Home',
    screens: {'Home/Hub': () => import('./Hub')},
});
