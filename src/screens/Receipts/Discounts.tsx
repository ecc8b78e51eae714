import {Facts} from '../../components/detail/Figures';
import {t} from '../../locales';
import {formatPercent} from '../../locales/format';
import {weigh, type Weighing} from '../../rules/trade/weighing';
import {formatKg} from './receiptRow';

/** How the net weight comes about. */
export function Discounts({weighing}: {weighing: Weighing}) {
    const {loadKg, moistureDiscount, impurityDiscount, moistureKg, impurityKg} = weigh(weighing);
    const less = (fraction: number, kg: number) =>
        `${kg > 0 ? '−' : ''}${formatKg(kg)} (${formatPercent(fraction, 2)})`;
    return (
        <Facts
            facts={[
                [t('receipts.load'), formatKg(loadKg)],
                [
                    t('receipts.moistureDiscount', {base: weighing.moistureBase, factor: weighing.moistureFactor}),
                    less(moistureDiscount, moistureKg),
                ],
                [t('receipts.impurityDiscount', {base: weighing.impurityBase}), less(impurityDiscount, impurityKg)],
            ]}
        />
    );
}
