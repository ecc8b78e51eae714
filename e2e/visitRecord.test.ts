import {describe, expect, test} from 'vitest';
import {Task, Visit} from '../src/entities';
import {addSamplePhoto} from '../src/sample/photos';
import {saveRecord, updateRecord} from '../src/services/database';
import {checkIn} from '../src/services/visits/record/checkIn';
import {backupBytes} from '../testing/backups';
import {ON_THE_FARM, openFarm} from '../testing/visits';
import {pdfText} from '../testing/pdfText';
import {CASCAVEL, longStory, openDemo, WIDTHS} from './support/app';
import {PASSWORD} from './support/driver';
import {restoreOnNewProfile} from './support/restore';

/** Restores the farm's organisation in a browser, and signs in as one of its users. */
async function enter(farm, width, who, options = {}) {
    await farm.actAs('admin');
    const app = await restoreOnNewProfile(width, await backupBytes(), options);
    if (who !== 'admin') {
        await app.open('Users/Form', {id: farm.users[who].id});
        await app.fill('New password', PASSWORD);
        await app.tap('Save');
        await app.notSee('New password');
        await app.signOut();
        await app.signIn(farm.users[who].email);
    }
    return app;
}

async function sign(app) {
    const box = app.page.getByRole('img', {name: 'Signature box'});
    await box.evaluate(element => element.scrollIntoView());
    const {x, y, width, height} = await box.boundingBox();
    await app.page.mouse.move(x + width * 0.1, y + height * 0.7);
    await app.page.mouse.down();
    for (const [across, down] of [
        [0.25, 0.2],
        [0.35, 0.8],
        [0.55, 0.3],
        [0.9, 0.6],
    ]) {
        await app.page.mouse.move(x + width * across, y + height * down, {steps: 3});
    }
    await app.page.mouse.up();
}

describe.each(WIDTHS)('at the farm, on a %s', width => {
    test('acceptance 5: check-in starts a planned visit and stores the GPS time, and check-out ends it', async () => {
        const app = await enter(await openFarm(), width, 'agent');
        await app.tap('João Müller');
        await app.see('Planned', {exact: true});
        const clock = () => new Date().toLocaleTimeString('en-GB', {timeZone: 'America/Sao_Paulo', timeStyle: 'short'});
        const before = clock();
        await app.context.setGeolocation(CASCAVEL);
        await app.tap('Check in');
        await app.see('In progress', {exact: true});
        const time = new RegExp(`^(${before}|${clock()})$`);

        await app.page.reload();
        await app.see('GPS ±8 m · on the property');
        await app.see(time);
        await app.tap('Check out');
        await app.see('Checked out.');
        await app.see('Done', {exact: true});
    });

    test('acceptance 6: with location denied a point is typed, and flagged as manual', async () => {
        const app = await enter(await openFarm(), width, 'agent', {permissions: []});
        await app.tap('João Müller');
        await app.tap('Check in');
        await app.see('Location off — enter manually');
        await app.fill('Where you are', '-24.955, -53.455');
        await app.shot('farm-manual');
        await app.tap('Check in');
        await app.see('Manual check-in');
        await app.see('Manual point · on the property');

        await app.tap('Check out');
        await app.tap('Go on without a point');
        await app.see('No position');
    });

    test('from the briefing to a signed report, with a reload on the way', async () => {
        const farm = await openFarm();
        addSamplePhoto(farm.sample, 1);
        const app = await enter(farm, width, 'agent');
        await app.tap('João Müller');
        await app.see('Second gate after the chapel.');
        await app.see('Hold the spraying until flowering.');
        await app.see('Soybean · 50 ha');
        await app.tap('Check in');

        await app.tap('Add an observation');
        await app.control('Crop: Soybean');
        await app.tap('R1');
        await app.fillAll({'Pest or problem': 'Rust', Count: '1,2,3'});
        await app.tap('High');
        await app.see('Type a number');
        await app.tap('Check out');
        await app.see('Correct the marked field in the record first.');
        await app.fill('Count', '4');
        await app.choose('Unit', '% of leaf area');
        await app.upload('Choose photo', {
            name: 'leaf.png',
            mimeType: 'image/png',
            buffer: Buffer.from(farm.sample.files[0].bytes),
        });
        await app.control('Photo 1');
        await app.shot('farm-observation');
        await app.tap('Done');

        await app.tap('Add a recommendation');
        await app.choose('Product', 'Fungicide One');
        await app.fill('Dose', '0.4');
        await app.see('20 L', {exact: true});
        await app.shot('farm-recommendation');
        await app.fillAll({'Notes for the grower': 'Spray by Friday.', 'Internal notes': 'Slow to pay'});
        await app.see('All saved');
        await app.page.reload();
        await app.see('East · 0.4 L/ha · 50 ha');
        expect(await (await app.field('Internal notes')).inputValue()).toBe('Slow to pay');

        await app.tap('Add a need');
        await app.fill('What needs doing', 'Send a seed quote');
        await app.tap('Tomorrow');
        await app.shot('farm-need');
        await app.tap('Save');
        await app.tap('Book the next visit');
        await app.tap('Save');
        await app.notSee('None booked.');
        await app.tap('Collect signature');
        await app.see('Signed by');
        await app.notSee('Internal notes');
        await app.tap('Save');
        await app.see('Sign in the box first.');
        await sign(app);
        await app.shot('farm-signature');
        await app.tap('Save');
        await app.see('The grower has signed this record.');
        await app.shot('farm-signed');
        await app.tap('Check out');

        const report = await app.download('Share report');
        const text = await pdfText(report.bytes);
        expect(report.name).toMatch(/^Visit report - João Müller, .*\.pdf$/);
        [
            'CREA-PR 12345/D',
            'R1',
            'Rust 4% of leaf area Severity: High',
            '0.4 L/ha 50 ha 20 L',
            'Send a seed quote',
            'Photo 1 · East · Rust',
            'Signed on screen',
        ].forEach(part => expect(text).toContain(part));
        expect(text).not.toMatch(/Slow to pay|not available/);

        await app.open('Tasks/List');
        await app.see('Next 7 days');
        await app.tap('Mark as done: Send a seed quote');
        await app.see('No open tasks');
        await app.tap('Undo');
        await app.see('Send a seed quote');
    });

    test('a forgotten check-out is asked about before the next check-in, and a far one is only flagged', async () => {
        const farm = await openFarm();
        const earlier = await farm.addVisit({purpose: 'Left open'});
        await checkIn(earlier.id, {time: Date.now() - 20 * 3_600_000, position: ON_THE_FARM});
        const app = await enter(farm, width, 'agent', {geolocation: {...CASCAVEL, latitude: -24.98}});
        await app.see('Did you forget to check out?');
        await app.shot('farm-home');
        await app.open('Visits/Detail', {id: farm.visit.id});
        await app.tap('Check in');
        await app.tap('Open that visit');
        await app.tap('Say when you left');
        await app.shot('farm-forgotten');
        await app.tap('Check out');
        await app.see('No position');

        await app.open('Visits/Detail', {id: farm.visit.id});
        await app.tap('Check in');
        await app.see('The check-in was 2.2 km from the property.');
        await app.see('In progress', {exact: true});
        await app.shot('farm-far');
    });

    test('an agent sent to a colleague’s customer still gets her report out', async () => {
        const farm = await openFarm();
        await farm.actAs('supervisor');
        await updateRecord(Visit, farm.visit.id, {agentId: farm.users.otherAgent.id});
        const app = await enter(farm, width, 'otherAgent');
        await app.tap('João Müller');
        await app.tap('Check in');
        await app.fill('Notes for the grower', 'Typed at the last moment');
        await app.tap('Check out');
        await app.see('so you keep only the report');
        await app.shot('farm-kept');

        await app.open('Home/Hub');
        await app.see('Reports for colleagues’ customers');
        expect(await pdfText((await app.download('Share report')).bytes)).toContain('Typed at the last moment');
    });

    test('with the camera denied the photo buttons give way to a hint', async () => {
        const app = await enter(await openFarm(), width, 'agent');
        // Desktop Chromium has no camera behind its file inputs; a phone's browser has.
        await app.page.addInitScript(() => (HTMLInputElement.prototype.capture ??= undefined));
        await app.page.reload();
        await app.tap('João Müller');
        await app.tap('Check in');
        await app.see('Camera access is off.');
        expect(await app.hasControl('Take photo')).toBe(false);
    });

    test('reminders list what is coming, and follow the settings', async () => {
        const farm = await openFarm();
        await farm.addVisit({date: farm.day(2), timing: 'fixed', startMinute: 840});
        await saveRecord(Task, {customerId: farm.customer.id, text: 'Quote', dueDate: farm.day(1)});
        const app = await enter(farm, width, 'agent');
        await app.open('Tasks/Reminders');
        await app.see('14:00 with João Müller');
        await app.see('13:30');
        await app.tap('2 h');
        await app.see('12:00');
        await app.shot('reminders');
        await app.tap('Remind me on this device');
        await app.see('Nothing to remind you of');
    });

    test('a supervisor assigns a visit, reviews one, and hands the portfolio over', async () => {
        const farm = await openFarm();
        const app = await enter(farm, width, 'supervisor');
        await app.tap(/^Team$/);
        await app.see('Ana Łęcka · 0 of 1 done');
        await app.tap(/João Müller.*Planned/);
        await app.tap('More actions');
        await app.tap('Assign to an agent');
        await app.choose('Agent', 'agent 4');
        await app.tap('Save');
        await app.see('Boa Vista · agent 4');

        await app.open('Team/Results');
        await app.see('100% (1/1)');
        await app.tap(/^Entered late/);
        await app.tap('First look');
        await app.tap('Review this visit');
        await app.tap('Needs follow-up');
        await app.tap('Save');
        await app.see('Fill this in.');
        await app.fill('Comment', 'Please check in next time');
        await app.tap('Save');
        await app.page.getByRole('dialog').waitFor({state: 'detached'});
        await app.see('Please check in next time');

        await app.open('Team/Agenda');
        await app.see('agent 4 · 0 of 1 done');
        await app.tap('More actions');
        await app.tap('Hand over a portfolio');
        await app.choose('From', 'Ana Łęcka');
        await app.choose('To', 'agent 4');
        await app.tap('Choose');
        await app.tap('Hand over');
        await app.see('Add at least 1.');
        await app.tap('João Müller');
        await app.shot('team-handover');
        await app.tap('Hand over');
        await app.see('Handed over 1 customer and 0 planned visits');
    });

    longStory.each([
        ['en-GB', 'Share report', /Crop scouting/, /days? ago/, 'Recommendations'],
        ['pt-BR', 'Enviar relatório', /Monitoramento/, /dias? ·/, 'Recomendações'],
    ])('the demo shows a briefing, a report and tasks in %s', async (locale, share, purpose, ago, advice) => {
        const app = await openDemo(width, {locale});
        await app.tap(purpose);
        await app.control(ago);
        await app.shot(`farm-briefing-${locale}`);
        await app.tap(ago);
        await app.see(advice, {exact: true});
        await app.shot(`farm-done-${locale}`);
        expect(await pdfText((await app.download(share)).bytes)).toContain('Cooperativa Vale Verde');
        await app.open('Tasks/List');
        await app.control(/^(Mark as done|Concluir):/);
        await app.shot(`tasks-${locale}`);
    });

    longStory('the demo shows the team’s day, results and reviews', async () => {
        const app = await openDemo(width);
        await app.viewAs('supervisor');
        await app.tap(/^Team$/);
        await app.see(/Bruno Lazzarotto · 0 of \d+ done/);
        await app.shot('team-agenda');
        await app.tap('Results');
        await app.see('Coverage by agent and class');
        await app.shot('team-results');
        await app.tap('Reviews');
        await app.tap('Ana Paula Ferraz');
        await app.see('Not reviewed yet.');
        await app.shot('team-reviews');
    });
});
