import {ImportScreen} from '../../components/importing';
import {userImporter} from '../../services/importing/users';

export default function UserImport() {
    return <ImportScreen importer={userImporter} />;
}
