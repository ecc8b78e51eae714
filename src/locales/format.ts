import {DateTime} from 'luxon';
import {type CalendarDate, type Instant, inZone} from '../rules/dates';
import type {DecimalMark} from '../rules/input/number';
import {memoize} from '../lib/lists';
import {type Cents, fromCents} from '../rules/money';
import type {AreaUnit, MassUnit} from '../rules/units';
import {currentLanguage} from './language';

export interface Region {
    country: string;
    currency: string;
    areaUnit: AreaUnit;
    massUnit: MassUnit;
}

let region: Region = {country: 'BR', currency: 'BRL', areaUnit: 'ha', massUnit: 'kg'};

export function setRegion(next: Region): void {
    region = next;
}

export function currentRegion(): Region {
    return region;
}

export function decimalMark(): DecimalMark {
    return currentLanguage() === 'en' ? '.' : ',';
}

// Making a formatter costs far more than using one, above all on Android.
const numberFormats = new Map<string, Intl.NumberFormat>();

function numberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
    const key = currentLanguage() + JSON.stringify(options);
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(currentLanguage(), options);
    numberFormats.set(key, format);
    return format;
}

export function formatNumber(value: number, maxDecimals = 2): string {
    return numberFormat({maximumFractionDigits: maxDecimals}).format(value || 0);
}

/** Takes a fraction: 0.125 is 12.5%. */
export function formatPercent(fraction: number, maxDecimals = 0): string {
    return `${formatNumber(fraction * 100, maxDecimals)}%`;
}

export function formatMoney(cents: Cents, decimals: 0 | 2 = 2): string {
    const digits = {minimumFractionDigits: decimals, maximumFractionDigits: decimals};
    return numberFormat({style: 'currency', currency: region.currency, ...digits}).format(fromCents(cents) || 0);
}

/** Money without its symbol, under a heading that gives it. */
export function formatAmount(cents: Cents): string {
    return numberFormat({minimumFractionDigits: 2, maximumFractionDigits: 2}).format(fromCents(cents) || 0);
}

/** A price keeps its fraction of a cent, so that it still multiplies out to its total. */
export function formatUnitPrice(cents: number): string {
    const digits = {minimumFractionDigits: 2, maximumFractionDigits: 8};
    return numberFormat({style: 'currency', currency: region.currency, ...digits}).format(fromCents(cents));
}

export function currencySymbol(): string {
    return formatMoney(0, 0).replace(/[0\s]/g, '');
}

const DATE_PATTERNS = {
    medium: 'd MMM yyyy',
    numeric: 'dd/MM/yyyy',
    dayMonth: 'd MMM',
    weekday: 'ccc',
    weekdayDayMonth: 'ccc, d MMM',
    long: 'cccc, d MMM yyyy',
    month: 'LLL',
    monthYear: 'LLL yyyy',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

const PORTUGUESE_NAMES: Record<string, string> = {
    ...{Jan: 'jan', Feb: 'fev', Mar: 'mar', Apr: 'abr', May: 'mai', Jun: 'jun'},
    ...{Jul: 'jul', Aug: 'ago', Sep: 'set', Oct: 'out', Nov: 'nov', Dec: 'dez'},
    ...{Mon: 'seg', Tue: 'ter', Wed: 'qua', Thu: 'qui', Fri: 'sex', Sat: 'sáb', Sun: 'dom'},
    ...{Monday: 'Segunda', Tuesday: 'Terça', Wednesday: 'Quarta', Thursday: 'Quinta', Friday: 'Sexta'},
    ...{Saturday: 'Sábado', Sunday: 'Domingo'},
};

// A list shows the same few days over and over.
const englishDatesIn = memoize((style: DateStyle) =>
    memoize((date: CalendarDate) =>
        DateTime.fromISO(date, {zone: 'utc', locale: 'en-US'}).toFormat(DATE_PATTERNS[style]),
    ),
);

/** Luxon has English names built in; for any other language it needs parts of Intl that Hermes does badly. */
export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
    const english = englishDatesIn(style)(date);
    return currentLanguage() === 'en' ? english : english.replace(/[A-Za-z]+/g, word => PORTUGUESE_NAMES[word] ?? word);
}

/** Minutes after midnight as `14:05`. */
export function formatTime(minuteOfDay: number): string {
    // A route that starts late can end after midnight.
    if (minuteOfDay > 1440) {
        return `${formatTime(minuteOfDay % 1440)} (+${Math.floor(minuteOfDay / 1440)})`;
    }
    const minutes = Math.round(minuteOfDay);
    return [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
}

export function formatInstant(instant: Instant, zone?: string): string {
    const time = DateTime.fromMillis(instant, inZone(zone));
    return `${formatDate(time.toISODate() as CalendarDate)}, ${formatTime(time.hour * 60 + time.minute)}`;
}

export function formatDuration(minutes: number): string {
    const [hours, rest] = [Math.floor(Math.round(minutes) / 60), Math.round(minutes) % 60];
    return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

export function formatKm(km: number): string {
    return `${formatNumber(km, km < 100 ? 1 : 0)} km`;
}

/** Joins the details that are there into one line. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}
