import {Customer} from '../../entities/Customer';
import {User} from '../../entities/User';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {sql} from '../database/sql';
import {defineDoubt} from '../doubts/doubt';

export const userDoubts = defineDoubt(User, async ({id, name, active, role}, reader) => {
    const count = await reader.total(sql`SELECT count(*) FROM ${Customer} WHERE ownerId = ${id}`);
    const visits = active && actsAs(role, FIELD_STAFF);
    return [
        count > 0 &&
            !visits && {path: active ? 'role' : 'active', key: 'accounts.holdsCustomers', params: {name, count}},
    ];
});
