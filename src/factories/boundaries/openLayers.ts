import {assertFileSize, MEGABYTE, type NamedBytes, sourceOf} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {fold} from '../../lib/text';
import {readArchive} from '../backup/archive';
import {BOUNDARY_LIMITS, type Layer} from './layer';

/** By their paths in lower case, since a shapefile's parts may differ in it. */
type Entries = Map<string, {path: string; load(): Promise<Uint8Array>}>;
/** By the zips opened so far. */
type Spent = {bytes: number; files: number};

const ZIP = [0x50, 0x4b];
const EMPTY_ZIP = [...ZIP, 5, 6];
const SHAPEFILE = [0, 0, 0x27, 0x0a];
const USEFUL_FILE = /\.(zip|kmz|kml|gpx|geojson|geojsonl|json|xml|csv|shp|dbf|prj|cpg)$/i;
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
async function entriesOf({name, bytes}: NamedBytes, spent: Spent): Promise<Entries> {
    const damaged = () => refuse('boundaries.damagedZip', '', {name});
    const listed = await readArchive(sourceOf({name, bytes}), BOUNDARY_LIMITS.filesInZip);
    if (listed.size === 0 && !startsWith(bytes, EMPTY_ZIP)) {
        damaged();
    }
    const entries: Entries = new Map();
    for (const [path, {size, read}] of listed) {
        if (USEFUL_FILE.test(path) && !HIDDEN_FILE.test(path)) {
            spent.bytes += size;
            entries.set(path.toLowerCase(), {
                path,
                async load() {
                    assertFileSize(size, BOUNDARY_LIMITS.fileBytes, path);
                    return read().catch(damaged);
                },
            });
        }
    }
    spent.files += listed.size;
    if (spent.files > BOUNDARY_LIMITS.filesInZip || spent.bytes > BOUNDARY_LIMITS.unzippedBytes) {
        const limits = {files: BOUNDARY_LIMITS.filesInZip, size: BOUNDARY_LIMITS.unzippedBytes / MEGABYTE};
        refuse('boundaries.zipTooLarge', '', limits);
    }
    return entries;
}

function textLayer(name: string, load: () => Promise<Uint8Array>): Layer {
    return {
        name,
        async read(pause) {
            const text = (await import('../text')).decodeText(await load()).trim();
            if (text === '') {
                refuse('boundaries.emptyFile');
            }
            if (text[0] === '<') {
                return (await import('./xml')).readXml(text, pause);
            }
            if (/^([{[]|\/[/*])/.test(text)) {
                return (await import('./geojson')).readGeoJson(text);
            }
            return /POLYGON ?Z?M? ?\(/i.test(text)
                ? (await import('./wkt')).readWktTable(text)
                : refuse('boundaries.unknownFormat');
        },
    };
}

function shapefileLayer(path: string, entries: Entries): Layer {
    const part = (extension: string) => entries.get(`${stemOf(path)}.${extension}`.toLowerCase())?.load();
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

async function layersInZip(zip: NamedBytes, depth: number, spent: Spent): Promise<Layer[]> {
    if (depth > BOUNDARY_LIMITS.zipDepth) {
        refuse('boundaries.zipTooDeep', '', {limit: BOUNDARY_LIMITS.zipDepth});
    }
    const entries = await entriesOf(zip, spent);
    const layers: Layer[] = [];
    for (const {path, load} of entries.values()) {
        if (/\.(zip|kmz)$/i.test(path)) {
            layers.push(...(await layersIn({name: path, bytes: await load()}, depth + 1, spent)));
        } else if (/\.shp$/i.test(path)) {
            layers.push(shapefileLayer(path, entries));
        } else if (/(kml|gpx|jsonl?|csv|(taskdata|pfd\d+)\.xml)$/i.test(path)) {
            const name = /(^|[/\\])doc\.kml$/i.test(path) ? zip.name : path;
            // A KMZ is often renamed to .kml, and only its content tells.
            const bytes = name === path && /kml$/i.test(path) ? await load().catch(() => null) : null;
            const isKmz = bytes && startsWith(bytes, ZIP);
            layers.push(
                ...(isKmz ? await layersInZip({name, bytes}, depth + 1, spent) : [textLayer(layerName(name), load)]),
            );
        }
    }
    return layers;
}

/** Its content decides the format, not its name. */
async function layersIn(file: NamedBytes, depth: number, spent: Spent): Promise<Layer[]> {
    const {name, bytes} = file;
    if (startsWith(bytes, ZIP)) {
        return layersInZip(file, depth, spent);
    }
    const path = `${stemOf(name)}.shp`;
    const load = async () => bytes;
    return [
        startsWith(bytes, SHAPEFILE)
            ? shapefileLayer(path, new Map([[path.toLowerCase(), {path, load}]]))
            : textLayer(layerName(name), load),
    ];
}

/** A file's layers, the likeliest to hold fields first. */
export async function openLayers(file: NamedBytes): Promise<Layer[]> {
    assertFileSize(file.bytes.length, BOUNDARY_LIMITS.fileBytes, file.name);
    const layers = await layersIn(file, 1, {bytes: 0, files: 0});
    return layers.sort((a, b) => unlikelihood(a) - unlikelihood(b));
}
