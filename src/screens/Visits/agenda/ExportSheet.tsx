import {z} from 'zod';
import {DateField, Form} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {shareFile} from '../../../device/files/files';
import {calendarDate} from '../../../entities/core/fields';
import {parse} from '../../../entities/core/parse';
import {t} from '../../../locales';
import {addMonths, type CalendarDate} from '../../../rules/dates';
import {agendaAsCalendar} from '../../../services/visits/agenda/calendarFile';

const period = z.object({from: calendarDate(), to: calendarDate()});

export function ExportSheet({agentId, from, onClose}: {agentId: string; from: CalendarDate; onClose(): void}) {
    async function save(values: unknown) {
        const chosen = parse(period, values);
        await shareFile(await agendaAsCalendar(agentId, chosen.from, chosen.to));
    }
    return (
        <Form
            title={t('visits.agenda.exportCalendar')}
            saveLabel={t('common.export')}
            onClose={onClose}
            draftKey={null}
            load={() => ({from, to: addMonths(from, 3)})}
            save={save}>
            <DateField name="from" label={t('visits.agenda.exportFrom')} />
            <DateField name="to" label={t('visits.agenda.exportTo')} />
            <Hint>{t('visits.agenda.exportHint')}</Hint>
        </Form>
    );
}
