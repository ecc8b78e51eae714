import type {Crop} from '../../entities/Crop';
import type {Plot} from '../../entities/Plot';
import type {Visit} from '../../entities/Visit';
import type {Mark, Observation, Recommendation} from '../../entities/visitRecord';
import {t} from '../../locales';
import {formatKm, formatNumber, formatTime, joinDetails} from '../../locales/format';
import {areaUnit} from '../../locales/measures';
import {minuteOfDayAt} from '../../rules/dates';
import {totalOf} from '../../rules/visits/advice';
import {toStored} from '../../rules/units';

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

export function countText({count, countUnit}: Observation): string {
    return count === null ? '' : t(`visits.record.counts.${countUnit}`, {value: count});
}

export function doseText({dosePerHa, doseUnit}: Recommendation): string {
    const {factor, label} = areaUnit();
    return dosePerHa ? `${formatNumber(toStored(dosePerHa, factor), 4)} ${doseUnit}/${label}` : '';
}

export function totalText(recommendation: Recommendation): string {
    const total = totalOf(recommendation);
    return total ? `${formatNumber(total, total < 1 ? 4 : 2)} ${recommendation.doseUnit}` : '';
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
