import {ImportScreen} from '../../components/importing';
import {windowImporter} from '../../services/windows/windowImporter';

export default function WindowImport() {
    return <ImportScreen importer={windowImporter} />;
}
