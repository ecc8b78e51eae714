const CPF_LENGTH = 11;
const CNPJ_LENGTH = 14;
/** Below this, a number padded with zeros is more likely a member's code that passes the check by chance. */
const SHORTEST_RESTORED = 7;

/** Modulo 11, with weights rising from the right. A letter counts as its ASCII code less 48. */
function checkDigit(body: string, maxWeight: number): number {
    let sum = 0;
    for (let place = 0; place < body.length; place++) {
        sum += (body.charCodeAt(body.length - 1 - place) - 48) * (2 + (place % (maxWeight - 1)));
    }
    return sum % 11 < 2 ? 0 : 11 - (sum % 11);
}

/** Completes the 9 digits of a CPF or the 12 characters of a CNPJ. */
export function withCheckDigits(body: string): string {
    const maxWeight = body.length === CPF_LENGTH - 2 ? 11 : 9;
    const withFirst = body + checkDigit(body, maxWeight);
    return withFirst + checkDigit(withFirst, maxWeight);
}

export function bareTaxId(text: string): string {
    return text.replace(/[\s./\-–]/g, '').toUpperCase();
}

/** A CPF or CNPJ in its printed form, which is how it is stored, or null if it is neither. */
export function parseBrazilianTaxId(text: string): string | null {
    const id = bareTaxId(text);
    if (!/^(\d{11}|[\dA-Z]{12}\d\d)$/.test(id) || /^(.)\1+$/.test(id) || withCheckDigits(id.slice(0, -2)) !== id) {
        return null;
    }
    return id.length === CPF_LENGTH
        ? `${id.slice(0, 3)}.${id.slice(3, 6)}.${id.slice(6, 9)}-${id.slice(9)}`
        : `${id.slice(0, 2)}.${id.slice(2, 5)}.${id.slice(5, 8)}/${id.slice(8, 12)}-${id.slice(12)}`;
}

/** Outside Brazil a tax ID is free text. */
export function parseTaxId(text: string, country: string): string | null {
    return country === 'BR' && text !== '' ? parseBrazilianTaxId(text) : text;
}

/** Puts back the leading zeros that a spreadsheet dropped. A number that fits both kinds is taken as a CPF. */
export function restoreTaxId(digits: string): string | null {
    if (!/^\d+$/.test(digits) || digits.length < SHORTEST_RESTORED) {
        return null;
    }
    const padded = (length: number) => parseBrazilianTaxId(digits.padStart(length, '0'));
    return padded(CPF_LENGTH) ?? padded(CNPJ_LENGTH);
}
