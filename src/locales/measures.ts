import {fromStored, HA_PER, kgPer} from '../rules/units';
import {currentRegion, formatNumber} from './format';
import {t} from './index';

/** A unit that people type and read in: its label, and how many stored units (ha, kg) one of it is. */
export interface Unit {
    label: string;
    factor: number;
}

export function areaUnit(unit = currentRegion().areaUnit): Unit {
    return {label: t(`common.units.${unit}`), factor: HA_PER[unit]};
}

export function massUnit(sackKg?: number, unit = currentRegion().massUnit): Unit {
    return {label: t(`common.units.${unit}`), factor: kgPer(unit, sackKg)};
}

export function yieldUnit(mass = massUnit(), area = areaUnit()): Unit {
    return {label: `${mass.label}/${area.label}`, factor: mass.factor / area.factor};
}

export function formatIn(unit: Unit, stored: number, maxDecimals = 2): string {
    return `${formatNumber(fromStored(stored, unit.factor), maxDecimals)} ${unit.label}`;
}

export function formatArea(ha: number): string {
    return formatIn(areaUnit(), ha);
}

export function formatMass(kg: number, sackKg?: number): string {
    const unit = massUnit(sackKg);
    return formatIn(unit, kg, unit.factor === 1 ? 0 : 1);
}

export function formatYield(kgPerHa: number, sackKg?: number): string {
    const mass = massUnit(sackKg);
    return formatIn(yieldUnit(mass), kgPerHa, mass.factor === 1 ? 0 : 2);
}
