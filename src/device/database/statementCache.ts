const KEPT = 200;

/** Prepares each text once, and lets go of the statement that has gone unused the longest. */
export function statementCache<Statement>(prepare: (sql: string) => Statement, release?: (old: Statement) => void) {
    const statements = new Map<string, Statement>();
    return (sql: string): Statement => {
        const statement = statements.get(sql) ?? prepare(sql);
        statements.delete(sql);
        statements.set(sql, statement);
        if (statements.size > KEPT) {
            const [[oldestSql, oldest]] = statements;
            statements.delete(oldestSql);
            release?.(oldest);
        }
        return statement;
    };
}
