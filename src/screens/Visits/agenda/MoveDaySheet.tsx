import {z} from 'zod';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {DateField, Form} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {calendarDate} from '../../../entities/core/fields';
import {parse} from '../../../entities/core/parse';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {addDays} from '../../../rules/dates';
import {workingDaysFrom} from '../../../rules/visits/workingDay';
import type {AgendaDay} from '../../../services/visits/agenda/agenda';
import {moveDay} from '../../../services/visits/agenda/scheduling';
import {today} from '../../../services/session/clock';

const target = z.object({date: calendarDate()});

export function MoveDaySheet({agentId, day, onClose}: {agentId: string; day: AgendaDay; onClose(): void}) {
    const count = day.visits.filter(visit => visit.status === 'planned').length;
    const earliest = day.date < today() ? today() : addDays(day.date, 1);
    async function save(values: unknown) {
        const {date} = parse(target, values);
        const undo = await moveDay(agentId, day.date, date);
        notifyWithUndo(t('visits.agenda.dayMoved', {date: formatDate(date, 'weekdayDayMonth')}), undo);
    }
    return (
        <Form
            title={t('visits.agenda.moveDay')}
            saveLabel={t('visits.agenda.moveDaySave')}
            onClose={onClose}
            draftKey={`moveDay/${agentId}/${day.date}`}
            load={() => ({date: workingDaysFrom(earliest, day.plan.working.weekdays, 1)[0]})}
            save={save}>
            <Hint>{t('visits.agenda.moveDayHint', {count})}</Hint>
            <DateField name="date" label={t('visits.agenda.moveTo')} />
        </Form>
    );
}
