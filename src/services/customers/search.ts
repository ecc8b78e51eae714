import {Customer} from '../../entities/Customer';
import {Property} from '../../entities/Property';
import {byId} from '../../lib/lists';
import {codeSpellings} from '../../rules/input/code';
import {bareTaxId} from '../../rules/input/taxId';
import {nearWords, type Vocabulary, vocabularyOf} from '../../rules/customers/nearWords';
import {fold} from '../../lib/text';
import {localPhone, plainWords} from '../../rules/customers/words';
import {allOf, db, joinSql, type Page, paged, rawSql, type Sql, sql} from '../database';
import {currentSession, isAgent, type Session} from '../session';
import {CustomerWord} from './words';

const MAX_WORDS = 6;
const MAX_WORD_LENGTH = 30;
const SHORTEST_TYPO = 3;
const LAST_CHARACTER = String.fromCodePoint(0x10ffff);

export interface CustomerFilter {
    search?: string;
    status?: Customer['status'] | null;
    ownerId?: string | null;
}

/** A typed word, with the stored words that it may be a misspelling of. */
interface Term {
    typed: string;
    near: string[];
}

/** An agent's few words are found from her customers, so that she never walks the whole organisation's. */
const readableWords = () =>
    isAgent()
        ? sql`(SELECT customerId, +word AS word, words FROM ${CustomerWord} WHERE sourceId IN (SELECT id FROM ${Customer}))`
        : sql`${CustomerWord}`;

const vocabularies = new WeakMap<Session, Vocabulary>();

async function vocabulary(): Promise<Vocabulary> {
    const session = currentSession();
    let known = vocabularies.get(session);
    if (!known) {
        const rows = await db.rows<{word: string}>(
            sql`SELECT DISTINCT word FROM ${readableWords()} WHERE word >= 'a' ORDER BY word`,
        );
        known = vocabularyOf(rows.map(({word}) => word));
        vocabularies.set(session, known);
        // A visit can bring another agent's customer into an agent's scope.
        const followsVisits = isAgent();
        const stop = session.store.onChange(tables => {
            if (tables.has(CustomerWord.name) || (followsVisits && tables.has('visit'))) {
                vocabularies.delete(session);
                stop();
            }
        });
    }
    return known;
}

const startsWith = (column: string, text: string) =>
    sql`${rawSql(column)} >= ${text} AND ${rawSql(column)} < ${text + LAST_CHARACTER}`;
const has = (text: string) => sql`instr(words, ${text}) > 0`;

function termsOf(search: string): Term[] {
    if (/^[\d\s()+./-]+$/.test(search) || /^[\da-z]{2}\.[\da-z]{3}\.\S*$/i.test(search)) {
        const typed = bareTaxId(search).replace(/[()+]/g, '').toLowerCase();
        return [{typed, near: typed.length > 8 ? [localPhone(typed)] : []}];
    }
    const words = plainWords(search).split(' ').slice(0, MAX_WORDS);
    return words.map(word => ({typed: word.slice(0, MAX_WORD_LENGTH), near: []}));
}

/** Customers with a word for every term. Whole words come first, then beginnings, then misspellings. */
function matching(terms: Term[], condition: Sql, limit: number): Promise<Customer[]> {
    const [rarest] = [...terms].sort((a, b) => b.typed.length - a.typed.length);
    const nearOf = (term: Term) => term.near.map(word => has(` ${word} `));
    const hasEvery = terms.map(term => joinSql([has(` ${term.typed}`), ...nearOf(term)], ' OR '));
    const costs = terms.map(term => {
        const cases = [has(` ${term.typed} `), has(` ${term.typed}`), ...nearOf(term)];
        const whens = cases.map((test, cost) => sql`WHEN ${test} THEN ${Math.min(cost, 2)}`);
        return sql`(CASE ${joinSql(whens, ' ')} END)`;
    });
    // Of two names with the same words, the one that has them in the typed order is the closer.
    const place = (term: Term) => sql`instr(words, ${` ${term.near[0] ?? term.typed}`})`;
    const inOrder = terms.slice(1).map((term, at) => sql`(${place(term)} < ${place(terms[at])})`);
    const found = (word: Sql) =>
        sql`SELECT customerId, words FROM ${readableWords()} WHERE ${allOf(word, ...hasEvery)}`;
    const candidates = [startsWith('word', rarest.typed), ...(rarest.near.length ? [sql`word IN ${rarest.near}`] : [])];
    return db.decoded(
        Customer,
        sql`SELECT c.* FROM (${joinSql(candidates.map(found), ' UNION ')} LIMIT -1) found
            CROSS JOIN ${Customer} c ON c.id = found.customerId WHERE ${condition} GROUP BY found.customerId
            ORDER BY ${joinSql([...costs, ...inOrder], ' + ')}, length(sortName), sortName, id LIMIT ${limit}`,
    );
}

async function withNearWords(terms: Term[], onlyUnknown: boolean): Promise<Term[]> {
    const known = await vocabulary();
    const widened: Term[] = [];
    for (const term of terms) {
        const isKnown = () => db.exists(sql`${readableWords()} WHERE ${startsWith('word', term.typed)}`);
        const keeps = term.typed.length < SHORTEST_TYPO || /\d/.test(term.typed) || (onlyUnknown && (await isKnown()));
        widened.push(keeps ? term : {...term, near: nearWords(term.typed, known)});
    }
    return widened;
}

/** Customers who have this ERP code, or whose property has. Every code has a digit. */
async function withCode(search: string, condition: Sql): Promise<Customer[]> {
    const hasCode = sql`erpCode IN ${codeSpellings(search)}`;
    const ids = sql`SELECT id FROM ${Customer} WHERE ${hasCode} UNION SELECT customerId FROM ${Property} WHERE ${hasCode}`;
    return /\d/.test(search) ? db.find(Customer, sql`id IN (${ids}) AND ${condition} ORDER BY ${hasCode} DESC`) : [];
}

/**
 * Customers by name, or the best matches first: an ERP code, names that start with the search, then names with its words in any
 * order. Only when nothing has those words are they taken as misspelt.
 */
export async function findCustomers({search = '', status, ownerId}: CustomerFilter, page: Page): Promise<Customer[]> {
    const text = fold(search);
    // The plus keeps SQLite on the index that the search needs.
    const [statusColumn, ownerColumn] = ['status', 'ownerId'].map(column => rawSql(text ? `+${column}` : column));
    const condition = allOf(status && sql`${statusColumn} = ${status}`, ownerId && sql`${ownerColumn} = ${ownerId}`);
    if (text === '') {
        return db.find(Customer, sql`${condition} ORDER BY sortName ${paged(page)}`);
    }
    const wanted = page.offset + page.limit;
    const startsName = startsWith('sortName', text);
    let found = await db.find(Customer, sql`${startsName} AND ${condition} ORDER BY sortName LIMIT ${wanted}`);
    const terms = termsOf(text).filter(term => term.typed !== '');
    if (found.length < wanted && terms.length > 0) {
        found = found.concat(await matching(terms, sql`${condition} AND NOT (${startsName})`, wanted - found.length));
    }
    found = [...byId([...(await withCode(search, condition)), ...found]).values()];
    for (const onlyUnknown of terms.length > 0 ? [true, false] : []) {
        const widened = found.length === 0 ? await withNearWords(terms, onlyUnknown) : [];
        if (widened.some(term => term.near.length > 0)) {
            found = await matching(widened, condition, wanted);
        }
    }
    return found.slice(page.offset, wanted);
}
