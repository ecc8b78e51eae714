import {EntitySchema, type EntitySchemaColumnOptions} from 'typeorm';
import {openDatabase} from '../../device/database';
import type {Table} from '../../entities/core/entity';
import {ENTITIES} from '../../entities/registry';
import {type ColumnKind, columnsOf} from './columns';
import {migrate} from './migrate';
import {LOCAL_TABLES} from './put';

const SQL_TYPES = {text: 'text', json: 'text', integer: 'integer', boolean: 'integer', real: 'real'} as const;

function schemaOf(table: Table, key: string[], partialIndexes: {name: string; columns: string[]; where: string}[]) {
    const column = (name: string, kind: ColumnKind): EntitySchemaColumnOptions => ({
        type: SQL_TYPES[kind],
        primary: key.includes(name),
        nullable: !key.includes(name),
    });
    const columns = Object.fromEntries(columnsOf(table).map(([name, kind]) => [name, column(name, kind)]));
    return new EntitySchema<Record<string, unknown>>({
        name: table.name,
        tableName: table.name,
        columns: key.length > 0 ? columns : {rowNumber: {type: 'integer', primary: true}, ...columns},
        indices: [
            ...table.indexes.map(indexed => ({name: [table.name, ...indexed].join('_'), columns: indexed})),
            ...partialIndexes,
        ],
    });
}

function tableSchemas(): EntitySchema[] {
    const unsent = (table: Table) => ({
        name: `${table.name}_unsent`,
        columns: ['syncState'],
        where: "syncState <> 'synced'",
    });
    return [
        ...ENTITIES.map(entity => schemaOf(entity, ['id'], [unsent(entity)])),
        ...LOCAL_TABLES.map(table => schemaOf(table, 'key' in table ? table.key : [], [])),
    ];
}

/** The statements that a fully migrated database still needs to match the entities. */
export async function pendingSchemaChanges(): Promise<string[]> {
    const engine = await openDatabase('schema-check');
    const source = await migrate(engine, tableSchemas());
    const {upQueries} = await source.driver.createSchemaBuilder().log();
    await engine.close();
    return upQueries.map(({query}) => query.trim());
}
