import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Figures} from '../../../components/Figures';
import {Hint} from '../../../components/Hint';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {TimeBlock} from '../../../components/visits/VisitRow';
import {t} from '../../../locales';
import {formatDate, formatKm, formatNumber, formatTime, joinDetails} from '../../../locales/format';
import {isWanted, newVisitCount, type WantedVisit, type WeekProposal} from '../../../services/agenda/week';
import {DayHeading, seriesOf} from '../DayHeading';
import {estimatesNote, finishLabel} from '../dayTexts';
import {BesideMap, pageStyles, RouteMap} from '../RouteMap';
import {firstReason} from './Choices';

const MOST_LISTED = 100;

function LeftOut({title, visits}: {title: string; visits: WantedVisit[]}) {
    return (
        visits.length > 0 && (
            <Section title={title} rows>
                {visits.slice(0, MOST_LISTED).map(visit => (
                    <Row key={visit.id} title={visit.customerName} subtitle={firstReason(visit.due)} />
                ))}
            </Section>
        )
    );
}

export function Preview({proposal}: {proposal: WeekProposal}) {
    const {days, working, km, listOrderKm, noRoom, unlocated, overfull} = proposal;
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
                                {label: t('routing.week.newVisits'), value: formatNumber(newVisitCount(proposal))},
                                {label: t('routing.distance'), value: formatKm(km)},
                                listOrderKm - km >= 0.1 && {
                                    label: t('routing.week.saved'),
                                    value: formatKm(listOrderKm - km),
                                    note: t('routing.week.savedNote'),
                                    tone: 'good',
                                },
                            ]}
                        />
                        <Hint small>{estimatesNote(working)}</Hint>
                    </Section>
                    {noRoom.length > 0 && (
                        <Banner tone="warning">{t('routing.week.noRoomHint', {count: noRoom.length})}</Banner>
                    )}
                    {overfull.length > 0 && (
                        <Banner tone="warning">{t('routing.week.overfull', {dates: overfullDates})}</Banner>
                    )}
                    {map}
                    {days.map(day => (
                        <Section key={day.date} rows>
                            <DayHeading
                                date={day.date}
                                subtitle={
                                    day.stops.length === 0
                                        ? t('agenda.freeDay')
                                        : joinDetails(
                                              t('agenda.count', {count: day.stops.length}),
                                              `≈ ${formatKm(day.km)}`,
                                              `${finishLabel(working)} ${formatTime(day.finish)}`,
                                          )
                                }
                            />
                            {day.stops.map(({item, begin}) => (
                                <Row
                                    key={item.id}
                                    leading={
                                        <TimeBlock
                                            minute={begin}
                                            note={t(item.timing === 'fixed' ? 'agenda.fixed' : 'agenda.estimated')}
                                        />
                                    }
                                    title={item.customerName}
                                    subtitle={isWanted(item) ? firstReason(item.due) : t('routing.week.booked')}
                                    status={isWanted(item) && {label: t('routing.week.new'), tone: 'good'}}
                                />
                            ))}
                        </Section>
                    ))}
                    <LeftOut title={t('routing.week.noRoom', {count: noRoom.length})} visits={noRoom} />
                    <LeftOut title={t('routing.week.unlocated', {count: unlocated.length})} visits={unlocated} />
                </ScrollView>
            )}
        </BesideMap>
    );
}
