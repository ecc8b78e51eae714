import type {CalendarDate} from '../../../rules/dates';
import type {NamedBytes} from '../../../rules/files';
import {refuse} from '../../../rules/refusal';
import {visitsBetween} from './agenda';

export async function agendaAsCalendar(agentId: string, from: CalendarDate, to: CalendarDate): Promise<NamedBytes> {
    const {writeCalendar} = await import('../../../factories/visits/calendar');
    const visits = await visitsBetween(agentId, from, to);
    const text = visits.length > 0 ? writeCalendar(visits) : refuse('visits.agenda.exportEmpty', 'to');
    return {name: `agenda-${from}.ics`, bytes: new TextEncoder().encode(text)};
}
