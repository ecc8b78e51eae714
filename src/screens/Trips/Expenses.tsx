import {useState} from 'react';
import {openStoredFile, PhotoField, StoredImage} from '../../components/attachments';
import {addAction} from '../../components/controls/commonActions';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {ChoiceField, Form, MoneyField} from '../../components/form';
import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {type Expense, EXPENSE_TYPES, type Trip} from '../../entities/Trip';
import {optionsOf, t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {newId} from '../../lib/ids';
import {removeExpense, saveExpense} from '../../services/trips/trips';

export function Expenses({trip, mayEdit}: {trip: Trip; mayEdit: boolean}) {
    const [editing, setEditing] = useState<Partial<Expense> | null>(null);
    const add = addAction(t('trips.addExpense'), () => setEditing({}));

    async function remove(expense: Expense) {
        notifyWithUndo(t('common.deleted'), await removeExpense(trip.id, expense.id));
    }

    return (
        <>
            <Section
                title={t('trips.expenses')}
                rows
                actions={[mayEdit && add]}
                emptyText={trip.expenses.length === 0 && t('trips.noExpenses')}>
                {trip.expenses.map(expense => {
                    const {id, type, amountCents, photo} = expense;
                    const name = t(`trips.types.${type}`);
                    return (
                        <Row
                            key={id}
                            icon={photo ? undefined : 'receipt-text-outline'}
                            leading={photo && <StoredImage file={photo} size={40} />}
                            title={name}
                            value={formatMoney(amountCents)}
                            onPress={
                                mayEdit ? () => setEditing(expense) : photo ? () => openStoredFile(photo) : undefined
                            }
                            actions={[
                                mayEdit && {
                                    label: t('trips.removeExpense', {name}),
                                    icon: 'delete-outline',
                                    onPress: () => remove(expense),
                                },
                            ]}
                        />
                    );
                })}
            </Section>
            {editing && (
                <Form
                    title={t('trips.expense')}
                    draftKey={`expense/${editing.id ?? trip.id}`}
                    load={() => ({id: newId(), type: 'fuel', amountCents: null, photo: null, ...editing})}
                    save={expense => saveExpense(trip.id, expense)}
                    onClose={() => setEditing(null)}>
                    <ChoiceField
                        name="type"
                        label={t('trips.type')}
                        options={optionsOf('trips.types', EXPENSE_TYPES)}
                    />
                    <MoneyField name="amountCents" label={t('trips.amount')} />
                    <PhotoField name="photo" label={t('trips.photo')} />
                </Form>
            )}
        </>
    );
}
