import {mkdirSync, writeFileSync} from 'node:fs';
import {strFromU8, unzipSync} from 'fflate';
import {readXlsx} from 'hucre/xlsx';
import {beforeEach, expect, it} from 'vitest';
import {pdfPages, pdfText} from '../../../testing/pdfText';
import {openProjectWorkspace} from '../../../testing/projects';
import {Attachment, Customer, Inspection, Project, Property} from '../../entities';
import {formatMoney} from '../../locales/format';
import {addSamplePhoto} from '../../sample/photos';
import {saveRecord, updateRecord} from '../database';
import {storeSampleFiles} from '../files';
import {buildDossier, buildInspectionReport, buildWorkbook, writePackage} from './papers';
import {loadProject} from './projectFile';

let w: Awaited<ReturnType<typeof openProjectWorkspace>>;
beforeEach(async () => {
    w = await openProjectWorkspace();
    await storeSampleFiles(w.store.name, w.sample.files);
});

function keptToLookAt(name: string, {bytes}: {bytes: Uint8Array}) {
    if (process.env.SCREENSHOTS) {
        mkdirSync('.cache/screenshots', {recursive: true});
        writeFileSync(`.cache/screenshots/${name}.pdf`, bytes);
    }
    return bytes;
}

async function zipOf(id: string) {
    const pieces: Uint8Array[] = [];
    await writePackage(await loadProject(id), async piece => void pieces.push(piece));
    return unzipSync(Buffer.concat(pieces));
}

it('prints every part of a crop-cost dossier', async () => {
    const file = await loadProject(w.sample.all(Project)[0].id);
    const text = await pdfText(keptToLookAt('dossier', await buildDossier(file)));
    const headings = [
        'Applicant',
        'Land',
        'Technical plan',
        'Crop sheets',
        'Budget',
        'Sources',
        'Financing',
        'Cash flow',
        'Guarantees',
        'Documents',
        'Photos',
        'Signatures',
    ];
    const figures = [formatMoney(file.project.budgetCents), formatMoney(Number(file.simulation?.totalCents))];
    for (const wanted of [
        ...headings.map((name, at) => `${at + 1}. ${name}`),
        ...figures,
        'This is a simulation',
        'CREA-PR 000002/D',
        'Latitude',
    ]) {
        expect(text).toContain(wanted);
    }
});

it('sets long names and a 360-month schedule on many numbered pages', async () => {
    const long = 'Agropecuária Irmãos Łukasiewicz de Albuquerque e Vasconcellos Participações 🌱 '.repeat(2);
    await updateRecord(Customer, w.customerId, {name: long});
    await updateRecord(Property, w.plan.propertyId, {name: long, ruralRegistry: `PR-4104808-${'A1B2'.repeat(8)}`});
    const {id} = await w.start('Storage', {title: long});
    await updateRecord(Project, id, {
        lines: Array.from({length: 40}, (_, at) => ({
            description: at % 9 ? `Part ${at}` : long,
            quantity: 1,
            unitPriceCents: 2_500_000_00,
        })),
        financedCents: 100_000_000_00,
        loan: {
            system: 'price',
            frequency: 'monthly',
            termMonths: 360,
            graceMonths: 24,
            yearlyRatePct: 9,
            releaseDate: '2027-01-31',
        },
        investment: {
            phases: [
                {years: 1, gainCents: 230_000_000_00},
                {years: 1, costCents: 132_000_000_00},
            ],
        },
    });
    const pages = await pdfPages(keptToLookAt('dossier-long', await buildDossier(await loadProject(id))));
    const text = pages.join(' ').replace(/\s+/g, ' ');
    expect(pages.at(-1)).toMatch(new RegExp(`${pages.length}\\D+${pages.length}`));
    expect(text).toContain('360 31/01/2057');
    expect(text).toContain('More than one (10%; 20%)');
    expect(text).toContain('does not cover');
});

it('prints an inspection report', async () => {
    const text = await pdfText(
        keptToLookAt('inspection', await buildInspectionReport(w.sample.all(Inspection)[0].visitId)),
    );
    ['Area financed', 'Area found', 'Revised yield', 'Used as planned', 'Report due', 'Photos'].forEach(wanted =>
        expect(text).toContain(wanted),
    );
});

it('writes figures as numbers and formulas as text', async () => {
    const {id} = await w.start('Machine', {title: 'a/b: [c]'});
    await updateRecord(Project, id, {lines: [{description: '=1+1', quantity: 3, unitPriceCents: 10_05}]});
    const {sheets} = await readXlsx((await buildWorkbook(await loadProject(id))).bytes);
    expect(sheets[1].rows[1]).toMatchObject({0: '=1+1', 3: 3, 5: 10.05, 6: 30.15});
});

it('zips the dossier, tables, KML and attachments, and names a file that is not here', async () => {
    const {id} = await w.complete(await w.start());
    const photo = {customerId: w.customerId, recordId: id, file: addSamplePhoto(w.sample, 0)};
    await saveRecord(Attachment, photo);
    await saveRecord(Attachment, photo);
    const zip = await zipOf(id);
    expect(Object.keys(zip)).toEqual(
        expect.arrayContaining([
            'Dossier.pdf',
            'Dossier.xlsx',
            'Documents/1 Identity and tax ID - scan.pdf',
            'Attachments/1 field-1.png',
            'Attachments/2 field-1.png',
        ]),
    );
    expect(strFromU8(zip['Dossier.kml'])).toContain('<Polygon>');

    await saveRecord(Attachment, {...photo, file: {...photo.file, name: 'gone.png', hash: '0'.repeat(64)}});
    await expect(zipOf(id)).rejects.toMatchObject({problems: [{params: {name: 'gone.png'}}]});
});

it('stops when the user cancels', async () => {
    const file = await loadProject(w.sample.all(Project)[0].id);
    const cancelLate = async (fraction: number) =>
        fraction > 0.5 ? Promise.reject(new Error('Cancelled')) : undefined;
    await expect(buildDossier(file, cancelLate)).rejects.toThrow('Cancelled');
});
