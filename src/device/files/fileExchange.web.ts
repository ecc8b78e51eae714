import {assertFileSize, isPicture, mimeOf} from '../../rules/files';
import type {FileExchange} from './fileExchange';
import {chooseFiles} from './fileInput.web';

const URL_LIFETIME_MS = 5 * 60_000;

function follow(blob: Blob, link: {download: string} | {target: '_blank'}): void {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), {href}, link).click();
    setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
}

export const fileExchange: FileExchange = {
    async choose(maxBytes) {
        const [file] = await chooseFiles();
        if (!file) {
            return null;
        }
        assertFileSize(file.size, maxBytes, file.name);
        return {
            name: file.name,
            size: file.size,
            read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
            release: async () => {},
        };
    },

    async send(name, produce) {
        // The browser moves blobs to disk when they outgrow its memory.
        const parts: Blob[] = [];
        await produce(async bytes => void parts.push(new Blob([bytes as BufferSource])));
        follow(new Blob(parts, {type: mimeOf(name)}), {download: name});
        return true;
    },

    async view({name, bytes}) {
        const type = mimeOf(name);
        // Anything else could run as a page of this app, so it is downloaded.
        const isSafeInTab = isPicture(type) || type === 'application/pdf';
        follow(new Blob([bytes as BufferSource], {type}), isSafeInTab ? {target: '_blank'} : {download: name});
    },
};
