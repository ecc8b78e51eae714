import {CustomerInput} from '../../components/customers/CustomerField';
import {Buttons} from '../../components/controls/Buttons';
import {Banner} from '../../components/detail/Banner';
import {Section} from '../../components/detail/Section';
import {confirm, notify} from '../../components/overlays/feedback';
import {Screen} from '../../components/page/Screen';
import {Text} from '../../components/text/Text';
import {Customer} from '../../entities/Customer';
import {User} from '../../entities/User';
import {useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {droppedInMerge, gainedInMerge, mergeCustomers} from '../../services/customers/merge';
import {describeChanges, describeValue, fieldLabel} from '../../services/sync/describe';

function Outcome({kept, other}: {kept: Customer; other: Customer}) {
    const {replace, setParams} = useNavigator();
    const {data: agent} = useRecord(User, kept.ownerId);
    const merged = {...kept, ...gainedInMerge(kept, other, useSession().user.role)};
    const hint = t('customers.merge.hint', {kept: kept.name, other: other.name, agent: agent?.name ?? ''});
    const lists = {
        changes: describeChanges(Customer, kept, merged, {}),
        dropped: droppedInMerge(merged, other).map(
            field => `${fieldLabel(field)}: ${describeValue(field, Customer.fields[field], other[field], {})}`,
        ),
    };

    async function merge() {
        const yes = t('customers.merge.submit');
        if (await confirm({title: t('customers.merge.title'), message: t('customers.merge.final'), yes})) {
            await mergeCustomers(kept.id, other.id);
            notify(t('customers.merge.done', {count: 1}));
            replace('Customers/Detail', {id: kept.id});
        }
    }

    return (
        <>
            <Banner>{hint}</Banner>
            {(['changes', 'dropped'] as const).map(
                list =>
                    lists[list].length > 0 && (
                        <Section key={list} title={t(`customers.merge.${list}`)}>
                            <Text>{lists[list].join('\n')}</Text>
                        </Section>
                    ),
            )}
            <Buttons
                actions={[
                    {label: t('customers.merge.submit'), onPress: merge},
                    {label: t('customers.merge.swap'), onPress: () => setParams({id: other.id, otherId: kept.id})},
                ]}
            />
        </>
    );
}

export default function MergeCustomers({id, otherId}: {id?: string; otherId?: string}) {
    const {setParams} = useNavigator();
    const [{data: kept}, {data: other}] = [useRecord(Customer, id), useRecord(Customer, otherId)];
    return (
        <Screen title={t('customers.merge.title')}>
            <Section>
                <CustomerInput
                    label={t('customers.merge.kept')}
                    value={id ?? null}
                    onChange={chosen => setParams({id: chosen ?? undefined})}
                />
                <CustomerInput
                    label={t('customers.merge.other')}
                    value={otherId ?? null}
                    onChange={chosen => setParams({otherId: chosen ?? undefined})}
                />
            </Section>
            {kept && other && kept.id !== other.id && <Outcome kept={kept} other={other} />}
        </Screen>
    );
}
