import {openStoredFile, StoredImage} from '../../components/attachments';
import {useDeleteAction, useOpenCustomer} from '../../components/controls/commonActions';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {Hint} from '../../components/text/Hint';
import {formatPosition} from '../../components/trade/usePositionIfAny';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayChange, mayWrite} from '../../entities/core/permissions';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {t} from '../../locales';
import {formatDate, formatPercent, joinDetails} from '../../locales/format';
import {formatIn, massUnit} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {readReceipt} from '../../services/receipts/receipts';
import {Discounts} from './Discounts';
import {formatKg} from './receiptRow';

function Receipt({receipt, customer, crop, warehouse, hasPlan}: NonNullable<Awaited<ReturnType<typeof readReceipt>>>) {
    const {id, netKg, ticketPhoto} = receipt;
    const {go} = useNavigator();
    const {role} = useSession().user;
    const mayEdit = mayWrite(ProductionReceipt, role);
    const mayRemove = receipt.erpCode ? mayChange(ProductionReceipt, role, 'importedAt') : mayEdit;
    const openCustomer = useOpenCustomer(customer.id);
    const remove = useDeleteAction(ProductionReceipt, id);

    return (
        <Screen title={t('receipts.one')} menu={[openCustomer, mayRemove && remove]}>
            <Summary
                title={customer.name}
                subtitle={formatDate(receipt.date)}
                statuses={[
                    {label: joinDetails(crop.name, receipt.season), tone: 'good'},
                    !!receipt.importedAt && {label: t('erp.imported')},
                ]}
                syncState={receipt.syncState}
                figures={[
                    {
                        label: t('receipts.net'),
                        value: formatKg(netKg),
                        note: formatIn(massUnit(crop.sackKg, 'sack'), netKg, 1),
                    },
                ]}
                actions={[
                    mayEdit && {label: t('common.edit'), onPress: () => go('Receipts/Form', {id})},
                    hasPlan && {
                        label: t('receipts.openPlan'),
                        onPress: () => go('Harvest/Detail', {id: receipt.planId ?? ''}),
                    },
                ]}
            />
            <Section title={t('receipts.weighing')}>
                <Facts
                    facts={[
                        [t('receipts.ticketNumber'), receipt.ticket],
                        [t('customers.erpCode'), receipt.erpCode],
                        [t('receipts.warehouse'), warehouse?.name],
                        [t('orders.place'), formatPosition(receipt.position)],
                        [t('receipts.gross'), formatKg(receipt.grossKg)],
                        [t('receipts.tare'), formatKg(receipt.tareKg)],
                        [t('receipts.moisture'), formatPercent(receipt.moisturePct / 100, 2)],
                        [t('receipts.impurity'), formatPercent(receipt.impurityPct / 100, 2)],
                    ]}
                />
                {receipt.weighedKg ? <Hint>{t('erp.weighed')}</Hint> : <Discounts weighing={receipt} />}
            </Section>
            {ticketPhoto && (
                <Section title={t('receipts.ticket')}>
                    <StoredImage file={ticketPhoto} size={200} onPress={() => openStoredFile(ticketPhoto)} />
                </Section>
            )}
        </Screen>
    );
}

export default function Detail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(readReceipt, id)} screenTitle={t('receipts.one')}>
            {page => <Receipt {...page} />}
        </Loaded>
    );
}
