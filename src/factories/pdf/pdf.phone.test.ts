import '../../device/runtime/globals';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {readFileRes} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {renderPdf} from './index';

// Metro numbers its assets.
jest.mock('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff', () => 1);
jest.mock('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff', () => 2);
jest.mock('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff', () => 3);
jest.mock('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf', () => 4);
jest.mock('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf', () => 5);

const noto = (family, subset = family) =>
    `@fontsource/noto-sans-${family}/files/noto-sans-${family}-${subset}-400-normal.woff`;
const roboto = weight => `@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`;
const FONTS = [
    null,
    noto('jp', 'japanese'),
    noto('arabic'),
    noto('devanagari'),
    roboto('400Regular'),
    roboto('500Medium'),
];

const fontAt = address => readFileSync(`node_modules/${FONTS[/font(\d)\./.exec(address)[1]]}`);

/** PDF.js does not run under Jest's module loader. */
function textOf(bytes) {
    const script = `import {extractText} from 'unpdf';
        import {buffer} from 'node:stream/consumers';
        console.log((await extractText(new Uint8Array(await buffer(process.stdin)))).text[0]);`;
    return execFileSync(process.execPath, ['--input-type=module', '-e', script], {input: bytes, encoding: 'utf8'});
}

test.each([
    ['an Android release', asset => `node_modules_font${asset}`, 5],
    ['iOS', asset => `file:///FieldCRM.app/assets/font${asset}.woff`, 0],
])('a PDF in other scripts takes its fonts from the app on %s', async (_, uriOf, resources) => {
    jest.spyOn(Image, 'resolveAssetSource').mockImplementation(asset => ({uri: uriOf(asset)}));
    jest.spyOn(global, 'fetch').mockImplementation(async uri => new Response(fontAt(uri)));
    readFileRes.mockReset().mockImplementation(async name => fontAt(name).toString('base64'));

    const text = 'Visit to 田中 農園, مزرعة النور and किसान राम';
    const {bytes} = await renderPdf({organization: 'Coop', title: 'Report', blocks: [{kind: 'text', text}]});
    expect(textOf(bytes)).toContain(text);
    expect(readFileRes).toHaveBeenCalledTimes(resources);
});
