/** The digits of a phone with its country code, or null when they cannot be told. Outside Brazil it must start with +. */
export function internationalDigits(phone: string, country: string): string | null {
    const digits = phone.replace(/\D/g, '');
    if (phone.trim().startsWith('+')) {
        return /^\d{8,15}$/.test(digits) ? digits : null;
    }
    // After 55, or a trunk 0 with or without a carrier's code: the area code, then 8 digits, or 9 for a mobile.
    const [, national] = /^(?:55|0\d\d|0)?([1-9]{2}9?\d{8})$/.exec(digits) ?? [];
    return country === 'BR' && national ? `55${national}` : null;
}
