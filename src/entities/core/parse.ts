import {z} from 'zod';
import {memoize} from '../../lib/lists';
import type {TextKey} from '../../locales/keys';
import {type Problem, Refusal} from '../../rules/refusal';
import type {Entity, FieldsOf} from './entity';

function describe(issue: z.core.$ZodIssue): Omit<Problem, 'path'> {
    if (issue.code === 'custom') {
        return {key: issue.message as TextKey, params: issue.params};
    }
    if (issue.input === null || issue.input === undefined || issue.input === '') {
        return {key: 'errors.required'};
    }
    switch (issue.code) {
        case 'too_small': {
            const params = {limit: Number(issue.minimum)};
            if (issue.origin === 'string') {
                return {key: 'errors.tooShort', params};
            }
            if (issue.origin === 'array') {
                return {key: 'errors.tooFew', params};
            }
            return {key: issue.inclusive ? 'errors.atLeast' : 'errors.above', params};
        }
        case 'too_big': {
            const keys: Record<string, TextKey> = {string: 'errors.tooLong', array: 'errors.tooMany'};
            return {key: keys[issue.origin] ?? 'errors.atMost', params: {limit: Number(issue.maximum)}};
        }
        case 'invalid_type': {
            const keys: Record<string, TextKey> = {number: 'errors.number', int: 'errors.wholeNumber'};
            return {key: keys[issue.expected] ?? 'errors.invalid'};
        }
        case 'invalid_format': {
            const keys: Record<string, TextKey> = {date: 'errors.date', email: 'errors.email'};
            return {key: keys[issue.format] ?? 'errors.invalid'};
        }
        default:
            return {key: 'errors.invalid'};
    }
}

const MAX_PROBLEMS = 50;

const refusalOf = (issues: z.core.$ZodIssue[]) =>
    new Refusal(issues.slice(0, MAX_PROBLEMS).map(issue => ({path: issue.path.join('.'), ...describe(issue)})));

/** Parses any input, refusing it field by field. A custom message in a schema is a text key. */
export function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    // zod words each issue when `error` is first read. That is most of a failure's cost, so it is stopped at the limit.
    let worded: z.core.$ZodIssue[] | null = null;
    const result = schema.safeParse(input, {
        reportInput: true,
        error(issue) {
            if (worded?.push({path: [], ...issue} as z.core.$ZodIssue) === MAX_PROBLEMS) {
                throw refusalOf(worded);
            }
            return undefined;
        },
    });
    if (!result.success) {
        worded = [];
        throw refusalOf(result.error.issues);
    }
    return result.data;
}

/** Compiling takes longer than a form's save, and pays only over many records. */
const compiledSchemaOf = memoize((entity: Entity) => z.compile(entity.schema));

/** A record's own fields: validated, with defaults and derived figures filled in. */
export function parseFields<E extends Entity>(entity: E, draft: unknown, isOneOfMany = false): FieldsOf<E> {
    const fields = parse(isOneOfMany ? compiledSchemaOf(entity) : entity.schema, draft) as object;
    Object.assign(fields, entity.derive?.(fields));
    const problems = (entity.validate?.(fields) ?? []).filter(problem => problem !== false);
    if (problems.length > 0) {
        throw new Refusal(problems);
    }
    return fields as FieldsOf<E>;
}
