import {t, type TextKey} from './index';
import {formatDate, joinDetails} from './format';
import {addDays} from '../rules/dates';
import {isWaterClass, openSpans, PERIODS, type WindowRow} from '../rules/harvest/plantingWindows';

/** A period's first day, in a year that is not a leap year. */
export function periodStart(period: number): string {
    return `2027-${String(Math.floor(period / 3) + 1).padStart(2, '0')}-${period % 3}1`;
}

export const periodEnd = (period: number) => addDays(periodStart((period + 1) % PERIODS), -1);

export function describeSpan([first, last]: [number, number]): string {
    return `${formatDate(periodStart(first), 'dayMonth')} – ${formatDate(periodEnd(last), 'dayMonth')}`;
}

export function describeSpans(risks: number[]): string {
    return openSpans(risks).map(describeSpan).join(', ') || t('windows.neverOpen');
}

/** "20% (1 Oct – 10 Dec), 40% (11 Sep – 30 Sep)" */
export function describeRisks(risks: number[]): string {
    const levels = [...new Set(risks)].filter(Boolean).sort((a, b) => a - b);
    const spansAt = (level: number) => describeSpans(risks.map(risk => Number(risk === level)));
    return levels.map(level => `${level}% (${spansAt(level)})`).join(', ') || t('windows.neverOpen');
}

export function describeCase({
    cultivarGroup,
    soil,
    water,
    managementLevel,
    variant,
    season,
}: Omit<WindowRow, 'risks' | 'state'>): string {
    return joinDetails(
        cultivarGroup && t('windows.group', {group: cultivarGroup}),
        soil && soilName(soil),
        water && t(`windows.waters.${water}` as TextKey),
        managementLevel,
        variant,
        season,
    );
}

export function soilName(soil: string): string {
    return isWaterClass(soil) ? soil : t(`windows.soils.${soil}` as TextKey);
}

export function cropCycleName(cropName: string, secondCrop: boolean): string {
    return secondCrop ? t('windows.secondCropOf', {crop: cropName}) : cropName;
}
