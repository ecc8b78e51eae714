import {unzipSync} from 'fflate';
import {assertFileSize, MEGABYTE, type NamedBytes} from '../../rules/files';
import {Refusal, refuse} from '../../rules/refusal';
import {fold} from '../../rules/text';
import {readArchive} from '../backup/archive';
import {decodeText} from '../text';
import {BOUNDARY_LIMITS, type Layer} from './layer';

type Entries = Map<string, () => Promise<Uint8Array>>;

const ZIP = [0x50, 0x4b];
const SHAPEFILE = [0, 0, 0x27, 0x0a];
const USEFUL_FILE = /\.(zip|kmz|kml|gpx|geojson|geojsonl|json|shp|dbf|prj|cpg)$/i;
const HIDDEN_FILE = /(^|[/\\])(\._|__MACOSX)/;
/** From the likeliest name of a layer of fields to the least likely. Any other name comes before the last. */
const LAYER_NAMES = [
    /talh|field|\bplots?\b|parcelle|gleba|lavoura|\blotes?\b/,
    /area.?(do.)?imovel|propriedade|fazenda|farm|perimetro|limite|boundar|contorno/,
    /grid|grade|parcelas|\bapp\b|reserva|vegetacao|hidro|nascente|estrada|ponto|point|marcador/,
];

const startsWith = (bytes: Uint8Array, signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
const stemOf = (path: string) => path.replace(/\.[^./\\]*$/, '');
const layerName = (path: string) => stemOf(path).replace(/^.*[/\\]/, '');

function unlikelihood({name}: Layer): number {
    const words = fold(name).replace(/_/g, ' ');
    const [isField, isFarm, isOther] = LAYER_NAMES.map(pattern => pattern.test(words));
    return isOther ? 3 : isField ? 0 : isFarm ? 1 : 2;
}

/** Checks the sizes that the zip declares. Its entries are then never inflated past them. */
async function entriesOf({name, bytes}: NamedBytes, spent: {bytes: number; files: number}): Promise<Entries> {
    const damaged = () => refuse('boundaries.damagedZip', '', {name});
    const sizes: number[] = [];
    try {
        unzipSync(bytes, {
            filter(entry) {
                sizes.push(entry.originalSize);
                spent.bytes += USEFUL_FILE.test(entry.name) ? entry.originalSize : 0;
                if (++spent.files > BOUNDARY_LIMITS.filesInZip || spent.bytes > BOUNDARY_LIMITS.unzippedBytes) {
                    const limits = {files: BOUNDARY_LIMITS.filesInZip, size: BOUNDARY_LIMITS.unzippedBytes / MEGABYTE};
                    refuse('boundaries.zipTooLarge', '', limits);
                }
                return false;
            },
        });
    } catch (error) {
        throw error instanceof Refusal ? error : damaged();
    }
    const source = {
        name,
        size: bytes.length,
        read: async (at: number, length: number) => bytes.subarray(at, at + length),
    };
    const entries: Entries = new Map();
    [...(await readArchive(source).catch(damaged))].forEach(([path, read], index) => {
        if (USEFUL_FILE.test(path) && !HIDDEN_FILE.test(path)) {
            entries.set(path, async () => {
                assertFileSize(sizes[index], BOUNDARY_LIMITS.fileBytes, path);
                return read().catch(damaged);
            });
        }
    });
    return entries;
}

function textLayer(name: string, load: () => Promise<Uint8Array>): Layer {
    return {
        name,
        async read(pause) {
            const text = decodeText(await load()).trim();
            if (text === '') {
                refuse('boundaries.emptyFile');
            }
            if (text[0] === '<') {
                return (await import('./xml')).readXml(text, pause);
            }
            return /^[{[]/.test(text)
                ? (await import('./geojson')).readGeoJson(text)
                : refuse('boundaries.unknownFormat');
        },
    };
}

function shapefileLayer(path: string, entries: Entries): Layer {
    const part = (extension: string) =>
        [...entries].find(([other]) => other.toLowerCase() === `${stemOf(path)}.${extension}`.toLowerCase())?.[1]();
    return {
        name: layerName(path),
        async read(pause) {
            const inflate = (extension: string) => pause(0).then(() => part(extension));
            const [shp, dbf, prj, cpg] = [
                await inflate('shp'),
                await inflate('dbf'),
                await inflate('prj'),
                await inflate('cpg'),
            ];
            return (await import('./shapefile')).readShapefile({shp: shp as Uint8Array, dbf, prj, cpg}, pause);
        },
    };
}

async function layersInZip(zip: NamedBytes, depth: number, spent: {bytes: number; files: number}): Promise<Layer[]> {
    if (depth > BOUNDARY_LIMITS.zipDepth) {
        refuse('boundaries.zipTooDeep', '', {limit: BOUNDARY_LIMITS.zipDepth});
    }
    const entries = await entriesOf(zip, spent);
    const layers: Layer[] = [];
    for (const [path, load] of entries) {
        if (/\.(zip|kmz)$/i.test(path)) {
            layers.push(...(await layersInZip({name: path, bytes: await load()}, depth + 1, spent)));
        } else if (/\.shp$/i.test(path)) {
            layers.push(shapefileLayer(path, entries));
        } else if (/(kml|gpx|jsonl?)$/i.test(path)) {
            layers.push(textLayer(layerName(/^doc\.kml$/i.test(path) ? zip.name : path), load));
        }
    }
    return layers;
}

/** A file's layers, the likeliest to hold fields first. Its content decides the format, not its name. */
export async function openLayers(file: NamedBytes): Promise<Layer[]> {
    const {name, bytes} = file;
    assertFileSize(bytes.length, BOUNDARY_LIMITS.fileBytes, name);
    if (startsWith(bytes, ZIP)) {
        const layers = await layersInZip(file, 1, {bytes: 0, files: 0});
        return layers.sort((a, b) => unlikelihood(a) - unlikelihood(b));
    }
    const path = `${stemOf(name)}.shp`;
    const load = async () => bytes;
    return [
        startsWith(bytes, SHAPEFILE) ? shapefileLayer(path, new Map([[path, load]])) : textLayer(layerName(name), load),
    ];
}
