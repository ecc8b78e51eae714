import type {Trip} from '../../entities/Trip';
import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Trips/List': {status?: Trip['status']; agentId?: string};
        'Trips/Detail': {id: string};
        'Trips/Form': {id?: string};
    }
}

export const tripsArea = defineArea({
    tab: 'Home',
    screens: {
        'Trips/List': () => import('./List'),
        'Trips/Detail': () => import('./Detail'),
        'Trips/Form': () => import('./Form'),
    },
    only: {'Trips/Form': FIELD_STAFF},
    menu: [{route: 'Trips/List', title: 'trips.title', icon: 'car-pickup', group: 'work', order: 34}],
    parts: {home: [{order: 22, load: () => import('./OpenTripCard')}]},
    onSession: async session => (await import('./trackRecorder')).recordOpenTrip(session),
});
