import {statementWatchers} from '../src/device/database/index.node';
import type {SqlValue} from '../src/device/database/engine';

export interface Statement {
    text: string;
    params: SqlValue[];
}

/** The SQL that some work ran, in order. */
export async function statementsOf(work: () => Promise<unknown>): Promise<Statement[]> {
    const statements: Statement[] = [];
    const watch = (text: string, params: unknown[]) => void statements.push({text, params: params as SqlValue[]});
    statementWatchers.add(watch);
    await work().finally(() => statementWatchers.delete(watch));
    return statements;
}
