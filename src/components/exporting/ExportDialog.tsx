import {View} from 'react-native';
import {shareFile} from '../../device/files/files';
import {SHEET_FORMATS, type SheetExport, type SheetFormat, writeSheet} from '../../factories/sheets/writeSheet';
import {t} from '../../locales';
import {layout} from '../../styles/layout';
import {ActionButton} from '../controls/Buttons';
import {Sheet} from '../overlays/Sheet';

export interface ExportProps<Row> {
    /** Reads every row that the list's filters let through, not only the pages shown. */
    load(): SheetExport<Row> | Promise<SheetExport<Row>>;
    title?: string;
    onClose(): void;
}

const ICONS = {xlsx: 'file-excel-outline', csv: 'file-delimited-outline'};

export function ExportDialog<Row>({load, title = t('common.export'), onClose}: ExportProps<Row>) {
    async function exportAs(format: SheetFormat) {
        await shareFile(await writeSheet(await load(), format));
        onClose();
    }
    return (
        <Sheet title={title} onClose={onClose}>
            <View style={layout.padded}>
                {SHEET_FORMATS.map(format => (
                    <ActionButton
                        key={format}
                        label={t(`sheets.${format}`)}
                        icon={ICONS[format]}
                        onPress={() => exportAs(format)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
