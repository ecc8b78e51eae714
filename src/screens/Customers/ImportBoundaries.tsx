import {ImportScreen} from '../../components/importing';
import {boundaryImporter} from '../../services/importing/boundaries';

export default function BoundaryImport() {
    return <ImportScreen importer={boundaryImporter} />;
}
