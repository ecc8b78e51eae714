import type {Trip} from '../../entities/Trip';
import {defineArea} from '../../navigation/area';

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
    menu: [{route: 'Trips/List', title: 'trips.title', icon: 'car-pickup', group: 'work', order: 43}],
    parts: {home: [{order: 22, load: () => import('./OpenTripCard')}]},
    onSession: async session => (await import('./trackRecorder')).recordOpenTrip(session),
});
