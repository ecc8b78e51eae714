import {AgentField, DateField, Form, RecordForm, TimeField} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {Visit} from '../../../entities/Visit';
import {t} from '../../../locales';
import {formatInstant} from '../../../locales/format';
import {dateAt, instantAt, minuteOfDayAt} from '../../../rules/dates';
import {MINUTE_MS} from '../../../rules/visits/checkIn';
import {refuse} from '../../../rules/refusal';
import {checkOutAt} from '../../../services/visits/record/checkIn';
import type {VisitFile} from '../../../services/visits/record/visitFile';

interface SheetProps {
    file: VisitFile;
    onClose(): void;
}

export function WhenLeftSheet({file: {visit}, onClose}: SheetProps) {
    const since = visit.checkIn?.time ?? 0;
    const likely = Math.min(Date.now(), since + visit.durationMin * MINUTE_MS);
    return (
        <Form
            title={t('visits.record.forgotten.question')}
            saveLabel={t('visits.record.checkOut')}
            onClose={onClose}
            draftKey={`leftAt/${visit.id}`}
            load={() => ({date: dateAt(likely, visit.zone), checkOut: minuteOfDayAt(likely, visit.zone)})}
            save={async ({date, checkOut}) => {
                if (!date || !Number.isFinite(checkOut)) {
                    refuse('errors.required', date ? 'checkOut' : 'date');
                }
                const time = instantAt(date, checkOut, visit.zone);
                // The check-in has seconds and a typed time has none, so its own minute counts as not before it.
                return checkOutAt(visit.id, since - time < MINUTE_MS ? Math.max(time, since) : time);
            }}>
            <Hint>{t('visits.record.checkedInAt', {time: formatInstant(since, visit.zone)})}</Hint>
            <DateField name="date" label={t('common.date')} />
            <TimeField name="checkOut" label={t('visits.record.forgotten.leftAt')} />
        </Form>
    );
}

export function AssignSheet({file: {visit}, onClose}: SheetProps) {
    return (
        <RecordForm entity={Visit} id={visit.id} title={t('team.assign')} onClose={onClose}>
            <AgentField name="agentId" label={t('common.agent')} hint={t('team.assignHint')} />
        </RecordForm>
    );
}
