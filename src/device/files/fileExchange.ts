import {CachesDirectoryPath, mkdir, stat} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {assertFileSize, type FileSource, mimeOf, type NamedBytes} from '../../rules/files';
import {newId} from '../../lib/ids';
import {refuse} from '../../rules/refusal';
import {appendBytes, createEmptyFile, pathOfUri, readBytes, removePath, uriOfPath} from './disk';

export type Produce = (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

export interface PickedFile extends FileSource {
    release(): Promise<void>;
}

/** How files enter and leave the app on each platform. Screens use `files.ts`, which is built on it. */
export interface FileExchange {
    choose(maxBytes: number): Promise<PickedFile | null>;
    send(name: string, produce: Produce): Promise<boolean>;
    view(file: NamedBytes): Promise<void>;
}

const OUTBOX = `${CachesDirectoryPath}/outbox`;
let emptiedOutbox: Promise<void> | undefined;

/** Another app may read a shared file long after the share sheet closes, so it stays until the next start. */
async function writeToOutbox(name: string, produce: Produce): Promise<string> {
    await (emptiedOutbox ??= removePath(OUTBOX).catch(() => {}));
    const folder = `${OUTBOX}/${newId()}`;
    const path = `${folder}/${name}`;
    await mkdir(folder);
    try {
        await createEmptyFile(path);
        await produce(bytes => appendBytes(path, bytes));
    } catch (error) {
        await removePath(folder);
        throw error;
    }
    return uriOfPath(path);
}

async function pickDocument() {
    try {
        // No filter by type: phones do not know KML or shapefiles, and would grey them out.
        return (await pick())[0];
    } catch (error) {
        const dismissals: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
        if (isErrorWithCode(error) && dismissals.includes(error.code)) {
            return null;
        }
        throw error;
    }
}

export const fileExchange: FileExchange = {
    async choose(maxBytes) {
        const document = await pickDocument();
        if (!document) {
            return null;
        }
        const name = document.name ?? 'file';
        assertFileSize(document.size ?? 0, maxBytes, name);
        const files: [{uri: string; fileName: string}] = [{uri: document.uri, fileName: 'picked'}];
        const [copy] = await keepLocalCopy({files, destination: 'cachesDirectory'});
        if (copy.status !== 'success') {
            return refuse('files.unreadable', '', {name});
        }
        const path = pathOfUri(copy.localUri);
        // A provider need not tell the name or the size.
        const {size} = await stat(path);
        if (size > maxBytes) {
            await removePath(path);
        }
        assertFileSize(size, maxBytes, name);
        return {
            name,
            size,
            read: (offset, length) => readBytes(path, offset, Math.max(0, Math.min(length, size - offset))),
            release: () => removePath(path),
        };
    },

    async send(name, produce) {
        const url = await writeToOutbox(name, produce);
        return (await Share.open({url, type: mimeOf(name), failOnCancel: false})).success;
    },

    async view({name, bytes}) {
        const uri = await writeToOutbox(name, append => append(bytes));
        try {
            await viewDocument({uri, mimeType: mimeOf(name), headerTitle: name});
        } catch (error) {
            if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
                refuse('files.noApp');
            }
            throw error;
        }
    },
};
