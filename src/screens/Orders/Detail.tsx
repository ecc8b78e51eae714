import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {formatPosition} from '../../components/trade/usePositionIfAny';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {CreditProposal} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {headroomOf} from '../../rules/trade/credit';
import {isLowPrice, lineTotalCents} from '../../rules/trade/orders';
import {readOrder} from '../../services/orders/orders';
import {orderStatus} from './orderRow';
import {useOrderActions} from './useOrderActions';

function Order({order, customer, products, users, action, credit}: NonNullable<Awaited<ReturnType<typeof readOrder>>>) {
    const {go} = useNavigator();
    const {role} = useSession().user;
    const {main, menu, sheet} = useOrderActions(order);
    const nameOf = (userId?: string) => users.find(user => user.id === userId)?.name;
    const shortCents = order.totalCents - headroomOf(credit);
    const proposeCredit = {
        label: t('credit.add'),
        onPress: () =>
            go('Credit/Form', {
                customerId: customer.id,
                amountCents: String(shortCents),
                termDays: String(order.paymentTermDays || 30),
            }),
    };

    return (
        <Screen title={t('orders.one')} menu={menu}>
            <Summary
                title={customer.name}
                subtitle={joinDetails(formatDate(order.date), order.season)}
                statuses={[orderStatus(order)]}
                syncState={order.syncState}
                figures={[{label: t('common.total'), value: formatMoney(order.totalCents)}]}
                actions={main}
            />
            {order.awaitsPriceApproval && <Banner tone="warning">{t('orders.awaitsPriceHint')}</Banner>}
            {order.status === 'draft' && !order.awaitsPriceApproval && order.priceRefusal !== '' && (
                <Banner tone="bad">{t('orders.pricesRefused', {reason: order.priceRefusal})}</Banner>
            )}
            {order.status === 'pending_credit' && (
                <Banner tone="warning" action={shortCents > 0 && mayWrite(CreditProposal, role) && proposeCredit}>
                    {shortCents > 0
                        ? t('orders.pendingHint', {amount: formatMoney(shortCents)})
                        : t('orders.recheckHint')}
                </Banner>
            )}
            <Section title={t('orders.products')} rows>
                {order.lines.map((line, index) => {
                    const product = products.find(({id}) => id === line.productId);
                    const isLow =
                        order.status === 'draft' &&
                        !!product &&
                        isLowPrice(line.unitPriceCents, product.listPriceCents);
                    return (
                        <Row
                            key={index}
                            title={product?.name ?? t('orders.product')}
                            subtitle={joinDetails(
                                `${formatNumber(line.quantity, 3)} × ${formatMoney(line.unitPriceCents)}`,
                                product?.unit,
                                isLow && t('orders.listPrice', {price: formatMoney(product.listPriceCents)}),
                            )}
                            value={formatMoney(lineTotalCents(line))}
                            status={isLow && {label: t('orders.underList'), tone: 'warning'}}
                        />
                    );
                })}
            </Section>
            <Section title={t('orders.terms')}>
                <Facts
                    facts={[
                        [t('orders.paymentTerm'), t('orders.dayCount', {count: order.paymentTermDays})],
                        [t('orders.deliveryDate'), formatDate(order.deliveryDate)],
                        [t('orders.paidOn'), order.paidDate && formatDate(order.paidDate)],
                        [t('common.agent'), nameOf(order.agentId)],
                        [t('actions.one'), action?.title],
                        [t('orders.pricesApprovedBy'), order.status !== 'draft' && nameOf(order.priceApproval?.userId)],
                        [t('orders.releasedBy'), joinDetails(nameOf(order.release?.userId), order.release?.reason)],
                        [t('orders.place'), formatPosition(order.position)],
                        [t('common.notes'), order.notes],
                    ]}
                />
            </Section>
            {sheet}
        </Screen>
    );
}

export default function Detail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(readOrder, id)} screenTitle={t('orders.one')}>
            {page => <Order {...page} />}
        </Loaded>
    );
}
