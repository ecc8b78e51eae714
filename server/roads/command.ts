import {existsSync, statSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {sumOf} from '../../src/lib/lists';
import {explain} from '../../src/locales';
import {MEGABYTE} from '../../src/rules/files';
import type {LatLng} from '../../src/rules/geo';
import {parseCoordinates} from '../../src/rules/input/coordinates';
import {Refusal} from '../../src/rules/refusal';
import {areaAround} from '../../src/rules/roads/area';
import type {NewPiece} from '../../src/rules/roads/pack/piece';
import {packBlocks, readRoadFile} from '../../src/rules/roads/pack/roadFile';
import type {Actor} from '../../src/rules/roles';
import {activeAccounts} from '../accounts';
import type {Database} from '../database';
import {filesIn} from '../files';
import {fileSourceAt} from '../fileSource';
import type {Settings} from '../settings';
import {storePack, workplacesOf} from './storePack';

export interface RoadOptions {
    as?: string;
    near: string[];
    out?: string;
}

type WithDatabase = (work: (db: Database, settings: Settings) => Promise<string>) => Promise<void>;

async function administratorOf(db: Database, email?: string): Promise<Actor> {
    const all = activeAccounts(db).where('role', '=', 'admin');
    const accounts = await (email ? all.where('email', '=', email.trim().toLowerCase()) : all).execute();
    const {size} = new Set(accounts.map(account => account.orgId));
    if (size > 1) {
        throw new Error(`The server has ${size} organisations. Give the e-mail of one's administrator with --as.`);
    }
    if (size === 0) {
        throw new Error(
            email
                ? `No active administrator has the e-mail ${email}.`
                : 'No organisation has switched sync on here. To make a pack for the app, give --near and --out.',
        );
    }
    return {orgId: accounts[0].orgId, userId: accounts[0].userId, role: 'admin'};
}

function readAround(path: string, places: LatLng[]): Promise<NewPiece[]> {
    if (places.length === 0) {
        throw new Error('No farm has a location yet. Say where they are with --near LAT,LNG.');
    }
    const show = (share: number) => process.stderr.isTTY && process.stderr.write(`${Math.floor(share * 100)}%\r`);
    return readRoadFile(fileSourceAt(path), areaAround(places), show);
}

function summaryOf(pieces: NewPiece[]): string {
    const km = sumOf(pieces, piece => piece.km);
    const bytes = sumOf(pieces, piece => piece.content.bytes.length);
    return `Kept ${km} km of roads (${(bytes / MEGABYTE).toFixed(1)} MB).`;
}

async function writePack(out: string, pieces: NewPiece[]): Promise<string> {
    await writeFile(out, packBlocks(pieces.map(piece => piece.content.bytes)), {flag: 'wx'});
    return `${summaryOf(pieces)} Load ${out} in the app, under More → Roads and maps.`;
}

/** With both `near` and `out` it needs no database, so an organisation with no server can make a pack too. */
export async function loadRoads(path: string, {as, near, out}: RoadOptions, withDatabase: WithDatabase): Promise<void> {
    if (!statSync(path, {throwIfNoEntry: false})?.isFile()) {
        throw new Error(`There is no file at ${path}.`);
    }
    // Told now, since a large extract takes minutes to read.
    if (out && existsSync(out)) {
        throw new Error(`${out} already exists. Give --out a new name.`);
    }
    try {
        const given = near.map(text => parseCoordinates(text).point);
        if (out && given.length > 0) {
            return console.log(await writePack(out, await readAround(path, given)));
        }
        await withDatabase(async (db, {filesFolder}) => {
            const actor = await administratorOf(db, as);
            const pieces = await readAround(path, given.length > 0 ? given : await workplacesOf(db, actor.orgId));
            if (out) {
                return writePack(out, pieces);
            }
            await storePack(db, filesIn(filesFolder), actor, basename(path), pieces);
            return `${summaryOf(pieces)} Devices get them as they sync.`;
        });
    } catch (error) {
        throw error instanceof Refusal ? new Error(explain(error)) : error;
    }
}
