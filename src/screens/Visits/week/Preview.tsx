import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {Banner} from '../../../components/detail/Banner';
import {Figures} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {useShownSoFar} from '../../../components/lists/useShownSoFar';
import {Section} from '../../../components/detail/Section';
import {t} from '../../../locales';
import {formatDate, formatKm, formatNumber} from '../../../locales/format';
import type {CalendarDate} from '../../../rules/dates';
import {newVisitsOf, type WantedVisit, type WeekProposal} from '../../../services/visits/agenda/week';
import {seriesOf} from '../DayHeading';
import {estimatesNote} from '../dayTexts';
import {BesideMap, pageStyles, RouteMap} from '../RouteMap';
import {bookedNote, firstReason} from './Choices';
import {PreviewDay} from './PreviewDay';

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
                        <PreviewDay key={day.date} day={day} working={working} />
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
