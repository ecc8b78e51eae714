import {type ReactNode, useState} from 'react';
import {shareFile} from '../../device/files/files';
import {SHEET_FORMATS, type SheetExport, type SheetFormat, writeSheet} from '../../factories/sheets/writeSheet';
import {t} from '../../locales';
import {ActionButton} from '../controls/Buttons';
import type {Action} from '../overlays/feedback';
import {Sheet} from '../overlays/Sheet';

/** Reads every row that the list's filters let through, not only the pages shown. */
type Load<Row> = () => SheetExport<Row> | Promise<SheetExport<Row>>;

const ICONS = {xlsx: 'file-excel-outline', csv: 'file-delimited-outline'};

/** The Export action of a list, and the dialog to render beside it. */
export function useExport<Row>(load: Load<Row>, label = t('common.export')): [Action, ReactNode] {
    const [isOpen, setIsOpen] = useState(false);
    const onClose = () => setIsOpen(false);

    async function exportAs(format: SheetFormat) {
        await shareFile(await writeSheet(await load(), format));
        onClose();
    }

    const dialog = isOpen && (
        <Sheet padded title={label} onClose={onClose}>
            {SHEET_FORMATS.map(format => (
                <ActionButton
                    key={format}
                    label={t(`sheets.${format}`)}
                    icon={ICONS[format]}
                    onPress={() => exportAs(format)}
                />
            ))}
        </Sheet>
    );
    return [{label, icon: 'tray-arrow-down', onPress: () => setIsOpen(true)}, dialog];
}
