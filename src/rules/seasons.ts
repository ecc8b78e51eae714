import type {CalendarDate} from './dates';

/** July to June, written `2026/27`. */
export type Season = string;

export function seasonStarting(year: number): Season {
    return `${year}/${String((year + 1) % 100).padStart(2, '0')}`;
}

export function startYearOf(season: Season): number {
    return Number(season.slice(0, 4));
}

export function seasonOf(date: CalendarDate): Season {
    return seasonStarting(Number(date.slice(0, 4)) - (date.slice(5, 7) < '07' ? 1 : 0));
}

export function shiftSeason(season: Season, years: number): Season {
    return seasonStarting(startYearOf(season) + years);
}

/** Reads `2026/27`, `26/27`, `2026/2027` and `2026-27`; null when the two years do not follow each other. */
export function parseSeason(text: string): Season | null {
    const years = /^(\d{4}|\d{2})\s*[/\\\-–]\s*(\d{4}|\d{2})$/.exec(text.trim());
    if (!years) {
        return null;
    }
    const start = Number(years[1].padStart(4, '20'));
    return String(start + 1).endsWith(years[2]) ? seasonStarting(start) : null;
}
