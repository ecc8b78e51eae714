import {Organization} from '../../entities/Organization';
import {Task} from '../../entities/Task';
import {Visit} from '../../entities/Visit';
import {formatDate, formatDuration} from '../../locales/format';
import {addMonths, type CalendarDate} from '../../rules/dates';
import {sql} from '../database';
import {defineDoubt, oddDate, oddFigure} from '../doubts/doubt';
import {oddChanges} from '../doubts/oddChanges';

/** Under a year, so that a wrong year is caught. */
const MONTHS_AWAY = 11;
const MINUTES = {usual: 60, longest: 240};

const around = (day: CalendarDate) => ({from: addMonths(day, -MONTHS_AWAY), to: addMonths(day, MONTHS_AWAY)});

/** A repeat is expected near the day that its series gave it. */
export const visitDoubts = defineDoubt(Visit, ({date, seriesDate, durationMin}, _, today) => [
    oddDate('date', date, around(seriesDate ?? today)),
    durationMin > MINUTES.longest && oddFigure('durationMin', durationMin, MINUTES.usual, formatDuration),
]);

export const secondVisitDoubts = defineDoubt(Visit, async (visit, reader) => {
    const {id, customerId, propertyId, date, startMinute} = visit;
    const twins = sql`SELECT 1 FROM ${Visit} WHERE customerId = ${customerId} AND +date = ${date} AND id != ${id}
        AND propertyId IS ${propertyId} AND startMinute IS ${startMinute} AND kind != 'call' AND status != 'cancelled'`;
    const isSecond = visit.kind !== 'call' && visit.status !== 'cancelled' && (await reader.total(twins)) > 0;
    return [isSecond && {path: 'date', key: 'visits.agenda.form.second', params: {date: formatDate(date)}}];
});

export const planningRuleDoubts = defineDoubt(Organization, (rules, _reader, _today, before) =>
    oddChanges(['cadenceDaysA', 'cadenceDaysB', 'cadenceDaysC', 'speedKmh'], rules, before),
);

export const taskDoubts = defineDoubt(Task, ({dueDate}, _, today) => [oddDate('dueDate', dueDate, around(today))]);
