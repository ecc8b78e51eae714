import {Attachment} from '../../entities/Attachment';
import type {StoredFile} from '../../entities/core/fields';
import {writeArchive} from '../../factories/backup/archive';
import {writeBoundaries} from '../../factories/boundaries/writeBoundaries';
import {
    budgetTable,
    equipmentTable,
    monthlyFlowTable,
    pricedGroups,
    releasesTable,
} from '../../factories/projects/budgetTables';
import {dossierContent, type Photos} from '../../factories/projects/dossier';
import type {Cell, FigureTable} from '../../factories/projects/figureTable';
import {inspectionContent} from '../../factories/projects/inspectionReport';
import {areaTitle, financedAreasTable, ringsTable} from '../../factories/projects/landPages';
import {guaranteeTables} from '../../factories/projects/parties';
import type {ProjectFile} from '../../factories/projects/projectFile';
import {
    areasOf,
    cashFlowTable,
    checklistTable,
    coordinatesTable,
    cropsTable,
    returnsTable,
    scheduleTable,
    sourcesTable,
} from '../../factories/projects/tables';
import {type SheetExport, writeWorkbook} from '../../factories/sheets/writeSheet';
import type {Watcher} from '../../lib/steps';
import {t} from '../../locales';
import {isPicture, type NamedBytes, safeFileName} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {db, sql} from '../database';
import {bytesIfHere} from '../files';
import {loadInspection} from './inspections';
import {makePdf} from '../files/pdf';

const READING_SHARE = 0.3;

/** Maps the progress of one step onto its part of the whole. */
const part = (onProgress: Watcher, from: number, to: number) => (fraction: number) =>
    onProgress(from + fraction * (to - from));

async function readPhotos(attachments: Attachment[], onProgress: Watcher): Promise<Photos> {
    const pictures = attachments.filter(({file}) => isPicture(file.mime));
    const photos: Photos = [];
    for (const {file, caption} of pictures) {
        photos.push({bytes: await bytesIfHere(file), caption});
        await onProgress((READING_SHARE * photos.length) / pictures.length);
    }
    return photos;
}

export async function buildDossier(file: ProjectFile, onProgress: Watcher = () => {}): Promise<NamedBytes> {
    const photos = await readPhotos(file.attachments, onProgress);
    return makePdf(dossierContent(file, photos), part(onProgress, READING_SHARE, 1));
}

export async function buildInspectionReport(visitId: string, onProgress: Watcher = () => {}): Promise<NamedBytes> {
    const {file, visit, inspection} = await loadInspection(visitId);
    const photos = await readPhotos(await db.find(Attachment, sql`recordId = ${visitId} ORDER BY id`), onProgress);
    const content = inspectionContent(file, inspection ?? refuse('errors.notFound'), visit, photos);
    return makePdf(content, part(onProgress, READING_SHARE, 1));
}

const SHEET_KINDS: Record<string, 'money' | 'date'> = {money: 'money', price: 'money', date: 'date'};

const sheetOf = ({title, columns, rows, total}: FigureTable, index: number): SheetExport<Cell[]> => ({
    name: `${index + 1} ${title}`,
    rows: total ? [...rows, total] : rows,
    columns: columns.map((column, at) => ({
        title: column.title,
        kind: SHEET_KINDS[column.kind],
        value: row => row[at],
    })),
});

const areasName = ({project}: ProjectFile) => safeFileName(`${t('lender.areas.title')} - ${project.title}`);

export function buildAreasKml(file: ProjectFile): NamedBytes {
    const fields = file.financedAreas.map(area => ({
        name: areaTitle(area),
        boundary: [area.part],
        areaHa: area.areaHa,
    }));
    return writeBoundaries(areasName(file), fields, 'kml');
}

export function buildAreasSheet(file: ProjectFile): Promise<NamedBytes> {
    return writeWorkbook(
        areasName(file),
        [ringsTable(file.financedAreas), financedAreasTable(file.financedAreas)].map(sheetOf),
    );
}

export function buildWorkbook(file: ProjectFile): Promise<NamedBytes> {
    const {project, simulation, capacity, appraisal} = file;
    const tables = [
        sourcesTable(file),
        ...pricedGroups(project).map(group => budgetTable(file, group)),
        cropsTable(file),
        project.loan && simulation && {...scheduleTable(project.loan, simulation.rows), title: t('finance.simulation')},
        capacity && cashFlowTable(capacity),
        appraisal && returnsTable(appraisal),
        coordinatesTable(file),
        checklistTable(file),
        equipmentTable(project),
        releasesTable(file),
        monthlyFlowTable(file),
        ...guaranteeTables(project),
    ].filter((table): table is FigureTable => !!table && table.rows.length > 0);
    return writeWorkbook(project.title, tables.map(sheetOf));
}

/** Numbered, since two files may have the same name. */
function inFolder(folder: string, files: {file: StoredFile; label?: string}[]) {
    return files.map(({file, label}, index) => {
        const name = [index + 1, label && `${label.slice(0, 40)} -`, file.name].filter(Boolean).join(' ');
        return {file, path: `${folder}/${safeFileName(name)}`};
    });
}

/** The zip is handed over piece by piece, so that its attachments are never in memory together. */
export async function writePackage(
    file: ProjectFile,
    append: (bytes: Uint8Array) => Promise<void>,
    onProgress: Watcher = () => {},
): Promise<void> {
    const archive = writeArchive(append);
    const name = t('projectPapers.dossier');
    await archive.add(`${name}.pdf`, (await buildDossier(file, part(onProgress, 0, 0.6))).bytes, 'stored');
    await archive.add(`${name}.xlsx`, (await buildWorkbook(file)).bytes, 'stored');
    const areas = areasOf(file);
    if (areas.length > 0) {
        await archive.add(`${name}.kml`, writeBoundaries(file.project.title, areas, 'kml').bytes, 'compressed');
    }
    if (file.financedAreas.length > 0) {
        await archive.add(`${t('lender.areas.title')}.kml`, buildAreasKml(file).bytes, 'compressed');
        await archive.add(`${t('lender.areas.title')}.xlsx`, (await buildAreasSheet(file)).bytes, 'stored');
    }
    const stored = [
        ...inFolder(
            t('projects.documents.title'),
            file.checklist.flatMap(({item, paper}) =>
                (paper?.files ?? []).map(page => ({file: page, label: item.name})),
            ),
        ),
        ...inFolder(t('projectPapers.attachments'), file.attachments),
        ...inFolder(
            t('projectPapers.receipts'),
            file.entries.flatMap(({date, receipts}) => receipts.map(receipt => ({file: receipt, label: date}))),
        ),
    ];
    for (const [index, entry] of stored.entries()) {
        const bytes =
            (await bytesIfHere(entry.file)) ?? refuse('projectPapers.fileNotHere', '', {name: entry.file.name});
        await archive.add(entry.path, bytes, 'stored');
        await onProgress(0.6 + (0.4 * (index + 1)) / stored.length);
    }
    await archive.finish();
}
