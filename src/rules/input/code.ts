import {fold} from '../../lib/text';

const LONGEST_PADDING = 15;

/** The form in which codes and ticket numbers are compared: a spreadsheet turns `000123` into `123` or `123.0`. */
export function codeKey(code: string): string {
    return fold(code)
        .replace(/^(\d+)[.,]0$/, '$1')
        .replace(/^0+(?=\d+$)/, '');
}

/** The ways in which a typed code may be stored, so that an index can find it. */
export function codeSpellings(typed: string): string[] {
    const key = codeKey(typed);
    const padded = Array.from({length: /^\d+$/.test(key) ? LONGEST_PADDING : 0}, (_, at) => key.padStart(at + 1, '0'));
    return [...new Set([typed.trim(), key, key.toUpperCase(), ...padded])].filter(Boolean);
}
