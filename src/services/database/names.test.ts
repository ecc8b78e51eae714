import {DOMParser} from '@xmldom/xmldom';
import {strFromU8, unzipSync} from 'fflate';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {backupBytes, openBackupBytes} from '../../../testing/backups';
import {openFarm} from '../../../testing/visits';
import {pdfText} from '../../../testing/pdfText';
import {importFile} from '../../../testing/sheets';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Customer, Plot, Property} from '../../entities';
import {readBoundaries} from '../../factories/boundaries/readBoundaries';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {t} from '../../locales';
import {safeFileName} from '../../rules/files';
import {agendaAsCalendar} from '../visits/agenda/calendarFile';
import {listCustomers} from '../customers/customers';
import {db, updateRecord} from '.';
import {makeReport} from '../visits/record/reports';
import {fileOf} from '../visits/record/visitFile';
import {customerImporter, customerSheet} from '../importing/customers';
import {exportBoundaries} from '../properties/boundaryFiles';
import {getFarm} from '../properties/properties';
import {listOrders} from '../orders/orders';

const textsIn = (bytes, tag) =>
    Array.from(
        new DOMParser().parseFromString(strFromU8(bytes), 'text/xml').getElementsByTagName(tag),
        node => node.textContent,
    );

test.each([
    ['=1+1 Farms', '=1+1 Farms'],
    ['+55 @Agro -1', '+55 @Agro -1'],
    ['<b>Sá</b> &amp; Co]]>', '-b-Sá--b- &amp; Co]]-'],
    [`D'Ávila, "Zé"; 100%_`, `D'Ávila, -Zé-; 100%_`],
    [`'=A1 ../a\\n _x000D_`, `'=A1 ..-a-n _x000D_`],
    ['{{name}} $t(common.save) $&', '{{name}} $t(common.save) $&'],
    ['Łęcka Ольга Ελένη', 'Łęcka Ольга Ελένη'],
    ['山田農場 مزرعة 🌱', '山田農場 مزرعة 🌱'],
])('%s comes out as that name everywhere', async (name, fileName) => {
    const farm = await openFarm();
    await updateRecord(Customer, farm.customer.id, {name});
    await updateRecord(Property, farm.property.id, {name});
    await updateRecord(Plot, farm.plots[0].id, {name});

    expect(await listCustomers({search: name}, {limit: 9, offset: 0})).toMatchObject([{name}]);
    expect(await listOrders({search: name})).toEqual([]);
    expect(t('common.addNamed', {name})).toContain(name);
    expect(safeFileName(`${name}.pdf`)).toBe(`${fileName}.pdf`);

    const calendar = await agendaAsCalendar(farm.users.agent.id, farm.day(0), farm.day(0));
    const [event] = ICAL.Component.fromString(strFromU8(calendar.bytes)).getAllSubcomponents('vevent');
    expect(event.getFirstPropertyValue('summary')).toContain(name);
    expect(event.getFirstPropertyValue('location')).toBe(name);

    for (const format of ['kml', 'geojson'] as const) {
        const file = await exportBoundaries(await getFarm(farm.property.id), 'plots', format);
        expect((await readBoundaries(file)).reading.fields.map(field => field.name)).toContain(name);
    }

    expect(await pdfText((await makeReport(await fileOf(farm.visit))).bytes)).toContain(name);

    const {parts} = await openBackupBytes(await backupBytes());
    expect(await parts.find(({entity}) => entity === Customer).read()).toMatchObject([{name}]);

    const sheet = await customerSheet({});
    const [csv, xlsx] = [await writeSheet(sheet, 'csv'), await writeSheet(sheet, 'xlsx')];
    const [, [cell]] = Papa.parse(strFromU8(csv.bytes)).data;
    expect(cell).not.toMatch(/^[=+@-]/);
    expect([name, `'${name}`]).toContain(cell);
    expect(textsIn(unzipSync(xlsx.bytes)['xl/worksheets/sheet1.xml'], 'f')).toEqual([]);
    for (const file of [csv, xlsx]) {
        await openEmptyWorkspace();
        await importFile(customerImporter, file);
        expect([...(await db.find(Customer)), ...(await db.find(Property))]).toMatchObject([{name}, {name}]);
    }
});
