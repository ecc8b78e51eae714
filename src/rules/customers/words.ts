import {fold} from '../../lib/text';

/** Text reduced to its words, for comparing headers, keywords and names however they were typed. */
export function plainWords(text: string): string {
    return fold(/[^ -~À-ÿ]/.test(text) ? text.normalize('NFKC') : text)
        .replace(/ ?[!-/:-@[-`{-~\u2010-\u2027−][ -/:-@[-`{-~\u2010-\u2027−]*/g, ' ')
        .trim();
}

/** A phone number without its country and area codes, however it was typed. */
export function localPhone(phone: string): string {
    const digits = phone.replace(/\D/g, '').replace(/^0+(?=\d{10})/, '');
    return digits.slice(digits.length % 2 === 1 ? -9 : -8);
}

/** The words that find a name: "D'Ávila" is found by `avila` and by `davila`. */
export function searchWords(name: string): string[] {
    const joined = /['’]/.test(name) ? ` ${name.replace(/['’]/g, '')}` : '';
    const words = plainWords(name + joined).split(' ');
    return words.filter((word, at) => word !== '' && words.indexOf(word) === at);
}
