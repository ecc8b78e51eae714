import {byId} from '../../../lib/lists';
import {addDays, type CalendarDate} from '../../../rules/dates';
import type {NamedBytes} from '../../../rules/files';
import {refuse} from '../../../rules/refusal';
import {db, sql} from '../../database';
import {putRows} from '../../database/put';
import {currentSession} from '../../session';
import {today} from '../../session/clock';
import {findAgendaVisits, visitsBetween} from './agenda';
import {ExportedVisit} from './exportedVisitTable';

const CORRECTED_DAYS = 60;
/** Seconds since then fit a calendar's 32-bit sequence, and grow from one device's file to another's. */
const SEQUENCE_START = Date.UTC(2020, 0);

/** The days' visits, and corrections to earlier files: visits that have since moved, been cancelled or left the agenda. */
export async function agendaAsCalendar(agentId: string, from: CalendarDate, to: CalendarDate): Promise<NamedBytes> {
    const {writeCalendar} = await import('../../../factories/visits/calendar');
    const exported = await db.rows<ExportedVisit>(
        sql`SELECT * FROM ${ExportedVisit} WHERE agentId = ${agentId} AND date >= ${addDays(today(), -CORRECTED_DAYS)}`,
    );
    const kept = byId(await findAgendaVisits(sql`+v.agentId = ${agentId} AND v.id IN ${exported.map(({id}) => id)}`));
    const corrected = exported.flatMap(({id, date}) => {
        const visit = kept.get(id);
        return visit && (visit.date !== date || visit.status === 'cancelled') ? [visit] : [];
    });
    const visits = [...byId([...(await visitsBetween(agentId, from, to)), ...corrected]).values()];
    const withdrawn = exported.filter(({id}) => !kept.has(id));
    if (visits.length + withdrawn.length === 0) {
        refuse('visits.agenda.exportEmpty', 'to');
    }

    const seconds = Math.floor((Date.now() - SEQUENCE_START) / 1000);
    const sequence = exported.reduce((next, earlier) => Math.max(next, earlier.sequence + 1), seconds);
    const {store, isDemo} = currentSession();
    if (!isDemo) {
        const rows = visits.map(({id, date}) => ({agentId, id, date, sequence}));
        const noted = [...rows, ...withdrawn.map(row => ({...row, sequence}))];
        await store.transact(connection => putRows(connection, ExportedVisit, noted));
    }
    return {name: `agenda-${from}.ics`, bytes: new TextEncoder().encode(writeCalendar(visits, withdrawn, sequence))};
}
