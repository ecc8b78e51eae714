import type {Loader} from '../../entities/core/batchLookup';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {byId, memoize} from '../../lib/lists';
import {createLoader} from './lookup';
import {projectionsOf, putRecords} from './put';
import type {Connection, Run} from './store';

/** Where one transaction puts its vetted records. */
export interface Saved {
    /** `replacedIds` are those of the records that were there before. */
    put(entity: Entity, records: AnyRecord[], replacedIds: string[]): Promise<void>;
    /** For the checks on saving `subject`. Parents that the transaction has saved come from memory, not from their tables. */
    loaderFor(subject: Entity): Loader;
    run: Run;
}

function isReadBy(statement: string, entity: Entity): boolean {
    const names = [entity, ...projectionsOf(entity)].map(table => table.name);
    return new RegExp(`\\b(${names.join('|')})\\b`).test(statement);
}

/** A rehearsal is going to be rolled back, so it stores a table's records only if a query asks for that table. */
export function createSaved(connection: Connection, isRehearsal: boolean): Saved {
    const stored = createLoader(connection.run);
    const unindexedOf = memoize((_entity: Entity): AnyRecord[] => []);
    const indexOf = memoize((_entity: Entity) => new Map<string, AnyRecord>());
    const unstored = new Set<Entity>();

    /** Indexed only when asked for, which the last table of an import never is. */
    function knownOf(entity: Entity): Map<string, AnyRecord> {
        const known = indexOf(entity);
        for (const record of unindexedOf(entity).splice(0)) {
            known.set(record.id, record);
        }
        return known;
    }

    async function withIds(entity: Entity, ids: string[]): Promise<AnyRecord[]> {
        const known = knownOf(entity);
        const found: AnyRecord[] = [];
        const others: string[] = [];
        for (const id of ids) {
            const record = known.get(id);
            if (record) {
                found.push(record);
            } else {
                others.push(id);
            }
        }
        return found.concat(await stored.where(entity, 'id', others));
    }

    function withUnstored(entity: Entity, older: AnyRecord[], isWanted: (record: AnyRecord) => boolean): AnyRecord[] {
        const newer = [...knownOf(entity).values()].filter(isWanted);
        return [...byId(older.concat(newer)).values()];
    }

    return {
        async put(entity, records, replacedIds) {
            if (isRehearsal) {
                unstored.add(entity);
            } else {
                await putRecords(connection, entity, records, replacedIds);
            }
            const unindexed = unindexedOf(entity);
            records.forEach(record => unindexed.push(record));
        },
        loaderFor: subject => ({
            async where(entity, column, values, fields) {
                if (column === 'id' && (entity !== subject || unstored.has(entity))) {
                    return withIds(entity, values);
                }
                const older = await stored.where(entity, column, values, fields);
                const wanted = unstored.has(entity) && new Set<unknown>(values);
                return wanted ? withUnstored(entity, older, record => wanted.has(record[column])) : older;
            },
            async all(entity) {
                const older = await stored.all(entity);
                return unstored.has(entity) ? withUnstored(entity, older, () => true) : older;
            },
        }),
        async run(statement, params) {
            for (const entity of unstored) {
                if (isReadBy(statement, entity)) {
                    await putRecords(connection, entity, [...knownOf(entity).values()]);
                    unstored.delete(entity);
                }
            }
            return connection.run(statement, params);
        },
    };
}
