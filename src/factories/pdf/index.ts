import type {Watcher} from '../../lib/steps';
import {type NamedBytes, safeFileName} from '../../rules/files';
import type {PdfContent} from './content';

export type {Block, PdfContent} from './content';

/** Sets a document on A4 pages. The PDF library and its fonts load on first use. */
export async function renderPdf(content: PdfContent, onProgress?: Watcher): Promise<NamedBytes> {
    const {render} = await import('./render');
    const name = [content.title, content.subtitle].filter(Boolean).join(' - ');
    return {name: safeFileName(`${name}.pdf`), bytes: await render(content, onProgress)};
}
