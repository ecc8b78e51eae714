import {z} from 'zod';
import {name} from '../../entities/core/fields';
import {parse} from '../../entities/core/parse';
import {Organization} from '../../entities/Organization';
import {ENTITIES} from '../../entities/registry';
import {emailAddress, newPassword, User} from '../../entities/User';
import {newId} from '../../lib/ids';
import {refuse} from '../../rules/refusal';
import {openStore} from '../database/store';
import {writeAs} from '../database/writer';
import {addStarterCatalogue} from '../harvest/starterCatalogue';
import {addStarterProjectTables} from '../projects/starterTables';
import {accountWithEmail} from './directory';
import {type Admission, admitAdministrator} from './signIn';

const registration = z.object({organization: name(), name: name(), email: emailAddress(), password: newPassword()});

/** The users of a local organisation share this one database. */
export const localStoreName = (orgId: string) => `org-${orgId}`;

/** Creates an organisation on this device, with its creator as administrator. It makes no call. */
export async function createOrganization(input: z.input<typeof registration>): Promise<Admission> {
    const given = parse(registration, input);
    if (await accountWithEmail(given.email)) {
        refuse('accounts.emailTaken', 'email');
    }
    const actor = {userId: newId(), orgId: newId(), role: 'admin' as const};
    const store = await openStore(localStoreName(actor.orgId));
    try {
        await writeAs(store, actor, async transaction => {
            await transaction.save(Organization, {id: actor.orgId, name: given.organization});
            await transaction.save(User, {id: actor.userId, name: given.name, email: given.email, role: 'admin'});
            await addStarterCatalogue(transaction);
            await addStarterProjectTables(transaction);
        });
        // Nobody typed these, so they are not unsynced work. The first upload sends everything anyway.
        await store.transact(async ({run}) => {
            for (const entity of ENTITIES) {
                await run(`UPDATE "${entity.name}" SET syncState = 'synced'`);
            }
        });
    } finally {
        await store.close();
    }
    return admitAdministrator(store.name, {id: actor.userId, email: given.email}, given.password);
}
