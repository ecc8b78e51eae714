import {checkInFlagOf, metresFromProperty} from '../../rules/visits/checkIn';
import {forbid, refuse} from '../../rules/refusal';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {defineCheck, defineDeviceCheck} from '../core/check';
import {Customer} from '../Customer';
import {Plot} from '../Plot';
import {Property} from '../Property';
import {User} from '../User';
import {isAhead, isOpen, mayAssign, mayRecord, SIGNED_PARTS, Visit} from '../Visit';
import {VisitReview} from '../VisitReview';
import {differ} from './shared';

const FIELD_WORK = ['checkIn', 'checkOut', 'observations', 'sprays', 'recommendations', 'signature'] as const;

function changes(before: Visit, after: Visit, fields: readonly (keyof Visit)[]): boolean {
    return fields.some(field => differ(before[field], after[field]));
}

/** Otherwise an agent sent to a colleague's customer could book herself in again, and keep her access for ever. */
export const onlySupervisorsAssignVisits = defineCheck(Visit, async ({actor, before, after, access}, lookup) => {
    const wasHersToPlan = access === 'owner' && !before && after.agentId === actor.userId;
    if (mayAssign(actor) || before?.agentId === after.agentId || wasHersToPlan) {
        return;
    }
    if ((await lookup.get(Customer, after.customerId))?.ownerId !== after.agentId) {
        forbid('visits.record.errors.onlySupervisorAssigns', 'agentId');
    }
});

export const visitsGoToFieldStaff = defineDeviceCheck(Visit, async ({before, after}, lookup) => {
    if (isOpen(after) && before?.agentId !== after.agentId) {
        const agent = await lookup.get(User, after.agentId);
        if (!agent?.active || !actsAs(agent.role, FIELD_STAFF)) {
            refuse('visits.record.errors.notFieldStaff', 'agentId');
        }
    }
});

export const agentsRecordTheirOwnVisits = defineCheck(Visit, async ({actor, before, after}) => {
    const isGivenBack = !!before && mayRecord(actor, before) && after.status === 'planned';
    if (mayRecord(actor, after) || isGivenBack) {
        return;
    }
    const rewritesHistory = before?.status === 'done' || after.status === 'done';
    if (rewritesHistory || (before ? changes(before, after, FIELD_WORK) : after.checkIn)) {
        forbid('visits.record.errors.anotherAgentsVisit');
    }
});

export const aSignedRecordStaysAsSigned = defineCheck(Visit, async ({before, after}) => {
    if (before?.signature && before.signature.time === after.signature?.time && changes(before, after, SIGNED_PARTS)) {
        refuse('visits.record.errors.signed');
    }
});

export const aVisitIsNotDoneAhead = defineDeviceCheck(Visit, async ({before, after, now}) => {
    const isNewClaim = before?.status !== 'done' || before.date !== after.date;
    if (after.status === 'done' && isNewClaim && isAhead(after, now)) {
        refuse('visits.record.errors.doneAhead', 'date');
    }
});

/** Measured once, against the land as the agent's device had it: a boundary redrawn later changes no flag. */
export const aCheckInIsMeasured = defineDeviceCheck(Visit, async ({before, after}, lookup) => {
    if (!after.checkIn || (before && !changes(before, after, ['checkIn', 'propertyId']))) {
        return;
    }
    const {position} = after.checkIn;
    const properties = await lookup.ofCustomer(Property, after.customerId);
    const plots = await lookup.ofCustomer(Plot, after.customerId);
    const distances = properties
        .filter(property => property.id === (after.propertyId ?? property.id))
        .map(
            property =>
                position &&
                metresFromProperty(
                    position,
                    property,
                    plots.filter(plot => plot.propertyId === property.id),
                ),
        )
        .filter(distance => distance !== null);
    const checkIn = {...after.checkIn, distanceM: distances.length > 0 ? Math.min(...distances) : null};
    return {checkIn, checkInFlag: checkInFlagOf(checkIn)};
});

export const aReviewIsOfADoneVisit = defineCheck(VisitReview, async ({actor, after}, lookup) => {
    if (after.reviewerId !== actor.userId) {
        forbid();
    }
    if ((await lookup.get(Visit, after.visitId))?.status !== 'done') {
        refuse('visits.record.errors.reviewTooSoon');
    }
});
