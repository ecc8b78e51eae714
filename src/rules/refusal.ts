import type {TextKey, TextParams} from '../locales/keys';

/** What is wrong, as a text key, so that each reader gets it in their own language. */
export interface Problem {
    /** The field at fault, such as `lines.2.quantity`; empty when it is the whole record or file. */
    path: string;
    key: TextKey;
    params?: TextParams;
}

/** An expected "no": bad input (`invalid`) or something this user may not do (`forbidden`). */
export class Refusal extends Error {
    constructor(readonly problems: Problem[], readonly kind: 'invalid' | 'forbidden' = 'invalid') {
        super(problems.map(({path, key}) => `${path} ${key}`.trim()).join('; '));
    }
}

export function refuse(key: TextKey, path = '', params?: TextParams): never {
    throw new Refusal([{path, key, params}]);
}

export function forbid(key: TextKey = 'errors.notAllowed', path = ''): never {
    throw new Refusal([{path, key}], 'forbidden');
}

/** For a `catch` that expects a refusal: anything else is thrown on. */
export function assertRefusal(error: unknown): asserts error is Refusal {
    if (!(error instanceof Refusal)) {
        throw error;
    }
}
