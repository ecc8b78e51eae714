import {addAction} from '../../components/controls/commonActions';
import {DocumentSection, SECTION_PAGE} from '../../components/trade/DocumentSection';
import {useMayWriteFor} from '../../hooks/useMayWriteFor';
import {useRead} from '../../hooks/useRead';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listReceipts} from '../../services/receipts/receipts';
import {receiptRow} from './receiptRow';

export default function CustomerReceipts({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const mayAdd = useMayWriteFor(ProductionReceipt, customerId);
    return (
        <DocumentSection
            title={t('receipts.deliveries')}
            emptyText={t('receipts.empty')}
            items={useRead(listReceipts, {customerId}, SECTION_PAGE).data}
            rowOf={receipt => ({
                ...receiptRow(receipt),
                title: receipt.cropName,
                subtitle: receipt.season,
                onPress: () => go('Receipts/Detail', {id: receipt.id}),
            })}
            actions={[mayAdd && addAction(t('receipts.add'), () => go('Receipts/Form', {customerId}))]}
            onSeeAll={() => go('Receipts/List', {customerId})}
        />
    );
}
