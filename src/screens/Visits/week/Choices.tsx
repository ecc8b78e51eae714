import {useDeferredValue} from 'react';
import {View} from 'react-native';
import {LabelledChips} from '../../../components/controls/LabelledChips';
import {CustomerInput} from '../../../components/customers/CustomerField';
import {CheckInput, FieldRow, NumberInput} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {useShownSoFar} from '../../../components/lists/useShownSoFar';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {addDays, type CalendarDate, mondayOf} from '../../../rules/dates';
import {today} from '../../../services/session/clock';
import {nextBookings} from '../../../services/visits/agenda/week';
import type {DueCustomer} from '../../../services/visits/due';
import {PlaceChoices} from './PlaceChoices';
import type {WeekChoices} from './useWeekChoices';

const MOST_IN_VIEW = 8;

export function firstReason({reasons: [reason]}: DueCustomer): string {
    return reason ? t(reason.key, reason.params) : '';
}

export const bookedNote = (date?: CalendarDate) =>
    !!date && t('visits.route.week.bookedFor', {date: formatDate(date, 'weekdayDayMonth')});

export function DayChoices({choices}: {choices: WeekChoices}) {
    const {monday, openDates, dates, durationMin, mostPerDay, errors, change} = choices;
    const thisMonday = mondayOf(today());
    const mondays = [...new Set([...[0, 7, 14].map(days => addDays(thisMonday, days)), monday])];
    return (
        <Section>
            <LabelledChips
                label={t('visits.route.week.week')}
                options={mondays.map(value => ({
                    value,
                    label: value === thisMonday ? t('visits.route.week.thisWeek') : formatDate(value, 'dayMonth'),
                }))}
                value={monday}
                onPress={chosen => change({monday: chosen, dates: undefined})}
            />
            <LabelledChips
                label={t('visits.route.week.days')}
                options={openDates.map(value => ({
                    value,
                    label: `${formatDate(value, 'weekday')} ${Number(value.slice(8))}`,
                }))}
                value={dates}
                onPress={date => change({dates: openDates.filter(other => dates.includes(other) !== (other === date))})}
            />
            <FieldRow>
                <NumberInput
                    label={t('visits.route.week.duration')}
                    suffix="min"
                    value={durationMin}
                    error={errors.durationMin}
                    onChange={minutes => change({durationMin: minutes})}
                />
                <NumberInput
                    label={t('visits.route.week.mostPerDay')}
                    hint={t('visits.route.week.noLimit')}
                    value={mostPerDay}
                    error={errors.mostPerDay}
                    onChange={count => change({mostPerDay: count})}
                />
            </FieldRow>
        </Section>
    );
}

export function CustomerChoices({choices}: {choices: WeekChoices}) {
    const {candidates = [], chosen, skippedIds, change, include} = choices;
    const {shown, more} = useShownSoFar(candidates.length);
    const {data: bookings} = useRead(
        nextBookings,
        candidates.slice(0, shown).map(customer => customer.id),
        today(),
    );
    const drawn = useDeferredValue(shown, MOST_IN_VIEW);
    const hasAll = chosen.length === candidates.length;
    return (
        <Section
            title={t('visits.route.week.customers', {chosen: chosen.length, total: candidates.length})}
            actions={[
                candidates.length > 0 && {
                    label: t(hasAll ? 'common.none' : 'common.all'),
                    onPress: () =>
                        change({towns: [], skippedIds: hasAll ? candidates.map(customer => customer.id) : []}),
                },
            ]}>
            <PlaceChoices choices={choices} />
            <CustomerInput
                label={t('visits.route.week.addCustomer')}
                value={null}
                onChange={id => id && include([id], true)}
            />
            {candidates.length === 0 && <Hint>{t('visits.route.week.nobody')}</Hint>}
            <View>
                {candidates.slice(0, drawn).map(customer => (
                    <CheckInput
                        key={customer.id}
                        label={customer.name}
                        detail={joinDetails(
                            firstReason(customer),
                            bookedNote(bookings?.[customer.id]),
                            !customer.property?.place && t('visits.agenda.noLocation'),
                        )}
                        value={!skippedIds.includes(customer.id)}
                        onChange={isOn => include([customer.id], isOn)}
                    />
                ))}
            </View>
            {more}
        </Section>
    );
}
