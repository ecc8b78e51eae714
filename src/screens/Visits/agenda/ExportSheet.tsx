import {z} from 'zod';
import {DateField, Form} from '../../../components/form';
import {Hint} from '../../../components/Hint';
import {shareFile} from '../../../device/files';
import {calendarDate} from '../../../entities/core/fields';
import {parse} from '../../../entities/core/parse';
import {t} from '../../../locales';
import {addMonths, type CalendarDate} from '../../../rules/dates';
import {agendaAsCalendar} from '../../../services/agenda/calendarFile';

const period = z.object({from: calendarDate(), to: calendarDate()});

export function ExportSheet({agentId, from, onClose}: {agentId: string; from: CalendarDate; onClose(): void}) {
    async function save(values: unknown) {
        const chosen = parse(period, values);
        await shareFile(await agendaAsCalendar(agentId, chosen.from, chosen.to));
    }
    return (
        <Form
            title={t('agenda.exportCalendar')}
            saveLabel={t('common.export')}
            onClose={onClose}
            draftKey={null}
            load={() => ({from, to: addMonths(from, 3)})}
            save={save}>
            <DateField name="from" label={t('agenda.exportFrom')} />
            <DateField name="to" label={t('agenda.exportTo')} />
            <Hint>{t('agenda.exportHint')}</Hint>
        </Form>
    );
}
