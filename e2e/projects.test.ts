import {unzipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {formatDate} from '../src/locales/format';
import {addDays, dateAt} from '../src/rules/dates';
import {seasonOf} from '../src/rules/seasons';
import {pdfText} from '../testing/pdfText';
import {longStory, openDemo, startingFrom, WIDTHS} from './support/app';

const inDays = (days, style = 'numeric') => formatDate(addDays(dateAt(Date.now(), 'America/Sao_Paulo'), days), style);
const file = (name, content) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
const SCAN = file('scan.pdf', '%PDF-1.4\n%%EOF');

async function decide(app, step, reason = '') {
    await app.tap(step);
    await app.fill(reason ? 'Reason' : 'Comment (optional)', reason);
    await app.tap(step);
    await app.page.getByRole('dialog').waitFor({state: 'detached'});
}

async function save(app) {
    await app.tap('Save');
    await app.page.getByRole('button', {name: 'Save', exact: true}).waitFor({state: 'detached'});
}

async function openProject(app, title) {
    await app.open('Projects/List');
    await app.tap(title);
    await app.see('History');
}

/** As the administrator: the team and a credit line. Then, as the agent, a grower with 100 ha of soybean. */
const openWithPlan = startingFrom(async app => {
    for (const role of ['agent', 'analyst', 'supervisor']) {
        await app.addUser(role);
    }
    await app.open('Projects/CreditLines');
    await app.tap('New credit line');
    await app.fillAll({Name: 'Oeste crops', 'Effective yearly rate': 10, 'Longest term': 12, Ceiling: 400_000});
    await save(app);
    await app.see('Oeste crops');
    await app.shot('credit-lines');

    await app.switchTo('agent');
    await app.open('Customers/Import');
    await app.upload('Choose a file', file('growers.csv', 'name,property,area (ha)\nVânia Rech,Boa Vista,100'));
    await app.tap(/^Import \d+ row/);
    await app.see('Imported');
    await app.open('Harvest/List');
    await app.tap('New plan');
    await app.choose('Customer', 'Vânia Rech');
    await app.control('Property: Boa Vista');
    await app.choose('Crop', 'Soybean');
    await app.see('Usual for this crop');
    await app.fillAll({'Expected yield': 3600, 'Planting date': inDays(-57)});
    await app.tap('Save');
    await app.see('Soybean · Boa Vista');
});

async function prepare(app) {
    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    await app.tap('Start a project');
    await app.shot('project-kinds');
    await app.tap('Crop costs');
    await app.fill('Title', 'Soybean 26/27');
    await app.shot('project-start');
    await save(app);
    await app.tap('Submit');
    await app.see('Missing document: Land title or lease.');
    await app.tap('The budget is empty.');

    await app.see('720,000');
    await app.tap('Seed');
    await app.fillAll({Quantity: 100, 'Unit price': -4500});
    await app.tap('Save');
    await app.see('Must be at least 0.');
    await app.fill('Unit price', 4500);
    await app.shot('project-line');
    await save(app);

    await app.tap('Financing');
    await app.tap('Set up financing');
    await app.choose('Credit line', 'Oeste crops');
    await app.fillAll({Financed: 400_001, 'Due date': inDays(365)});
    await app.tap('Save');
    await app.see('Not saved.');
    await app.see('The credit line’s ceiling is R$400,000.00.');
    await app.fill('Financed', 400_000);
    await app.see('440,000.00');
    await save(app);
    await app.tap('Edit income and costs');
    await app.fill('Family drawings', 120_000);
    await app.see('1.25× in year 1');
    await save(app);
    await app.see('covered, but not in a bad year');

    await app.tap('Raise a credit proposal');
    expect(await (await app.field('Requested amount')).inputValue()).toBe('400,000');
    await app.tap('Submit');
    await app.see('Comments');
    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    await app.tap('Open the project');
    await app.tap('Financing');
    await app.control(/R\$400,000\.00.*Submitted/);

    await app.tap('Documents');
    for (const paper of ['Identity and tax ID', 'Land title or lease', 'Rural registry receipt']) {
        await app.tap(paper);
        await app.upload('Attach file', SCAN);
        await app.see('scan.pdf');
        if (paper === 'Land title or lease') {
            await app.upload('Attach file', file('broken.pdf', 'not a PDF'));
            await app.see('broken.pdf is empty or damaged.');
            await app.upload('Attach file', file('huge.pdf', Buffer.alloc(21 * 1024 * 1024)));
            await app.see('huge.pdf is larger than 20 MB.');
            await app.fill('Valid until', inDays(14));
            await app.shot('project-paper');
        }
        await save(app);
    }
    await app.see('Expiring');
}

async function inspect(app) {
    await app.open('Visits/Due');
    await app.see('Inspection of “Soybean 26/27”');
    await openProject(app, 'Soybean 26/27');
    await app.tap('Follow-up');
    await app.tap('Plan an inspection');
    await save(app);
    await app.tap(/Inspection\s*Planned/);
    await app.tap('Check in');
    await app.see('This visit is an inspection of “Soybean 26/27”.');
    await app.tap('Check out');
    await app.open('Home/Hub');
    await app.see('Renew: Land title or lease');
    await app.tap('Inspection report to write');
    await app.see(`Report due ${inDays(15, 'medium')}`);
    await app.fill('Revised yield', 55);
    await app.tap('Save');
    await app.see('55 kg/ha is far from the expected 3,600 kg/ha.');
    await app.tap('Correct it');
    await app.fillAll({'Area found': 92, 'Revised yield': 3300, 'Crop stage': 'Flowering'});
    await app.shot('project-inspection');
    await save(app);
    await openProject(app, 'Soybean 26/27');
    await app.tap('Follow-up');
    expect(await pdfText((await app.download('Report (PDF)')).bytes)).toMatch(
        /Flowering 100 ha 92 ha -8% 3,600 kg\/ha 3,300 kg\/ha/,
    );
    await app.open('Harvest/List', {season: seasonOf(addDays(dateAt(Date.now(), 'America/Sao_Paulo'), -57))});
    await app.see('330,000 kg');
}

describe.each(WIDTHS)('projects on a %s', width => {
    test('a harvest plan becomes a dossier, is approved, inspected and closed', {timeout: 300_000}, async () => {
        const app = await openWithPlan(width);
        await prepare(app);
        await decide(app, 'Submit');
        await app.see('Version 1 is frozen and waits for a credit analyst.');
        expect([await app.hasControl('Approve'), await app.hasControl('Edit')]).toEqual([false, false]);
        await app.tap('Dossier');
        expect(await pdfText((await app.download('Dossier (PDF)')).bytes)).toMatch(
            /Vânia Rech.*Boa Vista.*440,000\.00/,
        );
        await app.tap('Dossier');
        expect(Object.keys(unzipSync((await app.download('Everything (zip)')).bytes))).toHaveLength(5);

        await app.switchTo('analyst');
        await app.tap('Soybean 26/27');
        await decide(app, 'Approve');

        await app.switchTo('agent');
        await openProject(app, 'Soybean 26/27');
        await app.tap('Follow-up');
        await app.tap('Record the lender’s answer');
        await app.fillAll({Lender: 'Banco Oeste', 'Contract number': '40/1', 'Signed on': inDays(0)});
        await save(app);
        await app.tap('Add a disbursement');
        await save(app);
        await app.see('R$400,000.00 of R$400,000.00');
        await decide(app, 'Start executing');
        await app.tap('Add spending');
        await app.fill('Amount', 460_000);
        await app.choose('Category', 'Seed');
        await save(app);
        await app.see('R$10,000.00 over');
        await inspect(app);

        await app.switchTo('supervisor');
        await openProject(app, 'Soybean 26/27');
        await decide(app, 'Close as completed');
        for (const who of ['Field agent One', 'Credit analyst One', 'Supervisor One']) {
            await app.see(who);
        }
        await app.see('Completed', {exact: true});
    });

    longStory('the demo has each stage, and its simulations follow the typing', async () => {
        const app = await openDemo(width);
        await app.see('Project deadlines');
        await app.tap('Projects');
        await app.see('Grain silo and dryer');
        await app.shot('projects');
        await app.tap('Crop costs for the year');
        for (const tab of ['Summary', 'Budget', 'Financing', 'Documents', 'Follow-up']) {
            await app.tap(tab);
            await app.shot(`project-${tab}`);
        }
        await openProject(app, 'Centre pivot');
        await app.shot('project-idea');
        await app.tap('Financing');
        await app.tap('Set up financing');
        await app.choose('Credit line', 'Other terms');
        await app.fillAll({Financed: 500_000, 'Effective yearly rate': 10, 'Term, grace included': 84, Grace: 84});
        await app.see('The grace must be shorter than the term.');
        await app.fill('Grace', 24);
        await app.see('R$150,000.00');
        await app.tap('Compare with another option');
        await app.page.getByRole('radio', {name: 'Price'}).last().click();
        await app.see('R$131,898.74');
        await app.shot('project-compare');
        await app.tap('Choose option B');
        await app.tap('Capitalised');
        await app.see('R$159,597.48');
        await app.tap('Back');
        await app.tap('Edit income and costs');
        await app.fillAll({'Yearly gain or saving': 0, 'Value at the end': 0});
        await app.see('There is no IRR.');
        await app.shot('project-capacity');
    });
});

longStory('a supervisor edits a template, and returns and approves a technical project', async () => {
    const app = await openWithPlan('notebook');
    await app.switchTo('supervisor');
    await app.open('Projects/Templates');
    await app.tap('Advisory');
    await app.fill('Name', 'Pasture advice');
    await app.tap('Needed to submit');
    await app.shot('project-template');
    await save(app);
    await app.open('Projects/List');
    await app.tap('New project');
    await app.tap('Pasture advice');
    await app.choose('Customer', 'Vânia Rech');
    await app.fill('Budget estimate', 8000);
    await save(app);
    await decide(app, 'Submit');
    await app.tap('Return for changes');
    await app.tap('Return for changes');
    await app.see('Fill this in.');
    await app.tap('Close');
    await decide(app, 'Return for changes', 'Add the visits');
    await app.see('Returned for changes: Add the visits');
    await decide(app, 'Submit');
    await app.see('Version 2 is frozen');
    await decide(app, 'Approve');
    await app.open('Projects/List');
    await app.see('Approved · 1');
    await app.choose('Type', 'Financing');
    await app.see('Approved · 0');
});

longStory('the demo makes a dossier in Portuguese', async () => {
    const app = await openDemo('phone', {locale: 'pt-BR', colorScheme: 'dark', viewport: {width: 360, height: 2000}});
    await app.tap('Projetos');
    await app.tap('Silo e secador de grãos');
    for (const tab of ['Resumo', 'Financiamento', 'Execução']) {
        await app.tap(tab);
        await app.shot(`projeto-${tab}`);
    }
    await app.tap('Dossiê');
    expect(await pdfText((await app.download('Dossiê (PDF)')).bytes)).toMatch(
        /Proponente.*Cronograma de reembolso.*TIR/,
    );
});
