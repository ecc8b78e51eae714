import {Visit} from '../../../entities/Visit';
import {addDays, weekdayOf} from '../../../rules/dates';
import {refuse} from '../../../rules/refusal';
import {returnFor} from '../../../rules/scouting/verdict';
import {proposeAction} from '../../actions/fitting';
import {type Undo, writeWithUndo} from '../../database';
import {currentSession} from '../../session';
import {deviceZone, today} from '../../session/clock';
import {freeVisitIds} from '../agenda/series';
import {visitAfter, type VisitFile} from './visitFile';

/** When to come back: by the customer's cadence, or sooner for a finding. A weekend gives way to its Friday. */
export function proposeReturn({visit, customer}: VisitFile) {
    const cadence = currentSession().organization[`cadenceDays${customer.class}`];
    const earliest = [addDays(visit.date, 1), today()].sort()[1];
    const byCadence = addDays([visit.date, today()].sort()[1], cadence);
    const urgent = returnFor(visit.observations, visit.date);
    const finding = urgent && urgent.date < byCadence ? urgent : null;
    const due = finding?.date ?? byCadence;
    const friday = addDays(due, -Math.max(0, weekdayOf(due) - 5));
    return {date: [friday, due].find(date => date >= earliest) ?? earliest, finding, cadence};
}

/** Moves the visit that follows this one, or books it with the customer's own agent if there is none. */
export function bookNextVisit({visit, customer}: VisitFile, details: Pick<Visit, 'date' | 'purpose'>): Promise<Undo> {
    return writeWithUndo(async transaction => {
        if (details.date && (details.date <= visit.date || details.date < today())) {
            refuse('visits.record.errors.nextTooSoon', 'date');
        }
        const next = await visitAfter(visit, transaction);
        if (next?.status === 'planned') {
            return transaction.update(Visit, next.id, details);
        }
        const {customerId, propertyId, durationMin} = visit;
        const id = (await freeVisitIds(transaction, customerId))('after', visit.id);
        const booking = {id, customerId, propertyId, durationMin, agentId: customer.ownerId, zone: deviceZone()};
        const actionId = await proposeAction({customerId, date: details.date}, transaction);
        return transaction.save(Visit, {...booking, ...details, actionId});
    });
}
