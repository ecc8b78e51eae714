import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {PROJECT_STAFF} from '../rules/projects/stages';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, name, optional, ref, text} from './core/fields';
import {corrections} from './lenderParts';
import {loanProblems, loanTerms} from './projectParts';

export const LENDER_ANSWERS = ['waiting', 'granted', 'refused'] as const;

const signed = {
    lender: name(),
    amountCents: cents().default(0),
    number: text(60),
    signedOn: optional(calendarDate()),
    terms: optional(loanTerms),
};

/** The lender's answer and, once signed, the terms that the instalments really follow. */
export const ProjectContract = defineEntity({
    name: 'projectContract',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        projectId: ref('project'),
        answer: z.enum(LENDER_ANSWERS).default('waiting'),
        answeredOn: optional(calendarDate()),
        note: text(1000),
        ...signed,
        corrections: corrections(signed),
    },
    indexes: [['projectId'], ['customerId']],
    writers: PROJECT_STAFF,
    together: [['answer', 'answeredOn', 'amountCents', 'number', 'signedOn', 'terms']],
    decisions: [{field: 'signedOn', on: ['lender']}],
    frozen: () => ['projectId', 'deleted'],
    derive: ({answer}) =>
        answer === 'granted'
            ? {}
            : {
                  ...(answer === 'waiting' && {answeredOn: null}),
                  amountCents: 0,
                  number: '',
                  signedOn: null,
                  terms: null,
              },
    validate: ({answer, answeredOn, amountCents, number, signedOn, terms}) => [
        answer !== 'waiting' && !answeredOn && {path: 'answeredOn', key: 'errors.required'},
        answer === 'granted' && amountCents === 0 && {path: 'amountCents', key: 'errors.above', params: {limit: 0}},
        answer === 'granted' && !terms && {path: 'terms', key: 'errors.required'},
        !!signedOn && !number && {path: 'number', key: 'errors.required'},
        !!signedOn && signedOn < (answeredOn ?? '') && {path: 'signedOn', key: 'projects.errors.signedBeforeAnswer'},
        ...loanProblems(terms, 'terms'),
    ],
});
export type ProjectContract = RecordOf<typeof ProjectContract>;

export const contractIdOf = (projectId: string) => derivedId('projectContract', projectId);
