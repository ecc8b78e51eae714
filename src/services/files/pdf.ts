import {type PdfContent, renderPdf} from '../../factories/pdf';
import type {Watcher} from '../../lib/steps';

/** A document whose maps lie on the organisation's roads. */
export async function makePdf(content: PdfContent, onProgress?: Watcher) {
    return renderPdf({...content, basemapFor: (await import('../roads/basemap')).basemapFor}, onProgress);
}
