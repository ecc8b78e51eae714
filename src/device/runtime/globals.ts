// What Hermes lacks and libraries expect. The phone's entry imports this before anything else.
import 'react-native-get-random-values';
import {TextDecoder, TextEncoder} from '@exodus/bytes/encoding.js';

// The full decoder, because spreadsheets and shapefiles come in whatever encoding their detector names.
Object.assign(globalThis, {TextDecoder, TextEncoder});
