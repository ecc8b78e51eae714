import {addAction} from '../../components/controls/commonActions';
import {useExport} from '../../components/exporting';
import {useState} from 'react';
import {CheckField, NumberField, RecordForm, TextField} from '../../components/form';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {Warehouse} from '../../entities/Warehouse';
import {t} from '../../locales';
import {formatIn} from '../../locales/measures';
import {listWarehouses} from '../../services/logistics/logistics';
import {tonnes} from './LoadLine';

export default function Warehouses() {
    const [editing, setEditing] = useState<{id?: string} | null>(null);
    const [exportAction, exportDialog] = useExport<Warehouse>(async () => ({
        name: t('logistics.warehouses'),
        rows: await listWarehouses(),
        columns: [
            {title: t('common.name'), value: warehouse => warehouse.name},
            {title: `${t('logistics.capacity')} (kg)`, value: warehouse => warehouse.capacityKg},
            {title: t('common.status'), value: ({active}) => t(active ? 'logistics.inUse' : 'logistics.outOfUse')},
        ],
    }));
    const add = addAction(t('logistics.addWarehouse'), () => setEditing({}));
    return (
        <Screen title={t('logistics.warehouses')} actions={[exportAction, add]} body="fill">
            <PagedList
                pages={useRead(listWarehouses)}
                empty={{icon: 'silo-outline', title: t('logistics.noWarehouses'), actions: [add]}}
                row={({id, name, capacityKg, active, syncState}) => (
                    <Row
                        icon="silo-outline"
                        title={name}
                        value={formatIn(tonnes(), capacityKg)}
                        status={!active && {label: t('logistics.outOfUse')}}
                        syncState={syncState}
                        onPress={() => setEditing({id})}
                    />
                )}
            />
            {editing && (
                <RecordForm
                    entity={Warehouse}
                    id={editing.id}
                    title={t(editing.id ? 'logistics.editWarehouse' : 'logistics.addWarehouse')}
                    onClose={() => setEditing(null)}>
                    <TextField name="name" label={t('common.name')} />
                    <NumberField name="capacityKg" label={t('logistics.capacity')} unit={tonnes()} />
                    {!!editing.id && <CheckField name="active" label={t('logistics.inUse')} />}
                </RecordForm>
            )}
            {exportDialog}
        </Screen>
    );
}
