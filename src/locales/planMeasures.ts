import type {AreaUnit, MassUnit} from '../rules/units';
import {currencySymbol, formatMoney} from './format';
import {t} from './index';
import {areaUnit, formatIn, massUnit, type Unit, yieldUnit} from './measures';

/** How one plan's figures are typed and read: in its own units, else the organisation's, with its crop's sack. */
export function planMeasures(
    units: {areaUnit?: AreaUnit | null; massUnit?: MassUnit | null},
    crop?: {sackKg: number} | null,
) {
    const area = areaUnit(units.areaUnit ?? undefined);
    const mass = massUnit(crop?.sackKg, units.massUnit ?? undefined);
    const yieldPerArea = yieldUnit(mass, area);
    const moneyPerArea: Unit = {label: `${currencySymbol()}/${area.label}`, factor: 100 / area.factor};
    const isKg = mass.factor === 1;
    return {
        units: {area, mass, yield: yieldPerArea, moneyPerArea},
        area: (ha: number) => formatIn(area, ha),
        mass: (kg: number) => formatIn(mass, kg, isKg ? 0 : 1),
        /** The same mass in kg, to show beside any other unit. */
        inKg: (kg: number) => (isKg ? undefined : formatIn(massUnit(undefined, 'kg'), kg, 0)),
        yield: (kgHa: number) => formatIn(yieldPerArea, kgHa, isKg ? 0 : 2),
        sacksPerArea: (kgHa: number) => formatIn(yieldUnit(massUnit(crop?.sackKg, 'sack'), area), kgHa, 1),
        moneyPerArea: (centsPerHa: number) => `${formatMoney(centsPerHa * area.factor, 0)}/${area.label}`,
        perSack: (cents: number) => t('harvest.perSack', {price: formatMoney(cents)}),
    };
}
export type PlanMeasures = ReturnType<typeof planMeasures>;

/** Sacks of different crops do not add up, so a total over several crops is in tonnes. */
export function formatProduction(kg: number, crop?: {sackKg: number} | null): string {
    return crop ? planMeasures({}, crop).mass(kg) : formatIn(massUnit(undefined, 'tonne'), kg, kg < 1e6 ? 1 : 0);
}
