import type {Database, PreparedStatement, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {Row, SqlValue} from './engine';

/** SQLite's C functions as WebAssembly exports them: every argument and result is a number or an address. */
type CApi = Record<`sqlite3_${string}`, (...args: number[]) => number>;

const [encoder, decoder] = [new TextEncoder(), new TextDecoder('utf-8', {ignoreBOM: true})];
const MOST_BYTES_PER_UNIT = 3;

/**
 * Runs a prepared statement through the C API. The library's `bind` and `get` check and convert every argument of every
 * call, which took three quarters of the time of a bulk insert or a long read.
 */
export function runStatement(
    {capi, wasm}: Sqlite3Static,
    database: Database,
    statement: PreparedStatement,
    params: SqlValue[],
): Row[] {
    const api = wasm.exports as CApi;
    const pointer = statement.pointer as number;

    function bind(value: SqlValue, index: number): number {
        if (typeof value === 'string') {
            const room = value.length * MOST_BYTES_PER_UNIT + 1;
            const address = wasm.alloc(room);
            const {written} = encoder.encodeInto(value, wasm.heap8u().subarray(address, address + room));
            return api.sqlite3_bind_text(pointer, index, address, written, capi.SQLITE_WASM_DEALLOC);
        }
        if (value === null) {
            return api.sqlite3_bind_null(pointer, index);
        }
        const isInt = Number.isInteger(value) && Math.abs(value) < 2 ** 31;
        return (isInt ? api.sqlite3_bind_int : api.sqlite3_bind_double)(pointer, index, value);
    }

    function column(index: number): SqlValue {
        const type = api.sqlite3_column_type(pointer, index);
        if (type !== capi.SQLITE_TEXT) {
            return type === capi.SQLITE_NULL ? null : api.sqlite3_column_double(pointer, index);
        }
        const address = api.sqlite3_column_text(pointer, index);
        const length = api.sqlite3_column_bytes(pointer, index);
        return decoder.decode(wasm.heap8u().subarray(address, address + length));
    }

    try {
        for (let index = 0; index < params.length; index++) {
            const code = bind(params[index], index + 1);
            if (code !== capi.SQLITE_OK) {
                database.checkRc(code);
            }
        }
        const rows: Row[] = [];
        let names: string[] | undefined;
        while (statement.step()) {
            names ??= statement.getColumnNames();
            const row: Row = {};
            for (let index = 0; index < names.length; index++) {
                row[names[index]] = column(index);
            }
            rows.push(row);
        }
        return rows;
    } finally {
        statement.reset(true);
    }
}
