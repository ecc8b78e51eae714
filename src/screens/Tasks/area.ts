import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';
import {keepReminders} from '../../services/reminders';

declare module '../../navigation/routes' {
    interface Routes {
        'Tasks/List': {show?: string; whose?: string};
        'Tasks/Reminders': NoParams;
    }
}

const customerTasks = () => import('./CustomerTasks');

export const tasksArea = defineArea({
    tab: 'Visits',
    screens: {'Tasks/List': () => import('./List'), 'Tasks/Reminders': () => import('./Reminders')},
    only: {'Tasks/Reminders': FIELD_STAFF},
    menu: [
        {
            route: 'Tasks/List',
            title: 'tasks.title',
            icon: 'checkbox-marked-circle-outline',
            group: 'work',
            order: 13,
            roles: FIELD_STAFF,
        },
        {route: 'Tasks/Reminders', title: 'tasks.reminders.title', icon: 'bell-outline', group: 'device', order: 16},
    ],
    parts: {
        home: [{order: 30, roles: FIELD_STAFF, load: () => import('./HomeCard')}],
        customer: [{order: 35, load: customerTasks}],
        briefing: [{order: 20, load: customerTasks}],
    },
    onSession: async session => keepReminders(session),
});
