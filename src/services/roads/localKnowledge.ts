import type {FieldsOf} from '../../entities/core/entity';
import {LegCorrection, legCorrectionId} from '../../entities/LegCorrection';
import {RoadClosure} from '../../entities/RoadClosure';
import {derivedId} from '../../lib/ids';
import type {LatLng} from '../../rules/geo';
import {placeKey} from '../../rules/roads/driving';
import {db, removeRecord, sql, type Undo, writeWithUndo} from '../database';

export type ListedClosure = RoadClosure & {authorName: string | null};

export function listClosures() {
    return db.decoded<ListedClosure>(
        RoadClosure,
        sql`SELECT *, (SELECT name FROM user WHERE id = coalesce(c.closedBy, c.updatedBy)) AS authorName
            FROM ${RoadClosure} c ORDER BY coalesce(closedAt, updatedAt) DESC`,
    );
}

export function closeRoad(point: LatLng, reason: string): Promise<Undo> {
    return writeWithUndo(transaction =>
        transaction.save(RoadClosure, {
            id: derivedId(RoadClosure.name, placeKey(point)),
            point,
            reason,
            closedBy: transaction.actor.userId,
            closedAt: transaction.now,
        }),
    );
}

export const reopenRoad = (closureId: string) => removeRecord(RoadClosure, closureId);

export const listCorrections = () => db.find(LegCorrection, sql`1 ORDER BY updatedAt DESC`);

export function correctLeg(leg: FieldsOf<typeof LegCorrection>): Promise<Undo> {
    const id = legCorrectionId(leg.agentId, leg.origin, leg.destination);
    return writeWithUndo(transaction => transaction.save(LegCorrection, {...leg, id}));
}
