import {ImportScreen} from '../../components/importing';
import {leafletImporter} from '../../services/importing/leaflets';

export default function LeafletImport() {
    return <ImportScreen importer={leafletImporter} />;
}
