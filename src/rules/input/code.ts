import {fold} from '../../lib/text';

const LONGEST_PADDING = 15;
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:[., ]\d{3})+)(?:[.,]0|,00)?$/;

/** The form in which codes and ticket numbers are compared: a spreadsheet turns `001234` into `1234.0` or `1,234`. */
export function codeKey(code: string): string {
    return fold(code)
        .replace(WHOLE_NUMBER, (_, digits: string) => digits.replace(/\D/g, ''))
        .replace(/^0+(?=\d+$)/, '');
}

/** The ways in which a typed code may be stored, so that an index can find it. */
export function codeSpellings(typed: string): string[] {
    const key = codeKey(typed);
    const padded = Array.from({length: /^\d+$/.test(key) ? LONGEST_PADDING : 0}, (_, at) => key.padStart(at + 1, '0'));
    const grouped = [...'., '].flatMap(mark => padded.map(digits => digits.replace(/\B(?=(\d{3})+$)/g, mark)));
    return [...new Set([typed.trim(), key, key.toUpperCase(), `${key}.0`, ...padded, ...grouped])].filter(Boolean);
}
