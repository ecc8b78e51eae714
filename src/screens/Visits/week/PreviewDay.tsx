import {Section} from '../../../components/detail/Section';
import {Row, type RowProps} from '../../../components/lists/Row';
import {TimeBlock} from '../../../components/visits/VisitRow';
import {t} from '../../../locales';
import {formatKm, formatTime, joinDetails} from '../../../locales/format';
import type {Working} from '../../../rules/visits/workingDay';
import {isWanted, type WeekProposal} from '../../../services/visits/agenda/week';
import {DayHeading} from '../DayHeading';
import {finishLabel, legMark} from '../dayTexts';
import {firstReason} from './Choices';

type Props = {day: WeekProposal['days'][number]; working: Working};
type Line = Pick<RowProps, 'title' | 'subtitle' | 'status'> & {id: string; minute: number | null; isFixed: boolean};

/** By the clock, whether on the route or not. Those with no time come last. */
function linesOf({day: {stops, offRoute}, working}: Props): Line[] {
    const routed = stops.map(
        ({item, begin}, at): Line => ({
            id: item.id,
            minute: begin,
            isFixed: item.timing === 'fixed',
            title: item.customerName,
            subtitle: joinDetails(
                isWanted(item) ? firstReason(item.due) : t('visits.route.week.booked'),
                legMark(working, stops[at - 1]?.item.place ?? working.base, item.place)?.label,
            ),
            status: isWanted(item) && {label: t('visits.route.week.new'), tone: 'good'},
        }),
    );
    const aside = offRoute.map(
        (visit): Line => ({
            id: visit.id,
            minute: visit.startMinute,
            isFixed: visit.timing === 'fixed',
            title: visit.customerName,
            subtitle: t('visits.route.week.offRoute'),
        }),
    );
    return [...routed, ...aside].sort((a, b) => (a.minute ?? Number.MAX_VALUE) - (b.minute ?? Number.MAX_VALUE));
}

export function PreviewDay({day, working}: Props) {
    const lines = linesOf({day, working});
    const headline = joinDetails(
        t('visits.agenda.count', {count: lines.length}),
        day.stops.length > 0 && `≈ ${formatKm(day.km)}`,
        day.stops.length > 0 && `${finishLabel(working)} ${formatTime(day.finish)}`,
    );
    return (
        <Section rows>
            <DayHeading date={day.date} subtitle={lines.length > 0 ? headline : t('visits.agenda.freeDay')} />
            {lines.map(({id, minute, isFixed, ...row}) => {
                const note = t(isFixed ? 'visits.agenda.fixed' : 'visits.agenda.estimated');
                return (
                    <Row key={id} {...row} leading={<TimeBlock minute={minute} note={minute === null ? '' : note} />} />
                );
            })}
        </Section>
    );
}
