import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Harvest/Import': NoParams;
    }
}

export const planImportArea = defineArea({
    tab: 'Harvest',
    screens: {'Harvest/Import': () => import('./Import')},
    only: {'Harvest/Import': FIELD_STAFF},
});
