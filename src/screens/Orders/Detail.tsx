import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {formatPosition} from '../../components/trade/usePositionIfAny';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {addDays} from '../../rules/dates';
import {isLowPrice, lineTotalCents, orderNumber, owedCents} from '../../rules/trade/orders';
import {readOrder} from '../../services/orders/orders';
import {orderStatus} from './orderRow';
import {PendingCredit} from './PendingCredit';
import {useOrderActions} from './useOrderActions';

function Order({
    order,
    customer,
    products,
    users,
    action,
    needsAnother,
}: NonNullable<Awaited<ReturnType<typeof readOrder>>>) {
    const {main, menu, sheet} = useOrderActions(order, needsAnother);
    const nameOf = (userId?: string) => users.find(user => user.id === userId)?.name;
    const approverId = order.status !== 'draft' && order.priceApproval?.userId;

    return (
        <Screen title={t('orders.one')} menu={menu}>
            <Summary
                title={customer.name}
                subtitle={joinDetails(formatDate(order.date), order.season)}
                statuses={[
                    orderStatus(order),
                    !!order.importedAt && {label: t(order.erpCode ? 'erp.imported' : 'erp.partInvoiced')},
                ]}
                syncState={order.syncState}
                figures={[{label: t('common.total'), value: formatMoney(order.totalCents)}]}
                actions={main}
            />
            {order.awaitsPriceApproval && <Banner tone="warning">{t('orders.awaitsPriceHint')}</Banner>}
            {order.status === 'draft' && !order.awaitsPriceApproval && order.priceRefusal !== '' && (
                <Banner tone="bad">{t('orders.pricesRefused', {reason: order.priceRefusal})}</Banner>
            )}
            {order.status === 'pending_credit' && <PendingCredit order={order} />}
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
                        [t('orders.number'), orderNumber(order.id)],
                        [t('customers.erpCode'), order.erpCode],
                        [t('orders.paymentTerm'), t('orders.dayCount', {count: order.paymentTermDays})],
                        [t('orders.dueDate'), formatDate(addDays(order.date, order.paymentTermDays))],
                        [t('orders.deliveryDate'), formatDate(order.deliveryDate)],
                        [t('orders.paidOn'), order.paidDate && formatDate(order.paidDate)],
                        [
                            t('orders.stillOwed'),
                            !order.paidDate && order.payments.length > 0 && formatMoney(owedCents(order)),
                        ],
                        [t('common.agent'), nameOf(order.agentId)],
                        [t('actions.one'), action?.title],
                        [
                            t('orders.pricesApprovedBy'),
                            approverId &&
                                joinDetails(
                                    nameOf(approverId),
                                    approverId === order.agentId && t('trips.selfApproved'),
                                ),
                        ],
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
