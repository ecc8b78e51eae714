import type {Leaflet} from '../../entities/Leaflet';
import type {Plot} from '../../entities/Plot';
import type {Spray} from '../../entities/visitRecord';
import {t} from '../../locales';
import {formatDate, formatNumber, joinDetails} from '../../locales/format';
import {areaUnit, formatArea, type Unit} from '../../locales/measures';
import {tanksFor} from '../../rules/scouting/tanks';
import {toStored} from '../../rules/units';
import {totalOf} from '../../rules/visits/advice';
import {plotName} from './visitWording';

// How doses and sprays read, the same on screen, in a message and in the report.

type Dose = {dosePerHa: number | null; doseUnit: string};
type Intervals = Pick<Leaflet, 'preHarvestDays' | 'reentryHours'>;

/** For typing a dose or a water rate per the organisation's unit of area. */
export function perArea(unit: string): Unit {
    const {label, factor} = areaUnit();
    return {label: `${unit}/${label}`, factor: 1 / factor};
}

const rateText = (perHa: number) => formatNumber(toStored(perHa, areaUnit().factor), 4);

export function doseText({dosePerHa, doseUnit}: Dose): string {
    return dosePerHa ? `${rateText(dosePerHa)} ${perArea(doseUnit).label}` : '';
}

export function amountText(amount: number | null, unit: string): string {
    return amount ? `${formatNumber(amount, amount < 1 ? 4 : 2)} ${unit}` : '';
}

export const totalText = (dose: Dose & {areaHa: number | null}) => amountText(totalOf(dose), dose.doseUnit);

export function rangeText({
    minDoseHa,
    maxDoseHa,
    doseUnit,
}: Pick<Leaflet, 'minDoseHa' | 'maxDoseHa' | 'doseUnit'>): string {
    const dose = doseText({dosePerHa: maxDoseHa ?? minDoseHa, doseUnit});
    if (minDoseHa && maxDoseHa) {
        return minDoseHa === maxDoseHa ? dose : `${rateText(minDoseHa)}–${dose}`;
    }
    return dose && t(maxDoseHa ? 'sprays.upTo' : 'sprays.atLeast', {dose});
}

export function intervalsText({preHarvestDays, reentryHours}: Intervals): string {
    return joinDetails(
        preHarvestDays !== null && t('sprays.preHarvest', {count: preHarvestDays}),
        reentryHours !== null && t('sprays.reentry', {hours: reentryHours}),
    );
}

/** A mix has its longest product's intervals, which cannot be told while one product's is unknown. */
export function waitText({products}: Spray): string {
    const longest = (interval: keyof Intervals) =>
        products.every(product => product[interval] !== null)
            ? Math.max(...products.map(product => product[interval] ?? 0))
            : null;
    const [preHarvestDays, reentryHours] = [longest('preHarvestDays'), longest('reentryHours')];
    return joinDetails(
        intervalsText({preHarvestDays, reentryHours}),
        (preHarvestDays === null || reentryHours === null) && t('sprays.seeLeaflets'),
    );
}

export function whereText({plotIds, areaHa}: Spray, plots: Plot[]): string {
    const names = (plotIds.length > 0 ? plotIds : [null]).map(id => plotName(plots, id));
    return joinDetails(names.join(', '), formatArea(areaHa));
}

export const sprayTitle = ({target}: Spray) => (target ? t('sprays.against', {target}) : t('sprays.one'));

export const applyByText = ({applyBy}: Spray) => t('sprays.applyByDate', {date: formatDate(applyBy, 'dayMonth')});

export const waterText = ({waterLHa}: Spray) =>
    waterLHa ? t('sprays.water', {rate: doseText({dosePerHa: waterLHa, doseUnit: 'L'})}) : '';

/** The full tanks and the part tank, each with what every product comes to in it. None without a sprayer's figures. */
export function tankLoads({
    areaHa,
    waterLHa,
    tankL,
    products,
}: Pick<Spray, 'areaHa' | 'waterLHa' | 'tankL'> & {products: Dose[]}) {
    if (!(areaHa > 0 && waterLHa && tankL && waterLHa > 0 && tankL > 0)) {
        return [];
    }
    const {fullTanks, lastTankL, perFullTank, inLastTank} = tanksFor({areaHa, waterLHa, tankL});
    const load = (title: string, amountOf: (dose: number) => number) => ({
        title,
        amounts: products.map(({dosePerHa, doseUnit}) => amountText(amountOf(dosePerHa ?? 0), doseUnit)),
    });
    return [
        ...(fullTanks > 0 ? [load(t('sprays.tanks', {count: fullTanks, litres: tankL}), perFullTank)] : []),
        ...(lastTankL > 0 ? [load(t('sprays.tanks', {count: 1, litres: lastTankL}), inLastTank)] : []),
    ];
}

export function tankLines(spray: Spray): string[] {
    return tankLoads(spray).map(
        ({title, amounts}) =>
            `${title}: ${amounts.map((amount, at) => `${spray.products[at].productName} ${amount}`).join(' + ')}`,
    );
}

/** Short enough to read in a chat. */
export function sprayMessage(spray: Spray, plots: Plot[], adviser: string): string {
    const lines = [
        sprayTitle(spray),
        whereText(spray, plots),
        joinDetails(applyByText(spray), waterText(spray)),
        ...spray.products.map(product => `• ${product.productName}: ${doseText(product)}`),
        ...tankLines(spray),
        waitText(spray),
        spray.note,
        `${adviser}. ${t('visits.report.footer')}`,
    ];
    return lines.filter(Boolean).join('\n');
}
