import {CreditProposal} from '../../entities/CreditProposal';
import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {SalesOrder} from '../../entities/SalesOrder';
import {sumOf} from '../../lib/lists';
import {addMonths, type CalendarDate, dateAt, type Instant, instantAt} from '../../rules/dates';
import {deliveryShareOf, walletShareOf} from '../../rules/insights/shares';
import {type Season, seasonOf, shiftSeason} from '../../rules/seasons';
import {owedCents, type Payable} from '../../rules/trade/orders';
import {db, sql} from '../database';
import {PlanOutlook} from '../harvest/outlook';

/** A record behind a figure, with what it adds to it: cents or kg. */
export interface Source {
    id: string;
    kind: 'order' | 'receipt' | 'proposal' | 'plan';
    date: CalendarDate;
    season?: Season;
    cropName?: string;
    amount: number;
}

export const totalOf = (sources: Source[]) => sumOf(sources, source => source.amount);

async function readSources(customerId: string) {
    const cropName = sql`(SELECT name FROM ${Crop} WHERE id = r.cropId) AS cropName`;
    const ofCustomer = sql`r.customerId = ${customerId}`;
    return {
        orders: await db.decoded<Source & Payable>(
            SalesOrder,
            sql`
            SELECT id, 'order' AS kind, date, season, paidDate, payments, totalCents, totalCents AS amount
            FROM ${SalesOrder} r
            WHERE ${ofCustomer} AND +status = 'confirmed' ORDER BY date DESC`,
        ),
        receipts: await db.rows<Source>(sql`
            SELECT id, 'receipt' AS kind, date, season, ${cropName}, netKg AS amount FROM ${ProductionReceipt} r
            WHERE ${ofCustomer} ORDER BY date DESC`),
        credits: await db.rows<Source & {decidedAt: Instant; openUntil: Instant}>(sql`
            SELECT id, 'proposal' AS kind, date, decidedAt, openUntil, amountCents AS amount FROM ${CreditProposal} r
            WHERE ${ofCustomer} AND openUntil IS NOT NULL ORDER BY date DESC`),
        plans: await db.rows<Source & {inputsCents: number}>(sql`
            SELECT id, 'plan' AS kind, currentHarvestDate AS date, season, ${cropName}, inputsCents, currentKg AS amount
            FROM ${PlanOutlook} r WHERE ${ofCustomer} ORDER BY date DESC`),
    };
}

/** Every figure is the sum of the records that it lists, so the two cannot disagree. */
function evaluate(
    {orders, receipts, credits, plans}: Awaited<ReturnType<typeof readSources>>,
    customer: Customer,
    at: Instant,
    season: Season,
) {
    const to = dateAt(at);
    const from = addMonths(to, -12);
    const inYear = ({date}: Source) => date > from && date <= to;
    const [deliveries, harvests] = [receipts.filter(inYear), plans.filter(inYear)];
    const seasonPurchases = orders.filter(order => order.season === season);
    const plannedInputs = plans
        .filter(plan => plan.season === season)
        .map(plan => ({...plan, amount: plan.inputsCents}));
    return {
        to,
        season,
        purchases: orders.filter(inYear),
        deliveries,
        harvests,
        deliveryShare: deliveryShareOf(
            totalOf(deliveries),
            customer.outlets.map(outlet => outlet.yearlyKg),
            totalOf(harvests),
        ),
        unpaid: orders
            .map(order => ({...order, amount: owedCents(order, to)}))
            .filter(({date, amount}) => date <= to && amount > 0),
        openCredit: credits.filter(({decidedAt, openUntil}) => decidedAt <= at && at < openUntil),
        seasonPurchases,
        plannedInputs,
        walletShare: walletShareOf(totalOf(seasonPurchases), totalOf(plannedInputs)),
    };
}

export type Evaluation = ReturnType<typeof evaluate>;

/** The last 12 months and the 12 before them. Share of wallet goes by season, as plans and orders do. */
export async function readEvaluation(customerId: string, now = Date.now()) {
    const customer = await db.require(Customer, customerId);
    const sources = await readSources(customerId);
    const today = dateAt(now);
    const season = seasonOf(today);
    return {
        outlets: customer.outlets,
        latest: evaluate(sources, customer, now, season),
        earlier: evaluate(sources, customer, instantAt(addMonths(today, -12), 12 * 60), shiftSeason(season, -1)),
    };
}
