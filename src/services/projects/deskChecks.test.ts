import {beforeEach, describe, expect, it, vi} from 'vitest';
import {openBorrowersFarm, strip} from '../../../testing/lender';
import {CreditLine, Customer, Plot, Project, ProjectDocument, Property} from '../../entities';
import {dossierContent} from '../../factories/projects/dossier';
import {whyNot} from '../../factories/projects/parties';
import {saveRecord, updateRecord} from '../database';
import {storeFile} from '../files';
import {saveBorrower} from './borrower';
import {replaceCrop} from './budget';
import {saveFinancing} from './financing';
import {loadProject} from './projectFile';
import {moveProject} from './projects';

vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T12:00:00'), shouldAdvanceTime: true});

let w: Awaited<ReturnType<typeof openBorrowersFarm>>;
let project: Project;
beforeEach(async () => {
    w = await openBorrowersFarm();
    project = await w.propose();
});

const findings = async () => (await loadProject(project.id)).findings.map(({text, remedy}) => `${remedy.at}: ${text}`);
const change = changes => updateRecord(Project, project.id, changes);
const changeCrop = changes => replaceCrop(project.id, project.crops[0], {...project.crops[0], ...changes});
const CROP = 'Soybean Early 2026/27 (West)';

describe('the desk’s checks', () => {
    it('find nothing in a complete project', async () => {
        expect(await findings()).toEqual([]);
    });

    it('find land outside the property', async () => {
        await updateRecord(Property, w.propertyId, {boundary: strip(0.1, 1)});
        expect(await findings()).toEqual([
            expect.stringMatching(/^property: West: 11\.\d+ ha lie outside the boundary of Boa Vista/),
        ]);
    });

    it('find a neighbour’s financed land over this one, but not beside it or after it', async () => {
        const {id: customerId} = await saveRecord(Customer, {name: 'Rui', ownerId: w.users.agent.id});
        const farm = await saveRecord(Property, {customerId, name: 'Next door', boundary: strip(0, 1)});
        const plot = await saveRecord(Plot, {customerId, propertyId: farm.id, name: 'Low', boundary: strip(0.45, 1)});
        const other = await w.propose([await w.sow(plot)], {title: 'Rui’s costs'});
        expect(await findings()).toEqual([]);
        await updateRecord(Plot, plot.id, {boundary: strip(0.35, 1)});
        expect(await findings()).toEqual([
            expect.stringMatching(/^property: West overlaps Low by 11\.\d+ ha.*Rui’s costs/),
        ]);
        const [crop] = other.crops;
        await replaceCrop(other.id, crop, {...crop, plantDate: '2027-03-15', harvestDate: '2027-06-30'});
        expect(await findings()).toEqual([]);
    });

    it('find a financed area that is over a tenth from the drawn one', async () => {
        await changeCrop({areaHa: 60});
        expect(await findings()).toEqual([
            expect.stringMatching(/^budget: .* 60 ha are financed, but 50\.\d+ ha are drawn/),
        ]);
    });

    it('find planting outside ZARC', async () => {
        project = await w.propose([await w.sow(await w.addPlot('East', strip(0.55, 1)), ['2026-09-30', '2027-02-01'])]);
        expect(await findings()).toEqual([
            'plan: Soybean Early 2026/27 (East): planting on 30 Sep 2026 is outside ZARC.',
        ]);
    });

    it('find repayment before the harvest, but not on its day', async () => {
        await change({loan: {...project.loan, dueDate: '2027-03-15'}});
        expect(await findings()).toEqual([]);
        await change({loan: {...project.loan, dueDate: '2027-03-14'}});
        expect(await findings()).toEqual([
            `financing: Repayment on 14 Mar 2027 comes before the harvest of ${CROP}, on 15 Mar 2027.`,
        ]);
    });

    it('find a paper that expires before the release', async () => {
        const files = [await storeFile({name: 'lease.pdf', bytes: new TextEncoder().encode('%PDF-1.4\n%%EOF')})];
        await saveRecord(ProjectDocument, {customerId: w.customerId, name: 'Lease', expiresOn: '2027-01-31', files});
        await change({checklist: [{name: 'Lease'}], loan: {...project.loan, releaseDate: '2027-02-01'}});
        expect(await findings()).toEqual([
            'documents: Lease expires on 31 Jan 2027, before the release on 1 Feb 2027.',
        ]);
    });

    it('find missing parties, and show the analyst the same', async () => {
        await saveBorrower(w.customerId, {civilStatus: 'married', spouseName: 'Ivo'});
        await change({guarantors: [{name: 'Ari', taxId: '529.982.247-26'}], liability: {kind: 'TRT', number: ''}});
        const found = await findings();
        expect(found).toEqual([
            'borrower: Vânia: missing Spouse’s tax ID.',
            'guarantees: Ari: the tax ID is not valid.',
            `details: ${w.users.agent.name}: missing ART or TRT.`,
        ]);
        await moveProject(project, 'submit');
        await w.actAs('analyst');
        expect(await findings()).toEqual(found);
    });

    it('ask for nothing that the lender’s template does not', async () => {
        await saveBorrower(w.customerId, {bank: ''});
        await updateRecord(Property, w.propertyId, {landRegistry: ''});
        await change({lines: [{...project.lines[0], date: null}], pledges: [], liability: {kind: 'ART', number: ''}});
        expect(await findings()).toHaveLength(5);
        await change({asks: []});
        expect(await findings()).toEqual([]);
    });

    it('find a guarantee pledged twice, however its number is written, until the other project ends', async () => {
        const pledge = {kind: 'mortgage', description: 'Farm', reference: '12.345', valueCents: 900_000_00};
        await change({pledges: [pledge]});
        const plan = await w.sow(await w.addPlot('East', strip(0.55, 1)));
        const other = await w.propose([plan], {
            title: 'More',
            pledges: [{...pledge, description: 'Land', reference: '12345'}],
        });
        expect(await findings()).toEqual(['guarantees: Farm is also pledged in “More”.']);
        await moveProject(other, 'cancel', 'Not needed');
        expect(await findings()).toEqual([]);
    });
});

describe('credit lines', () => {
    const FAMILY_RATE_PCT = 6;
    const whyNotFamily = async () => {
        const {lineFits} = await loadProject(project.id);
        return whyNot(lineFits.flatMap(fit => (fit.line.yearlyRatePct === FAMILY_RATE_PCT ? fit.conditions : [])));
    };
    const putOnFamilyLine = async (idea: Project) =>
        saveFinancing(idea.id, {
            ...idea,
            loan: idea.loan && {...idea.loan, creditLineId: (await w.lineAt(FAMILY_RATE_PCT)).id},
        });

    it('are met at their limits, and say why not', async () => {
        await saveBorrower(w.customerId, {familyRegister: 'CAF 1', familyRegisterUntil: '2027-01-06'});
        expect(await whyNotFamily()).toBe('');
        await saveBorrower(w.customerId, {
            otherIncomeCents: 550_000_00,
            fiscalModules: null,
            familyRegisterUntil: '2027-01-05',
        });
        expect(await whyNotFamily()).toBe(
            'Highest yearly income: R$500,000.00. Grower: R$1,000,000.00. Least share from farming: 50%. Grower: 45%. ' +
                'Most fiscal modules: 4. Grower: Not given. CAF valid on release: required. Grower: has none.',
        );
    });

    it('print as they were when the project was submitted', async () => {
        const submitted = await putOnFamilyLine(project);
        await moveProject(submitted, 'submit');
        await w.actAs('admin');
        await updateRecord(CreditLine, submitted.loan.creditLineId, {maxIncomeCents: 123_456_00});
        const printed = JSON.stringify(dossierContent(await loadProject(project.id), []));
        expect(printed).toContain('R$500,000.00');
        expect(printed).not.toContain('R$123,456.00');
        expect((await findings()).join()).toContain('R$123,456.00');
    });

    it('count the season’s other submitted projects against the ceiling', async () => {
        await saveBorrower(w.customerId, {familyRegister: 'CAF 1'});
        const other = await putOnFamilyLine(await w.propose([await w.sow(await w.addPlot('East', strip(0.55, 1)))]));
        await putOnFamilyLine(project);
        expect(await findings()).toEqual([]);
        await moveProject(other, 'submit');
        expect(await findings()).toEqual([
            expect.stringMatching(/^financing: .*Ceiling a grower and season: R\$250,000\.00\. Grower: R\$400,000\.00/),
        ]);
    });

    it('give a changed rate to terms that are saved again', async () => {
        const saved = await putOnFamilyLine(project);
        await w.actAs('admin');
        await updateRecord(CreditLine, String(saved.loan?.creditLineId), {yearlyRatePct: 7});
        expect((await saveFinancing(saved.id, saved)).loan?.yearlyRatePct).toBe(7);
    });
});
