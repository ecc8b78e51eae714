import {readFileRes} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {toByteArray} from 'react-native-quick-base64';

/** The bytes of a font that ships with the app. `asset` is what importing the file gives. */
export async function readAsset(asset: string): Promise<Uint8Array> {
    // The import is typed as the browser's, an address. Metro's is a number.
    const {uri} = Image.resolveAssetSource(Number(asset));
    // An Android release names a raw resource, found whatever its extension. iOS gives a file's address, and a debug build Metro's.
    return uri.includes(':')
        ? new Uint8Array(await (await fetch(uri)).arrayBuffer())
        : toByteArray(await readFileRes(`${uri}.woff`, 'base64'));
}
