import {sumOf} from '../../lib/lists';
import {addMonths, type CalendarDate, type Instant, DAY_MS} from '../dates';
import type {Cents} from '../money';
import {owedCents, type Payable} from './orders';

export const BASE_SCORE = 50;

export const SCORE_POINTS = {deliveries: 20, seniority: 15, overLimit: -30};
export const SCORE_RULES = ['deliveries', 'seniority', 'overLimit'] as const;
export type ScoreRule = (typeof SCORE_RULES)[number];
/** Null for a rule that was skipped, as it has no price or limit to go by. */
export type ScorePoints = Record<ScoreRule, number | null>;

export interface CreditPosition {
    unpaidCents: Cents;
    openCreditCents: Cents;
}

export function creditEndsAt(decidedAt: Instant, termDays: number): Instant {
    return decidedAt + termDays * DAY_MS;
}

export function creditPositionOf(
    orders: readonly (Payable & {status: string})[],
    proposals: readonly {openUntil: Instant | null; amountCents: Cents}[],
    now: Instant,
): CreditPosition {
    const confirmed = orders.filter(order => order.status === 'confirmed');
    const open = proposals.filter(proposal => proposal.openUntil !== null && now < proposal.openUntil);
    return {
        unpaidCents: sumOf(confirmed, owedCents),
        openCreditCents: sumOf(open, proposal => proposal.amountCents),
    };
}

export function exposureOf({unpaidCents, openCreditCents}: CreditPosition): Cents {
    return unpaidCents + openCreditCents;
}

/** The largest order that would be confirmed now. Negative when more is owed than is approved. */
export function headroomOf({unpaidCents, openCreditCents}: CreditPosition): Cents {
    return openCreditCents - unpaidCents;
}

export interface ScoreFacts extends CreditPosition {
    amountCents: Cents;
    /** Net, over the last 12 months. */
    deliveredKg: number;
    referencePrice: {cents: Cents; sackKg: number} | null;
    activeSince: CalendarDate | null;
    limitCents: Cents | null;
    today: CalendarDate;
}

export function scorePointsOf(facts: ScoreFacts): ScorePoints {
    const {amountCents, deliveredKg, referencePrice: price, activeSince, limitCents, today} = facts;
    const pointsIf = (rule: ScoreRule, applies: boolean) => (applies ? SCORE_POINTS[rule] : 0);
    return {
        deliveries: price && pointsIf('deliveries', deliveredKg * price.cents >= amountCents * price.sackKg),
        seniority: pointsIf('seniority', activeSince !== null && addMonths(activeSince, 12) < today),
        overLimit: limitCents === null ? null : pointsIf('overLimit', exposureOf(facts) + amountCents > limitCents),
    };
}

export function scoreOf(points: ScorePoints): number {
    const sum = SCORE_RULES.reduce((score, rule) => score + (points[rule] ?? 0), BASE_SCORE);
    return Math.min(100, Math.max(0, sum));
}
