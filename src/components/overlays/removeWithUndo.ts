import type {Entity} from '../../entities/core/entity';
import {t} from '../../locales';
import {removeRecord} from '../../services/database';
import {notifyWithUndo} from './feedback';

/** Deletes a record, leaves the screen or sheet that showed it, and offers undo. */
export async function removeWithUndo(entity: Entity, id: string, leave?: () => void): Promise<void> {
    const undo = await removeRecord(entity, id);
    leave?.();
    notifyWithUndo(t('common.deleted'), undo);
}
