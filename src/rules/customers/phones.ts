import {localPhone} from './words';

const SHORTEST_NUMBER = 8;
const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** The numbers in a cell such as `(44) 99811-2200 / (44) 99700-1234`. An extension stays with its number. */
export function splitPhones(text: string): string[] {
    const phones: string[] = [];
    for (const part of text.replace(/(\d{4}) +(?=\(\d)/g, '$1;').split(/[/;,|\n]| (?:e|ou|or|and) /)) {
        const last = phones.length - 1;
        if (!/[1-9]/.test(part)) {
            continue;
        }
        if (last >= 0 && Math.min(digitCount(part), digitCount(phones[last])) < SHORTEST_NUMBER) {
            phones[last] += `/${part.trim()}`;
        } else {
            phones.push(part.trim());
        }
    }
    return distinctPhones(phones);
}

/** Each number once, as it was first written. */
export function distinctPhones(phones: string[]): string[] {
    if (phones.length < 2) {
        return phones;
    }
    const locals = phones.map(localPhone);
    return phones.filter((_, at) => locals.indexOf(locals[at]) === at);
}

export const sharePhone = (some: string[], others: string[]) =>
    some.some(phone => others.some(other => localPhone(other) === localPhone(phone)));
