import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Scouting/Targets': NoParams;
        'Scouting/Target': {id?: string};
        'Scouting/Outbreaks': {until?: string; targetId?: string; team?: string};
        'Scouting/Spray': {visitId: string; id?: string};
        'Scouting/Mixes': NoParams;
        'Scouting/Leaflets': NoParams;
        'Scouting/Leaflet': {id?: string};
        'Scouting/LeafletImport': NoParams;
    }
}

const roles = ['supervisor'] as const;

export const scoutingArea = defineArea({
    tab: 'Visits',
    screens: {
        'Scouting/Targets': () => import('./Targets'),
        'Scouting/Target': () => import('./Target'),
        'Scouting/Outbreaks': () => import('./Outbreaks'),
        'Scouting/Spray': () => import('./Spray'),
        'Scouting/Mixes': () => import('./Mixes'),
        'Scouting/Leaflets': () => import('./Leaflets'),
        'Scouting/Leaflet': () => import('./Leaflet'),
        'Scouting/LeafletImport': () => import('./LeafletImport'),
    },
    only: {
        'Scouting/Target': roles,
        'Scouting/Outbreaks': roles,
        'Scouting/Leaflet': roles,
        'Scouting/LeafletImport': roles,
        'Scouting/Spray': FIELD_STAFF,
        'Scouting/Mixes': FIELD_STAFF,
    },
    menu: [
        {
            route: 'Scouting/Targets',
            title: 'targets.title',
            icon: 'bug-outline',
            group: 'catalogues',
            order: 26,
            roles: FIELD_STAFF,
        },
        {
            route: 'Scouting/Leaflets',
            title: 'sprays.leaflets.title',
            icon: 'beaker-check-outline',
            group: 'catalogues',
            order: 27,
            roles: FIELD_STAFF,
        },
        {route: 'Scouting/Mixes', title: 'sprays.mixes.title', icon: 'spray', group: 'catalogues', order: 28},
    ],
    parts: {
        home: [
            {order: 26, roles, load: () => import('./HomeCard')},
            {order: 26, roles: ['agent'], load: () => import('./ThreatsCard')},
        ],
    },
});
