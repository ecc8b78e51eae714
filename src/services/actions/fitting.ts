import {Customer} from '../../entities/Customer';
import type {SalesOrder} from '../../entities/SalesOrder';
import {TacticalAction} from '../../entities/TacticalAction';
import type {CalendarDate} from '../../rules/dates';
import {allOf, db, type Reader, sql} from '../database';
import {hadOpenNeed} from '../insights/needs';
import {inSegment} from './segment';

/** A visit or, with products, an order. */
export interface Work {
    id?: string;
    customerId: string;
    date: CalendarDate;
    productIds?: string[];
}

export type Linkable = Omit<Work, 'productIds'> & Partial<Pick<SalesOrder, 'lines' | 'actionId'>>;

export function workOf({id, customerId, date, lines}: Linkable): Work {
    return {id, customerId, date, productIds: lines?.map(line => line.productId)};
}

/** The open actions that it can belong to, those that it counts toward first. A visit may prepare a sale. */
export async function fittingActions({id = '', customerId, date, productIds}: Work, reader: Reader = db) {
    const actions = await reader.find(
        TacticalAction,
        sql`${allOf(
            sql`closed = 0 AND deadline >= ${date}`,
            productIds && sql`goal = 'orders'`,
        )} ORDER BY goal DESC, deadline`,
    );
    const fitting: TacticalAction[] = [];
    for (const action of customerId ? actions : []) {
        const {productId, season} = action.segment;
        const isMember = allOf(
            inSegment({...action.segment, productId: null}, sql`(${customerId})`),
            productId && hadOpenNeed({customerId, productId, season}, date, id),
        );
        const holdsProduct = !productId || !productIds || productIds.includes(productId);
        if (holdsProduct && (await reader.exists(sql`${Customer} c WHERE ${isMember}`))) {
            fitting.push(action);
        }
    }
    return fitting;
}

export async function proposeAction(record: Linkable, reader: Reader = db): Promise<string | null> {
    return (await fittingActions(workOf(record), reader))[0]?.id ?? null;
}
