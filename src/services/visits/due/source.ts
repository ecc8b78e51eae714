import type {CalendarDate} from '../../../rules/dates';
import type {DueReason} from '../../../rules/visits/due';
import type {Sql} from '../../database';

export type {DueReason};

export interface DueQuery {
    agentId: string;
    today: CalendarDate;
    /** Reasons that fall due after this day are not wanted yet. */
    until: CalendarDate;
    /** The agent's customers as a list or a subquery, for `customerId IN ${customerIds}`. */
    customerIds: Sql;
}

export type DueSource = (query: DueQuery) => Promise<DueReason[]>;

/** One kind of reason for "Who is due". Export it from sources.ts; ranking and scheduling need nothing more. */
export function defineDueSource(find: DueSource): DueSource {
    return find;
}
