import {useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';

/** Whether to offer the buttons that change plans. An agent who only visits a colleague's customer reads them. */
export function useMayPlan(customerId?: string): boolean {
    const {user} = useSession();
    const {data: customer} = useRecord(Customer, customerId);
    return mayWrite(HarvestPlan, user.role) && (user.role !== 'agent' || !customerId || customer?.ownerId === user.id);
}
