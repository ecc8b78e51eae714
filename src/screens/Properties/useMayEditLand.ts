import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import type {Customer} from '../../entities/Customer';
import {Property} from '../../entities/Property';

/** An agent who only has a visit to the customer sees the land, and leaves it as it is. */
export function useMayEditLand(customer: Pick<Customer, 'ownerId'> | null | undefined): boolean {
    const {id, role} = useSession().user;
    return mayWrite(Property, role) && (role !== 'agent' || customer?.ownerId === id);
}
