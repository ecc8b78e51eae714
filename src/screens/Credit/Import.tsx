import {ImportScreen} from '../../components/importing';
import {creditImporter} from '../../services/importing/history/credit';

export default function CreditImport() {
    return <ImportScreen importer={creditImporter} />;
}
