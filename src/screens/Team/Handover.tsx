import {useState} from 'react';
import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {SearchBox} from '../../components/lists/FilterBar';
import {AgentField, CheckInput, FieldNote, Form, SelectField, useField} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Routes} from '../../navigation/routes';
import {fold} from '../../lib/text';
import {handOver, type Handover as Values, portfolioOf, portfolios} from '../../services/team/handover';

const SHOWN = 30;

function CustomerPicker({fromId}: {fromId: string}) {
    const {value, onChange, error} = useField<string[] | null>('customerIds');
    const [search, setSearch] = useState('');
    const customers = useRead(portfolioOf, fromId).data ?? [];
    const matches = customers.filter(customer => customer.sortName.includes(fold(search)));
    const options = [
        {value: false, label: t('team.handover.everyone', {count: customers.length})},
        {value: true, label: t('team.handover.some')},
    ];

    return (
        <Section title={t('team.handover.which')}>
            <Chips
                label={t('team.handover.which')}
                options={options}
                value={value !== null}
                onPress={isSome => onChange(isSome ? value ?? [] : null)}
            />
            {value !== null && (
                <View>
                    <SearchBox value={search} onChange={setSearch} />
                    {matches.slice(0, SHOWN).map(({id, name, class: customerClass}) => (
                        <CheckInput
                            key={id}
                            label={joinDetails(name, customerClass)}
                            value={value.includes(id)}
                            onChange={isOn => onChange(isOn ? [...value, id] : value.filter(other => other !== id))}
                        />
                    ))}
                    {matches.length > SHOWN && <Hint>{t('common.typeToNarrow')}</Hint>}
                </View>
            )}
            <FieldNote error={error} />
        </Section>
    );
}

export default function Handover({fromId}: Routes['Team/Handover']) {
    const owners = useRead(portfolios).data;
    const options = owners?.map(({id, name, customers}) => ({
        value: id,
        label: name,
        detail: t('team.handover.customers', {count: customers}),
    }));

    async function save(values: Values) {
        const {customers, visits, undo} = await handOver(values);
        const moved = {
            customers: t('team.handover.customers', {count: customers}),
            visits: t('team.handover.visits', {count: visits}),
        };
        notifyWithUndo(t('team.handover.done', moved), undo);
    }

    return (
        <Form<Values, void>
            title={t('team.handover.title')}
            saveLabel={t('team.handover.save')}
            draftKey={`handover/${fromId}`}
            load={() => ({fromId: fromId ?? null, toId: null, customerIds: null})}
            save={save}
            figure={values => {
                const count =
                    values.customerIds?.length ?? owners?.find(owner => owner.id === values.fromId)?.customers;
                return count !== undefined && <Hint>{t('team.handover.customers', {count})}</Hint>;
            }}>
            {(values, form) => (
                <>
                    <Section>
                        <SelectField
                            name="fromId"
                            label={t('team.handover.from')}
                            options={options}
                            onChosen={() => form.setValue('customerIds', null)}
                        />
                        <AgentField name="toId" label={t('team.handover.to')} />
                        <Hint>{t('team.handover.hint')}</Hint>
                    </Section>
                    {!!values.fromId && <CustomerPicker fromId={values.fromId} />}
                </>
            )}
        </Form>
    );
}
