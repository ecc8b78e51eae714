import {useState} from 'react';
import {pickFile} from '../../device/files/files';
import type {Columns} from '../../factories/sheets/column';
import {readSheets} from '../../factories/sheets/readSheets';
import {type Worksheet, SHEET_LIMITS} from '../../factories/sheets/sheet';
import {explain, t} from '../../locales';
import {MEGABYTE} from '../../rules/files';
import type {Importer} from '../../services/importing/importer';
import {type ImportChoices, type ImportPreview, previewImport, saveImport} from '../../services/importing/runImport';
import {type OnProgress, useLongWork} from '../overlays/LongWork';

export interface OpenFile<C extends Columns> {
    name: string;
    sheets: Worksheet[];
    choices: ImportChoices;
    preview: ImportPreview<C>;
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

    async function show(name: string, sheets: Worksheet[], choices: ImportChoices, onProgress: OnProgress) {
        setFile({name, sheets, choices, preview: await previewImport(importer, sheets, {...choices, onProgress})});
    }

    const pick = () =>
        step(async () => {
            const picked = await pickFile(SHEET_LIMITS.fileMb * MEGABYTE);
            if (picked) {
                const choices = {ownerId: file?.choices.ownerId};
                setFile(undefined);
                await run(t('sheets.reading'), async onProgress =>
                    show(picked.name, await readSheets(picked), choices, onProgress),
                );
            }
        });

    const choose = ({name, sheets}: OpenFile<C>, choices: ImportChoices) =>
        step(() => run(t('sheets.reading'), onProgress => show(name, sheets, choices, onProgress)));

    const save = ({preview, choices}: OpenFile<C>) =>
        step(() => run(t('sheets.saving'), onProgress => saveImport(importer, preview.rows, {...choices, onProgress})));

    return {file, failure, progress, pick, choose, save};
}
