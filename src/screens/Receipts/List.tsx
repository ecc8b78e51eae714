import {View} from 'react-native';
import {CropInput, SeasonInput} from '../../components/harvest/CropField';
import {useParamFilter} from '../../components/lists/useParamFilter';
import {DocumentList} from '../../components/trade/DocumentList';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listReceipts} from '../../services/receipts/receipts';
import {receiptSheet} from '../../services/trade/sheets';
import {layout} from '../../styles/layout';
import {receiptRow} from './receiptRow';

export default function List({customerId, planId, cropId, season}: Routes['Receipts/List']) {
    const {go} = useNavigator();
    const filterBy = useParamFilter();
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
            sheetOf={receiptSheet}
            imports={[{route: 'Receipts/Import', label: t('erp.receipts.action'), field: 'importedAt'}]}>
            <View style={layout.wrap}>
                <CropInput {...filterBy('cropId', cropId)} />
                <SeasonInput {...filterBy('season', season)} />
            </View>
        </DocumentList>
    );
}
