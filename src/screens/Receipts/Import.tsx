import {ImportScreen} from '../../components/importing';
import {receiptImporter} from '../../services/importing/history/receipts';

export default function ReceiptImport() {
    return <ImportScreen importer={receiptImporter} />;
}
