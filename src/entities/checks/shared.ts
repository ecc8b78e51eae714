import {forbid, refuse} from '../../rules/refusal';
import {actsAs} from '../../rules/roles';
import {defineCheck, defineDeviceCheck, type Lookup} from '../core/check';
import type {AnyRecord, Entity} from '../core/entity';
import {mayChange} from '../core/permissions';
import type {Customer} from '../Customer';
import type {Product} from '../Product';
import {Project} from '../Project';
import {User} from '../User';

export const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

export const projectOf = async ({projectId}: {projectId: string}, lookup: Lookup) =>
    (await lookup.get(Project, projectId)) ?? refuse('errors.missingParent', 'projectId');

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

/** The server makes one record of two that were entered on different devices, so only a device refuses. */
export function defineUniqueCodeCheck(entity: typeof Customer | typeof Product) {
    return defineDeviceCheck(entity, async ({before, after: {id, erpCode}}, lookup) => {
        const holders = erpCode && erpCode !== before?.erpCode ? await lookup.withKey(entity, 'erpCode', erpCode) : [];
        if (holders.some(other => other.id !== id)) {
            refuse('erp.codeTaken', 'erpCode');
        }
    });
}
