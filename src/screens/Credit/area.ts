import type {CreditProposal} from '../../entities/CreditProposal';
import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Credit/List': {customerId?: string; status?: CreditProposal['status']};
        'Credit/Detail': {id: string};
        'Credit/Form': {id?: string; customerId?: string; projectId?: string; amountCents?: string; termDays?: string};
        'Credit/Import': NoParams;
    }
}

export const creditArea = defineArea({
    tab: 'Home',
    screens: {
        'Credit/List': () => import('./List'),
        'Credit/Detail': () => import('./Detail'),
        'Credit/Form': () => import('./Form'),
        'Credit/Import': () => import('./Import'),
    },
    only: {'Credit/Import': ['admin', 'analyst'], 'Credit/Form': FIELD_STAFF},
    menu: [{route: 'Credit/List', title: 'credit.title', icon: 'bank-outline', group: 'work', order: 32}],
    parts: {customer: [{order: 80, load: () => import('./CustomerCredit')}]},
});
