// The SQLite library that OLD_SQLITE names, behind as much of better-sqlite3's interface as the test databases use.
const koffi = require('koffi');

const library = koffi.load(process.env.OLD_SQLITE, {deep: true});
const sqlite = Object.fromEntries(
    [
        'int sqlite3_open(str, _Out_ void **)',
        'int sqlite3_close(void *)',
        'str sqlite3_errmsg(void *)',
        'int sqlite3_changes(void *)',
        'int64 sqlite3_last_insert_rowid(void *)',
        'int sqlite3_prepare_v2(void *, str, int, _Out_ void **, void *)',
        'int sqlite3_bind_text(void *, int, str, int, intptr)',
        'int sqlite3_bind_double(void *, int, double)',
        'int sqlite3_bind_int64(void *, int, int64)',
        'int sqlite3_step(void *)',
        'int sqlite3_column_count(void *)',
        'str sqlite3_column_name(void *, int)',
        'int sqlite3_column_type(void *, int)',
        'double sqlite3_column_double(void *, int)',
        'str sqlite3_column_text(void *, int)',
        'int sqlite3_finalize(void *)',
    ].map(declaration => [/sqlite3_(\w+)/.exec(declaration)[1], library.func(declaration)]),
);
const [OK, ROW, DONE] = [0, 100, 101];
const NUMBER_TYPES = [1, 2];
const [TO_THE_END, COPY] = [-1, -1];

function bind(statement, position, value) {
    const bindNumber = {bigint: sqlite.bind_int64, number: sqlite.bind_double}[typeof value];
    return bindNumber?.(statement, position, value) ?? sqlite.bind_text(statement, position, value, TO_THE_END, COPY);
}

function cell(statement, column) {
    const isNumber = NUMBER_TYPES.includes(sqlite.column_type(statement, column));
    return (isNumber ? sqlite.column_double : sqlite.column_text)(statement, column);
}

module.exports = class OldDatabase {
    constructor(path) {
        const opened = [null];
        sqlite.open(path, opened);
        [this.connection] = opened;
    }

    check(code, source) {
        if (![OK, ROW, DONE].includes(code)) {
            throw new Error(`${sqlite.errmsg(this.connection)}, in: ${source}`);
        }
        return code;
    }

    using(source, work) {
        const prepared = [null];
        this.check(sqlite.prepare_v2(this.connection, source, TO_THE_END, prepared, null), source);
        try {
            return work(prepared[0]);
        } finally {
            sqlite.finalize(prepared[0]);
        }
    }

    prepare(source) {
        const width = this.using(source, sqlite.column_count);
        const all = (params = []) =>
            this.using(source, statement => {
                params.forEach((value, index) => this.check(bind(statement, index + 1, value), source));
                const names = Array.from({length: width}, (_, column) => sqlite.column_name(statement, column));
                const rows = [];
                while (this.check(sqlite.step(statement), source) === ROW) {
                    rows.push(Object.fromEntries(names.map((name, column) => [name, cell(statement, column)])));
                }
                return rows;
            });
        const run = params => {
            all(params);
            return {
                changes: sqlite.changes(this.connection),
                lastInsertRowid: sqlite.last_insert_rowid(this.connection),
            };
        };
        return {source, reader: width > 0, all, run};
    }

    pragma(setting) {
        this.prepare(`PRAGMA ${setting}`).run();
    }

    close() {
        sqlite.close(this.connection);
        this.connection = null;
    }
};
