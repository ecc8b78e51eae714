import {dateAt} from '../../rules/dates';
import {forbid, refuse} from '../../rules/refusal';
import {pointsMissingFrom, tripTotals} from '../../rules/trade/trips';
import {defineCheck, defineDeviceCheck} from '../core/check';
import {Organization} from '../Organization';
import {awaitsRate, isTripEditable, rateFor, Trip} from '../Trip';
import {differ, needsAnotherDecider} from './shared';

export const firstRateIsKept = defineCheck(Organization, ({before, after}) =>
    before && before.kmRateCents !== after.kmRateCents
        ? {firstKmRateCents: before.firstKmRateCents || before.kmRateCents}
        : undefined,
);

export const tripTakesOurRate = defineDeviceCheck(Trip, async ({before}, lookup) => {
    const [organization] = await lookup.all(Organization);
    return {kmRateCents: rateFor(before ?? {status: 'open'}, organization)};
});

/** A trip that was stopped before there was a rate takes one, until it is approved. */
export const tripKeepsItsRate = defineCheck(Trip, ({before, after}) => {
    const {kmRateCents} = before && before.status !== 'open' && !awaitsRate(before) ? before : after;
    return {kmRateCents, ...tripTotals({...after, kmRateCents})};
});

/** Its author's phone may still hold the last points of a trip that was stopped from another device. */
export const lockedTrackOnlyGrows = defineCheck(Trip, ({actor, before, after: {agentId, track}}) => {
    const isChanged = before && !isTripEditable(before) && differ(before.track, track);
    if (isChanged && (actor.userId !== agentId || pointsMissingFrom(track, before.track).length > 0)) {
        forbid('errors.frozen', 'track');
    }
});

export const tripIsOfThePast = defineDeviceCheck(Trip, ({before, after: {date, status}, now}) => {
    if (date > dateAt(now) && (date !== before?.date || (status === 'approved' && before.status !== status))) {
        refuse('errors.future', 'date');
    }
});

export const ownTripGoesToAnother = defineCheck(Trip, async ({actor, before, after}, lookup) => {
    const isDecision = after.status !== before?.status && (after.status === 'approved' || after.status === 'rejected');
    if (isDecision && (await needsAnotherDecider(after.agentId, actor.userId, lookup))) {
        forbid('trips.ownTrip');
    }
});

export const oneTripIsUnderWay = defineCheck(Trip, async ({before, after}, lookup) => {
    const starts = after.status === 'open' && !after.deleted && (!before || before.deleted);
    const open = starts ? await lookup.withKey(Trip, 'status', 'open') : [];
    if (open.some(({id, agentId}) => id !== after.id && agentId === after.agentId)) {
        refuse('trips.alreadyOpen');
    }
});
