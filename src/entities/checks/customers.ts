import type {TextKey} from '../../locales/keys';
import {dateAt} from '../../rules/dates';
import {parseTaxId} from '../../rules/input/taxId';
import {memoizeLast} from '../../lib/lists';
import {refuse} from '../../rules/refusal';
import {defineCheck, defineDeviceCheck, defineRemovalCheck} from '../core/check';
import type {Entity} from '../core/entity';
import {CreditProposal} from '../CreditProposal';
import {Customer} from '../Customer';
import {Organization} from '../Organization';
import {ProductionReceipt} from '../ProductionReceipt';
import {Project} from '../Project';
import {SalesOrder} from '../SalesOrder';
import {User} from '../User';

const KEPT_FOR: [Entity, TextKey][] = [
    [SalesOrder, 'customers.kept.orders'],
    [ProductionReceipt, 'customers.kept.receipts'],
    [Project, 'customers.kept.projects'],
    [CreditProposal, 'customers.kept.proposals'],
];

/** Every record of a bulk save has the same instant. */
const dayOf = memoizeLast(dateAt);

export const taxIdIsValid = defineCheck(Customer, async ({actor, before, after}, lookup) => {
    if (after.taxId === '' || after.taxId === before?.taxId) {
        return;
    }
    const organization = await lookup.get(Organization, actor.orgId);
    const taxId = parseTaxId(after.taxId, organization?.country ?? '') ?? refuse('customers.errors.taxId', 'taxId');
    return taxId === after.taxId ? undefined : {taxId};
});

/** The server keeps a second one instead, since work may hang on it by then. An agent learns only whose grower it is. */
export const taxIdIsOneCustomer = defineDeviceCheck(Customer, async ({actor, before, after}, lookup) => {
    if (after.taxId === '' || after.taxId === before?.taxId) {
        return;
    }
    const taxId = parseTaxId(after.taxId, (await lookup.get(Organization, actor.orgId))?.country ?? '');
    const twin = taxId && (await lookup.withKey(Customer, 'taxId', taxId)).find(({id}) => id !== after.id);
    if (twin && actor.role === 'agent' && twin.ownerId !== actor.userId) {
        refuse('customers.errors.colleaguesGrower', 'taxId', {
            agent: (await lookup.get(User, twin.ownerId))?.name ?? '',
        });
    } else if (twin) {
        refuse('customers.errors.taxIdTaken', 'taxId', {name: twin.name});
    }
});

export const mergeKeepsOne = defineCheck(Customer, ({before, after: {id, deleted, mergedIntoId}}, lookup) =>
    mergedIntoId && !before?.mergedIntoId
        ? lookup.get(Customer, mergedIntoId).then(kept => {
              if (!deleted || !kept || kept.deleted || kept.id === id) {
                  refuse('sync.errors.overtaken');
              }
          })
        : undefined,
);

export const activeCustomerHasStartDate = defineDeviceCheck(Customer, ({after, now}) =>
    after.status === 'active' && !after.activeSince ? {activeSince: dayOf(now)} : undefined,
);

/** Going back to being a prospect takes back the dates that the conversion gave. */
export const conversionIsDated = defineDeviceCheck(Customer, ({before, after, now}) => {
    const {status, convertedOn, activeSince} = after;
    if (status === 'prospect' && convertedOn) {
        return {convertedOn: null, activeSince: activeSince === convertedOn ? null : activeSince};
    }
    return before?.status === 'prospect' && status === 'active' ? {convertedOn: dateAt(now)} : undefined;
});

export const customerWithBusinessStays = defineRemovalCheck(Customer, async (customer, lookup) => {
    for (const [entity, key] of customer.mergedIntoId ? [] : KEPT_FOR) {
        if ((await lookup.ofCustomer(entity, customer.id)).length > 0) {
            refuse(key, 'deleted');
        }
    }
});
