import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/controls/Buttons';
import {notify, notifyWithUndo} from '../../components/overlays/feedback';
import {Row} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {formatQuantity} from '../../services/harvest/wording';
import {bookVisitForNeed, draftOrderForNeed} from '../../services/insights/followUp';
import type {Need} from '../../services/insights/needs';

function urgencyOf({neededBy, lastDate}: Need): StatusProps | null {
    if (!neededBy || !lastDate) {
        return null;
    }
    if (neededBy > today()) {
        return {label: t('opportunities.by', {date: formatDate(neededBy, 'dayMonth')}), tone: 'info'};
    }
    return lastDate < today() ? {label: t('opportunities.passed')} : {label: t('opportunities.now'), tone: 'warning'};
}

async function book(need: Need): Promise<void> {
    const {date, undo} = await bookVisitForNeed(need, need.productName);
    const when = {date: formatDate(date, 'weekdayDayMonth')};
    return undo
        ? notifyWithUndo(t('opportunities.booked', when), undo)
        : notify(t('opportunities.alreadyBooked', when));
}

interface Props {
    need: Need;
    /** On the customer's own page, where the name is known and a visit has its own button. */
    ofCustomer?: boolean;
    /** Adds the potential and what was sold, for a list opened from those totals. */
    inFull?: boolean;
}

export function NeedRow({need, ofCustomer, inFull}: Props) {
    const {go} = useNavigator();
    const {id: userId, role} = useSession().user;
    const mayAct = mayWrite(SalesOrder, role) && (role !== 'agent' || need.agentId === userId) && need.gap > 0;
    const [gap, needed, ordered] = [need.gap, need.needed, need.ordered].map(quantity =>
        formatQuantity(quantity, need.doseUnit),
    );
    const lines = [
        joinDetails(!ofCustomer && need.productName, need.season),
        need.gap > 0 ? t('opportunities.quantities', {gap, needed}) : t('opportunities.allOrdered', {ordered, needed}),
        inFull &&
            joinDetails(
                `${t('opportunities.potential')} ${formatMoney(need.potentialCents)}`,
                `${t('opportunities.sold')} ${formatMoney(need.soldCents)}`,
            ),
    ];
    const draft = {
        label: t('opportunities.draftOrder'),
        icon: 'cart-plus',
        onPress: async () => go('Orders/Detail', {id: (await draftOrderForNeed(need)).id}),
    };

    return (
        <>
            <Row
                title={ofCustomer ? need.productName : need.customerName}
                subtitle={lines.filter(Boolean).join('\n')}
                value={formatMoney(need.gapCents)}
                status={urgencyOf(need)}
                actions={[mayAct && ofCustomer && draft]}
                onPress={ofCustomer ? undefined : () => go('Customers/Detail', {id: need.customerId})}
            />
            {mayAct && !ofCustomer && (
                <View style={styles.buttons}>
                    <ActionButton mode="text" {...draft} />
                    <ActionButton
                        mode="text"
                        label={t('opportunities.bookVisit')}
                        icon="calendar-plus-outline"
                        onPress={() => book(need)}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4}});
