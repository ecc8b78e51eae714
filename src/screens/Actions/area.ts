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
    only: {'Actions/Form': ['supervisor']},
    menu: [{route: 'Actions/List', title: 'actions.title', icon: 'bullseye-arrow', group: 'work', order: 40}],
    parts: {home: [{order: 35, roles: FIELD_STAFF, load: () => import('./OverdueCard')}]},
});
