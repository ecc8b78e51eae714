// The native half of react-native-sqlite-storage as it behaves on Android, so that the library's own JavaScript and
// TypeORM's driver run for real.
const Database = require(process.env.OLD_SQLITE ? './oldSqlite' : 'better-sqlite3');

/** Each stays until it is deleted, like a file, so that a test can restart the app. */
const databases = new Map();

const asNumberOrText = value => (Number.isInteger(value) ? BigInt(value) : value);

function execute(database, sql, params) {
    const verb = /^\s*(\w*)/.exec(sql)[1].toUpperCase();
    const statement = database.prepare(sql);
    if (['INSERT', 'UPDATE', 'DELETE'].includes(verb)) {
        const {changes, lastInsertRowid} = statement.run(params.map(asNumberOrText));
        return {rowsAffected: changes, insertId: Number(lastInsertRowid)};
    }
    // Everything else goes through rawQuery, which takes only strings.
    const texts = params.map(value => (value === null ? '' : String(value)));
    return statement.reader ? {rows: statement.all(texts)} : {rowsAffected: statement.run(texts).changes};
}

module.exports = {
    databases,
    open({name}, succeed) {
        databases.set(name, databases.get(name) ?? new Database(':memory:'));
        setImmediate(succeed);
    },
    close: (_options, succeed) => setImmediate(succeed),
    delete: ({path}, succeed, fail) => setImmediate(databases.delete(path) ? succeed : fail),
    backgroundExecuteSqlBatch({dbargs, executes}, succeed) {
        const replies = executes.map(({qid, sql, params}) => {
            try {
                return {qid, type: 'success', result: execute(databases.get(dbargs.dbname), sql, params)};
            } catch (error) {
                return {qid, type: 'error', result: error.message};
            }
        });
        setImmediate(succeed, replies);
    },
};
