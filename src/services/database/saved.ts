import type {Loader} from '../../entities/core/batchLookup';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {byId} from '../../rules/lists';
import {createLoader} from './lookup';
import {projectionsOf, putRecords} from './put';
import type {Connection, Run} from './store';

/** Where one transaction puts its vetted records. */
export interface Saved {
    /** `replacedIds` are those of the records that were there before. */
    put(entity: Entity, records: AnyRecord[], replacedIds: string[]): Promise<void>;
    /** For the checks. What the transaction has saved comes from memory, so a bulk save never reads its parents back. */
    loader: Loader;
    run: Run;
}

function isReadBy(statement: string, entity: Entity): boolean {
    const names = [entity, ...projectionsOf(entity)].map(table => table.name);
    return new RegExp(`\\b(${names.join('|')})\\b`).test(statement);
}

/** A rehearsal is going to be rolled back, so it stores a table's records only if a query asks for that table. */
export function createSaved(connection: Connection, isRehearsal: boolean): Saved {
    const stored = createLoader(connection.run);
    const saved = new Map<Entity, Map<string, AnyRecord>>();
    const unstored = new Set<Entity>();
    const savedOf = (entity: Entity) => [...(saved.get(entity)?.values() ?? [])];
    const overlaid = (older: AnyRecord[], newer: AnyRecord[]) =>
        newer.length > 0 ? [...byId(older.concat(newer)).values()] : older;

    return {
        async put(entity, records, replacedIds) {
            if (isRehearsal) {
                unstored.add(entity);
            } else {
                await putRecords(connection, entity, records, replacedIds);
            }
            const known = saved.get(entity) ?? new Map();
            saved.set(entity, known);
            records.forEach(record => known.set(record.id, record));
        },
        loader: {
            async where(entity, column, values, fields) {
                const known = saved.get(entity);
                if (!known) {
                    return stored.where(entity, column, values, fields);
                }
                if (column === 'id') {
                    const found: AnyRecord[] = [];
                    const others: string[] = [];
                    for (const id of values) {
                        const record = known.get(id);
                        if (record) {
                            found.push(record);
                        } else {
                            others.push(id);
                        }
                    }
                    return found.concat(await stored.where(entity, column, others));
                }
                const wanted = new Set<unknown>(values);
                const newer = savedOf(entity).filter(record => wanted.has(record[column]));
                return overlaid(await stored.where(entity, column, values, fields), newer);
            },
            all: async entity => overlaid(await stored.all(entity), savedOf(entity)),
        },
        async run(statement, params) {
            for (const entity of unstored) {
                if (isReadBy(statement, entity)) {
                    await putRecords(connection, entity, savedOf(entity));
                    unstored.delete(entity);
                }
            }
            return connection.run(statement, params);
        },
    };
}
