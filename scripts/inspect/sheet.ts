import {Organization, User} from '../../src/entities';
import type {Columns} from '../../src/factories/sheets/column';
import type {SheetRow} from '../../src/factories/sheets/readTable';
import {newId} from '../../src/lib/ids';
import type {FileSource} from '../../src/rules/files';
import {storeSample} from '../../src/sample';
import {emptySample} from '../../src/sample/sample';
import {write} from '../../src/services/database';
import {openStore} from '../../src/services/database/store';
import {addStarterCatalogue} from '../../src/services/harvest/starterCatalogue';
import type {Importer} from '../../src/services/importing/importer';
import {openSheets, previewImport} from '../../src/services/importing/runImport';
import {nameOfRow, notesOf} from '../../src/services/importing/wording';
import {beginSession} from '../../src/services/session';

/** A new organisation in a scratch database, with its administrator signed in. */
export async function openScratchOrganization(): Promise<void> {
    const sample = emptySample({seed: 1, customers: 0, now: Date.now()});
    sample.add(Organization, {id: sample.orgId, name: 'Inspection'});
    const admin = sample.add(User, {name: 'Administrator', email: 'admin@example.com', role: 'admin'});
    const store = await openStore(newId());
    await storeSample(store, sample);
    await beginSession(store, admin.id);
    await write(addStarterCatalogue);
}

/** The import preview as JSON. `notes` is there only when the importer had to guess or correct something. */
export async function inspectSheet<C extends Columns>(
    importer: Importer<C>,
    file: FileSource,
    show: (row: SheetRow<C>) => object,
) {
    const opened = await openSheets(importer, file);
    const {readings, rows, problems, mentions, unusable} = await previewImport(importer, opened.sheets);
    if (unusable) {
        throw unusable;
    }
    const notes = notesOf(opened, {readings, mentions});
    return {
        rows: rows.map(show),
        problems: problems.map(({line, message}) => ({where: nameOfRow(importer, line), message})),
        ...(notes.length > 0 && {notes}),
    };
}
