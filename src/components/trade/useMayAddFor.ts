import type {Entity} from '../../entities/core/entity';
import {mayWrite} from '../../entities/core/permissions';
import {Customer} from '../../entities/Customer';
import {useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';

/** An agent who is only visiting a colleague's customer reads their documents, but adds none. */
export function useMayAddFor(entity: Entity, customerId: string): boolean {
    const {id, role} = useSession().user;
    const {data: customer} = useRecord(Customer, customerId);
    return mayWrite(entity, role) && (role !== 'agent' || customer?.ownerId === id);
}
