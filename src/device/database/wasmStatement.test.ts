import loadSqlite from '@sqlite.org/sqlite-wasm';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {runStatement} from './wasmStatement';

let sqlite;
let database;
const run = (text, ...params) => runStatement(sqlite, database, database.prepare(text), params);

beforeAll(async () => {
    sqlite = await loadSqlite();
    database = new sqlite.oo1.DB(':memory:');
    run('CREATE TABLE kept (name text UNIQUE, count integer, size real)');
    return () => database.close();
});

test('any text, number or null comes back as it went in', () => {
    const value = fc.oneof(
        fc.string({unit: 'binary'}),
        fc.constantFrom(null, '', '\ufeffa', 'a\0b', 2 ** 31, -(2 ** 31)),
        fc.maxSafeInteger(),
        fc.double({noNaN: true}),
    );
    const comesBack = (a, b) => {
        const [row] = run('SELECT ? AS a, ? AS b', a, b);
        return row.a === a && row.b === b;
    };
    fc.assert(fc.property(value, value, comesBack), {seed: 10, numRuns: 500});
});

test('a text that outgrows the heap comes back whole', () => {
    const long = 'ç'.repeat(sqlite.wasm.heap8u().length / 2);
    expect(run('SELECT ? AS long', long)[0].long === long).toBe(true);
});

test('whole numbers are stored as such, however large, and the library reads the same', () => {
    run('INSERT INTO kept VALUES (?, ?, ?)', 'João 🌱', 1_799_227_468_004, 2);
    const query = 'SELECT *, typeof(count) AS type FROM kept';
    expect(run(query)).toEqual([{name: 'João 🌱', count: 1_799_227_468_004, size: 2, type: 'integer'}]);
    expect(run(query)).toEqual(database.selectObjects(query));
});

test('a failure is thrown, and the statement can be used again', () => {
    const insert = database.prepare('INSERT INTO kept (name) VALUES (?)');
    const add = (...params) => runStatement(sqlite, database, insert, params);
    add('once');
    expect(() => add('once')).toThrow('UNIQUE');
    expect(() => add('one', 'too many')).toThrow('out of range');
    expect(add('twice')).toEqual([]);
});
