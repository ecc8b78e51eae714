import type {Position} from '../../../entities/core/fields';
import {parseFields} from '../../../entities/core/parse';
import {Customer} from '../../../entities/Customer';
import {mayRecord, Visit} from '../../../entities/Visit';
import {dateAt, type Instant} from '../../../rules/dates';
import {forbid, refuse} from '../../../rules/refusal';
import {db, type Reader, sql, write} from '../../database';
import {currentSession} from '../../session';
import {plannedAsOf} from '../agenda/scheduling';
import {isVisitor, prepareKeptReport} from './reports';
import {fileOf} from './visitFile';

export interface Whereabouts {
    time: Instant;
    position: Position | null;
}

export type VisitUnderWay = Visit & {customerName: string};

/** More than one only when two of the user's devices each checked in offline. */
export function visitsUnderWay(reader: Reader = db): Promise<VisitUnderWay[]> {
    return reader.decoded(
        Visit,
        sql`SELECT v.*, c.name AS customerName FROM ${Visit} v JOIN ${Customer} c ON c.id = v.customerId
            WHERE v.agentId = ${currentSession().actor.userId} AND v.status = 'in_progress'`,
    );
}

/** Moves the visit to today, whatever day it was planned for, and gives it to whoever checks in. */
export function checkIn(visitId: string, whereabouts: Whereabouts): Promise<Visit> {
    return write(async tx => {
        const visit = await tx.require(Visit, visitId);
        // The server cannot refuse this, since two devices may both have been right while offline.
        const [underWay] = await visitsUnderWay(tx);
        if (underWay) {
            refuse('visits.record.errors.stillCheckedIn', '', {customer: underWay.customerName});
        }
        if (visit.status !== 'planned') {
            refuse('visits.record.errors.notPlanned');
        }
        if (!mayRecord(tx.actor, visit)) {
            forbid('visits.record.errors.anotherAgentsVisit');
        }
        return tx.update(Visit, visitId, {
            status: 'in_progress',
            agentId: tx.actor.userId,
            date: dateAt(tx.now, visit.zone),
            checkIn: whereabouts,
            plannedAs: await plannedAsOf(tx, visit),
        });
    });
}

async function finish(visitId: string, checkOutMark: Whereabouts | null): Promise<Visit> {
    const changes = {status: 'done', checkOut: checkOutMark} as const;
    const visit = await db.require(Visit, visitId);
    const file = await fileOf({...visit, ...parseFields(Visit, {...visit, ...changes})});
    const keepReport = isVisitor(file) ? await prepareKeptReport(file) : null;
    return write(async tx => {
        await keepReport?.(tx);
        return tx.update(Visit, visitId, changes);
    });
}

/** A GPS clock and the device's can differ, so a check-out made now is never put before its check-in. */
export async function checkOut(visitId: string, {time, position}: Whereabouts): Promise<Visit> {
    const visit = await db.require(Visit, visitId);
    return finish(visitId, {time: Math.max(time, visit.checkIn?.time ?? 0), position});
}

/** Closes a visit whose check-out was forgotten, at the time that the agent says she left and with no position. */
export async function checkOutAt(visitId: string, time: Instant): Promise<Visit> {
    if (time > Date.now()) {
        refuse('visits.record.errors.leftInFuture', 'checkOut');
    }
    return finish(visitId, {time, position: null});
}

/** Records a call, or a visit that was made without a check-in, which is then marked as entered late. */
export function markDone(visitId: string): Promise<Visit> {
    return finish(visitId, null);
}
