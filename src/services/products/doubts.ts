import {Product} from '../../entities/Product';
import {formatMoney} from '../../locales/format';
import {defineDoubt, oddFigure} from '../doubts/doubt';

export const productDoubts = defineDoubt(Product, (product, _reader, _today, before) => [
    product.packSize === before?.packSize &&
        product.doseUnit === before.doseUnit &&
        oddFigure('listPriceCents', product.listPriceCents, before.listPriceCents, formatMoney),
]);
