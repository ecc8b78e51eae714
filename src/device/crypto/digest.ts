import {createHash} from 'react-native-quick-crypto';

export async function sha256(bytes: Uint8Array): Promise<string> {
    return createHash('sha256').update(bytes).digest('hex');
}
