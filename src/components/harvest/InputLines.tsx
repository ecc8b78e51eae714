import {useFormContext, useWatch} from 'react-hook-form';
import {ONE_APPLICATION} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {t} from '../../locales';
import {FieldRow, MoneyField, NumberField} from '../form';
import {ProductField} from '../products/ProductField';
import {useRecord} from '../../hooks/useRead';
import {RepeatedFields} from './RepeatedFields';

const BLANK_LINE = {productId: null, doseHa: null, ...ONE_APPLICATION};

function InputLine({path, isPriced}: {path(field: string): string; isPriced?: boolean}) {
    const {setValue} = useFormContext();
    const [productId, applications] = useWatch({name: [path('productId'), path('applications')]});
    const {data: product} = useRecord(Product, productId);

    function takePrice(chosen: Product | null) {
        if (chosen && isPriced) {
            setValue(path('packSize'), chosen.packSize);
            setValue(path('packPriceCents'), chosen.listPriceCents);
        }
    }

    return (
        <>
            <ProductField name={path('productId')} label={t('harvest.inputs.product')} onChosen={takePrice} />
            <FieldRow basis={120}>
                <NumberField
                    name={path('doseHa')}
                    label={t('harvest.inputs.dose')}
                    suffix={product ? `${t(`products.doseUnits.${product.doseUnit}`)}/ha` : undefined}
                />
                <NumberField name={path('day')} label={t('harvest.inputs.day')} signed />
                <NumberField name={path('applications')} label={t('harvest.inputs.applications')} />
                {applications > 1 && <NumberField name={path('intervalDays')} label={t('harvest.inputs.interval')} />}
                {isPriced && !!product && (
                    <MoneyField
                        name={path('packPriceCents')}
                        label={t('harvest.inputs.pricePer', {unit: product.unit})}
                    />
                )}
            </FieldRow>
        </>
    );
}

/** The lines of an input package or, with their prices, of a plan. */
export function InputLines({name, isPriced}: {name: string; isPriced?: boolean}) {
    const blank = isPriced ? {...BLANK_LINE, packSize: 1, packPriceCents: 0} : BLANK_LINE;
    return (
        <RepeatedFields name={name} addLabel={t('harvest.inputs.add')} blank={blank}>
            {path => <InputLine path={path} isPriced={isPriced} />}
        </RepeatedFields>
    );
}
