import {t, type TextKey} from '../../locales';
import {formatMoney, formatPercent} from '../../locales/format';
import {formatMass} from '../../locales/measures';
import {type Evaluation, type Source, totalOf} from '../../services/insights/evaluation';

export interface SourceGroup {
    title: TextKey;
    sources: Source[];
    format(amount: number): string;
}

export const FIGURE_NAMES = ['purchases', 'deliveries', 'deliveryShare', 'exposure', 'wallet'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

const money = (title: TextKey, sources: Source[]): SourceGroup => ({title, sources, format: formatMoney});
const grain = (title: TextKey, sources: Source[]): SourceGroup => ({title, sources, format: kg => formatMass(kg)});

/** Each figure of the card: how it reads, what it was measured against, and the records behind it. */
export function figuresOf(
    evaluation: Evaluation,
): Record<FigureName, {value: string; basis?: string; groups: SourceGroup[]}> {
    const {purchases, deliveries, harvests, deliveryShare: share, unpaid, openCredit, walletShare} = evaluation;
    const delivered = grain('receipts.deliveries', deliveries);
    return {
        purchases: {value: formatMoney(totalOf(purchases)), groups: [money('evaluation.confirmedOrders', purchases)]},
        deliveries: {value: formatMass(totalOf(deliveries)), groups: [delivered]},
        deliveryShare: {
            value: share ? formatPercent(share.fraction) : t('evaluation.notEnoughData'),
            basis: share ? t(`evaluation.basis.${share.basis}`) : undefined,
            groups: share?.basis === 'outlets' ? [delivered] : [delivered, grain('evaluation.harvests', harvests)],
        },
        exposure: {
            value: formatMoney(totalOf(unpaid) + totalOf(openCredit)),
            groups: [money('credit.unpaid', unpaid), money('credit.openCredit', openCredit)],
        },
        wallet: {
            value: walletShare === null ? t('evaluation.unknown') : formatPercent(walletShare),
            basis: `${t('common.season')} ${evaluation.season}`,
            groups: [
                money('evaluation.confirmedOrders', evaluation.seasonPurchases),
                money('evaluation.plannedInputs', evaluation.plannedInputs),
            ],
        },
    };
}
