import {useState} from 'react';
import {editAction, removeAction} from '../../components/controls/commonActions';
import {MessageSheet} from '../../components/customers/MessageSheet';
import {customerStatus} from '../../components/customers/CustomerRow';
import {confirm, notify, notifyWithUndo} from '../../components/overlays/feedback';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Parts} from '../../components/page/Parts';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {callPhone} from '../../device/runtime/links';
import {mayChange, mayWrite} from '../../entities/core/permissions';
import {Customer, phonesOf} from '../../entities/Customer';
import {User} from '../../entities/User';
import {explain, t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import {formatMass} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {Refusal} from '../../rules/refusal';
import {deleteCustomer} from '../../services/customers/customers';
import {updateRecord} from '../../services/database';
import {DuplicateBanner} from './DuplicateBanner';

async function offerInactive(customer: Customer, why: string) {
    const title = t('customers.cannotDelete');
    if (customer.status === 'inactive') {
        notify(`${title}. ${why}`);
    } else if (
        await confirm({title, message: `${why} ${t('customers.inactiveInstead')}`, yes: t('customers.makeInactive')})
    ) {
        await updateRecord(Customer, customer.id, {status: 'inactive'});
        notify(t('customers.madeInactive'));
    }
}

function Page({customer}: {customer: Customer}) {
    const {go, back} = useNavigator();
    const {user, organization} = useSession();
    const [isMessaging, setMessaging] = useState(false);
    const {data: owner} = useRecord(User, customer.ownerId);
    const {id, name, phone, activeSince, creditLimitCents} = customer;
    const isHers = user.role !== 'agent' || customer.ownerId === user.id;
    const mayManage = isHers && mayWrite(Customer, user.role);
    const mayMerge = mayChange(Customer, user.role, 'mergedIntoId');
    const outlets = customer.outlets.map(({name: buyer, yearlyKg}) =>
        joinDetails(buyer, yearlyKg !== null && t('customers.perYear', {mass: formatMass(yearlyKg)})),
    );

    async function remove() {
        try {
            notifyWithUndo(t('customers.deleted', {name}), await deleteCustomer(id));
            back();
        } catch (error) {
            if (!(error instanceof Refusal && error.kind === 'invalid' && error.problems[0].path === 'deleted')) {
                throw error;
            }
            await offerInactive(customer, explain(error));
        }
    }

    return (
        <Screen
            title={t('common.customer')}
            hasSectionLinks
            actions={[isHers && editAction(t('customers.edit'), () => go('Customers/Form', {id}))]}
            menu={[
                ...customer.otherPhones.map(other => ({
                    label: `${t('customers.call')} ${other.phone}`,
                    icon: 'phone-outline',
                    onPress: () => callPhone(other.phone),
                })),
                mayMerge && {
                    label: t('customers.merge.action'),
                    icon: 'file-compare',
                    onPress: () => go('Customers/Merge', {id}),
                },
                mayManage && removeAction(t('customers.delete'), remove),
            ]}>
            <Summary
                title={name}
                statuses={[customerStatus(customer), {label: t('customers.classNamed', {name: customer.class})}]}
                syncState={customer.syncState}
                actions={[
                    mayManage && {
                        label: t('customers.planVisit'),
                        icon: 'calendar-plus-outline',
                        onPress: () => go('Visits/Form', {customerId: id}),
                    },
                    !!phone && {label: t('customers.call'), icon: 'phone-outline', onPress: () => callPhone(phone)},
                    !!phone && {
                        label: t('customers.message'),
                        icon: 'message-outline',
                        onPress: () => setMessaging(true),
                    },
                ]}
            />
            {mayMerge && <DuplicateBanner id={id} />}
            <Section title={t('customers.profile')}>
                <Facts
                    facts={[
                        [t('customers.taxId'), customer.taxId],
                        [t('customers.erpCode'), customer.erpCode],
                        [t('customers.phone'), phonesOf(customer).join('\n')],
                        [t('customers.email'), customer.email],
                        [t('customers.address'), customer.address],
                        [t('common.agent'), owner?.name],
                        [
                            t('customers.cadence'),
                            t('customers.everyDays', {days: organization[`cadenceDays${customer.class}`]}),
                        ],
                        [t('customers.activeSince'), activeSince && formatDate(activeSince)],
                        [t('customers.creditLimit'), creditLimitCents !== null && formatMoney(creditLimitCents)],
                        [t('customers.outlets'), outlets.join('\n')],
                        [t('common.notes'), customer.notes],
                    ]}
                />
            </Section>
            <Parts slot="customer" props={{customerId: id}} />
            {isMessaging && <MessageSheet customer={customer} onClose={() => setMessaging(false)} />}
        </Screen>
    );
}

export default function CustomerDetail({id}: {id: string}) {
    return (
        <Loaded reading={useRecord(Customer, id)} screenTitle={t('common.customer')}>
            {customer => <Page customer={customer} />}
        </Loaded>
    );
}
