export async function addCustomer(app, name) {
    await app.open('Customers/Form');
    await app.fill('Name', name);
    await app.tap('Save');
    await app.page.waitForURL(url => !url.hash.includes('Form'));
    await app.open('Customers/List');
    await app.tap(name);
    await app.control('Plan visit');
}

/** As the administrator. */
export async function addProduct(app, name, price) {
    await app.open('Products/List');
    await app.tap('Add product');
    await app.fillAll({Name: name, 'Sales unit': 'bag', 'List price': price});
    await app.tap('Save');
    await app.see(name);
}

export async function fillOrder(app, customer, product, quantity) {
    await app.open('Orders/Form');
    await app.choose('Customer', customer);
    await app.choose('Product', product);
    await app.fill('Quantity', quantity);
}

export const csv = (name, ...lines) => ({name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))});

export async function importSheet(app, route, file) {
    await app.open(route);
    await app.upload('Choose a file', file);
    await app.tap(/^Import \d+ row/);
    await app.see(/\d rows? imported/);
    await app.notSee(/Import \d row/);
}
