import {ImportScreen} from '../../components/importing';
import type {Routes} from '../../navigation/routes';
import {soilImporter} from '../../services/soil/soilImporter';

export default function AnalysisImport({propertyId}: Routes['Soil/Import']) {
    return <ImportScreen importer={soilImporter(propertyId)} />;
}
