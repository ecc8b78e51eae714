import type {FastifyBaseLogger} from 'fastify';
import {editedFields} from '../../src/entities/core/edits';
import {customerIdOf, type Entity} from '../../src/entities/core/entity';
import {mayWrite} from '../../src/entities/core/permissions';
import {Customer} from '../../src/entities/Customer';
import {assertRefusal, Refusal} from '../../src/rules/refusal';
import type {Role} from '../../src/rules/roles';
import type {Batch} from './batch';
import type {Edit} from './change';
import {logCopy} from './reviews';

export type Log = Pick<FastifyBaseLogger, 'error'>;

/** A record that trips a bug in a rule is refused too, or it would block its device for good. */
export function asRefusal(error: unknown, log: Log): Refusal {
    if (error instanceof TypeError || error instanceof RangeError) {
        log.error({error: error.stack}, 'a record could not be checked');
        return new Refusal([{path: '', key: 'sync.errors.serverFailed'}]);
    }
    assertRefusal(error);
    return error;
}

/** Field work that its author may no longer save, after a handover or a change of role. Someone else can accept it. */
export function isHandedOn(entity: Entity, role: Role, {problems: [{key}]}: Refusal): boolean {
    const hasLostRole = key === 'errors.notAllowed' && mayWrite(entity, 'agent') && !mayWrite(entity, role);
    return key === 'errors.notYourCustomer' || hasLostRole;
}

/** Tells supervisors of a refusal. A record that only waits for its parent is sent again, and is not worth a line. */
export async function logRefusal(batch: Batch, {entity, copy, base}: Edit, refusal: Refusal): Promise<void> {
    const {problems} = refusal;
    if (problems[0].key === 'errors.missingParent' || entity.writers.length === 0 || (copy.deleted && base === null)) {
        return;
    }
    const fields = base ? editedFields(entity, base, copy) : [];
    if (isHandedOn(entity, batch.actor.role, refusal)) {
        const customer = entity.scope === 'customer' && (await batch.lookup.get(Customer, customerIdOf(entity, copy)));
        const sharedWithId = customer ? customer.ownerId : null;
        return logCopy(batch, entity, copy, {reason: 'handedOn', fields, sharedWithId});
    }
    return logCopy(batch, entity, copy, {reason: 'refused', fields, problems});
}
