import type {Entity, RecordOf} from '../../entities/core/entity';
import {formatDate} from '../../locales/format';
import type {CalendarDate} from '../../rules/dates';
import type {Problem} from '../../rules/refusal';
import type {Reader} from '../database/reader';

type Found = (Problem | false | null | undefined)[];

/** What is allowed in a record, but more likely a slip than the truth. `reader` sees the save as if it were made. */
export interface Doubt<E extends Entity = Entity> {
    entity: E;
    find(record: RecordOf<E>, reader: Reader, today: CalendarDate, before?: RecordOf<E> | null): Found | Promise<Found>;
}

export function defineDoubt<E extends Entity>(entity: E, find: Doubt<E>['find']): Doubt<E> {
    return {entity, find};
}

/** A date outside the span in which it is expected. */
export function oddDate(
    path: string,
    date: CalendarDate | null,
    {from, to}: {from?: CalendarDate | null; to?: CalendarDate | null},
): Problem | false {
    if (date && from && date < from) {
        return {path, key: 'doubts.before', params: {date: formatDate(date), limit: formatDate(from)}};
    }
    if (date && to && date > to) {
        return {path, key: 'doubts.after', params: {date: formatDate(date), limit: formatDate(to)}};
    }
    return false;
}

/** A figure over `times` times the expected one, or under that fraction of it. A missing or zero one passes. */
export function oddFigure(
    path: string,
    typed: number | null | undefined,
    expected: number | null | undefined,
    show: (figure: number) => string,
    times = 3,
): Problem | false {
    return (
        !!typed &&
        !!expected &&
        (typed > expected * times || typed < expected / times) && {
            path,
            key: 'doubts.far',
            params: {typed: show(typed), expected: show(expected)},
        }
    );
}
