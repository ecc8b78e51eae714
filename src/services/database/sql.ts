import type {SqlValue} from '../../device/database/engine';
import type {Scope, Table} from '../../entities/core/entity';
import {OPEN_VISIT_STATUSES} from '../../entities/Visit';
import type {Actor} from '../../rules/roles';

type Source = Table & {scope?: Scope};
type Part = Sql | Source | SqlValue | boolean | readonly (string | number)[];

export class Sql {
    constructor(readonly strings: readonly string[], readonly parts: readonly Part[]) {}
}

/**
 * Builds a query. An entity or projection in it stands for its live rows within the reader's scope, so no query can
 * forget either. A list becomes `(a, b)`. A clause that is left out is an empty query.
 */
export function sql(strings: TemplateStringsArray, ...parts: Part[]): Sql {
    return new Sql(strings, parts);
}

/** For column names and other SQL that the code itself chooses. Never for what a user typed. */
export function rawSql(text: string): Sql {
    return new Sql([text], []);
}

export function joinSql(clauses: Sql[], separator: string): Sql {
    return new Sql([...clauses.map((_, index) => (index === 0 ? '' : separator)), ''], clauses);
}

/** Joins the conditions that are given with AND. */
export function allOf(...conditions: (Sql | false | null | undefined | '')[]): Sql {
    const given = conditions.filter(condition => condition instanceof Sql).map(condition => sql`(${condition})`);
    return given.length > 0 ? joinSql(given, ' AND ') : sql`1`;
}

/** A condition for text found anywhere in a column, with LIKE's wildcards taken literally. */
export function contains(column: string, text: string): Sql {
    return sql`${rawSql(column)} LIKE ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`;
}

export function literal(value: string | number): string {
    if (typeof value === 'string') {
        return `'${value.replace(/'/g, "''").replace(/\0/g, '')}'`;
    }
    return Number.isFinite(value) ? (value < 0 ? `(${value})` : String(value)) : 'NULL';
}

/** Beside an OR, SQLite's own empty list makes it give up its indexes. */
const EMPTY_LIST = 'SELECT NULL WHERE 0';

const listOf = (values: readonly (string | number)[]) => `(${values.map(literal).join(', ') || EMPTY_LIST})`;

function agentCondition({name, scope, columns}: Source, agentId: string): string {
    const me = literal(agentId);
    switch (scope) {
        case 'customer':
            return `${name === 'customer' ? 'id' : 'customerId'} IN (SELECT id FROM customer WHERE ownerId = ${me}
                UNION ALL SELECT customerId FROM visit
                WHERE agentId = ${me} AND status IN ${listOf(OPEN_VISIT_STATUSES)} AND deleted = 0)`;
        case 'personal':
            return 'sharedWithId' in columns ? `${me} IN (agentId, sharedWithId)` : `agentId = ${me}`;
        case 'office':
            return '0';
        default:
            return '1';
    }
}

/** The condition that keeps a table's rows within what the actor may read, deleted ones included. */
export function scopeCondition(source: Source, actor: Actor | null): string {
    return actor?.role === 'agent' ? agentCondition(source, actor.userId) : '1';
}

function sourceSql(source: Source, actor: Actor | null): string {
    if (!source.scope) {
        return `"${source.name}"`;
    }
    const live = 'deleted' in source.columns ? 'deleted = 0 AND ' : '';
    return `(SELECT * FROM "${source.name}" WHERE ${live}${scopeCondition(source, actor)})`;
}

/** Only text is bound: Android binds numbers and nulls in a SELECT as text, and allows 999 variables. */
export function render(query: Sql, actor: Actor | null, params: SqlValue[] = []): {text: string; params: SqlValue[]} {
    const renderPart = (part: Part): string => {
        // Whatever the types say, a form's untouched field and a link's missing param are undefined.
        if (part === undefined || part === null) {
            return 'NULL';
        }
        if (typeof part === 'string') {
            params.push(part);
            return '?';
        }
        if (typeof part !== 'object') {
            return literal(Number(part));
        }
        if (part instanceof Sql) {
            return render(part, actor, params).text;
        }
        return 'columns' in part ? sourceSql(part, actor) : listOf(part);
    };
    const text = query.strings.reduce((done, next, index) => done + renderPart(query.parts[index - 1]) + next);
    return {text, params};
}
