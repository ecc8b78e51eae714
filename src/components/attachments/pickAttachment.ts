import {pickFile} from '../../device/files/files';
import {scaledDown} from '../../device/photos';
import {MAX_ATTACHMENT_BYTES, type NamedBytes} from '../../rules/files';
import {isPictureFile} from '../../rules/files/pictures';

/** Lets the user choose a file to attach. A picture that comes this way is taken to be a scan. */
export async function pickAttachment(): Promise<NamedBytes | null> {
    const file = await pickFile(MAX_ATTACHMENT_BYTES);
    return file && isPictureFile(file) ? scaledDown(file, 'scan') : file;
}
