import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Harvest/Import': NoParams;
    }
}

export const planImportArea = defineArea({tab: 'Harvest', screens: {'Harvest/Import': () => import('./Import')}});
