import {defineArea} from '../../navigation/area';
import {restartSync} from '../../services/sync/scheduler';

declare module '../../navigation/routes' {
    interface Routes {
        'Sync/Status': NoParams;
        'Sync/SwitchOn': NoParams;
        'Sync/SignIn': NoParams;
        'Sync/Conflicts': NoParams;
        'Sync/Conflict': {type: string; id: string};
        'Sync/Reviews': NoParams;
        'Sync/Review': {id: string};
    }
}

export const syncArea = defineArea({
    tab: 'More',
    screens: {
        'Sync/Status': () => import('./Status'),
        'Sync/SwitchOn': () => import('./SwitchOn'),
        'Sync/SignIn': () => import('./SignIn'),
        'Sync/Conflicts': () => import('./Conflicts'),
        'Sync/Conflict': () => import('./Conflict'),
        'Sync/Reviews': () => import('./Reviews'),
        'Sync/Review': () => import('./Review'),
    },
    only: {'Sync/SwitchOn': ['admin']},
    menu: [{route: 'Sync/Status', title: 'sync.title', icon: 'cloud-sync-outline', group: 'device', order: 10}],
    parts: {
        home: [{order: 80, load: () => import('./HomeCard')}],
        settings: [{order: 10, load: () => import('./HomeCard')}],
    },
    async onSession() {
        await restartSync();
        return restartSync;
    },
});
