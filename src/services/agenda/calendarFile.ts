import type {CalendarDate} from '../../rules/dates';
import type {NamedBytes} from '../../rules/files';
import {visitsBetween} from './agenda';

export async function agendaAsCalendar(agentId: string, from: CalendarDate, to: CalendarDate): Promise<NamedBytes> {
    const {writeCalendar} = await import('../../factories/calendar');
    const text = writeCalendar(await visitsBetween(agentId, from, to));
    return {name: `agenda-${from}.ics`, bytes: new TextEncoder().encode(text)};
}
