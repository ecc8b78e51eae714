import {useDeleteAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {FieldRow, NumberField, RecordForm} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {ProductField} from '../../components/products/ProductField';
import {Hint} from '../../components/text/Hint';
import {Leaflet} from '../../entities/Leaflet';
import {perArea} from '../../factories/visits/sprayWording';
import {t} from '../../locales';
import {updateRecord} from '../../services/database';
import {addLeaflet} from '../../services/scouting/leaflets';

export default function LeafletForm({id}: {id?: string}) {
    const remove = useDeleteAction(Leaflet, id);
    return (
        <RecordForm
            entity={Leaflet}
            id={id}
            title={t('sprays.leaflets.one')}
            initial={() => ({doseUnit: 'L' as const})}
            save={(values, changes) => (id ? updateRecord(Leaflet, id, changes) : addLeaflet(values))}
            menu={[remove]}>
            {({doseUnit}, form) => (
                <Section>
                    <ProductField
                        name="productId"
                        disabled={!!id}
                        onChosen={product => product && form.setValue('doseUnit', product.doseUnit)}
                    />
                    <CropField disabled={!!id} />
                    <Hint>{t('sprays.leaflets.hint')}</Hint>
                    <FieldRow>
                        <NumberField name="minDoseHa" label={t('sprays.leaflets.minDose')} unit={perArea(doseUnit)} />
                        <NumberField name="maxDoseHa" label={t('sprays.leaflets.maxDose')} unit={perArea(doseUnit)} />
                    </FieldRow>
                    <FieldRow>
                        <NumberField name="preHarvestDays" label={t('sprays.leaflets.preHarvestDays')} />
                        <NumberField name="reentryHours" label={t('sprays.leaflets.reentryHours')} />
                    </FieldRow>
                </Section>
            )}
        </RecordForm>
    );
}
