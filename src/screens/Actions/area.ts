import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Actions/List': {status?: 'open' | 'closed'};
        'Actions/Detail': {id: string};
        'Actions/Form': {id?: string; productId?: string; season?: string};
    }
}

export const actionsArea = defineArea({
    tab: 'Home',
    screens: {
        'Actions/List': () => import('./List'),
        'Actions/Detail': () => import('./Detail'),
        'Actions/Form': () => import('./Form'),
    },
    menu: [{route: 'Actions/List', title: 'actions.title', icon: 'bullseye-arrow', group: 'work', order: 32}],
    parts: {home: [{order: 30, roles: FIELD_STAFF, load: () => import('./OverdueCard')}]},
});
