import {useDeleteAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {FieldRow, NumberField, RecordForm, TextField} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {ProductField} from '../../components/products/ProductField';
import {CultivarGroupField} from '../../components/windows/WindowKeyFields';
import {Cultivar} from '../../entities/Cultivar';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {saveCultivar} from '../../services/harvest/cultivars';

export default function CultivarForm({id, cropId, name = ''}: Routes['Crops/Cultivar']) {
    const remove = useDeleteAction(Cultivar, id);
    return (
        <RecordForm
            entity={Cultivar}
            id={id}
            title={t(id ? 'harvest.cultivar' : 'cultivars.new')}
            initial={() => ({cropId, name})}
            save={(cultivar, changes) => saveCultivar(cultivar.id, id ? changes : cultivar)}
            actions={[remove]}>
            <Section>
                <FieldRow>
                    <TextField name="name" label={t('common.name')} />
                    <CropField disabled={!!id} />
                </FieldRow>
                <FieldRow>
                    <NumberField name="cycleDays" label={t('crops.cycleDays')} />
                    <CultivarGroupField />
                </FieldRow>
            </Section>
            <Section title={t('cultivars.seed')}>
                <FieldRow>
                    <NumberField name="thousandSeedG" label={t('cultivars.thousandSeed')} suffix="g" />
                    <NumberField name="plantsHa" label={t('harvest.counts.plantsPerHa')} />
                </FieldRow>
                <ProductField name="productId" label={t('cultivars.product')} noneLabel={t('windows.notKnown')} />
            </Section>
        </RecordForm>
    );
}
