import {Attachment} from '../../entities/Attachment';
import type {StoredFile} from '../../entities/core/fields';
import type {NamedBytes} from '../../rules/files';
import {db, type Reader, sql, write} from '../database';
import {storeFile} from '.';

/** The record, or the part of one, that attachments belong to. */
export interface AttachmentOwner {
    customerId: string;
    recordId: string;
    partId?: string | null;
}

export function attachmentsOf({recordId, partId}: AttachmentOwner, reader: Reader = db): Promise<Attachment[]> {
    const ofPart = partId ? sql`partId = ${partId}` : sql`partId IS NULL`;
    return reader.find(Attachment, sql`recordId = ${recordId} AND ${ofPart} ORDER BY createdAt, id`);
}

/** A file that is attached there already is left out. */
export async function addAttachments(owner: AttachmentOwner, picked: NamedBytes[]): Promise<Attachment[]> {
    const drafts = new Map<string, AttachmentOwner & {file: StoredFile}>();
    for (const bytes of picked) {
        const file = await storeFile(bytes);
        drafts.set(file.hash, {...owner, file});
    }
    return write(async transaction => {
        (await attachmentsOf(owner, transaction)).forEach(({file}) => drafts.delete(file.hash));
        return transaction.saveMany(Attachment, [...drafts.values()]);
    });
}
