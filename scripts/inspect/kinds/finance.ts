import {z} from 'zod';
import {parse} from '../../../src/entities/core/parse';
import {describeProblem, t} from '../../../src/locales';
import {amortise} from '../../../src/rules/finance/amortise';
import {internalRates, netPresentValue} from '../../../src/rules/finance/returns';
import {fromCents, toCents} from '../../../src/rules/money';
import {Refusal, refuse} from '../../../src/rules/refusal';
import type {Inspector} from '../main';

const MAX_PERIODS = 1200;
const cashFlows = z.array(z.number()).max(MAX_PERIODS);
const cases = z.object({
    schedules: z
        .array(
            z.object({
                id: z.union([z.string(), z.number()]),
                system: z.enum(['sac', 'price']),
                principal: z.number().min(0).max(1e11),
                ratePerPeriod: z.number().min(0).max(10),
                gracePeriods: z.int().min(0).max(MAX_PERIODS).nullish(),
                graceMode: z.enum(['interest-paid', 'capitalised']).nullish(),
                instalments: z.int().min(1).max(MAX_PERIODS),
            }),
        )
        .default([]),
    irr: z.array(z.object({cashFlows})).default([]),
    npv: z.array(z.object({rate: z.number().gt(-1), cashFlows})).default([]),
});

function readCases(name: string, bytes: Uint8Array) {
    try {
        return parse(cases, JSON.parse(new TextDecoder().decode(bytes)));
    } catch (error) {
        const detail =
            error instanceof Refusal
                ? error.problems.map(problem => `${problem.path}: ${describeProblem(problem)}`).join(' ')
                : (error as Error).message;
        return refuse('finance.errors.unreadableCases', '', {name, detail});
    }
}

export const inspect: Inspector = ({name, bytes}) => {
    const {schedules, irr, npv} = readCases(name, bytes);
    if (schedules.length + irr.length + npv.length === 0) {
        refuse('finance.errors.unreadableCases', '', {name, detail: t('finance.errors.noCases')});
    }
    return {
        schedules: schedules.map(loan => ({
            id: loan.id,
            payments: amortise({
                ...loan,
                principalCents: toCents(loan.principal),
                gracePeriods: loan.gracePeriods ?? 0,
                graceMode: loan.graceMode === 'capitalised' ? 'capitalised' : 'interestPaid',
            }).map(row => fromCents(row.paymentCents)),
        })),
        irr: irr.map(flows => internalRates(flows.cashFlows)[0] ?? null),
        npv: npv.map(flows => netPresentValue(flows.rate, flows.cashFlows)),
    };
};
