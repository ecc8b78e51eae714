export type DecimalMark = ',' | '.';

const LONGEST_NUMBER = 40;

const GROUPED_BY = {
    '.': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
    ',': /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
};

/**
 * Reads a number typed with either decimal mark, or gives NaN. `decimalMark` settles only what could be read both
 * ways: `30.000` is thirty thousand where the mark is a comma.
 */
export function parseNumber(text: string, decimalMark: DecimalMark): number {
    if (text.trim().length > LONGEST_NUMBER) {
        return NaN;
    }
    const compact = text.trim().replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
    const digits = compact.replace(/^[-−+]\s*/, '');
    const sign = /^[-−]/.test(compact) ? -1 : 1;
    const groupMark = decimalMark === ',' ? '.' : ',';
    const ungrouped = (mark: DecimalMark) => sign * Number(digits.split(mark).join('').replace(',', '.'));

    if (GROUPED_BY[groupMark].test(digits)) {
        return ungrouped(groupMark);
    }
    if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) {
        return sign * Number(digits.replace(',', '.'));
    }
    return GROUPED_BY[decimalMark].test(digits) ? ungrouped(decimalMark) : NaN;
}
