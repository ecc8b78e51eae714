import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Roads/Overview': NoParams;
        'Roads/Speeds': NoParams;
        /** The map opens on that agent's route of that day. */
        'Roads/Close': {date?: string; agentId?: string};
    }
}

export const roadsArea = defineArea({
    tab: 'More',
    screens: {
        'Roads/Overview': () => import('./Overview'),
        'Roads/Speeds': () => import('./Speeds'),
        'Roads/Close': () => import('./Close'),
    },
    only: {'Roads/Speeds': ['supervisor'], 'Roads/Close': FIELD_STAFF},
    menu: [{route: 'Roads/Overview', title: 'roads.title', icon: 'map-outline', group: 'catalogues', order: 40}],
});
