import {Task} from '../../entities/Task';
import {Visit} from '../../entities/Visit';
import {addMonths, type CalendarDate} from '../../rules/dates';
import {defineDoubt, oddDate} from '../doubts/doubt';

/** Under a year, so that a wrong year is caught. */
const MONTHS_AWAY = 11;

const around = (day: CalendarDate) => ({from: addMonths(day, -MONTHS_AWAY), to: addMonths(day, MONTHS_AWAY)});

/** A repeat is expected near the day that its series gave it. */
export const visitDoubts = defineDoubt(Visit, ({date, seriesDate}, _, today) => [
    oddDate('date', date, around(seriesDate ?? today)),
]);

export const taskDoubts = defineDoubt(Task, ({dueDate}, _, today) => [oddDate('dueDate', dueDate, around(today))]);
