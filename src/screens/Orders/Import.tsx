import {ImportScreen} from '../../components/importing';
import {orderImporter} from '../../services/importing/history/orders';

export default function OrderImport() {
    return <ImportScreen importer={orderImporter} />;
}
