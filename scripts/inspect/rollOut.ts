import {importerOf} from '../../server/exchange/importers';
import {IMPORT_KINDS, type ImportKind} from '../../server/exchange/kinds';
import {openSheets, previewImport, saveImport} from '../../src/services/importing/runImport';
import type {Inspector} from './main';
import {inspectSheet, openScratchOrganization} from './sheet';

const SACK_KG = 60;

/** For a file that names records of other kinds. Each `KIND=FILE` after it, named from its folder, is imported first. */
export const afterEarlierFiles =
    (kind: ImportKind): Inspector =>
    async (file, earlier) => {
        await openScratchOrganization();
        for (const [given, name] of earlier.map(pair => pair.split(/[=](.*)/))) {
            const earlierKind = IMPORT_KINDS.find(each => each === given);
            if (!earlierKind || !name) {
                throw new Error(
                    `Give each earlier file as KIND=FILE, where KIND is one of ${IMPORT_KINDS.join(', ')}.`,
                );
            }
            const [importer] = importerOf(earlierKind);
            const {sheets} = await openSheets(importer, file.beside(name));
            await saveImport(importer, (await previewImport(importer, sheets)).rows);
        }
        return inspectSheet(importerOf(kind)[0], file, row =>
            Object.fromEntries(
                Object.entries(row)
                    .filter(([name, value]) => name !== 'line' && value !== null)
                    .map(([name, value]) => [name, typeof value === 'function' ? value(SACK_KG) : value]),
            ),
        );
    };
