import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Team/Agenda': {date?: string; agentId?: string; team?: string};
        'Team/Results': {period?: string; team?: string};
        'Team/Scorecard': {period?: string; team?: string};
        'Team/Reviews': {period?: string; filter?: string; agentId?: string; team?: string};
        'Team/Handover': {fromId?: string};
    }
}

const roles = ['supervisor'] as const;

export const teamArea = defineArea({
    tab: 'Visits',
    screens: {
        'Team/Agenda': () => import('./Agenda'),
        'Team/Results': () => import('./Results'),
        'Team/Reviews': () => import('./Reviews'),
        'Team/Scorecard': () => import('./Scorecard'),
        'Team/Handover': () => import('./Handover'),
    },
    only: {
        'Team/Agenda': roles,
        'Team/Results': roles,
        'Team/Reviews': roles,
        'Team/Scorecard': roles,
        'Team/Handover': roles,
    },
    menu: [{route: 'Team/Agenda', title: 'team.title', icon: 'account-tie-outline', group: 'work', order: 14}],
    parts: {home: [{order: 18, roles, load: () => import('./HomeCard')}]},
});
