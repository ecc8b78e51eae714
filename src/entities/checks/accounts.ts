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
