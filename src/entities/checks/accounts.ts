import {z} from 'zod';
import {isCountry} from '../../rules/input/countries';
import {forbid, refuse} from '../../rules/refusal';
import {defineCheck} from '../core/check';
import {Organization} from '../Organization';
import {User} from '../User';

const isActiveAdmin = (user: User) => user.role === 'admin' && user.active && !user.deleted;

export const emailIsUnique = defineCheck(User, async ({after}, lookup) => {
    if ((await lookup.all(User)).some(user => user.id !== after.id && user.email === after.email)) {
        refuse('accounts.emailTaken', 'email');
    }
});

export const anAdministratorRemains = defineCheck(User, async ({before, after}, lookup) => {
    if (before && isActiveAdmin(before) && !isActiveAdmin(after)) {
        if (!(await lookup.all(User)).some(user => user.id !== after.id && isActiveAdmin(user))) {
            refuse('accounts.lastAdministrator', after.active ? 'role' : 'active');
        }
    }
});

export const organizationIsTheActors = defineCheck(Organization, async ({actor, after}) => {
    if (after.id !== actor.orgId) {
        forbid();
    }
});

/** Only a change is checked, so that an organisation stored with an unknown code still opens. */
export const countryAndCurrencyExist = defineCheck(Organization, async ({before, after: {country, currency}}) => {
    if (country !== before?.country && !isCountry(country)) {
        refuse('settings.unknownCountry', 'country');
    }
    if (currency !== before?.currency && !z.currencyCode().safeParse(currency).success) {
        refuse('settings.unknownCurrency', 'currency');
    }
});
