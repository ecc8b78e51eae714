import type {StoredFile} from '../../../entities/core/fields';
import {reportPhotos, type VisitFile, visitReport} from '../../../factories/visits/visitReport';
import type {Watcher} from '../../../lib/steps';
import type {NamedBytes} from '../../../rules/files';
import {db, sql, type Transaction} from '../../database';
import {readFile, storeFile} from '../../files';
import {currentSession} from '../../session';
import {KeptReport} from './keptReportTable';
import {DAY_MS} from '../../../rules/dates';
import {makePdf} from '../../files/pdf';

const KEPT_MS = 14 * DAY_MS;

/** A photo that is still on another device does not hold the report back: its frame says so. */
export async function makeReport(file: VisitFile, onProgress?: Watcher): Promise<NamedBytes> {
    const {name, logo} = currentSession().organization;
    const bytesOf = (picture: StoredFile) =>
        readFile(picture).then(
            ({bytes}) => bytes,
            () => null,
        );
    const photos: (Uint8Array | null)[] = [];
    for (const photo of reportPhotos(file)) {
        photos.push(await bytesOf(photo.file));
    }
    return makePdf({...visitReport(file, name, photos), logo: {bytes: logo && (await bytesOf(logo))}}, onProgress);
}

/** Whether the user reads this customer only for as long as her visit is open. */
export function isVisitor({customer}: Pick<VisitFile, 'customer'>): boolean {
    const {role, userId} = currentSession().actor;
    return role === 'agent' && customer.ownerId !== userId;
}

/** Makes and stores the report now, and returns the step that lists it, for the transaction that closes the visit. */
export async function prepareKeptReport(file: VisitFile): Promise<(tx: Transaction) => Promise<unknown>> {
    const stored = JSON.stringify(await storeFile(await makeReport(file)));
    const {visit, customer} = file;
    return tx =>
        tx.rows(sql`INSERT OR REPLACE INTO ${KeptReport} (visitId, agentId, customerName, date, keptAt, file)
            VALUES (${visit.id}, ${tx.actor.userId}, ${customer.name}, ${visit.date}, ${tx.now}, ${stored})`);
}

export function keptReports(): Promise<KeptReport[]> {
    return db.decoded(
        KeptReport,
        sql`SELECT * FROM ${KeptReport}
            WHERE agentId = ${currentSession().actor.userId} AND keptAt > ${Date.now() - KEPT_MS} ORDER BY keptAt DESC`,
    );
}
