import {z} from 'zod';
import {sha256} from '../../device/crypto/digest';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {sumOf} from '../../lib/lists';
import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {ROLES} from '../../rules/roles';
import {countOf} from '../../lib/text';
import {type ArchiveEntry, damaged, MAX_ENTRIES, readArchive, tooLarge, writeArchive} from './archive';

/** It rises with each release that stores something new, so that an older app never takes in fields that it would drop. */
export const DATA_VERSION = 3;

const APP = 'field-crm';
const MANIFEST = 'manifest.json';
const PART_LENGTH = 2 * MEGABYTE;
/** Above anything that this app writes, and below what would fill a phone's memory once parsed. */
const JSON_LIMITS = {bytes: 12 * MEGABYTE, brackets: PART_LENGTH * 1.25};

const headSchema = z.object({app: z.literal(APP), version: z.int()});
const originSchema = z.object({
    madeAt: z.int().min(0),
    madeBy: z.object({id: z.uuid(), name: z.string(), role: z.enum(ROLES)}),
    organization: z.object({id: z.uuid(), name: z.string(), syncEnabled: z.boolean()}),
});
const manifestSchema = originSchema.extend({
    parts: z.array(z.object({entity: z.string(), path: z.string(), count: z.int(), hash: z.string()})),
    files: z.array(z.string().regex(/^[0-9a-f]{64}$/)),
});
export type Origin = z.output<typeof originSchema>;
export type Manifest = z.output<typeof manifestSchema>;

export interface RecordPart {
    entity: Entity;
    count: number;
    read(): Promise<AnyRecord[]>;
}

export interface Backup extends Origin {
    parts: RecordPart[];
    files: {hash: string; read(): Promise<Uint8Array>}[];
}

export const countRecords = ({parts}: {parts: {count: number}[]}) => sumOf(parts, ({count}) => count);

export function writeBackupFile(origin: Origin, append: (bytes: Uint8Array) => Promise<void>) {
    const archive = writeArchive(append);
    const manifest: Manifest = {...origin, parts: [], files: []};
    const encoder = new TextEncoder();

    return {
        /** Splits by length, since one boundary can outweigh a thousand visits. */
        async addRecords(entity: Entity, records: AnyRecord[]): Promise<void> {
            let [lines, length]: [string[], number] = [[], 0];
            for (const [index, record] of records.entries()) {
                lines.push(JSON.stringify(record));
                length += lines[lines.length - 1].length;
                if (length > PART_LENGTH || index === records.length - 1) {
                    const path = `records/${entity.name}-${manifest.parts.length + 1}.json`;
                    const bytes = encoder.encode(`[\n${lines.join(',\n')}\n]\n`);
                    manifest.parts.push({entity: entity.name, path, count: lines.length, hash: await sha256(bytes)});
                    await archive.add(path, bytes, 'compressed');
                    [lines, length] = [[], 0];
                }
            }
        },
        addFile(hash: string, bytes: Uint8Array): Promise<void> {
            manifest.files.push(hash);
            return archive.add(`files/${hash}`, bytes, 'stored');
        },
        async finish(): Promise<Manifest> {
            const json = JSON.stringify({app: APP, version: DATA_VERSION, ...manifest}, null, 2);
            await archive.add(MANIFEST, encoder.encode(json), 'compressed');
            await archive.finish();
            return manifest;
        },
    };
}

const readJsonEntry = ({size, read}: ArchiveEntry) => (size > JSON_LIMITS.bytes ? damaged() : read());

function parseJson(bytes: Uint8Array): unknown {
    const text = new TextDecoder().decode(bytes);
    try {
        return countOf('[', text) + countOf('{', text) > JSON_LIMITS.brackets ? damaged() : JSON.parse(text);
    } catch {
        return damaged();
    }
}

/** A field that an older backup lacks takes its default. */
function upgradeRecords(entity: Entity, json: unknown): AnyRecord[] {
    return (z.array(z.object(entity.columns)).safeParse(json).data as AnyRecord[] | undefined) ?? damaged();
}

/** Reads what the file says of itself. Each part is checked when it is read. */
export async function openBackupFile(source: FileSource): Promise<Backup> {
    const entries = await readArchive(source, MAX_ENTRIES);
    if (entries.size > MAX_ENTRIES) {
        tooLarge();
    }
    const json = parseJson(await readJsonEntry(entries.get(MANIFEST) ?? refuse('backup.notABackup')));
    const {version} = headSchema.safeParse(json).data ?? refuse('backup.notABackup');
    if (version > DATA_VERSION) {
        refuse('backup.newerVersion');
    }
    const manifest = manifestSchema.safeParse(json).data ?? damaged();
    const parts = manifest.parts.map(({entity: name, path, count, hash}): RecordPart => {
        const entity = entityNamed(name) ?? refuse('backup.newerVersion');
        const entry = entries.get(path) ?? damaged();
        async function read() {
            const bytes = await readJsonEntry(entry);
            const part = (await sha256(bytes)) === hash ? parseJson(bytes) : damaged();
            // Records that are just as this version wrote them were validated when they were saved.
            const records = version === DATA_VERSION ? (part as AnyRecord[]) : upgradeRecords(entity, part);
            const isWhole =
                Array.isArray(records) &&
                records.length === count &&
                records.every(record => record?.orgId === manifest.organization.id);
            return isWhole ? records : damaged();
        }
        return {entity, count, read};
    });
    const files = manifest.files.map(hash => ({hash, read: entries.get(`files/${hash}`)?.read ?? damaged()}));
    return {...manifest, parts, files};
}
