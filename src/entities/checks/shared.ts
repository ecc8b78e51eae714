import {forbid} from '../../rules/refusal';
import {actsAs} from '../../rules/roles';
import {defineCheck, type Lookup} from '../core/check';
import type {AnyRecord, Entity} from '../core/entity';
import {mayChange} from '../core/permissions';
import {User} from '../User';

/** Nobody decides on their own trip or price while another active user could. */
export async function needsAnotherDecider(
    authorId: string,
    deciderId: string,
    lookup: Pick<Lookup, 'all'>,
): Promise<boolean> {
    const isAnother = ({id, active, role}: User) => id !== authorId && active && actsAs(role, ['supervisor']);
    return authorId === deciderId && (await lookup.all(User)).some(isAnother);
}

/** Once a record has `mark`, these fields are the ERP's. Only a role that may import can take a wrong import back. */
export function defineErpCheck(entity: Entity, mark: 'erpCode' | 'importedAt', fields: string[]) {
    return defineCheck(entity, change => {
        const [before, after] = [change.before, change.after] as [AnyRecord | null, AnyRecord];
        const isLocked = before?.[mark] && !mayChange(entity, change.actor.role, 'importedAt');
        if (before && isLocked && fields.some(field => before[field] !== after[field])) {
            forbid('erp.locked');
        }
    });
}
