import {extractText} from 'unpdf';

/** The text of each page, as an independent reader (PDF.js) finds it. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
    return (await extractText(new Uint8Array(bytes))).text;
}

export async function pdfText(bytes: Uint8Array): Promise<string> {
    return (await pdfPages(bytes)).join(' ').replace(/\s+/g, ' ');
}
