import {CreditProposal} from '../../entities/CreditProposal';
import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {Property} from '../../entities/Property';
import {SalesOrder} from '../../entities/SalesOrder';
import {Visit} from '../../entities/Visit';
import {formatDate, formatMoney, formatPercent} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {addDays, addMonths, type CalendarDate, dateAt, type Instant, instantAt} from '../../rules/dates';
import {seasonOf, shiftSeason} from '../../rules/seasons';
import {db, type Sql, sql} from '../database';
import {defineDueSource, type DueReason} from '../visits/due/source';
import {PlanOutlook} from '../harvest/outlook';
import {neededBy, shownNeeds} from './needs';

const FALLEN_TO = 0.7;
const LITTLE_DELIVERED = 0.5;
const [DELIVERY_GRACE_DAYS, HARVEST_REMEMBERED_DAYS] = [15, 90];
const LARGE_PROSPECT_HA = 100;
const PLANTING_AHEAD_DAYS = 120;
const NEED_AHEAD_DAYS = 21;
/** A signal lasts for months, so a visit quiets it for this long. */
const QUIET_DAYS = 14;

export type Signal = Pick<DueReason, 'customerId' | 'key' | 'params'>;
type SignalRule = (customerIds: Sql, today: CalendarDate) => Promise<Signal[]>;

const purchasesFalling: SignalRule = async (customerIds, today) => {
    const yearAgo = addMonths(today, -12);
    const rows = await db.rows<{customerId: string; latest: number; earlier: number}>(sql`
        SELECT customerId, sum(totalCents * (date > ${yearAgo})) AS latest, sum(totalCents * (date <= ${yearAgo})) AS earlier
        FROM ${SalesOrder} WHERE customerId IN ${customerIds} AND +status = 'confirmed' AND date > ${addMonths(
        today,
        -24,
    )}
        GROUP BY customerId HAVING latest < earlier * ${FALLEN_TO}`);
    return rows.map(({customerId, latest, earlier}) => ({
        customerId,
        key: 'evaluation.signals.falling',
        params: {fall: formatPercent(1 - latest / earlier), earlier: formatMoney(earlier, 0)},
    }));
};

const littleDelivered: SignalRule = async (customerIds, today) => {
    const rows = await db.rows<{
        customerId: string;
        crop: string;
        date: CalendarDate;
        kg: number;
        deliveredKg: number;
    }>(sql`
        SELECT p.customerId, (SELECT name FROM ${Crop} WHERE id = p.cropId) AS crop, max(p.currentHarvestDate) AS date,
            sum(p.currentKg) AS kg, (SELECT total(netKg) FROM ${ProductionReceipt} r
                WHERE r.customerId = p.customerId AND +r.cropId = p.cropId AND +r.season = p.season) AS deliveredKg
        FROM ${PlanOutlook} p WHERE p.customerId IN ${customerIds} AND p.currentHarvestDate
            BETWEEN ${addDays(today, -HARVEST_REMEMBERED_DAYS)} AND ${addDays(today, -DELIVERY_GRACE_DAYS)}
        GROUP BY p.customerId, p.cropId, p.season HAVING deliveredKg < kg * ${LITTLE_DELIVERED}`);
    return rows.map(({customerId, crop, date, kg, deliveredKg}) => ({
        customerId,
        key: 'evaluation.signals.littleDelivered',
        params: {crop, date: formatDate(date, 'dayMonth'), share: formatPercent(deliveredKg / kg)},
    }));
};

const largeProspect: SignalRule = async customerIds => {
    const rows = await db.rows<{customerId: string; ha: number}>(sql`SELECT * FROM (
        SELECT c.id AS customerId, (SELECT total(COALESCE(f.areaHa,
            (SELECT total(areaHa) FROM plot WHERE propertyId = f.id AND deleted = 0))) FROM ${Property} f WHERE f.customerId = c.id) AS ha
        FROM ${Customer} c WHERE c.id IN ${customerIds} AND +c.status = 'prospect' AND NOT EXISTS (
            SELECT 1 FROM ${Visit} v WHERE v.customerId = c.id AND v.status = 'done' AND v.kind != 'call')
    ) WHERE ha >= ${LARGE_PROSPECT_HA}`);
    return rows.map(({customerId, ha}) => ({
        customerId,
        key: 'evaluation.signals.largeProspect',
        params: {area: formatArea(ha)},
    }));
};

const creditExpiring: SignalRule = async (customerIds, today) => {
    const rows = await db.rows<{customerId: string; endsAt: Instant; plantDate: CalendarDate | null}>(sql`
        SELECT customerId, max(openUntil) AS endsAt, (SELECT min(plantDate) FROM ${HarvestPlan} p
            WHERE p.customerId = c.customerId AND +p.status = 'planned'
                AND plantDate BETWEEN ${today} AND ${addDays(today, PLANTING_AHEAD_DAYS)}) AS plantDate
        FROM ${CreditProposal} c WHERE customerId IN ${customerIds} AND openUntil >= ${instantAt(
        today,
    )} GROUP BY customerId`);
    return rows.flatMap(({customerId, endsAt, plantDate}): Signal[] =>
        plantDate && dateAt(endsAt) < plantDate
            ? [
                  {
                      customerId,
                      key: 'evaluation.signals.creditExpiring',
                      params: {
                          ends: formatDate(dateAt(endsAt), 'dayMonth'),
                          planting: formatDate(plantDate, 'dayMonth'),
                      },
                  },
              ]
            : [],
    );
};

const SIGNAL_RULES = [purchasesFalling, littleDelivered, largeProspect, creditExpiring];

export const currentSeasons = (today: CalendarDate) => [seasonOf(today), shiftSeason(seasonOf(today), 1)];

const inputsNotOrdered: SignalRule = async (customerIds, today) => {
    const rows = await db.rows<{customerId: string; gapCents: number}>(sql`
        SELECT customerId, sum(gapCents) AS gapCents FROM ${shownNeeds({
            customerIds,
            today,
            seasons: currentSeasons(today),
            shown: 'open',
        })}
            AND ${neededBy} <= ${addDays(today, NEED_AHEAD_DAYS)} GROUP BY customerId`);
    return rows.map(({customerId, gapCents}) => ({
        customerId,
        key: 'opportunities.dueReason',
        params: {value: formatMoney(gapCents, 0)},
    }));
};

async function apply(rules: SignalRule[], customerIds: Sql, today: CalendarDate): Promise<Signal[]> {
    return (await Promise.all(rules.map(rule => rule(customerIds, today)))).flat();
}

export function signalsOf(customerId: string, today: CalendarDate): Promise<Signal[]> {
    return apply(SIGNAL_RULES, sql`(${customerId})`, today);
}

export const dueBySignal = defineDueSource(async ({customerIds, today}) => {
    // Every rule works this out, so it reads indexes alone, and tests no scope that the customers have passed already.
    const notJustSeen = sql`(SELECT id FROM customer c WHERE id IN ${customerIds} AND NOT EXISTS (SELECT 1 FROM visit v
        WHERE v.customerId = c.id AND v.status = 'done' AND v.deleted = 0 AND v.date > ${addDays(
            today,
            -QUIET_DAYS,
        )}))`;
    const signals = await apply([...SIGNAL_RULES, inputsNotOrdered], notJustSeen, today);
    return signals.map(signal => ({...signal, dueDate: today, weight: 16}));
});
