import fc from 'fast-check';
import {expect, it} from 'vitest';
import {accountOf} from './account';
import {dueDateOf, FREQUENCIES, type LoanTerms, scheduleOf} from './loan';

const TERMS: LoanTerms = {
    ...{system: 'sac', frequency: 'yearly', termMonths: 24, graceMonths: 0, graceMode: 'interestPaid'},
    ...{yearlyRatePct: 21, releaseDate: '2028-01-01', dueDate: null, feeCents: 0, insurancePct: 0},
};
const LENT = {kind: 'disbursement', date: TERMS.releaseDate, amountCents: 1000_00};
// Half of a leap year at 21% a year earns exactly 10%.
const [MIDYEAR, FIRST_DUE] = ['2028-07-02', '2029-01-01'];

const paid = (date: string, amountCents: number) => ({kind: 'repayment', date, amountCents});

it.each([
    ['nothing paid', MIDYEAR, [], {owedCents: 1100_00, overdueCents: 0}, [710_00, 605_00]],
    ['a part payment', FIRST_DUE, [paid(FIRST_DUE, 700_00)], {owedCents: 510_00}, [10_00, 605_00]],
    ['a missed payment', '2029-01-02', [], {overdueCents: 710_00}, [710_00, 605_00]],
    ['an early payment', MIDYEAR, [paid(MIDYEAR, 100_00)], {owedCents: 1000_00}, [600_00, 605_00]],
    ['more than the instalment', FIRST_DUE, [paid(FIRST_DUE, 1110_00)], {owedCents: 100_00}, [121_00]],
    ['an early settlement', '2031-01-01', [paid(MIDYEAR, 1100_00)], {owedCents: 0, excessCents: 0}, []],
    ['an instalment paid tenfold', FIRST_DUE, [paid(FIRST_DUE, 7100_00)], {owedCents: 0, excessCents: 5890_00}, []],
])('counts %s', (_, day, payments, figures, left) => {
    const account = accountOf(1000_00, TERMS, [LENT, ...payments], day);
    expect(account).toMatchObject(figures);
    expect(account.open.map(due => due.leftCents)).toEqual(left);
});

it('charges interest on each release from its own day', () => {
    const releases = [TERMS.releaseDate, MIDYEAR].map(date => ({...LENT, date, amountCents: 500_00}));
    expect(accountOf(1000_00, TERMS, releases, FIRST_DUE).owedCents).toBe(605_00 + 550_00);
});

it('calls the first payment after a capitalised grace instalment 1', () => {
    const terms = {...TERMS, termMonths: 72, graceMonths: 48, graceMode: 'capitalised' as const};
    expect(accountOf(1000_00, terms, [LENT], MIDYEAR).open[0]).toMatchObject({number: 1, dueDate: '2033-01-01'});
});

it('ends at exactly zero when any schedule is paid as signed', () => {
    const loans = fc.record({
        amountCents: fc.integer({min: 1000_00, max: 1e10}),
        system: fc.constantFrom('sac' as const, 'price' as const),
        frequency: fc.constantFrom(...FREQUENCIES),
        termMonths: fc.constantFrom(36, 84, 120),
        graceMonths: fc.constantFrom(0, 12, 24),
        graceMode: fc.constantFrom('interestPaid' as const, 'capitalised' as const),
        yearlyRatePct: fc.integer({min: 0, max: 300}).map(tenths => tenths / 10),
    });
    const isSettled = fc.property(loans, ({amountCents, ...shape}) => {
        const terms = {...TERMS, ...shape};
        const payments = scheduleOf(amountCents, terms).map(row =>
            paid(dueDateOf(terms, row.number), row.paymentCents),
        );
        const account = accountOf(amountCents, terms, [{...LENT, amountCents}, ...payments], '2040-01-01');
        expect(account).toMatchObject({owedCents: 0, excessCents: 0, open: []});
    });
    fc.assert(isSettled, {seed: 1, numRuns: 40});
});
