import type {Lookup} from '../../entities/core/check';
import {type Reader, sql} from '../database';

/** Lets a screen preview what a check will decide, within the reader's scope. */
export function lookupThrough(reader: Reader): Lookup {
    return {
        get: reader.get,
        all: entity => reader.find(entity),
        ofCustomer: (entity, customerId) => reader.find(entity, sql`customerId = ${customerId}`),
    };
}
