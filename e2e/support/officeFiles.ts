import {boxAt, kmlOf, placemark} from '../../testing/boundaryFiles';

const [GIVEN, FAMILY] = [
    ['Inês', 'João', 'Lúcia', 'Otávio', 'Célia'],
    ['Conceição', 'Wagner', 'Araújo', 'Bortolini'],
];

/** Twenty growers, scattered around Cascavel in no order of distance. */
export const GROWERS = FAMILY.flatMap(family => GIVEN.map(given => `${given} ${family}`)).map((name, at) => ({
    name,
    farm: `Sítio ${at + 101}`,
    lat: -25.05 + ((at * 7) % 20) / 100,
    lng: -53.55 + ((at * 13) % 19) / 100,
}));

export const upload = (name, bytes) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)});

/** As Excel saves it in Brazil, under a title. */
function sheet(rows) {
    const cell = value => (typeof value === 'number' ? value.toFixed(2).replace('.', ',') : value);
    const lines = [['Carteira 2026/27'], [], ...rows].map(row => row.map(cell).join(';'));
    return upload('lista.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
}

export const CUSTOMER_SHEET = sheet([
    ['Nome', 'Propriedade', 'Município', 'Área (ha)', 'Latitude', 'Longitude'],
    ...GROWERS.map(({name, farm, lat, lng}) => [name, farm, 'Cascavel', 120.5, lat, lng]),
]);

export const PLAN_SHEET = sheet([
    ['Cliente', 'Propriedade', 'Cultura', 'Safra', 'Área (ha)', 'Produtividade (sc/ha)', 'Plantio'],
    ...GROWERS.slice(0, 12).map(({name, farm}) => [name, farm, 'Soja', '26/27', 80.25, 60, '17/09/2026']),
]);

/** Two fields, of 55.93 ha together. */
export const FIELDS_KML = upload(
    'talhoes.kml',
    kmlOf(placemark('Sede', boxAt(-53.46, -24.955, 0.005)), placemark('Fundo', boxAt(-53.45, -24.955, 0.005))),
);
