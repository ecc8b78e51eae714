import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import bold from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import {create, type Font} from 'fontkit';
import type {PDFDocument} from 'pdf-lib';
import {readAsset} from '../../device/files/assets';
import {embedPlain, tidy, type Typefaces} from './typeface';

/** pdf-lib asks for a subset as a stream, which fontkit gives whole. */
function openForPdfLib(bytes: Uint8Array) {
    const font = create(bytes) as Font;
    const subset = font.createSubset();
    const stream = {
        on(event: string, listener: (bytes?: Uint8Array) => void) {
            if (event !== 'error') {
                listener(event === 'data' ? subset.encode() : undefined);
            }
            return stream;
        },
    };
    return Object.assign(font, {createSubset: () => Object.assign(subset, {encodeStream: () => stream})}) as never;
}

/** Typefaces for these texts. The code and the fonts of other scripts load only if a text needs them. */
export async function embedTypefaces(document: PDFDocument, texts: string[]): Promise<Typefaces> {
    document.registerFontkit({create: openForPdfLib});
    const plain = {
        regular: await embedPlain(document, 'regular', await readAsset(regular)),
        bold: await embedPlain(document, 'bold', await readAsset(bold)),
    };
    const characters = new Set(texts.flatMap(text => (plain.regular.canDraw(text) ? [] : [...tidy(text)])));
    const lacking = [...characters].filter(character => !plain.regular.canDraw(character));
    return lacking.length === 0 ? plain : (await import('./scripts')).withOtherScripts(document, plain, lacking);
}
