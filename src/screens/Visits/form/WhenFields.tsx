import type {UseFormReturn} from 'react-hook-form';
import {LabelledChips} from '../../../components/controls/LabelledChips';
import {Banner} from '../../../components/detail/Banner';
import {ChoiceField, DateField, FieldRow, NumberField, TimeField} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {useRead} from '../../../hooks/useRead';
import {zoneNote} from '../../../components/visits/visitStatus';
import {timesInUse, VISIT_TIMINGS} from '../../../entities/Visit';
import {optionsOf, t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {type Repeat, REPEAT_RHYTHMS} from '../../../rules/visits/repeats';
import {clashingCustomers} from '../../../services/visits/agenda/agenda';
import {missedVisitFor} from '../../../services/visits/agenda/scheduling';
import {seriesDates} from '../../../services/visits/agenda/series';
import {weekdayOptions} from '../weekdays';
import {repeatOf, type VisitValues} from './visitForm';

function ClashWarning({values}: {values: VisitValues}) {
    const {id = '', agentId, date, propertyId, durationMin} = values;
    const {data: names = []} = useRead(clashingCustomers, {
        id,
        agentId,
        date,
        propertyId,
        durationMin,
        ...timesInUse(values),
    });
    return (
        names.length > 0 && <Banner tone="warning">{t('visits.agenda.form.clash', {names: names.join(', ')})}</Banner>
    );
}

export function WhenFields({values}: {values: VisitValues}) {
    const {timing, startMinute, durationMin, date} = values;
    const isComplete = timing !== 'free' && Number.isFinite(startMinute) && Number.isFinite(durationMin) && !!date;
    const zone = !!values.id && isComplete && zoneNote(values);
    return (
        <>
            <DateAndDuration />
            <ChoiceField
                name="timing"
                label={t('visits.agenda.form.timing')}
                options={optionsOf('visits.agenda.form.timings', VISIT_TIMINGS)}
            />
            {timing === 'fixed' && <TimeField name="startMinute" label={t('visits.agenda.form.at')} />}
            {timing === 'window' && (
                <FieldRow>
                    <TimeField name="startMinute" label={t('visits.agenda.form.from')} />
                    <TimeField name="windowEndMinute" label={t('visits.agenda.form.to')} />
                </FieldRow>
            )}
            {zone && <Hint>{zone.label}</Hint>}
            {isComplete && <ClashWarning values={values} />}
        </>
    );
}

export function DateAndDuration() {
    return (
        <FieldRow>
            <DateField name="date" label={t('common.date')} />
            <NumberField name="durationMin" label={t('visits.agenda.form.duration')} suffix="min" />
        </FieldRow>
    );
}

/** What the series would be, or nothing while its fields are not yet right. */
function SeriesPreview({values, repeat}: {values: VisitValues; repeat: Repeat}) {
    const {customerId, propertyId, agentId, date} = values;
    const series = useRead(seriesDates, {customerId, propertyId, agentId, date, ...timesInUse(values)}, repeat);
    const {dates = [], alreadyBooked = 0} = (!series.error && series.data) || {};
    return (
        <Hint>
            {joinDetails(
                dates.length > 0 &&
                    t('visits.agenda.form.series', {
                        count: dates.length,
                        first: formatDate(dates[0], 'weekdayDayMonth'),
                    }),
                alreadyBooked > 0 && t('visits.agenda.form.alreadyBooked', {count: alreadyBooked}),
            )}
        </Hint>
    );
}

function LateEntryPreview({values: {customerId, propertyId, agentId, date}}: {values: VisitValues}) {
    const missed = useRead(missedVisitFor, {customerId, propertyId, agentId, date}).data;
    return missed && <Hint>{t('visits.agenda.form.completes', {date: formatDate(missed.date, 'dayMonth')})}</Hint>;
}

export function SavePreview({values}: {values: VisitValues}) {
    const repeat = values.mode === 'plan' && repeatOf(values);
    return repeat ? (
        <SeriesPreview values={values} repeat={repeat} />
    ) : (
        values.mode === 'late' && <LateEntryPreview values={values} />
    );
}

export function RepeatFields({values, form}: {values: VisitValues; form: UseFormReturn<VisitValues>}) {
    const isRepeating = values.rhythm !== 'none';
    return (
        <>
            <ChoiceField
                name="rhythm"
                label={t('visits.agenda.form.repeat')}
                options={optionsOf('visits.agenda.form.rhythms', ['none', ...REPEAT_RHYTHMS])}
            />
            {isRepeating && (
                <>
                    <LabelledChips
                        label={t('visits.agenda.form.weekday')}
                        options={weekdayOptions()}
                        value={repeatOf(values)?.weekday}
                        onPress={weekday => form.setValue('weekday', weekday)}
                    />
                    <DateField name="until" label={t('visits.agenda.form.until')} />
                </>
            )}
        </>
    );
}
