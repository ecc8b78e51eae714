import {expect, test} from 'vitest';
import {buildSample} from '../../sample';
import {parse, parseFields} from './parse';

function outcomeOf(work) {
    try {
        return work();
    } catch (error) {
        return error.problems;
    }
}

test('records are read and refused the same way once their schema has been compiled', () => {
    const sample = buildSample({seed: 3, customers: 12, now: Date.parse('2027-01-06T12:00Z')});
    for (const [entity, [record]] of [...sample.records].filter(([, records]) => records.length > 0)) {
        for (let use = 0; use < 300; use++) {
            parseFields(entity, record);
        }
        expect(record).toMatchObject(parseFields(entity, record));
        for (const field of Object.keys(entity.fields)) {
            for (const wrong of [undefined, null, -1, ' ', [{}]]) {
                const draft = {...record, [field]: wrong};
                const expected = outcomeOf(() => parse(entity.schema, draft));
                if (Array.isArray(expected)) {
                    expect(outcomeOf(() => parseFields(entity, draft))).toEqual(expected);
                }
            }
        }
    }
});
