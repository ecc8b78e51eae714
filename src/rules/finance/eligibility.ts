import type {CalendarDate} from '../dates';
import type {Cents} from '../money';
import {tidy} from '../units';

export interface LineConditions {
    maxIncomeCents: Cents | null;
    minFarmSharePct: number | null;
    maxFiscalModules: number | null;
    needsFamilyRegister: boolean;
    seasonCeilingCents: Cents | null;
}

interface Grower {
    farmIncomeCents: Cents | null;
    otherIncomeCents: Cents | null;
    fiscalModules: number | null;
    familyRegister: string;
    familyRegisterUntil: CalendarDate | null;
}

export const CONDITION_KINDS = ['income', 'farmShare', 'modules', 'register', 'seasonCeiling'] as const;

export interface Condition {
    kind: (typeof CONDITION_KINDS)[number];
    limit: number;
    /** The grower's figure. It and `isMet` are null while it has not been given. */
    has: number | null;
    isMet: boolean | null;
}

/** Each condition that the line sets. `seasonCents` is what the grower would have on it in the season, this loan included. */
export function conditionsOf(
    line: LineConditions,
    grower: Grower,
    {seasonCents, releaseDate}: {seasonCents: Cents; releaseDate: CalendarDate},
): Condition[] {
    const {farmIncomeCents, familyRegister, familyRegisterUntil} = grower;
    const income = farmIncomeCents === null ? null : farmIncomeCents + (grower.otherIncomeCents ?? 0);
    const farmSharePct = income && tidy((100 * Number(farmIncomeCents)) / income);
    const isRegistered = familyRegister !== '' && (familyRegisterUntil ?? releaseDate) >= releaseDate;
    const compare = (kind: Condition['kind'], has: number | null, bound: 'most' | 'least', limit: number | null) =>
        limit === null
            ? []
            : {kind, limit, has, isMet: has === null ? null : bound === 'most' ? has <= limit : has >= limit};
    return [
        compare('income', income, 'most', line.maxIncomeCents),
        compare('farmShare', farmSharePct, 'least', line.minFarmSharePct),
        compare('modules', grower.fiscalModules, 'most', line.maxFiscalModules),
        compare('register', Number(isRegistered), 'least', line.needsFamilyRegister ? 1 : null),
        compare('seasonCeiling', seasonCents, 'most', line.seasonCeilingCents),
    ].flat();
}

export function fitOf(conditions: Condition[]): 'met' | 'unmet' | 'unknown' {
    const answers = conditions.map(({isMet}) => isMet);
    return answers.includes(false) ? 'unmet' : answers.includes(null) ? 'unknown' : 'met';
}
