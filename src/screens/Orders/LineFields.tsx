import {useFieldArray, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionButton, ActionIcon} from '../../components/controls/Buttons';
import {FieldRow, MoneyField, NumberField} from '../../components/form';
import {ProductField} from '../../components/products/ProductField';
import {Section} from '../../components/detail/Section';
import {Text} from '../../components/text/Text';
import {useRecord} from '../../hooks/useRead';
import {Product} from '../../entities/Product';
import type {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {isLowPrice, lineTotalCents} from '../../rules/trade/orders';
import {layout} from '../../styles/layout';

type Line = SalesOrder['lines'][number];

export const blankLine = () => ({productId: null, quantity: null, unitPriceCents: null} as unknown as Line);

export const isPriced = (line: Line) => Number.isFinite(line.quantity) && Number.isFinite(line.unitPriceCents);

function OneLine({line, index, onRemove}: {line: Line; index: number; onRemove?(): void}) {
    const {setValue} = useFormContext<SalesOrder>();
    const {data: product} = useRecord(Product, line.productId);
    const isLow = !!product && line.unitPriceCents !== null && isLowPrice(line.unitPriceCents, product.listPriceCents);
    const priceHint =
        product && t(isLow ? 'orders.lowPrice' : 'orders.listPrice', {price: formatMoney(product.listPriceCents)});

    return (
        <>
            <ProductField
                name={`lines.${index}.productId`}
                label={t('orders.product')}
                onChosen={chosen => chosen && setValue(`lines.${index}.unitPriceCents`, chosen.listPriceCents)}
            />
            <FieldRow>
                <NumberField name={`lines.${index}.quantity`} label={t('orders.quantity')} hint={product?.unit} />
                <MoneyField
                    name={`lines.${index}.unitPriceCents`}
                    label={t('orders.unitPrice')}
                    hint={priceHint ?? undefined}
                />
            </FieldRow>
            <View style={layout.row}>
                <Text variant="titleSmall" style={layout.fill}>
                    {isPriced(line) && formatMoney(lineTotalCents(line))}
                </Text>
                {onRemove && (
                    <ActionIcon
                        label={t('orders.removeLine', {number: index + 1})}
                        icon="delete-outline"
                        onPress={onRemove}
                    />
                )}
            </View>
            <Divider />
        </>
    );
}

export function LineFields({lines}: {lines: Line[]}) {
    const {fields, append, remove} = useFieldArray<SalesOrder, 'lines'>({name: 'lines'});
    return (
        <Section title={t('orders.products')}>
            {fields.map((field, index) => (
                <OneLine
                    key={field.id}
                    line={lines[index] ?? field}
                    index={index}
                    onRemove={fields.length > 1 ? () => remove(index) : undefined}
                />
            ))}
            <ActionButton icon="plus" label={t('orders.addLine')} onPress={() => append(blankLine())} />
        </Section>
    );
}
