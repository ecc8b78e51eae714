import {useDeleteAction} from '../../components/controls/commonActions';
import {ChoiceField, DateField, FieldRow, NumberField, RecordForm, TextField} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {Section} from '../../components/detail/Section';
import {WarehouseField} from '../../components/trade/WarehouseField';
import {Load, LOAD_STATUSES} from '../../entities/Load';
import {optionsOf, t} from '../../locales';
import {today} from '../../services/session/clock';
import {usualWarehouseId} from '../../services/receipts/receipts';
import {tonnes} from './LoadLine';

export default function LoadForm({id}: {id?: string}) {
    const remove = useDeleteAction(Load, id);
    return (
        <RecordForm
            entity={Load}
            id={id}
            title={t(id ? 'logistics.editLoad' : 'logistics.addLoad')}
            actions={[remove]}
            initial={async () => ({date: today(), originId: await usualWarehouseId()})}>
            {load => (
                <Section>
                    <CropField />
                    <DateField name="date" label={t('common.date')} />
                    <FieldRow>
                        <TextField name="truck" label={t('logistics.truck')} autoCapitalize="characters" />
                        <NumberField name="volumeKg" label={t('logistics.volume')} unit={tonnes()} />
                    </FieldRow>
                    <WarehouseField
                        name="originId"
                        label={t('logistics.origin')}
                        noneLabel={t('logistics.elsewhere')}
                    />
                    {!load.originId && <TextField name="origin" label={t('logistics.originName')} />}
                    <WarehouseField
                        name="destinationId"
                        label={t('logistics.destination')}
                        noneLabel={t('logistics.elsewhere')}
                    />
                    {!load.destinationId && <TextField name="destination" label={t('logistics.destinationName')} />}
                    {!!id && (
                        <ChoiceField
                            name="status"
                            label={t('common.status')}
                            options={optionsOf('logistics.status', LOAD_STATUSES)}
                        />
                    )}
                </Section>
            )}
        </RecordForm>
    );
}
