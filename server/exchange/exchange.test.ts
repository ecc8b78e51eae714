import Papa from 'papaparse';
import {readdirSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {Customer, Product, ProductionReceipt, Property, SalesOrder, User} from '../../src/entities';
import {starterCropId} from '../../src/rules/harvest/starterCrops';
import {seasonOf} from '../../src/rules/seasons';
import {orderNumber} from '../../src/rules/trade/orders';
import {addStarterCatalogue} from '../../src/services/harvest/starterCatalogue';
import {readEvaluation, totalOf} from '../../src/services/insights/evaluation';
import {beginSession} from '../../src/services/session';
import {today} from '../../src/services/session/clock';
import {erpFiles} from '../../testing/erpFiles';
import {actorOf, addDevice, joinTeam} from '../../testing/sync/devices';
import {buildCommand, exchangeWith, startServerProcess} from '../../testing/sync/serverProcess';
import {createPostgresDatabase, POSTGRES_URL} from '../../testing/sync/servers';
import {isThorough} from '../../testing/thorough';

test.runIf(isThorough)(
    'a co-operative goes from empty to true evaluation cards, and two nights double and miss nothing',
    {timeout: 300_000},
    async () => {
        const [command, postgres] = [await buildCommand(), POSTGRES_URL && (await createPostgresDatabase())];
        const server = await startServerProcess(command, postgres ? {DATABASE_URL: postgres.url} : {});
        onTestFinished(() => server.close().then(() => postgres && postgres.drop()));
        const {admin, users} = await joinTeam(server);
        await admin.write(addStarterCatalogue);
        await admin.sync();
        const {run, load} = exchangeWith(command, server.env, users.admin.email);
        const {files, totals} = erpFiles({growers: 12, invoiceLines: 240, today: today()});

        async function loadAll(...kinds) {
            for (const kind of kinds) {
                expect(await load(kind, files[kind])).toMatchObject({status: 0, stderr: ''});
            }
        }
        async function expectTrueCards() {
            await admin.sync();
            await beginSession(admin.store, admin.id);
            const customers = await admin.all(Customer);
            for (const {code, ...figures} of totals) {
                const {latest} = await readEvaluation(customers.find(({erpCode}) => erpCode === code).id);
                expect(Object.fromEntries(Object.keys(figures).map(name => [name, totalOf(latest[name])]))).toEqual(
                    figures,
                );
            }
        }
        let mark = '0';
        async function exportOrders() {
            const {stdout, stderr} = await run('export', 'orders', '--after', mark);
            mark = stderr.trim();
            return Papa.parse(stdout, {header: true, skipEmptyLines: true}).data;
        }
        const toInvoice = rows =>
            rows.filter(row => !row['ERP code']).map(row => [row['Order number'], row.Status, row.Quantity].join());

        // The roll-out. A dry run, another role and a bad row keep nothing.
        await loadAll('users', 'customers', 'products', 'boundaries');
        const dry = await load('orders', [...files.orders, `999;${today()};1;1;many;1,00;;;;`], '--dry-run');
        expect(dry).toMatchObject({
            status: 1,
            stdout: expect.stringContaining('60 new'),
            stderr: expect.stringMatching(/^Row 242: Qtde/),
        });
        expect(await load('orders', files.orders, '--as', 'iara@example.com')).toMatchObject({
            status: 1,
            stderr: expect.stringContaining('role'),
        });
        const odd = [
            'NF,Data,PARC,Cód. produto,Qtde,Preço,Total,Filial,Situação',
            '7,01/02/2024,1,1,1.000,2,2000,Sul,?',
        ];
        const choices = ['--column', 'Customer code=PARC', '--column', 'Status=', '--dry-run'];
        expect((await load('orders', odd, ...choices)).stdout).toContain('--confirm');
        expect(await load('orders', odd, ...choices, '--decimal', ',')).toMatchObject({
            status: 0,
            stdout: expect.stringContaining('Not read: Filial, Situação'),
        });
        await admin.sync();
        expect(await admin.all(SalesOrder)).toEqual([]);
        await loadAll('orders', 'payments', 'receipts', 'credit');
        await expectTrueCards();
        expect(
            (await admin.all(Property))
                .flatMap(({name, boundary}) => (boundary ? Number(name.slice(6)) : []))
                .sort((a, b) => a - b),
        ).toEqual([0, 2, 4, 6, 8, 10]);

        // A day in the field. One order and a cancellation are still on the phone at night.
        const iara = await addDevice(server, actorOf((await admin.all(User)).find(({name}) => name === 'Iara Melo')));
        await iara.sync();
        const isFirst = ({erpCode}) => erpCode === '000001';
        const [grower, product] = [(await iara.all(Customer)).find(isFirst), (await iara.all(Product)).find(isFirst)];
        const dated = {customerId: grower.id, date: today(), season: seasonOf(today())};
        const sell = quantity =>
            iara.save(SalesOrder, {
                ...dated,
                agentId: iara.id,
                deliveryDate: today(),
                status: 'pending_credit',
                lines: [{productId: product.id, quantity, unitPriceCents: 100_00}],
            });
        const [sold, regretted] = [await sell(10), await sell(20)];
        await iara.save(ProductionReceipt, {
            ...{...dated, cropId: starterCropId('soybean'), ticket: '700', grossKg: 30_000, tareKg: 10_000},
            ...{moisturePct: 16, impurityPct: 2, moistureBase: 14, moistureFactor: 1.5, impurityBase: 1},
        });
        await iara.sync();
        const late = await sell(30);
        await iara.update(SalesOrder, regretted.id, {status: 'cancelled'});
        const line = ({id}, ...cells) => [orderNumber(id), ...cells].join();

        await loadAll('orders');
        expect(toInvoice(await exportOrders())).toEqual([
            line(sold, 'Confirmed', 10),
            line(regretted, 'Confirmed', 20),
        ]);

        // The next night's files hold everything again, with the first order's invoice and the ticket's true weight.
        await iara.sync();
        files.orders.push(`5000;${today()};1;1;10;99,00;990,00;;Emitida;${orderNumber(sold.id)}`);
        files.receipts.push(`000700;${today()};${grower.taxId};Soja;30000;10000;16;19150`);
        await loadAll('orders', 'receipts');
        const news = await exportOrders();
        expect(toInvoice(news).sort()).toEqual([line(late, 'Confirmed', 30), line(regretted, 'Cancelled', 20)].sort());
        expect(news.filter(row => row['ERP code'])).toMatchObject([
            {
                'Order number': orderNumber(sold.id),
                'Tax ID': grower.taxId,
                Agent: 'Iara Melo',
                'Product code': '000001',
                Total: '990',
            },
        ]);
        totals[0].purchases += 3990_00;
        totals[0].unpaid += 3990_00;
        totals[0].deliveries += 19_150;
        await expectTrueCards();
        expect(await exportOrders()).toEqual([]);
        expect(readdirSync(server.env.DATA_DIR).filter(name => name.startsWith('device'))).toEqual([]);
    },
);
