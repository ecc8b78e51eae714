import {viewFile} from '../../device/files/files';
import type {StoredFile} from '../../entities/core/fields';
import {readFile} from '../../services/files';

/** Opens it in the phone's viewer or a new tab, downloading it first if need be. */
export async function openStoredFile(file: StoredFile): Promise<void> {
    await viewFile(await readFile(file));
}
