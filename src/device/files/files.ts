import {MAX_PICKED_BYTES, type NamedBytes, safeFileName} from '../../rules/files';
import {fileExchange, type PickedFile, type Produce} from './fileExchange';

export type {PickedFile} from './fileExchange';

/** Lets the user choose a file of any type. Null when they cancel; one past the limit is refused unread. */
export async function pickFile(maxBytes = MAX_PICKED_BYTES): Promise<NamedBytes | null> {
    const file = await fileExchange.choose(maxBytes);
    try {
        return file && {name: file.name, bytes: await file.read(0, file.size)};
    } finally {
        await file?.release();
    }
}

/** Like `pickFile`, for a file that is read in pieces. The caller releases it. */
export function pickLargeFile(maxBytes: number): Promise<PickedFile | null> {
    return fileExchange.choose(maxBytes);
}

/** The share sheet on phones, a download on notebooks. False when the user closes the sheet without sharing. */
export function shareFile({name, bytes}: NamedBytes): Promise<boolean> {
    return shareLargeFile(name, append => append(bytes));
}

/** Like `shareFile`, for a file that is written in pieces. */
export function shareLargeFile(name: string, produce: Produce): Promise<boolean> {
    return fileExchange.send(safeFileName(name), produce);
}

/** Opens the file in the phone's viewer, or in a new tab. */
export function viewFile({name, bytes}: NamedBytes): Promise<void> {
    return fileExchange.view({name: safeFileName(name), bytes});
}
