import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hasOutsideData, outsideJson} from '../../../testing/outsideData';
import {parseBrazilianTaxId, parseTaxId, restoreTaxId, withCheckDigits} from './taxId';

test.skipIf(!hasOutsideData)('agrees with every reference number', () => {
    for (const {value, valid} of outsideJson('tax-ids.json').vectors.filter(vector => vector.valid !== null)) {
        expect(parseBrazilianTaxId(value) !== null, value).toBe(valid);
    }
});

test('stores the printed form in Brazil and the typed one elsewhere', () => {
    expect(parseTaxId(' 12345678909', 'BR')).toBe('123.456.789-09');
    expect(parseTaxId('12abc34501de35', 'BR')).toBe('12.ABC.345/01DE-35');
    expect(parseTaxId('111.111.111-11', 'BR')).toBeNull();
    expect(parseTaxId('80012345-6', 'PY')).toBe('80012345-6');
});

test('restores dropped zeros, but not to a short code', () => {
    expect(restoreTaxId('112233000186')).toBe('00.112.233/0001-86');
    expect(restoreTaxId('191')).toBeNull();
});

test('any CPF survives losing its zeros, and none survives a changed check digit', () => {
    const cpfs = fc.property(fc.integer({min: 10_000, max: 99_999_998}), body => {
        const cpf = withCheckDigits(String(body).padStart(9, '0'));
        expect(restoreTaxId(String(Number(cpf)))?.replace(/\D/g, '')).toBe(cpf);
        expect(parseBrazilianTaxId(cpf.slice(0, 10) + ((Number(cpf[10]) + 1) % 10))).toBeNull();
    });
    fc.assert(cpfs, {seed: 1});
});
