import {createHmac} from 'node:crypto';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {epochOf, type Gap} from '../../src/entities/sync/protocol';
import type {Actor} from '../../src/rules/roles';
import type {Database} from '../database';
import type {OrganizationRow} from '../database/schema';
import {Failure} from '../failure';
import type {Files} from '../files';
import {readableFiles} from './scope';

const ERA_START = Date.UTC(2026, 0, 1);
const VERSIONS_PER_SECOND = 2 ** 22;

type History = Pick<OrganizationRow, 'counter' | 'gaps'>;

/** A restored counter jumps to a number taken from the clock, so that no lost version is ever given out again. */
export function afterRestore({counter, gaps}: History, now: number, liveCounter = 0): History {
    const second = Math.max(Math.floor((now - ERA_START) / 1000), timelineOf(Math.max(counter, liveCounter)) + 1);
    const to = second * VERSIONS_PER_SECOND;
    return {counter: to, gaps: JSON.stringify([...JSON.parse(gaps), {from: counter, to}])};
}

/** Of two versions of a record on one timeline, the higher has seen the lower or has logged it. */
export function timelineOf(version: number): number {
    return Math.floor(version / VERSIONS_PER_SECOND);
}

export function wasLost(version: number, gaps: Gap[]): boolean {
    return gaps.some(({from, to}) => from < version && version < to);
}

/** Stops a device that does not know of a restore, and tells it what to offer again. */
export async function assertEpoch(db: Database, files: Files, actor: Actor, history: History, epoch: number) {
    const gaps: Gap[] = JSON.parse(history.gaps);
    if (epoch !== epochOf(gaps)) {
        const named = await readableFiles(db, actor).distinct().execute();
        const missingFiles = named.map(({hash}) => hash).filter(hash => !files.has(actor.orgId, hash));
        throw new Failure(409, 'sync.errors.restored', '', {gaps, missingFiles});
    }
}

/** Proves that the server once held this very copy, so that any device may bring back anyone's work. */
export function sealOf(secret: string, entity: Entity, record: AnyRecord): string {
    const {id, baseVersion, createdAt, updatedAt, updatedBy, deleted} = record;
    const content = [entity.name, id, baseVersion, createdAt, updatedAt, updatedBy, deleted];
    return createHmac('sha256', secret)
        .update(JSON.stringify([content, Object.keys(entity.fields).map(field => record[field])]))
        .digest('base64url')
        .slice(0, 16);
}
