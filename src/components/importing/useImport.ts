import {useState} from 'react';
import {pickLargeFile} from '../../device/files/files';
import type {Columns} from '../../factories/sheets/column';
import {SHEET_LIMITS} from '../../factories/sheets/sheet';
import {explain, t} from '../../locales';
import {MEGABYTE} from '../../rules/files';
import type {Importer, OpenedSheets} from '../../services/importing/importer';
import {keepMapping, keptMapping} from '../../services/importing/mappings';
import {
    type ImportChoices,
    type ImportPreview,
    openSheets,
    previewImport,
    saveImport,
} from '../../services/importing/runImport';
import {type OnProgress, useLongWork} from '../overlays/LongWork';

export interface OpenFile<C extends Columns> extends OpenedSheets {
    name: string;
    choices: ImportChoices;
    preview: ImportPreview<C>;
}

export interface PreviewProps<C extends Columns> {
    importer: Importer<C>;
    file: OpenFile<C>;
    onChoose(choices: ImportChoices): void;
}

/** The steps of an import. A failure stays on screen, and the file and the choices made stay with it. */
export function useImport<C extends Columns>(importer: Importer<C>) {
    const [file, setFile] = useState<OpenFile<C>>();
    const [failure, setFailure] = useState('');
    const [run, progress] = useLongWork();

    async function step<Result>(work: () => Promise<Result>) {
        setFailure('');
        return work().catch(error => void setFailure(explain(error)));
    }

    async function show(name: string, {sheets, notes}: OpenedSheets, choices: ImportChoices, onProgress: OnProgress) {
        setFile({
            name,
            sheets,
            notes,
            choices,
            preview: await previewImport(importer, sheets, {...choices, onProgress}),
        });
    }

    const pick = () =>
        step(async () => {
            const picked = await pickLargeFile((importer.opener ?? SHEET_LIMITS).fileMb * MEGABYTE);
            if (picked) {
                setFile(undefined);
                await run(t('sheets.reading'), async onProgress => {
                    const opened = await openSheets(importer, picked, {onProgress});
                    const choices = {ownerId: file?.choices.ownerId, ...(await keptMapping(importer, opened.sheets))};
                    await show(picked.name, opened, choices, onProgress);
                }).finally(picked.release);
            }
        });

    const choose = (open: OpenFile<C>, choices: ImportChoices) =>
        step(() => run(t('sheets.reading'), onProgress => show(open.name, open, choices, onProgress)));

    const save = ({preview, choices}: OpenFile<C>) =>
        step(() =>
            run(t('sheets.saving'), async onProgress => {
                await keepMapping(importer, preview.table, choices);
                return saveImport(importer, preview.rows, {...choices, onProgress});
            }),
        );

    return {file, failure, progress, pick, choose, save};
}
