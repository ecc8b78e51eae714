import type {Row} from './engine';

const QUALIFIED = /^"?\w+"?\."?(\w+)"?$/;

/** Before 3.20, SQLite names a subquery's column as it was selected, `v.status`. Later versions call it `status`. */
export function withPlainNames(rows: Row[]): Row[] {
    const given = Object.keys(rows[0] ?? {});
    if (!given.some(name => QUALIFIED.test(name))) {
        return rows;
    }
    const plain = given.map(name => name.replace(QUALIFIED, '$1'));
    return rows.map(row => Object.fromEntries(given.map((name, index) => [plain[index], row[name]])));
}
