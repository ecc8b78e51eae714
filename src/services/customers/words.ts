import {z} from 'zod';
import {Customer, phonesOf} from '../../entities/Customer';
import {bareTaxId} from '../../rules/input/taxId';
import {localPhone, searchWords} from '../../rules/customers/words';
import {defineProjection} from '../database/localTable';

/** Each word that finds a customer, beside all of them, so that a search of several words needs no join. */
export const CustomerWord = defineProjection({
    name: 'customerWord',
    source: Customer,
    columns: {word: z.string(), words: z.string()},
    indexes: [['word']],
    rows: customer => {
        const numbers = [bareTaxId(customer.taxId).toLowerCase(), ...phonesOf(customer).map(localPhone)].filter(
            Boolean,
        );
        const all = [...searchWords(customer.name), ...numbers];
        const words = ` ${all.join(' ')} `;
        return all.map(word => ({word, words}));
    },
});
