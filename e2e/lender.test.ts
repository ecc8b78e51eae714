import {expect, test, vi} from 'vitest';
import {openBorrowersFarm} from '../testing/lender';
import {pdfText} from '../testing/pdfText';
import {serveTeam, sync} from './support/team';

vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T15:00:00Z'), shouldAdvanceTime: true});

async function save(app, label = 'Save') {
    await app.tap(label);
    await app.page.getByRole('dialog').waitFor({state: 'detached'});
    await app.page.getByRole('button', {name: 'Save', exact: true}).waitFor({state: 'detached'});
}

/** Carries one's work to the other, who finds it on Home. */
async function handOver(from, to, row) {
    await sync(from);
    await sync(to);
    await to.open('Home/Hub');
    await to.tap(row);
}

async function draftInNineTaps(app, planId) {
    await app.open('Harvest/Detail', {id: planId});
    await app.see('Boa Vista');
    await app.page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    for (const name of ['Start a project', 'Crop costs', 'Save', 'Financing', 'Set up financing']) {
        await app.tap(name);
    }
    await save(app);
    await app.tap('Dossier');
    expect(await pdfText((await app.download('Dossier (PDF)')).bytes)).toMatch(/05\/10\/2026.*Release schedule/);
    expect(await app.page.evaluate(() => window.taps)).toBe(9);
}

async function answerTheDesk(app) {
    await app.see('CAF valid on release: required. Grower: has none.');
    await app.tap('Summary');
    await app.shot('lender-findings');
    await app.tap('The listed guarantees cover 0% of the loan.');
    // The new pledge's kinds come up under the button, where a double tap must not choose one.
    await (await app.control('Pledge the financed crops')).dblclick({delay: 40, position: {x: 200, y: 10}});
    await app.see('180%');
    expect(await app.hasControl('Pledge the financed crops')).toBe(false);
    await app.shot('lender-guarantees');
    await save(app);
    await app.tap('missing Insurance');
    await app.tap(/^Soybean Early.*3,600/);
    await app.tap('Proagro');
    await app.shot('lender-crop');
    await save(app);
}

async function repay(app) {
    await app.tap('Follow-up');
    await app.tap('Record the lender’s answer');
    await app.fillAll({Lender: 'Oeste', 'Contract number': '1', 'Signed on': '06/01/2027'});
    await save(app);
    await app.tap('Add a disbursement');
    await save(app);
    await app.tap('Add a payment');
    await app.fill('Amount', 562_167.5);
    await app.see('562 167.50');
    await app.tap('Save');
    await app.see('The whole balance is R$200,000.00.');
    await app.tap('Correct it');
    await app.fill('Amount', 50_000);
    await save(app);
    await app.see('R$150,000.00');
    await app.shot('lender-account');
    await app.tap('Start executing');
    await save(app, 'Start executing');
    await app.tap('Close as completed');
    await app.see('R$150,000.00 is still owed to the lender.');
    await save(app, 'Close as completed');
}

test('a plan is a draft dossier in 9 taps, and goes through the desk and on to next season with sync on', async () => {
    const farm = await openBorrowersFarm();
    const join = await serveTeam(farm, Date.now);
    const [agent, analyst] = [await join('agent'), await join('analyst', 'notebook')];
    await sync(agent);
    await draftInNineTaps(agent, farm.plan.id);
    await answerTheDesk(agent);
    await agent.tap('Submit');
    await agent.shot('lender-submit');
    await save(agent, 'Submit');

    await handOver(agent, analyst, 'Crop costs');
    await analyst.see('missing ART or TRT');
    await analyst.tap('Return for changes');
    await analyst.fill('Reason', 'No ART');
    await save(analyst, 'Return for changes');

    await handOver(analyst, agent, 'Returned for changes: Crop costs');
    await agent.tap('missing ART or TRT');
    await agent.fill('ART number', '77');
    await save(agent);
    await agent.tap('Edit the borrower’s details');
    await agent.fill('Account', '9-9');
    await agent.shot('lender-borrower');
    await save(agent);
    await agent.see('These checks found nothing to send back.');
    await agent.tap('Submit');
    await save(agent, 'Submit');

    await handOver(agent, analyst, 'Crop costs');
    await analyst.see('2-3 → 9-9');
    await analyst.shot('lender-changes');
    await analyst.tap('Approve');
    await save(analyst, 'Approve');

    await handOver(analyst, agent, 'Approved: Crop costs');
    await repay(agent);
    await agent.page.getByRole('button', {name: 'More actions'}).last().click();
    await agent.tap('Start next season’s project');
    await agent.see('Crop costs 2027/28');
    await sync(agent);
});
