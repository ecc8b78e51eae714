import {PDFDocument} from 'pdf-lib';
import {expect, test} from 'vitest';
import {InputPackage, Product} from '../src/entities';
import {saveRecord} from '../src/services/database';
import {pdfText} from '../testing/pdfText';
import {addNeighbour, SOYBEAN} from '../testing/scouting';
import {openFarm} from '../testing/visits';
import {longStory, openDemo} from './support/app';
import {serveTeam, sync} from './support/team';

/** The farm and a colleague's neighbour, on a real server. Gives the way to open a user's own phone. */
async function openTeam() {
    const farm = await openFarm();
    await addNeighbour(farm);
    await farm.actAs('admin');
    const lines = [];
    for (const [name, category, doseHa] of [
        ['Triazole', 'fungicide', 0.2],
        ['Pyrethroid', 'insecticide', 0.75],
        ['Mineral oil', 'adjuvant', 0.5],
    ]) {
        const {id} = await saveRecord(Product, {name, category, unit: 'can', listPriceCents: 1, doseUnit: 'L'});
        lines.push({productId: id, doseHa});
    }
    await saveRecord(InputPackage, {name: 'Usual', cropId: SOYBEAN, lines});
    return serveTeam(farm);
}

test('two findings, three products and the report take 15 taps, and the rust reaches a colleague’s due list', async () => {
    const phoneOf = await openTeam();
    const ana = await phoneOf('agent');
    await ana.page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
    const tapEach = async (...names) => {
        for (const name of names) {
            await ana.tap(name);
        }
    };
    await tapEach('João Müller', 'Check in');
    await ana.see('Nothing noted about the plots.');
    expect(await ana.hasControl('Add a spray')).toBe(false);
    await tapEach('Add an observation', 'R5');
    await ana.shot('scouting-targets');
    await ana.tap('Stink bugs');
    await (await ana.field('Count')).click();
    await ana.page.keyboard.type('6');
    await ana.see('Action level reached · threshold 2');
    await ana.shot('scouting-observation');
    await ana.tap('Asian rust');
    const heading = await ana.control(/East · Asian rust/);
    await expect
        .poll(async () => (await heading.boundingBox()).y, {message: 'the new observation is in view'})
        .toBeGreaterThan(40);
    await tapEach('Found', 'Add a spray', 'Triazole', 'Pyrethroid', 'Mineral oil');
    await ana.shot('scouting-spray');
    await tapEach('Save', 'Check out');
    const {bytes} = await ana.download('Share report');
    expect(await ana.page.evaluate(() => window.taps)).toBe(15);
    expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
    expect(await pdfText(bytes)).toMatch(
        /Asian rust Found: act.*Spray: Stink bugs, Asian rust.*Triazole 0.2 L\/ha 10 L/s,
    );
    await sync(ana);

    const colleague = await phoneOf('otherAgent');
    await sync(colleague);
    await colleague.open('Home/Hub');
    await colleague.tap(/Asian rust.*Found near 1 of your growers/);
    await colleague.control(/Vera Klein.*Asian rust found \d km away, today/);
    await colleague.shot('scouting-due');
    expect(await colleague.page.locator('body').textContent()).not.toMatch(/João|Boa Vista/);
});

test('points are counted with one thumb, a slipped dose is questioned, and the spray goes to WhatsApp', async () => {
    const app = await (await openTeam())('agent');
    for (const name of ['João Müller', 'Check in', 'Add an observation', 'R5', 'Stink bugs', 'Count point by point']) {
        await app.tap(name);
    }
    for (const key of ['One more', 'Next point']) {
        await (await app.control(key)).dblclick();
    }
    for (const key of ['One more', 'Next point', 'One more']) {
        await app.tap(key);
    }
    await app.page.getByRole('dialog').getByText('Near the action level · threshold 2 · only 2 of 10 points').waitFor();
    await app.shot('scouting-counter');
    // Its second half lands on the tab beneath the sheet.
    const {x, y, width, height} = await (await app.control('Done')).boundingBox();
    await app.page.mouse.click(x + width / 2, y + height - 4, {clickCount: 2, delay: 60});
    await app.see('1.33 per metre · mean of 3 points');
    await app.tap('Seed crop');
    // Booked twice, the Undo would take back only the second.
    await (await app.control('Book it')).dblclick();
    await app.notSee('None booked.');
    await app.tap('Undo');
    await app.see('None booked.');

    await app.tap('Add a spray');
    await app.tap('Triazole');
    await app.fillAll({Triazole: '20', 'Water rate': '150', 'Tank size': '2000'});
    await app.tap('Save');
    await app.see('Triazole: 20 L/ha is far from the 0.2 L/ha in your packages or plans.');
    await app.tap('Correct it');
    await app.fill('Triazole', '0.3');
    await app.tap('Save');
    await app.page.evaluate(() => void (window.open = url => (window.opened = String(url))));
    await app.tap('Send the spray to the grower');
    await app.shot('scouting-message');
    await app.tap('WhatsApp');
    const link = new URL(await app.page.evaluate(() => window.opened));
    expect(link.origin + link.pathname).toBe('https://wa.me/5545999990000');
    expect(link.searchParams.get('text')).toContain('3 tanks of 2,000 L, each: Triazole 4 L');
    await app.shot('scouting-record');
});

longStory('the demo’s supervisor exports the scorecards of one team', async () => {
    const app = await openDemo('notebook');
    await app.viewAs('supervisor');
    await app.open('Team/Agenda');
    await app.choose('Which team', 'Toledo');
    await app.tap('Scorecard');
    await app.control('Bruno Lazzarotto');
    await app.tap('Export');
    const csv = new TextDecoder().decode((await app.download('CSV')).bytes);
    expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^Bruno Lazzarotto,Toledo,\d+/)]);
});
