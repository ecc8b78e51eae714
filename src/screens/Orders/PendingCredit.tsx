import {Banner} from '../../components/detail/Banner';
import {CreditProposal} from '../../entities/CreditProposal';
import type {SalesOrder} from '../../entities/SalesOrder';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {readShortfall} from '../../services/credit/credit';

/** How much credit a pending order lacks, and what became of the request for it. */
export function PendingCredit({order}: {order: SalesOrder}) {
    const {go} = useNavigator();
    const mayPropose = useMayWrite(CreditProposal);
    const {data} = useRead(readShortfall, order);
    if (!data || data.shortCents <= 0) {
        return data && <Banner tone="warning">{t('orders.recheckHint')}</Banner>;
    }
    const {ahead, shortCents, proposedCents, waitingId, rejected} = data;
    const open = (id: string) => ({label: t('orders.openProposal'), onPress: () => go('Credit/Detail', {id})});
    const propose = {
        label: t('credit.add'),
        onPress: () =>
            go('Credit/Form', {
                customerId: order.customerId,
                amountCents: String(shortCents - proposedCents),
                termDays: String(order.paymentTermDays || 30),
            }),
    };
    return (
        <>
            <Banner tone="warning" action={shortCents > proposedCents && mayPropose && propose}>
                {t(ahead > 0 ? 'orders.pendingBehind' : 'orders.pendingHint', {
                    amount: formatMoney(shortCents),
                    count: ahead,
                })}
            </Banner>
            {!!waitingId && (
                <Banner action={open(waitingId)}>
                    {t('orders.proposalWaits', {amount: formatMoney(proposedCents)})}
                </Banner>
            )}
            {rejected && (
                <Banner tone="bad" action={open(rejected.id)}>
                    {t('orders.proposalRejected', {amount: formatMoney(rejected.amountCents), reason: rejected.reason})}
                </Banner>
            )}
        </>
    );
}
