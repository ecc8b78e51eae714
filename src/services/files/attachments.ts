import {Attachment} from '../../entities/Attachment';
import type {StoredFile} from '../../entities/core/fields';
import type {NamedBytes} from '../../rules/files';
import {db, sql, write} from '../database';
import {storeFile} from '.';

/** The record, or the part of one, that attachments belong to. */
export interface AttachmentOwner {
    customerId: string;
    recordId: string;
    partId?: string | null;
}

export function attachmentsOf({recordId, partId}: AttachmentOwner): Promise<Attachment[]> {
    const ofPart = partId ? sql`partId = ${partId}` : sql`partId IS NULL`;
    return db.find(Attachment, sql`recordId = ${recordId} AND ${ofPart} ORDER BY createdAt, id`);
}

export async function addAttachments(owner: AttachmentOwner, picked: NamedBytes[]): Promise<Attachment[]> {
    const drafts: (AttachmentOwner & {file: StoredFile})[] = [];
    for (const file of picked) {
        drafts.push({...owner, file: await storeFile(file)});
    }
    return write(transaction => transaction.saveMany(Attachment, drafts));
}
