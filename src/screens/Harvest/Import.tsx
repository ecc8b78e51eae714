import {ImportScreen} from '../../components/importing';
import {planImporter} from '../../services/importing/plans';

export default function PlanImport() {
    return <ImportScreen importer={planImporter} />;
}
