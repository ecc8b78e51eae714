const NEWER_THAN_ANDROID =
    /\bON CONFLICT\s*\(|\bOVER\s*\(|\bRETURNING\b|\bjson_\w+\(|->>|\bNULLS (FIRST|LAST)\b|\b(TRUE|FALSE)\b|\b(iif|concat|unixepoch|floor|ceil|sqrt|pow|power|cos|sin)\s*\(|\bFILTER\s*\(|\b(RENAME|DROP) COLUMN\b|\b(RIGHT|FULL) (OUTER )?JOIN\b|\bMATERIALIZED\b/i;

/** Refuses what SQLite 3.9, on the oldest supported Android, would refuse. */
export function assertRunsOnAndroid(sql: string): void {
    const tooNew = NEWER_THAN_ANDROID.exec(sql.replace(/'[^']*'/g, ''));
    if (tooNew || sql.split('?').length > 1000) {
        throw new Error(`Android's SQLite cannot run ${tooNew?.[0] ?? 'more than 999 variables'}`);
    }
}
