import {formatDate} from '../../locales/format';
import {Row, type RowProps} from '../../components/lists/Row';
import {type CalendarDate, weekdayOf} from '../../rules/dates';
import {Glyph} from '../../components/text/Glyph';
import {useAppTheme} from '../../styles/theme';

/** Each weekday keeps one colour, in lists and on the map. */
export const seriesOf = (date: CalendarDate) => weekdayOf(date) - 1;

export function DayHeading({date, ...row}: {date: CalendarDate} & Omit<RowProps, 'title' | 'date'>) {
    const {series} = useAppTheme();
    const swatch = <Glyph name="circle" size={16} color={series[seriesOf(date)]} />;
    return <Row {...row} title={formatDate(date, 'weekdayDayMonth')} leading={swatch} selected />;
}
