import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Projects/List': {stage?: string; agentId?: string; type?: string; season?: string};
        'Projects/New': {customerId?: string; planId?: string};
        'Projects/Start': {templateId: string; customerId?: string; planId?: string};
        'Projects/Detail': {id: string; tab?: string};
        'Projects/Form': {id: string};
        'Projects/Financing': {id: string};
        'Projects/Capacity': {id: string};
        'Projects/Borrower': {customerId: string};
        'Projects/Guarantees': {id: string};
        'Projects/Contract': {id: string};
        'Projects/Inspection': {visitId: string};
        'Projects/Deadlines': NoParams;
        'Projects/Templates': NoParams;
        'Projects/Template': {id?: string};
        'Projects/CreditLines': NoParams;
        'Projects/CreditLine': {id?: string};
    }
}

export const projectsArea = defineArea({
    tab: 'Projects',
    screens: {
        'Projects/List': () => import('./List'),
        'Projects/New': () => import('./New'),
        'Projects/Start': () => import('./Start'),
        'Projects/Detail': () => import('./Detail'),
        'Projects/Form': () => import('./Form'),
        'Projects/Financing': () => import('./Financing'),
        'Projects/Capacity': () => import('./Capacity'),
        'Projects/Borrower': () => import('./Borrower'),
        'Projects/Guarantees': () => import('./Guarantees'),
        'Projects/Contract': () => import('./Contract'),
        'Projects/Inspection': () => import('./Inspection'),
        'Projects/Deadlines': () => import('./Deadlines'),
        'Projects/Templates': () => import('./Templates'),
        'Projects/Template': () => import('./Template'),
        'Projects/CreditLines': () => import('./CreditLines'),
        'Projects/CreditLine': () => import('./CreditLine'),
    },
    only: {
        'Projects/New': FIELD_STAFF,
        'Projects/Start': FIELD_STAFF,
        'Projects/Form': FIELD_STAFF,
        'Projects/Financing': FIELD_STAFF,
        'Projects/Capacity': FIELD_STAFF,
        'Projects/Guarantees': FIELD_STAFF,
        'Projects/Inspection': FIELD_STAFF,
        'Projects/Templates': ['supervisor'],
        'Projects/Template': ['supervisor'],
        'Projects/CreditLine': ['admin'],
    },
    menu: [
        {
            route: 'Projects/CreditLines',
            title: 'finance.lines.title',
            icon: 'bank-outline',
            group: 'catalogues',
            order: 50,
        },
        {
            route: 'Projects/Templates',
            title: 'projects.templates.title',
            icon: 'clipboard-list-outline',
            group: 'catalogues',
            order: 51,
        },
    ],
    parts: {
        home: [
            {order: 14, roles: ['analyst', 'supervisor'], load: () => import('./parts/DecisionsCard')},
            {order: 26, roles: FIELD_STAFF, load: () => import('./parts/AnswersCard')},
            {order: 45, load: () => import('./parts/DeadlinesCard')},
        ],
        customer: [{order: 70, load: () => import('./parts/CustomerProjects')}],
    },
});
