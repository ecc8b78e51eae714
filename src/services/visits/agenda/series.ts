import {z} from 'zod';
import {calendarDate} from '../../../entities/core/fields';
import {parse} from '../../../entities/core/parse';
import {Visit} from '../../../entities/Visit';
import {derivedId} from '../../../lib/ids';
import {refuse} from '../../../rules/refusal';
import {type Repeat, REPEAT_RHYTHMS, repeatDates} from '../../../rules/visits/repeats';
import {db, type Reader, sql, type Transaction} from '../../database';

type Pattern = Pick<Visit, 'customerId' | 'propertyId' | 'agentId' | 'startMinute' | 'date'>;

const repeating = z.object({
    date: calendarDate(),
    rhythm: z.enum(REPEAT_RHYTHMS),
    weekday: z.int(),
    until: calendarDate(),
});

/** The days that a series would add, and how many of its days have that visit already. The form's preview asks too. */
export async function seriesDates(visit: Pattern, repeat: Repeat, reader: Reader = db) {
    const all = repeatDates(visit.date, parse(repeating, {...repeat, date: visit.date}));
    const booked = await reader.column(sql`SELECT date FROM ${Visit}
        WHERE customerId = ${visit.customerId} AND status != 'cancelled' AND kind = 'visit' AND +date IN ${all}
            AND propertyId IS ${visit.propertyId} AND +agentId = ${visit.agentId} AND startMinute IS ${visit.startMinute}`);
    const dates = all.filter(date => !booked.includes(date));
    return {dates, alreadyBooked: all.length - dates.length};
}

/** Every device gives a repeat the same id, so planning a series on two still makes one visit per date. */
export async function addSeries(transaction: Transaction, visit: Omit<Visit, 'id'>, repeat: Repeat): Promise<Visit[]> {
    const {dates} = await seriesDates(visit, repeat, transaction);
    if (dates.length === 0) {
        refuse('visits.planning.errors.seriesExists', 'rhythm');
    }
    const {customerId, propertyId, agentId, kind, startMinute} = visit;
    const parts = [customerId, propertyId, agentId, kind, startMinute, repeat.rhythm, repeat.weekday];
    const pattern = derivedId('series', ...parts.map(String));
    const seriesId = derivedId(pattern, 'from', repeatDates(visit.date, repeat)[0]);
    const freeId = await freeVisitIds(transaction, customerId);
    return transaction.saveMany(
        Visit,
        dates.map(date => ({...visit, id: freeId(pattern, date), date, seriesId, seriesDate: date})),
    );
}

/** Derives ids that pass over those of the customer's visits, since one that was moved or cancelled keeps its own. */
export async function freeVisitIds(reader: Reader, customerId: string) {
    const taken = await reader.column(sql`SELECT id FROM ${Visit} WHERE customerId = ${customerId}`);
    return function freeId(...parts: string[]): string {
        const id = derivedId(...parts);
        return taken.includes(id) ? freeId(id) : id;
    };
}

/** The planned visits of its series that now come after it. */
export async function laterInSeries(id: string, reader: Reader = db): Promise<Visit[]> {
    const {customerId, seriesId, date} = await reader.require(Visit, id);
    return reader.find(
        Visit,
        sql`customerId = ${customerId} AND status = 'planned' AND seriesId = ${seriesId} AND date >= ${date}
            AND id != ${id} ORDER BY date`,
    );
}
