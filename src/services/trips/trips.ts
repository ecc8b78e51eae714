import {needsAnotherDecider} from '../../entities/checks/shared';
import {parse} from '../../entities/core/parse';
import {awaitsRate, expenseFields, rateFor, Trip} from '../../entities/Trip';
import {User} from '../../entities/User';
import {multiplyCents} from '../../rules/money';
import {allOf, db, type Page, paged, sql, type Undo, undoable, write} from '../database';
import {currentSession} from '../session';
import {today} from '../session/clock';
import {tripDoubts} from '../trade/doubts';
import {lookupThrough} from '../trade/lookup';
import {wholeTrack} from './track';

export type TripRow = Omit<Trip, 'track' | 'expenses'> & {agentName: string};

export interface TripFilter {
    status?: Trip['status'];
    agentId?: string | null;
}

/** Shows a trip that was stopped before there was a rate as its next save will store it. */
function withRate<Row extends Omit<TripRow, 'agentName'>>(trip: Row): Row {
    const kmRateCents = rateFor(trip, currentSession().organization);
    const reimbursementCents = trip.reimbursementCents + multiplyCents(kmRateCents, trip.km);
    return awaitsRate(trip) ? {...trip, kmRateCents, reimbursementCents} : trip;
}

export async function listTrips({status, agentId}: TripFilter, page?: Page): Promise<TripRow[]> {
    const trips =
        await db.rows<TripRow>(sql`SELECT t.id, t.date, t.purpose, t.status, t.startOdo, t.endOdo, t.km, t.kmRateCents,
            t.reimbursementCents, t.syncState, (SELECT name FROM ${User} WHERE id = t.agentId) AS agentName
        FROM ${Trip} t WHERE ${allOf(status && sql`t.status = ${status}`, agentId && sql`t.agentId = ${agentId}`)}
        ORDER BY t.date DESC, t.createdAt DESC ${paged(page)}`);
    return trips.map(withRate);
}

export async function readTrip(id: string) {
    const trip = await db.get(Trip, id);
    return (
        trip && {
            trip: withRate({...trip, track: await wholeTrack(trip)}),
            agent: await db.get(User, trip.agentId),
            decider: await db.get(User, trip.decidedBy),
            needsAnother: await needsAnotherDecider(trip.agentId, currentSession().user.id, lookupThrough(db)),
            doubts: trip.status === 'closed' ? (await tripDoubts.find(trip, db, today())).filter(doubt => !!doubt) : [],
        }
    );
}

export async function myOpenTrip(): Promise<Trip | null> {
    const [trip] = await db.find(Trip, sql`agentId = ${currentSession().user.id} AND status = 'open' LIMIT 1`);
    return trip ?? null;
}

export async function myLastOdometer(): Promise<number | null> {
    const [last] = await db.rows<Pick<Trip, 'endOdo'>>(sql`SELECT endOdo FROM ${Trip}
        WHERE agentId = ${currentSession().user.id} AND endOdo IS NOT NULL ORDER BY date DESC, createdAt DESC LIMIT 1`);
    return last?.endOdo ?? null;
}

function changeExpenses(tripId: string, change: (expenses: Trip['expenses']) => Trip['expenses']) {
    return undoable(async transaction =>
        transaction.update(Trip, tripId, {expenses: change((await transaction.require(Trip, tripId)).expenses)}),
    );
}

export async function saveExpense(tripId: string, draft: unknown): Promise<Trip> {
    const expense = parse(expenseFields(), draft);
    const {result} = await changeExpenses(tripId, expenses =>
        expenses.some(({id}) => id === expense.id)
            ? expenses.map(other => (other.id === expense.id ? expense : other))
            : [...expenses, expense],
    );
    return result;
}

export async function removeExpense(tripId: string, expenseId: string): Promise<Undo> {
    return (await changeExpenses(tripId, expenses => expenses.filter(({id}) => id !== expenseId))).undo;
}

export function decideTrip(seen: Trip, status: 'approved' | 'rejected', reason = ''): Promise<Trip> {
    return write(async transaction => {
        // The rate that it was shown with is not stored yet, and that is no change by someone else.
        const stored = await transaction.require(Trip, seen.id);
        const {kmRateCents, reimbursementCents} = withRate(stored).kmRateCents === seen.kmRateCents ? stored : seen;
        const decision = {status, reason, decidedBy: transaction.actor.userId};
        return transaction.decide(Trip, {...seen, kmRateCents, reimbursementCents}, decision);
    });
}
