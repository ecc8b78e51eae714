import type {Entity} from '../entities/core/entity';
import {mayWrite} from '../entities/core/permissions';
import {Customer} from '../entities/Customer';
import {useRecord} from './useRead';
import {useSession} from './useSession';

/** An agent who is only visiting a colleague's customer reads their records, but is offered no way to change them. */
export function useMayWriteFor(entity: Entity, customerId?: string): boolean {
    const {id, role} = useSession().user;
    const {data: customer} = useRecord(Customer, customerId);
    return mayWrite(entity, role) && (role !== 'agent' || !customerId || customer?.ownerId === id);
}
