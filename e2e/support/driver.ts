import {readFile} from 'node:fs/promises';
import {settlerFor} from './settle';

export const PASSWORD = 'long enough';
export const ADMIN_EMAIL = 'admin@example.com';

const ROLE_LABELS = {agent: 'Field agent', supervisor: 'Supervisor', analyst: 'Credit analyst', admin: 'Administrator'};

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Uses the app as a person does: by the words on screen. While a sheet is open, only the sheet can be touched. */
export function driverFor(page, width) {
    const settle = settlerFor(page);
    const shown = locator => locator.filter({visible: true});
    const sheets = shown(page.locator('[role=dialog]'));
    const front = async () => ((await sheets.count()) > 0 ? sheets.last() : page);
    const controls = (scope, name, exact) =>
        ['button', 'radio', 'checkbox', 'link', 'tab']
            .map(role => scope.getByRole(role, {name, exact}))
            .reduce((all, next) => all.or(next));

    async function firstFound(finds) {
        const scope = await front();
        for (const found of finds.map(find => find(scope))) {
            if ((await found.count()) > 0) {
                return found;
            }
        }
    }

    /** What the first of `finds` to match in front gives. The last is waited for, as a sheet may open or close meanwhile. */
    async function reach(...finds) {
        await settle();
        const atOnce = await firstFound(finds.length > 1 ? finds.slice(0, -1) : finds);
        if (atOnce) {
            return atOnce;
        }
        const anywhere = finds.at(-1)(page);
        await anywhere.first().waitFor();
        return (await firstFound(finds)) ?? anywhere;
    }

    const app = {
        page,
        settle,
        /** A control with exactly this name, else the first whose name contains it. */
        async control(name) {
            const [loosely, exactly] = [false, true].map(exact => scope => controls(scope, name, exact));
            // Each role is a walk through the whole page, and most controls are buttons.
            return (await reach(scope => scope.getByRole('button', {name, exact: true}), exactly, loosely)).first();
        },
        tap: async name => (await app.control(name)).click(),
        async hasControl(name) {
            await settle();
            return (await controls(await front(), name, true).count()) > 0;
        },
        field: async (label, index = 0) =>
            (
                await reach(scope =>
                    shown(scope.getByLabel(label, {exact: true})).and(scope.locator('input, textarea')),
                )
            ).nth(index),
        fill: async (label, text, index = 0) => (await app.field(label, index)).fill(String(text)),
        async fillAll(values) {
            for (const [label, text] of Object.entries(values)) {
                await app.fill(label, text);
            }
        },
        /** Opens a select and takes an option. */
        async choose(label, option, index = 0) {
            const name = new RegExp(`^${escaped(label)}(: |$)`);
            await (await reach(scope => scope.getByRole('button', {name}))).nth(index).click();
            const sheet = page.getByRole('dialog', {name: label, exact: true});
            await sheet.waitFor();
            if ((await sheet.getByRole('searchbox').count()) > 0) {
                await sheet.getByRole('searchbox').fill(option);
            }
            await settle();
            await sheet.getByRole('button', {name: option}).first().click();
            await sheet.waitFor({state: 'detached'});
        },
        see: (text, options?) => shown(page.getByText(text, options)).first().waitFor(),
        notSee: (text, options?) => shown(page.getByText(text, options)).first().waitFor({state: 'detached'}),
        async reload() {
            await settle();
            await page.reload();
        },
        /** Follows a link to a screen. */
        async open(route, params = {}) {
            await settle();
            await page.evaluate(hash => (location.hash = hash), `#/${route}?${new URLSearchParams(params)}`);
        },
        /** Carries the device elsewhere. The browser would go on giving its last fix for some seconds. */
        async travelTo(position) {
            await page.context().setGeolocation(position);
            await page.evaluate(
                () =>
                    new Promise((found, failed) => navigator.geolocation.getCurrentPosition(() => found(null), failed)),
            );
        },
        async upload(name, file) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(name)]);
            await chooser.setFiles(file);
        },
        async download(name) {
            const [download] = await Promise.all([page.waitForEvent('download'), app.tap(name)]);
            return {name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path()))};
        },
        /** With SCREENSHOTS=1, saves .cache/screenshots/<name>-<width>.png. */
        async shot(name) {
            if (process.env.SCREENSHOTS) {
                await page.waitForTimeout(400);
                await page.screenshot({path: `.cache/screenshots/${name}-${width}.png`});
            }
        },

        /** From Welcome. Gives the recovery code. */
        async register() {
            await app.tap('Create an organisation');
            await app.fillAll({
                'Organisation name': 'Coop Oeste',
                'Your name': 'Marta Admin',
                'E-mail': ADMIN_EMAIL,
                Password: PASSWORD,
            });
            await app.tap('Create');
            const code = await page.getByTestId('code').textContent();
            await app.tap('I have written it down');
            await app.see('Hello, Marta');
            return code;
        },
        /** As the administrator. The user's e-mail is <role>@example.com unless given. */
        async addUser(role, name = `${ROLE_LABELS[role]} One`, email = `${role}@example.com`) {
            await app.open('Users/List');
            await app.tap('New user');
            await app.fillAll({Name: name, 'E-mail': email, Password: PASSWORD});
            await app.tap(ROLE_LABELS[role]);
            await app.tap('Save');
            await app.see(email);
        },
        async signOut() {
            await page.getByRole('link', {name: 'More', exact: true}).click();
            await app.tap('Sign out');
            await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
            await app.see('Open the demo');
        },
        /** From Welcome. */
        async signIn(email, password = PASSWORD) {
            await app.tap('Sign in');
            await app.fillAll({'E-mail': email, Password: password});
            await app.tap('Sign in');
            await app.see('Hello, ');
        },
        async switchTo(role) {
            await app.signOut();
            await app.signIn(`${role}@example.com`);
        },
        /** In the demo. */
        async viewAs(role) {
            await app.tap('View as');
            await page.getByRole('dialog').getByRole('button', {name: ROLE_LABELS[role]}).click();
            await page.getByRole('dialog').waitFor({state: 'detached'});
            await app.see(ROLE_LABELS[role]);
        },
    };
    return app;
}
