import {describe, expect, test} from 'vitest';
import {openApp, openDemo, openOrganization, WIDTHS} from './support/app';
import {ADMIN_EMAIL, PASSWORD} from './support/driver';

describe.each(WIDTHS)('accounts at %s width', width => {
    test('an administrator adds a user, who sets a password with a one-time code', async () => {
        const app = await openOrganization(width);
        await app.shot('home-new');
        await app.addUser('agent', 'Ana Souza');
        await app.tap('One-time code for Ana Souza');
        const code = await app.page.getByTestId('code').textContent();
        await app.shot('users');
        await app.tap('Close');
        await app.signOut();
        await app.shot('welcome');

        await app.tap('Sign in');
        await app.fillAll({'E-mail': 'agent@example.com', Password: 'not the one'});
        await app.tap('Sign in');
        await app.see('Wrong e-mail or password.');
        await app.shot('sign-in');
        await app.tap('Forgot it, or have a code?');
        await app.fillAll({Code: code.toLowerCase(), 'New password': 'a new secret', 'E-mail': 'Agent@Example.com'});
        await app.tap('Save');
        await app.see('Hello, Ana');

        await app.page.reload();
        await app.see('Hello, Ana');
    });
});

test('the recovery code sets a new password and is replaced', async () => {
    const app = await openApp();
    const code = await app.register();
    await app.signOut();
    await app.open('Accounts/Reset');
    await app.fillAll({Code: code, 'New password': 'a new secret', 'E-mail': ADMIN_EMAIL});
    await app.tap('Save');
    await app.see('Your recovery code');
    await app.notSee(code);
    await app.tap('I have written it down');
    await app.signOut();
    await app.signIn(ADMIN_EMAIL, 'a new secret');
});

test('a recovery code left by Back waits on Home, and the password can be changed', async () => {
    const app = await openOrganization();
    await app.tap('More');
    await app.tap('Change password');
    await app.fillAll({'Current password': PASSWORD, 'New password': 'a new secret'});
    await app.shot('change-password');
    await app.tap('Save');
    await app.see('Password changed');
    await app.tap('Recovery code');
    await app.fill('Your password', 'a new secret');
    await app.tap('Get a new code');
    const code = await app.page.getByTestId('code').textContent();
    await app.tap('Back');
    await app.open('Home/Hub');
    await app.page.reload();
    await app.see('Write down your recovery code');
    await app.shot('recovery-waiting');
    await app.tap('Write down your recovery code');
    await app.see(code);
    await app.tap('I have written it down');
    await app.see('Hello, Marta');
    await app.notSee('Write down your recovery code');
});

test('a form keeps what was typed through a reload and Back', async () => {
    const app = await openOrganization();
    await app.open('Users/List');
    await app.tap('New user');
    await app.fill('Name', 'Half Typed');
    await app.tap('Back');
    await app.see(ADMIN_EMAIL);
    await app.page.reload();
    await app.tap('New user');
    await app.see('What you had typed was kept.');
    await app.fill('E-mail', 'half@example.com');
    await app.shot('user-form');
    await app.tap('Save');
    await app.see('Half Typed');
});

test('a second tab waits its turn and then carries on', async () => {
    const app = await openOrganization();
    const second = await app.context.newPage();
    await second.goto(app.page.url());
    await second.getByText('Field CRM is open in another tab').waitFor();
    await app.addUser('analyst', 'Added Meanwhile');
    await app.page.close();
    await second.getByText('Hello, Marta').waitFor();
    await second.evaluate(() => (location.hash = '#/Users/List'));
    await second.getByText('Added Meanwhile').waitFor();
});

test('the demo can be viewed as each role and in Portuguese', async () => {
    const app = await openDemo();
    await app.see('Hello, Ana');
    await app.viewAs('analyst');
    await app.see('Hello, Denise');
    await app.tap('More');
    await app.tap('Português (Brasil)');
    await app.see('Sair da demo');
    await app.shot('more');
});

test('Settings shows everyone the language and sync state, and an administrator the users and tables too', async () => {
    const app = await openDemo();
    await app.tap('Settings');
    await app.control('Português (Brasil)');
    await app.see('Server sync not contracted');
    expect(await app.hasControl('Users and roles')).toBe(false);
    await app.viewAs('admin');
    await app.shot('settings-admin');
    await app.tap('Users and roles');
    await app.tap('Export');
    expect(new TextDecoder().decode((await app.download('CSV')).bytes)).toContain('Credit analyst');
});
