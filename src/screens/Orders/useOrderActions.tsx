import {useState} from 'react';
import {useActionLink} from '../../components/actions/useActionLink';
import {useDeleteAction, useOpenCustomer} from '../../components/controls/commonActions';
import {confirm, notify} from '../../components/overlays/feedback';
import {askAboutDoubts, DateField, Form, ReasonSheet} from '../../components/form';
import {usePositionIfAny} from '../../components/trade/usePositionIfAny';
import {useSession} from '../../hooks/useSession';
import {mayChange, mayStep, mayWrite} from '../../entities/core/permissions';
import {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {refuse} from '../../rules/refusal';
import {questioning} from '../../services/doubts';
import {today} from '../../services/session/clock';
import {
    approvePrices,
    cancelOrder,
    hasLapsed,
    markPaid,
    refusePrices,
    releaseOrder,
    submitOrder,
} from '../../services/orders/orders';

async function confirmCancel(id: string): Promise<void> {
    if (
        await confirm({
            title: t('orders.cancelQuestion'),
            message: t('orders.cancelHint'),
            yes: t('orders.cancel'),
            no: t('orders.keep'),
        })
    ) {
        await cancelOrder(id);
    }
}

async function confirmPrices(order: SalesOrder): Promise<void> {
    const message = t('orders.approvePricesHint', {totalCents: order.totalCents});
    if (await confirm({title: t('orders.approvePrices'), message, yes: t('credit.approve')})) {
        await approvePrices(order);
    }
}

/** What this user can do with the order as it stands, and the sheet that one of those may open. */
export function useOrderActions(order: SalesOrder, needsAnotherDecider: boolean) {
    const {id, status, customerId, paidDate, awaitsPriceApproval} = order;
    const {role, id: userId} = useSession().user;
    const {go} = useNavigator();
    const [open, setOpen] = useState<'refuse' | 'release' | 'pay' | null>(null);
    const openCustomer = useOpenCustomer(customerId);
    const remove = useDeleteAction(SalesOrder, id);
    // A draft made from an opportunity or a recommendation has no position yet.
    const here = usePositionIfAny(status === 'draft' && !order.position && order.agentId === userId);
    const onClose = () => setOpen(null);
    const isEditable = mayWrite(SalesOrder, role) && (status === 'draft' || status === 'pending_credit');
    const decidesPrices = awaitsPriceApproval && !needsAnotherDecider && mayChange(SalesOrder, role, 'priceApproval');
    const takesPayment = status === 'confirmed' && mayChange(SalesOrder, role, 'paidDate');

    const [linkAction, actionSheet] = useActionLink(SalesOrder, order);

    function submit() {
        if (hasLapsed(order, today())) {
            notify(t('orders.datesPassed'));
            return go('Orders/Form', {id});
        }
        return questioning(askAboutDoubts, () => submitOrder({id, position: order.position ?? here}));
    }

    const main = [
        decidesPrices && {label: t('orders.approvePrices'), onPress: () => confirmPrices(order)},
        decidesPrices && {label: t('orders.refusePrices'), onPress: () => setOpen('refuse')},
        isEditable && status === 'draft' && !awaitsPriceApproval && {label: t('orders.submit'), onPress: submit},
        status === 'pending_credit' &&
            mayChange(SalesOrder, role, 'release') && {label: t('orders.release'), onPress: () => setOpen('release')},
        takesPayment && !paidDate && {label: t('orders.markPaid'), onPress: () => setOpen('pay')},
        isEditable && {label: t('common.edit'), onPress: () => go('Orders/Form', {id})},
    ];
    const menu = [
        openCustomer,
        takesPayment && !!paidDate && {label: t('orders.markUnpaid'), icon: 'undo', onPress: () => markPaid(id, null)},
        status === 'confirmed' && linkAction,
        !paidDate &&
            (!order.erpCode || mayChange(SalesOrder, role, 'importedAt')) &&
            mayStep(SalesOrder, role, status, 'cancelled') && {
                label: t('orders.cancel'),
                icon: 'cancel',
                destructive: true,
                onPress: () => confirmCancel(id),
            },
        isEditable && status === 'draft' && remove,
    ];
    const sheets = {
        refuse: (
            <ReasonSheet
                title={t('orders.refusePrices')}
                save={reason => refusePrices(order, reason)}
                onClose={onClose}
            />
        ),
        release: (
            <ReasonSheet
                title={t('orders.release')}
                warning={t('orders.releaseHint', {totalCents: order.totalCents})}
                save={reason => releaseOrder(order, reason)}
                onClose={onClose}
            />
        ),
        pay: (
            <Form
                title={t('orders.markPaid')}
                draftKey={`orderPaid/${id}`}
                load={() => ({paidDate: today()})}
                save={async values => markPaid(id, values.paidDate ?? refuse('errors.required', 'paidDate'))}
                onClose={onClose}>
                <DateField name="paidDate" label={t('orders.paidOn')} />
            </Form>
        ),
    };
    return {main, menu, sheet: open ? sheets[open] : actionSheet};
}
