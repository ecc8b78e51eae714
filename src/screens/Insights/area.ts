import {defineArea} from '../../navigation/area';
import type {NeedQuery} from '../../services/insights/needs';

declare module '../../navigation/routes' {
    interface Routes {
        'Insights/Opportunities': {
            season?: string;
            shown?: NeedQuery['shown'];
            agentId?: string;
            productId?: string;
            customerId?: string;
        };
        'Insights/Season': {season?: string};
        'Insights/Converted': {season: string};
        'Insights/Classes': NoParams;
    }
}

export const insightsArea = defineArea({
    tab: 'Home',
    screens: {
        'Insights/Opportunities': () => import('./Opportunities'),
        'Insights/Season': () => import('./Season'),
        'Insights/Converted': () => import('./Converted'),
        'Insights/Classes': () => import('./Classes'),
    },
    only: {'Insights/Season': ['supervisor'], 'Insights/Converted': ['supervisor'], 'Insights/Classes': ['supervisor']},
    menu: [
        {
            route: 'Insights/Opportunities',
            title: 'opportunities.title',
            icon: 'lightbulb-on-outline',
            group: 'work',
            order: 30,
        },
        {route: 'Insights/Season', title: 'evaluation.glance.title', icon: 'finance', group: 'work', order: 42},
        {
            route: 'Insights/Classes',
            title: 'evaluation.classes.title',
            icon: 'podium',
            group: 'organization',
            order: 26,
        },
    ],
    parts: {
        customer: [
            {order: 10, load: () => import('./EvaluationCard')},
            {order: 12, load: () => import('./OpportunitiesCard')},
        ],
        briefing: [{order: 40, load: () => import('./OpportunitiesCard')}],
    },
});
