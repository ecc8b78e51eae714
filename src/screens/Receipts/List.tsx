import {View} from 'react-native';
import {CropInput, SeasonInput} from '../../components/harvest/CropField';
import {DocumentList} from '../../components/trade/DocumentList';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listReceipts} from '../../services/receipts/receipts';
import {layout} from '../../styles/layout';
import {receiptRow} from './receiptRow';

export default function List({customerId, planId, cropId, season}: Routes['Receipts/List']) {
    const {go, setParams} = useNavigator();
    return (
        <DocumentList
            entity={ProductionReceipt}
            title={t('receipts.title')}
            detail="Receipts/Detail"
            add={{label: t('receipts.add'), onPress: () => go('Receipts/Form', {customerId, planId})}}
            empty={{icon: 'scale', title: t('receipts.empty'), message: t('receipts.emptyHint')}}
            list={listReceipts}
            filter={{customerId, planId, cropId, season}}
            isFiltered={!!cropId || !!season}
            rowOf={receiptRow}
            columns={[
                {title: t('common.customer'), value: receipt => receipt.customerName},
                {title: t('common.date'), value: receipt => receipt.date, kind: 'date'},
                {title: t('common.crop'), value: receipt => receipt.cropName},
                {title: t('common.season'), value: receipt => receipt.season},
                {title: t('receipts.warehouse'), value: receipt => receipt.warehouseName},
                {title: `${t('receipts.gross')} (kg)`, value: receipt => receipt.grossKg},
                {title: `${t('receipts.tare')} (kg)`, value: receipt => receipt.tareKg},
                {title: `${t('receipts.moisture')} (%)`, value: receipt => receipt.moisturePct},
                {title: `${t('receipts.impurity')} (%)`, value: receipt => receipt.impurityPct},
                {title: `${t('receipts.net')} (kg)`, value: receipt => receipt.netKg},
            ]}>
            <View style={layout.wrap}>
                <CropInput
                    compact
                    noneLabel={t('common.all')}
                    value={cropId ?? null}
                    onChange={chosen => setParams({cropId: chosen ?? undefined})}
                />
                <SeasonInput
                    compact
                    noneLabel={t('common.all')}
                    value={season ?? null}
                    onChange={chosen => setParams({season: chosen ?? undefined})}
                />
            </View>
        </DocumentList>
    );
}
