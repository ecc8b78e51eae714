import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Visits/Agenda': {date?: string; view?: string; agentId?: string};
        'Visits/Form': {
            id?: string;
            mode?: 'plan' | 'unplanned' | 'call' | 'late';
            customerId?: string;
            propertyId?: string;
            agentId?: string;
            date?: string;
            purpose?: string;
            actionId?: string;
            projectId?: string;
        };
        /** With `build`, it opens by ordering the day nearest-next. */
        'Visits/Route': {date?: string; agentId?: string; build?: string};
        'Visits/Due': {date?: string; agentId?: string; near?: string};
        /** `customerIds` are parted by commas; without them it starts from who is due. */
        'Visits/Week': {date?: string; agentId?: string; customerIds?: string; actionId?: string};
        'Visits/Detail': {id: string; view?: string};
        'Visits/Sign': {id: string};
        'Visits/Hours': {agentId?: string};
        'Visits/Rules': NoParams;
        'Visits/History': {customerId: string};
    }
}

export const visitsArea = defineArea({
    tab: 'Visits',
    screens: {
        'Visits/Agenda': () => import('./Agenda'),
        'Visits/Form': () => import('./Form'),
        'Visits/Detail': () => import('./Detail'),
        'Visits/Sign': () => import('./Sign'),
        'Visits/Route': () => import('./Route'),
        'Visits/Due': () => import('./Due'),
        'Visits/Week': () => import('./Week'),
        'Visits/Hours': () => import('./Hours'),
        'Visits/Rules': () => import('./Rules'),
        'Visits/History': () => import('./History'),
    },
    only: {
        'Visits/Form': FIELD_STAFF,
        'Visits/Sign': FIELD_STAFF,
        'Visits/Week': FIELD_STAFF,
        'Visits/Hours': FIELD_STAFF,
        'Visits/Rules': ['supervisor'],
    },
    menu: [
        {
            route: 'Visits/Due',
            title: 'visits.route.due.title',
            icon: 'account-clock-outline',
            group: 'work',
            order: 12,
            roles: FIELD_STAFF,
        },
        {
            route: 'Visits/Hours',
            title: 'visits.agenda.profile.title',
            icon: 'home-clock-outline',
            group: 'device',
            order: 15,
        },
        {
            route: 'Visits/Rules',
            title: 'visits.agenda.rules.title',
            icon: 'road-variant',
            group: 'organization',
            order: 25,
        },
    ],
    parts: {
        briefing: [
            {order: 10, load: () => import('./record/LastVisitCard')},
            {order: 30, load: () => import('./record/CropsCard')},
        ],
        home: [
            {order: 8, load: () => import('./InProgressCard')},
            {order: 20, roles: FIELD_STAFF, load: () => import('./TodayCard')},
        ],
        customer: [{order: 30, load: () => import('./CustomerVisits')}],
    },
});
