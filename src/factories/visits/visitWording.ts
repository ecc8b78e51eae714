import type {Crop} from '../../entities/Crop';
import type {Plot} from '../../entities/Plot';
import type {Visit} from '../../entities/Visit';
import type {CountUnit, Mark, Observation} from '../../entities/visitRecord';
import {t} from '../../locales';
import {formatDate, formatKm, formatTime, joinDetails} from '../../locales/format';
import {minuteOfDayAt} from '../../rules/dates';
import {isFound, isUnassessed, PRESENCE, verdictOf} from '../../rules/scouting/verdict';

// How a visit's record reads, the same on screen and in the report.

export function plotName(plots: Plot[], plotId: string | null): string {
    return plotId
        ? plots.find(plot => plot.id === plotId)?.name ?? t('visits.record.removedPlot')
        : t('visits.record.wholeProperty');
}

export function cropAndStage(crops: Crop[], {cropId, stage}: Observation): string {
    const crop = crops.find(({id}) => id === cropId);
    const stageName = crop?.stages.find(({code}) => code === stage)?.name;
    return joinDetails(crop?.name, [stage, stageName].filter(Boolean).join(' '));
}

export const inCountUnit = (value: number, unit: CountUnit) => t(`visits.record.counts.${unit}`, {value});

export const countUnitText = (unit: CountUnit) => t(`visits.record.counts.${unit}`, {value: ''}).trim();

export function countText({count, countUnit, scouting}: Observation): string {
    const points = scouting?.points.length ?? 0;
    return count === null || Number.isNaN(count)
        ? ''
        : joinDetails(inCountUnit(count, countUnit), points > 0 && t('scouting.meanOf', {count: points}));
}

export const severityText = ({severity}: Observation) =>
    severity === 'none' ? '' : t(`visits.record.severities.${severity}`);

export function verdictWord(seen: Observation): string {
    const verdict = verdictOf(seen);
    if (verdict && seen.scouting?.level === PRESENCE) {
        return t(verdict === 'act' ? 'scouting.present' : 'scouting.notFound');
    }
    if (verdict || isUnassessed(seen)) {
        return t(verdict ? `scouting.verdicts.${verdict}` : 'scouting.unassessed');
    }
    return seen.scouting && seen.count === null ? t(isFound(seen) ? 'scouting.found' : 'scouting.notFound') : '';
}

/** With the level that it was judged by, and a warning while it rests on too few points. */
export function verdictText(seen: Observation): string {
    const {level, forSeed, points = [], pointsNeeded: needed = 0} = seen.scouting ?? {};
    const [word, taken] = [verdictWord(seen), points.length];
    return (
        word &&
        joinDetails(
            word,
            !!level && t(forSeed ? 'scouting.seedLevel' : 'scouting.level', {level}),
            taken > 0 && taken < needed && t('scouting.tooFewPoints', {taken, needed}),
        )
    );
}

export function flagText({checkInFlag, lateEntry}: Visit): string {
    const flag = checkInFlag ?? (lateEntry ? 'late' : null);
    return flag ? t(`visits.record.flags.${flag}`) : '';
}

export function confirmationText(
    {date, startMinute, windowEndMinute}: Pick<Visit, 'date' | 'startMinute' | 'windowEndMinute'>,
    names: {customer: string; agent: string; organization: string},
): string {
    const times = {
        date: formatDate(date, 'weekdayDayMonth'),
        time: formatTime(startMinute ?? 0),
        end: formatTime(windowEndMinute ?? 0),
    };
    const when =
        startMinute === null ? times.date : t(windowEndMinute === null ? 'messages.at' : 'messages.between', times);
    return t('messages.confirmation', {...names, when});
}

export const distanceText = (metres: number) => (metres < 1000 ? `${metres} m` : formatKm(metres / 1000));

export const timeText = ({time}: Mark, zone: string) => formatTime(minuteOfDayAt(time, zone));

/** When it began and ended, else when it is planned to start; empty for a visit at any time. */
export function timesOf({checkIn, checkOut, zone, startMinute, windowEndMinute}: Visit): string {
    const minutes = checkIn
        ? [checkIn, checkOut].map(mark => mark && minuteOfDayAt(mark.time, zone))
        : [startMinute, windowEndMinute];
    return minutes.flatMap(minute => (minute === null ? [] : [formatTime(minute)])).join('–');
}

export function sourceText({position}: Mark): string {
    if (!position) {
        return t('visits.record.noPosition');
    }
    if (position.manual) {
        return t('visits.record.manualPoint');
    }
    return position.accuracyM === null ? 'GPS' : `GPS ±${distanceText(position.accuracyM)}`;
}
