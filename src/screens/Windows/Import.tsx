import {ImportScreen} from '../../components/importing';
import {windowImporter} from '../../services/land/windowImporter';

export default function WindowImport() {
    return <ImportScreen importer={windowImporter} />;
}
