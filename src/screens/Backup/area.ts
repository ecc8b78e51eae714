import {keepStorage} from '../../device/database/persistence';
import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Backup/Maintenance': NoParams;
        'Backup/Restore': NoParams;
    }
}

export const backupArea = defineArea({
    tab: 'More',
    screens: {
        'Backup/Maintenance': () => import('./Maintenance'),
        'Backup/Restore': () => import('./Restore'),
    },
    open: ['Backup/Restore'],
    menu: [{route: 'Backup/Maintenance', title: 'backup.title', icon: 'backup-restore', group: 'device', order: 30}],
    parts: {home: [{order: 90, load: () => import('./HomeCard')}]},
    async onSession({isDemo}) {
        if (!isDemo) {
            await keepStorage();
        }
    },
});
