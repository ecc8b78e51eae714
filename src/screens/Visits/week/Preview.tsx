import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {Banner} from '../../../components/detail/Banner';
import {Figures} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {useShownSoFar} from '../../../components/lists/useShownSoFar';
import {Section} from '../../../components/detail/Section';
import {TimeBlock} from '../../../components/visits/VisitRow';
import {t} from '../../../locales';
import {formatDate, formatKm, formatNumber, formatTime, joinDetails} from '../../../locales/format';
import type {CalendarDate} from '../../../rules/dates';
import {isWanted, newVisitsOf, type WantedVisit, type WeekProposal} from '../../../services/visits/agenda/week';
import {DayHeading, seriesOf} from '../DayHeading';
import {estimatesNote, finishLabel, legMark} from '../dayTexts';
import {BesideMap, pageStyles, RouteMap} from '../RouteMap';
import {bookedNote, firstReason} from './Choices';

function LeftOut({title, visits}: {title: string; visits: (WantedVisit & {date?: CalendarDate})[]}) {
    const {shown, more} = useShownSoFar(visits.length);
    return (
        visits.length > 0 && (
            <Section title={title} rows>
                {visits.slice(0, shown).map(visit => (
                    <Row
                        key={visit.id}
                        title={visit.customerName}
                        subtitle={bookedNote(visit.date) || firstReason(visit.due)}
                    />
                ))}
                {more}
            </Section>
        )
    );
}

export function Preview({proposal}: {proposal: WeekProposal}) {
    const {days, working, km, listOrderKm, noRoom, unlocated, alreadyBooked, overfull} = proposal;
    const routes = useMemo(
        () =>
            days.map(({date, stops}) => ({
                start: working.base,
                stops: stops.map(stop => stop.item),
                series: seriesOf(date),
            })),
        [days, working],
    );
    const overfullDates = overfull.map(date => formatDate(date, 'weekdayDayMonth')).join('; ');

    return (
        <BesideMap map={<RouteMap routes={routes} working={working} />}>
            {map => (
                <ScrollView tabIndex={0} contentContainerStyle={pageStyles.content}>
                    <Section>
                        <Figures
                            compact
                            figures={[
                                {
                                    label: t('visits.route.week.newVisits'),
                                    value: formatNumber(newVisitsOf(proposal).length),
                                },
                                {label: t('visits.route.distance'), value: formatKm(km)},
                                listOrderKm - km >= 0.1 && {
                                    label: t('visits.route.week.saved'),
                                    value: formatKm(listOrderKm - km),
                                    note: t('visits.route.week.savedNote'),
                                    tone: 'good',
                                },
                            ]}
                        />
                        <Hint small>{estimatesNote(working)}</Hint>
                    </Section>
                    {noRoom.length > 0 && (
                        <Banner tone="warning">{t('visits.route.week.noRoomHint', {count: noRoom.length})}</Banner>
                    )}
                    {overfull.length > 0 && (
                        <Banner tone="warning">{t('visits.route.week.overfull', {dates: overfullDates})}</Banner>
                    )}
                    {map}
                    {days.map(day => (
                        <Section key={day.date} rows>
                            <DayHeading
                                date={day.date}
                                subtitle={
                                    day.stops.length + day.offRoute.length === 0
                                        ? t('visits.agenda.freeDay')
                                        : joinDetails(
                                              t('visits.agenda.count', {count: day.stops.length + day.offRoute.length}),
                                              day.stops.length > 0 && `≈ ${formatKm(day.km)}`,
                                              day.stops.length > 0 &&
                                                  `${finishLabel(working)} ${formatTime(day.finish)}`,
                                          )
                                }
                            />
                            {day.stops.map(({item, begin}, at) => (
                                <Row
                                    key={item.id}
                                    leading={
                                        <TimeBlock
                                            minute={begin}
                                            note={t(
                                                item.timing === 'fixed'
                                                    ? 'visits.agenda.fixed'
                                                    : 'visits.agenda.estimated',
                                            )}
                                        />
                                    }
                                    title={item.customerName}
                                    subtitle={joinDetails(
                                        isWanted(item) ? firstReason(item.due) : t('visits.route.week.booked'),
                                        legMark(working, day.stops[at - 1]?.item.place ?? working.base, item.place)
                                            ?.label,
                                    )}
                                    status={isWanted(item) && {label: t('visits.route.week.new'), tone: 'good'}}
                                />
                            ))}
                            {day.offRoute.map(({id, customerName, startMinute}) => (
                                <Row
                                    key={id}
                                    title={customerName}
                                    subtitle={joinDetails(
                                        startMinute !== null && formatTime(startMinute),
                                        t('visits.route.week.offRoute'),
                                    )}
                                />
                            ))}
                        </Section>
                    ))}
                    <LeftOut title={t('visits.route.week.noRoom', {count: noRoom.length})} visits={noRoom} />
                    <LeftOut title={t('visits.route.week.unlocated', {count: unlocated.length})} visits={unlocated} />
                    <LeftOut
                        title={t('visits.route.week.alreadyBooked', {count: alreadyBooked.length})}
                        visits={alreadyBooked}
                    />
                </ScrollView>
            )}
        </BesideMap>
    );
}
