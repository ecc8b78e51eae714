import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import type {Batch} from './batch';
import {timelineOf, wasLost} from './epochs';
import {logCopy} from './reviews';

/** Whether this is a copy that the server once held and lost in a restore. */
export function isLostCopy(batch: Batch, entity: Entity, copy: AnyRecord): boolean {
    return wasLost(copy.baseVersion, batch.gaps) && copy.seal === batch.sealOf(entity, copy);
}

/** It passed every check when it was first stored, so it is taken from any device as it stands. */
export async function takeBack(batch: Batch, entity: Entity, copy: AnyRecord): Promise<void> {
    const offered: AnyRecord = {...copy, syncState: 'synced'};
    const stored = await batch.get(entity, copy.id);
    if (stored) {
        const [lower, higher] = [stored, offered].sort((a, b) => a.baseVersion - b.baseVersion);
        if (
            wasLost(lower.baseVersion, batch.gaps) &&
            timelineOf(lower.baseVersion) !== timelineOf(higher.baseVersion)
        ) {
            await logCopy(batch, entity, lower, {reason: 'restored'});
        }
    }
    if (!stored || stored.baseVersion < offered.baseVersion) {
        await batch.keep(entity, offered);
    }
}
