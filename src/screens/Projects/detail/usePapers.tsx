import {type ReactNode, useState} from 'react';
import {useLongWork} from '../../../components/overlays/LongWork';
import {Row} from '../../../components/lists/Row';
import {Sheet} from '../../../components/overlays/Sheet';
import {shareFile, shareLargeFile} from '../../../device/files/files';
import type {ProjectFile} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';

const ICONS = {pdf: 'file-pdf-box', zip: 'folder-zip-outline', xlsx: 'file-table-outline'};

export function usePapers(file: ProjectFile): [open: () => void, sheets: ReactNode] {
    const [isOpen, setIsOpen] = useState(false);
    const [run, progress] = useLongWork();

    async function make(format: keyof typeof ICONS) {
        setIsOpen(false);
        const {buildDossier, buildWorkbook, writePackage} = await import('../../../services/projects/papers');
        const title = t(`projectPapers.formats.${format}`);
        if (format === 'zip') {
            return run(title, onProgress =>
                shareLargeFile(`${file.project.title}.zip`, append => writePackage(file, append, onProgress)),
            );
        }
        const made = await run(title, onProgress =>
            format === 'pdf' ? buildDossier(file, onProgress) : buildWorkbook(file),
        );
        return made && shareFile(made);
    }

    const choices = isOpen && (
        <Sheet title={t('common.export')} onClose={() => setIsOpen(false)}>
            {(['pdf', 'zip', 'xlsx'] as const).map(format => (
                <Row
                    key={format}
                    icon={ICONS[format]}
                    title={t(`projectPapers.formats.${format}`)}
                    subtitle={t(`projectPapers.formatHints.${format}`)}
                    onPress={() => make(format)}
                />
            ))}
        </Sheet>
    );
    return [() => setIsOpen(true), choices || progress];
}
