import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Visits/Detail': {id: string; view?: string};
        'Visits/Sign': {id: string};
    }
}

export const farmArea = defineArea({
    tab: 'Visits',
    screens: {'Visits/Detail': () => import('./Detail'), 'Visits/Sign': () => import('./Sign')},
    only: {'Visits/Sign': FIELD_STAFF},
    parts: {
        home: [{order: 8, load: () => import('./HomeCard')}],
        briefing: [
            {order: 10, load: () => import('./parts/LastVisitCard')},
            {order: 30, load: () => import('./parts/CropsCard')},
        ],
    },
});
