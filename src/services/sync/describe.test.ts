import {expect, test} from 'vitest';
import {Customer, SalesOrder} from '../../entities';
import {ENTITIES} from '../../entities/registry';
import {buildSample} from '../../sample';
import {describeValue, fieldLabel} from './describe';

test('values read as they do on the screens', () => {
    const productId = '00000000-0000-4000-8000-000000000001';
    const read = (entity, field, value) => describeValue(field, entity.fields[field], value, {[productId]: 'Urea'});
    expect(read(SalesOrder, 'status', 'pending_credit')).toBe('Pending credit');
    expect(read(SalesOrder, 'deliveryDate', '2027-01-04')).toBe('4 Jan 2027');
    expect(read(SalesOrder, 'lines', [{productId, quantity: 2.5, unitPriceCents: 3435}])).toBe(
        'Product: Urea · Quantity: 2.5 · Unit price: R$34.35',
    );
    expect([fieldLabel('taxId'), fieldLabel('ownerId'), fieldLabel('sortName')]).toEqual(['Tax ID', 'Agent', null]);
    expect(read(Customer, 'creditLimitCents', null)).toBe('');
});

test('no field of the sample shows as code', () => {
    const sample = buildSample({seed: 1, customers: 12, now: Date.now()});
    const texts = ENTITIES.flatMap(entity =>
        sample
            .all(entity)
            .slice(0, 10)
            .flatMap(record =>
                Object.keys(entity.fields).map(field => describeValue(field, entity.fields[field], record[field], {})),
            ),
    );
    expect(texts.length).toBeGreaterThan(1000);
    expect(texts.filter(text => /\[object|undefined|NaN|\{\{/.test(text))).toEqual([]);
});
