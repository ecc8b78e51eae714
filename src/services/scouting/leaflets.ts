import type {DraftOf} from '../../entities/core/entity';
import {Leaflet, leafletId} from '../../entities/Leaflet';
import {fold} from '../../lib/text';
import {refuse} from '../../rules/refusal';
import {contains, db, type Page, paged, sql, write} from '../database';

export type ListedLeaflet = Leaflet & {productName: string; cropName: string};

export function listLeaflets(search: string, page: Page): Promise<ListedLeaflet[]> {
    return db.decoded(
        Leaflet,
        sql`SELECT l.*, p.name AS productName, c.name AS cropName
            FROM ${Leaflet} l JOIN product p ON p.id = l.productId JOIN crop c ON c.id = l.cropId
            WHERE p.deleted = 0 AND ${contains('p.sortName', fold(search))} ORDER BY p.sortName, c.name, l.id ${paged(
            page,
        )}`,
    );
}

export function addLeaflet(draft: DraftOf<typeof Leaflet>): Promise<Leaflet> {
    return write(async transaction => {
        const id = leafletId(draft.productId, draft.cropId);
        return (await transaction.get(Leaflet, id))
            ? refuse('sprays.leaflets.exists', 'cropId')
            : transaction.save(Leaflet, {...draft, id});
    });
}
