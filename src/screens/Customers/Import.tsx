import {ImportScreen} from '../../components/importing';
import {customerImporter} from '../../services/importing/customers';

export default function CustomerImport() {
    return <ImportScreen importer={customerImporter} />;
}
