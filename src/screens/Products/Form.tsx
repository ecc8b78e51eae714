import {removeAction} from '../../components/controls/commonActions';
import {Figures} from '../../components/detail/Figures';
import {
    CheckField,
    ChoiceField,
    FieldRow,
    MoneyField,
    NumberField,
    RecordForm,
    SelectField,
    TextField,
} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {DOSE_UNITS, type DoseUnit, Product, PRODUCT_CATEGORIES} from '../../entities/Product';
import {optionsOf, t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {usePlace} from '../../navigation/context';
import {deleteProduct} from '../../services/products/products';

const unitLabel = (unit: DoseUnit) => t(`products.doseUnits.${unit}`);

function PricePerDoseUnit({listPriceCents, packSize, doseUnit}: Product) {
    const label = t('products.pricePer', {unit: unitLabel(doseUnit)});
    return (
        <Figures
            figures={[listPriceCents > 0 && packSize > 0 && {label, value: formatMoney(listPriceCents / packSize)}]}
        />
    );
}

export default function ProductForm({id}: {id?: string}) {
    const {back} = usePlace();
    async function remove(productId: string) {
        notifyWithUndo(t('common.deleted'), await deleteProduct(productId));
        back();
    }
    const categories = optionsOf('products.categories', PRODUCT_CATEGORIES);
    const doseUnits = optionsOf('products.doseUnits', DOSE_UNITS);
    return (
        <RecordForm
            entity={Product}
            id={id}
            title={t(id ? 'products.edit' : 'products.add')}
            actions={[!!id && removeAction(t('common.delete'), () => remove(id))]}
            figure={product => <PricePerDoseUnit {...product} />}>
            {product => (
                <>
                    <Section>
                        <TextField name="name" label={t('common.name')} />
                        <SelectField name="category" label={t('products.category')} options={categories} />
                        <FieldRow>
                            <TextField name="unit" label={t('products.unit')} hint={t('products.unitHint')} />
                            <MoneyField name="listPriceCents" label={t('products.listPrice')} />
                        </FieldRow>
                        <TextField name="erpCode" label={t('customers.erpCode')} autoCapitalize="characters" />
                        <CheckField name="active" label={t('products.active')} />
                    </Section>
                    <Section title={t('products.dosing')}>
                        <ChoiceField name="doseUnit" label={t('products.doseUnit')} options={doseUnits} />
                        <NumberField
                            name="packSize"
                            label={t('products.packSize')}
                            suffix={unitLabel(product.doseUnit)}
                        />
                        {product.category === 'fertiliser' && <TextField name="formula" label={t('soil.formula')} />}
                        {product.category === 'soilAmendment' && (
                            <NumberField name="prntPct" label={t('soil.prnt')} hint={t('soil.prntHint')} suffix="%" />
                        )}
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
