import {openBackupFile} from '../src/factories/backup/backupFile';
import {writeBackup} from '../src/services/backup/backUp';

/** The signed-in user's backup, in memory. */
export async function backupBytes(): Promise<Buffer> {
    const pieces: Uint8Array[] = [];
    await writeBackup(async piece => void pieces.push(piece));
    return Buffer.concat(pieces);
}

export function openBackupBytes(bytes: Uint8Array) {
    const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
    return openBackupFile({name: 'backup.zip', size: bytes.length, read});
}
