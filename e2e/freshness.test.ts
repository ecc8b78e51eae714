import {expect, test} from 'vitest';
import {openOrganization, WIDTHS} from './support/app';
import {addCustomer} from './support/records';

const textOf = app => app.page.getByRole('main').innerText();

test.each(WIDTHS)('the screens behind follow a rename, a deletion and its undo, at %s width', async width => {
    const app = await openOrganization(width);
    await addCustomer(app, 'Ana Weber');
    await app.tap('Edit customer');
    await app.fill('Name', 'Ana Klein');
    await app.tap('Save');
    await app.control('Plan visit');
    await expect.poll(() => textOf(app)).toContain('Ana Klein');
    await expect.poll(() => textOf(app)).not.toContain('Weber');

    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    await app.tap('Delete customer');
    await app.control('Import');
    expect(await app.page.getByRole('button', {name: /Ana/}).count()).toBe(0);

    // The list is behind another screen when the undo lands.
    await app.tap('Add customer');
    await app.field('Name');
    await app.tap('Undo');
    await app.tap('Back');
    await app.tap(/Ana Klein/);
    await app.tap('Edit customer');
    expect(await (await app.field('Name')).inputValue()).toBe('Ana Klein');
});
