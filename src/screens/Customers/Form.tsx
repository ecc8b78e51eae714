import {useFieldArray, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {ActionIcon, Buttons} from '../../components/controls/Buttons';
import {addAction} from '../../components/controls/commonActions';
import {
    AgentField,
    ChoiceField,
    DateField,
    FieldRow,
    MoneyField,
    NumberField,
    RecordForm,
    TextField,
} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayChange, mayWrite} from '../../entities/core/permissions';
import {Customer, CUSTOMER_CLASSES, CUSTOMER_STATUSES} from '../../entities/Customer';
import {optionsOf, t} from '../../locales';
import {massUnit} from '../../locales/measures';
import {saveCustomer} from '../../services/customers/customers';
import {layout} from '../../styles/layout';

function Outlets() {
    const {fields, append, remove} = useFieldArray({name: 'outlets'});
    return (
        <Section title={t('customers.outlets')}>
            <Hint>{t('customers.outletsHint')}</Hint>
            {fields.map(({id}, index) => (
                <View key={id} style={layout.row}>
                    <View style={layout.fill}>
                        <FieldRow>
                            <TextField name={`outlets.${index}.name`} label={t('customers.outlet')} />
                            <NumberField
                                name={`outlets.${index}.yearlyKg`}
                                label={t('customers.yearlyVolume')}
                                unit={massUnit()}
                            />
                        </FieldRow>
                    </View>
                    <ActionIcon label={t('common.remove')} icon="close" onPress={() => remove(index)} />
                </View>
            ))}
            <Buttons quiet actions={[addAction(t('customers.addOutlet'), () => append({name: '', yearlyKg: null}))]} />
        </Section>
    );
}

function OwnerField({id}: {id?: string}) {
    const stored = useRecord(Customer, id).data;
    const ownerId = useWatch({name: 'ownerId'});
    const hint = stored && stored.ownerId !== ownerId ? t('team.handover.ofOne') : undefined;
    return <AgentField name="ownerId" label={t('common.agent')} hint={hint} />;
}

function Profile({id}: {id?: string}) {
    const {user, organization} = useSession();
    const statuses = optionsOf('customers.statuses', CUSTOMER_STATUSES);
    const classes = CUSTOMER_CLASSES.map(value => ({
        value,
        label: t('customers.classOption', {name: value, days: organization[`cadenceDays${value}`]}),
    }));
    return (
        <Section>
            <TextField name="name" label={t('common.name')} autoCapitalize="words" />
            <FieldRow>
                <TextField name="taxId" label={t('customers.taxId')} autoCapitalize="characters" />
                <TextField name="phone" label={t('customers.phone')} inputMode="tel" />
            </FieldRow>
            <RepeatedFields name="otherPhones" addLabel={t('customers.addPhone')} blank={{phone: ''}}>
                {(path, index) => (
                    <TextField
                        name={path('phone')}
                        label={t('customers.otherPhone', {number: index + 1})}
                        inputMode="tel"
                    />
                )}
            </RepeatedFields>
            <ChoiceField name="status" label={t('common.status')} options={statuses} />
            <ChoiceField name="class" label={t('customers.classAndCadence')} options={classes} />
            {user.role !== 'agent' && <OwnerField id={id} />}
            <FieldRow>
                <TextField name="email" label={t('customers.email')} inputMode="email" autoCapitalize="none" />
                <TextField name="erpCode" label={t('customers.erpCode')} autoCapitalize="characters" />
            </FieldRow>
            <TextField name="address" label={t('customers.address')} autoCapitalize="words" />
            <TextField name="notes" label={t('common.notes')} multiline />
        </Section>
    );
}

/** An analyst sees only the credit fields, which are all that an analyst may change. */
export default function CustomerForm({id}: {id?: string}) {
    const {user} = useSession();
    const isWriter = mayWrite(Customer, user.role);
    return (
        <RecordForm
            entity={Customer}
            id={id}
            title={t(id ? 'customers.edit' : 'customers.add')}
            initial={() => ({ownerId: user.id})}
            save={saveCustomer}>
            {isWriter && <Profile id={id} />}
            {isWriter && <Outlets />}
            {mayChange(Customer, user.role, 'creditLimitCents') && (
                <Section>
                    <FieldRow>
                        <MoneyField name="creditLimitCents" label={t('customers.creditLimit')} />
                        <DateField name="activeSince" label={t('customers.activeSince')} />
                    </FieldRow>
                </Section>
            )}
        </RecordForm>
    );
}
