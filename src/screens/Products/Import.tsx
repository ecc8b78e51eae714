import {ImportScreen} from '../../components/importing';
import {productImporter} from '../../services/importing/products';

export default function ProductImport() {
    return <ImportScreen importer={productImporter} />;
}
