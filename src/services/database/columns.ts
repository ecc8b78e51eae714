import {z} from 'zod';
import type {Row, SqlValue} from '../../device/database/engine';
import type {Table} from '../../entities/core/entity';
import {bareField} from '../../entities/core/fields';

export type ColumnKind = 'text' | 'integer' | 'real' | 'boolean' | 'json';

function kindOf(field: z.core.$ZodType): ColumnKind {
    const bare = bareField(field);
    switch (bare.def.type) {
        case 'string':
        case 'enum':
            return 'text';
        case 'number':
            return (bare as z.ZodNumber).format === 'safeint' ? 'integer' : 'real';
        case 'boolean':
            return 'boolean';
        default:
            return 'json';
    }
}

const known = new WeakMap<Table, [string, ColumnKind][]>();

/** A table's columns follow from its fields, so each field is written once. */
export function columnsOf(table: Table): [string, ColumnKind][] {
    let columns = known.get(table);
    if (!columns) {
        columns = Object.entries(table.columns).map(([name, field]) => [name, kindOf(field)]);
        known.set(table, columns);
    }
    return columns;
}

export function encode(kind: ColumnKind, value: unknown): SqlValue {
    if (value === null || value === undefined) {
        return null;
    }
    return kind === 'json' ? JSON.stringify(value) : kind === 'boolean' ? Number(value) : (value as SqlValue);
}

/** Turns the table's own columns back into values, in place. Other columns are left as they are. */
export function decode<Decoded>(table: Table, rows: Row[]): Decoded[] {
    for (const [name, kind] of columnsOf(table)) {
        if ((kind === 'json' || kind === 'boolean') && rows.length > 0 && name in rows[0]) {
            for (const row of rows as Record<string, unknown>[]) {
                const stored = row[name] ?? null;
                row[name] = stored === null ? null : kind === 'json' ? JSON.parse(stored as string) : stored === 1;
            }
        }
    }
    return rows as Decoded[];
}
