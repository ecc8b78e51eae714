import {type ReactNode, useState} from 'react';
import {useLongWork} from '../../../components/overlays/LongWork';
import {Row} from '../../../components/lists/Row';
import {Sheet} from '../../../components/overlays/Sheet';
import {shareFile, shareLargeFile} from '../../../device/files/files';
import type {ProjectFile} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';

const ICONS = {
    pdf: 'file-pdf-box',
    zip: 'folder-zip-outline',
    xlsx: 'file-table-outline',
    kml: 'vector-polygon',
    rings: 'map-marker-outline',
};
type Format = keyof typeof ICONS;

export function usePapers(file: ProjectFile): [open: () => void, sheets: ReactNode] {
    const [isOpen, setIsOpen] = useState(false);
    const [run, progress] = useLongWork();

    async function make(format: Format) {
        setIsOpen(false);
        const papers = await import('../../../services/projects/papers');
        const title = t(`projectPapers.formats.${format}`);
        if (format === 'zip') {
            return run(title, onProgress =>
                shareLargeFile(`${file.project.title}.zip`, append => papers.writePackage(file, append, onProgress)),
            );
        }
        const builders = {
            pdf: papers.buildDossier,
            xlsx: papers.buildWorkbook,
            kml: papers.buildAreasKml,
            rings: papers.buildAreasSheet,
        };
        const made = await run(title, async onProgress => builders[format](file, onProgress));
        return made && shareFile(made);
    }

    const formats: Format[] = [
        'pdf',
        'zip',
        'xlsx',
        ...(file.financedAreas.length > 0 ? (['kml', 'rings'] as const) : []),
    ];
    const choices = isOpen && (
        <Sheet title={t('common.export')} onClose={() => setIsOpen(false)}>
            {formats.map(format => (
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
