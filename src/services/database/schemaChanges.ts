import {z} from 'zod';
import type {Table} from '../../entities/core/entity';
import {ENTITIES} from '../../entities/registry';
import {type ColumnKind, columnsOf, encode} from './columns';
import {LOCAL_TABLES} from './put';
import {literal} from './sql';
import {openStore, type Run} from './store';

type KeyedTable = Table & {key: string[]};

const SQL_TYPES = {text: 'text', json: 'text', integer: 'integer', boolean: 'integer', real: 'real'};

const quoted = (names: string[]) => names.map(name => `"${name}"`).join(', ');
const columnSql = ([name, kind]: [string, ColumnKind]) => `"${name}" ${SQL_TYPES[kind]}`;

function createTable(table: KeyedTable, name = table.name): string {
    const key = table.key.length > 0 ? `PRIMARY KEY (${quoted(table.key)})` : '"rowNumber" integer PRIMARY KEY';
    // A summary is read in the order of its key, so it is stored in that order and only once.
    const storage = 'sources' in table ? ' WITHOUT ROWID' : '';
    return `CREATE TABLE "${name}" (${[...columnsOf(table).map(columnSql), key].join(', ')})${storage}`;
}

/** Stored rows read the column's default, so none of them is rewritten. */
function addColumn(table: Table, column: [string, ColumnKind]): string {
    const initial = encode(column[1], z.safeParse(table.columns[column[0]], undefined).data);
    const fallback = initial === null ? '' : ` DEFAULT ${literal(initial)}`;
    return `ALTER TABLE "${table.name}" ADD COLUMN ${columnSql(column)}${fallback}`;
}

/** Android's SQLite cannot drop a column, so that alone takes a copy of the table. */
function copyTable(table: KeyedTable): string[] {
    const [copy, columns] = [`new_${table.name}`, quoted(Object.keys(table.columns))];
    return [
        createTable(table, copy),
        `INSERT INTO "${copy}" (${columns}) SELECT ${columns} FROM "${table.name}"`,
        `DROP TABLE "${table.name}"`,
        `ALTER TABLE "${copy}" RENAME TO "${table.name}"`,
    ];
}

async function tableChanges(run: Run, table: KeyedTable): Promise<string[]> {
    const stored = (await run(`PRAGMA table_info("${table.name}")`)).map(({name}) => name as string);
    if (stored.length === 0) {
        return [createTable(table)];
    }
    const added = columnsOf(table).filter(([name]) => !stored.includes(name));
    const hasLostColumn = stored.some(name => name !== 'rowNumber' && !(name in table.columns));
    return [...added.map(column => addColumn(table, column)), ...(hasLostColumn ? copyTable(table) : [])];
}

async function indexChanges(run: Run): Promise<string[]> {
    const wanted = new Map<string, string>();
    for (const {name, indexes} of [...ENTITIES, ...LOCAL_TABLES]) {
        indexes.forEach(columns => wanted.set([name, ...columns].join('_'), `"${name}" (${quoted(columns)})`));
    }
    for (const {name} of ENTITIES) {
        wanted.set(`${name}_unsent`, `"${name}" ("syncState") WHERE syncState <> 'synced'`);
    }
    const rows = await run("SELECT name FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL");
    const stored = rows.map(({name}) => name as string);
    return [
        ...stored.filter(name => !wanted.has(name)).map(name => `DROP INDEX "${name}"`),
        ...[...wanted]
            .filter(([name]) => !stored.includes(name))
            .map(([name, on]) => `CREATE INDEX "${name}" ON ${on}`),
    ];
}

/** The statements that a fully migrated database still needs to match the entities. */
export async function pendingSchemaChanges(): Promise<string[]> {
    const store = await openStore('schema-check');
    const tables = [
        ...ENTITIES.map(entity => ({...entity, key: ['id']})),
        ...LOCAL_TABLES.map(table => ({key: [], ...table})),
    ];
    const statements = (await Promise.all(tables.map(table => tableChanges(store.run, table)))).flat();
    // A copied table loses its indexes, so those are compared afterwards.
    for (const statement of statements) {
        await store.run(statement);
    }
    statements.push(...(await indexChanges(store.run)));
    await store.close();
    return statements;
}
