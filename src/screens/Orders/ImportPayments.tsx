import {ImportScreen} from '../../components/importing';
import {paymentImporter} from '../../services/importing/history/payments';

export default function PaymentImport() {
    return <ImportScreen importer={paymentImporter} />;
}
