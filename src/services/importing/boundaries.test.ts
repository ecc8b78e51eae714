import {expect, test} from 'vitest';
import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Property} from '../../entities';
import {db, sql} from '../database';
import {boundaryImporter} from './boundaries';
import {customerImporter} from './customers';

/** A box of 111.87 ha, this many boxes to the east. */
function box(east, properties = {}) {
    const [w, e] = [east, east + 1].map(step => Number((-53.46 + step / 100).toFixed(2)));
    const ring = [w, e, e, w, w].map((lng, at) => [lng, at === 2 || at === 3 ? -24.96 : -24.95]);
    return {type: 'Feature', properties, geometry: {type: 'Polygon', coordinates: [ring]}};
}

test('one file’s boundaries find their farms by number, owner or point, and the rest are listed', async () => {
    await (await openEmptyWorkspace()).actAs('admin');
    const farms = [
        'Nome;CPF;Fazenda;CAR;Matrícula;Lat;Lng;Área (ha)',
        'Ana;;Registry;PR-41-AB.CD',
        'Bia;;Title;;12.345',
        'Caio;111.444.777-35;Owner',
        'Davi;;Point;;;-24,955;-53,375',
        'Eva;123.456.789-09',
        'Gil;;North;;;-24,952;-53,335',
        'Ivo;;South;;;-24,958;-53,335',
        'Lia;;Small;;;-24,955;-53,295;5',
    ];
    await importFile(customerImporter, csv(...farms));
    const features = [
        ...[box(0, {cod_imovel: 'PR-41-ABCD'}), box(2, {cod_imovel: 'PR-41-ABCD'}), box(4, {MATRICULA: 12345})],
        ...[box(6, {CPF_CNPJ: 11144477735}), box(8), box(10, {CPF_CNPJ: '123.456.789-09', nome: 'New'})],
        ...[
            box(12),
            box(14),
            box(16),
            {type: 'Feature', properties: {}, geometry: {type: 'Point', coordinates: [-53, -24]}},
        ],
    ];
    const file = {...csv(JSON.stringify({type: 'FeatureCollection', features})), name: 'farms.geojson'};

    const {messages} = await importFile(boundaryImporter, file);
    expect(messages).toEqual(
        [/^8 .*could be any/, /^9 .*matches no/, /^10 Small has 5 ha/, /^11 Boundary: /].map(text =>
            expect.stringMatching(text),
        ),
    );
    const drawn = await db.find(Property, sql`boundary IS NOT NULL ORDER BY name`);
    expect(drawn.map(({name, areaHa}) => `${name} ${areaHa.toFixed(1)}`)).toEqual([
        'New 111.9',
        'Owner 111.9',
        'Point 111.9',
        'Registry 223.7',
        'Title 111.9',
    ]);
    expect(await importFile(boundaryImporter, file)).toMatchObject({changed: 0, messages});
});
