import {Customer} from '../entities/Customer';
import {Municipality, municipalityId} from '../entities/Municipality';
import {Plot} from '../entities/Plot';
import {Property} from '../entities/Property';
import {t} from '../locales';
import {distanceKm, type LatLng, offsetByKm, toLatLng, toVertex, type Vertex} from '../rules/geo';
import type {Random} from '../lib/random';
import type {Sample} from './sample';
import {addWindows} from './windows';

/** Town seats in western Paraná. The agents' bases take them in this order. */
export const TOWNS = [
    {name: 'Cascavel', lat: -24.96, lng: -53.46},
    {name: 'Toledo', lat: -24.72, lng: -53.74},
    {name: 'Corbélia', lat: -24.8, lng: -53.3},
    {name: 'Santa Tereza do Oeste', lat: -25.05, lng: -53.63},
    {name: 'Catanduvas', lat: -25.2, lng: -53.15},
    {name: 'Tupãssi', lat: -24.59, lng: -53.51},
    {name: 'São Pedro do Iguaçu', lat: -24.94, lng: -53.85},
    {name: 'Cafelândia', lat: -24.62, lng: -53.32},
    {name: 'Céu Azul', lat: -25.15, lng: -53.84},
    {name: 'Braganey', lat: -24.82, lng: -53.12},
];
type Town = (typeof TOWNS)[number];

const TOWNS_PER_AGENT = 3;
const GOLDEN_ANGLE = 2.39996;
const HECTARES_BY_CLASS = {A: [180, 420], B: [70, 180], C: [25, 70]};
const FARM_NAMES = `Água Limpa,Alvorada,Bela Vista,Boa Esperança,Bom Retiro,Cachoeirinha,Campo Novo,Dois Pinheiros,
    Estrela do Oeste,Guabiroba,Ipê Amarelo,Lajeado,Monte Alegre,Nova Aurora,Ouro Verde,Paineira,Pinhalzinho,Primavera,
    Recanto,Rio das Antas,Santa Clara,Santa Luzia,Santo Antônio,São Jorge,São Roque,Sete Quedas,Terra Roxa,Três Irmãos,
    Vista Alegre`.split(/,\s*/);
const PLOT_NAMES = ['Sede', 'Baixada', 'Estrada', 'Fundos', 'Açude', 'Pinheiro', 'Chapada'];
const ACCESS_NOTES = ['chapel', 'dirtRoad', 'dryer', null] as const;
const accessNote = (key: (typeof ACCESS_NOTES)[number]) => (key ? t(`sampleCatalogue.access.${key}`) : '');

/** Fields side by side between a road and a winding creek, with a strip of forest along the water. */
function layOutFarm(random: Random, corner: LatLng, hectares: number, plotCount: number) {
    const depth = Math.sqrt(hectares / 100) * random.between(0.75, 1);
    const step = hectares / 100 / depth / plotCount;
    const turn = random.between(0, 2 * Math.PI);
    const at = (along: number, back: number): Vertex => {
        const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
        const [lng, lat] = toVertex(offsetByKm(corner, along * cos - back * sin, along * sin + back * cos));
        return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
    };
    const fences = Array.from({length: plotCount * 2 + 1}, (_, index) => {
        const along = (index / 2 + random.between(-0.15, 0.15)) * step;
        const back = depth * random.between(0.88, 1.12);
        return {road: at(along, 0), edge: at(along, back * 0.9), creek: at(along, back)};
    });
    const plots = Array.from({length: plotCount}, (_, index) => {
        const [left, middle, right] = fences.slice(index * 2);
        return [left.road, right.road, right.edge, middle.edge, left.edge];
    });
    const roadside = fences.filter((_, index) => index % 2 === 0).map(fence => fence.road);
    const outline = [...roadside, ...fences.map(fence => fence.creek).reverse()];
    return {outline, plots, gate: toLatLng(fences[1].road)};
}

function addFarm(sample: Sample, customer: Customer, town: Town, place: LatLng): void {
    const {random} = sample;
    const [smallest, largest] = HECTARES_BY_CLASS[customer.class];
    const hectares = random.int(smallest, largest);
    const name = FARM_NAMES[(sample.all(Property).length * 7) % FARM_NAMES.length];
    const details = {
        customerId: customer.id,
        name: `${hectares > 120 ? 'Fazenda' : 'Sítio'} ${name}`,
        municipalityId: municipalityId(town.name, 'PR'),
        access: accessNote(random.pick(ACCESS_NOTES)),
    };
    if (customer.status === 'prospect') {
        sample.add(Property, {...details, point: {...place, manual: true}, areaHa: hectares});
        return;
    }
    const plotCount = {A: 4, B: 2, C: random.int(1, 2)}[customer.class];
    const {outline, plots, gate} = layOutFarm(random, place, hectares, plotCount);
    const landRegistry = `${random.int(10, 59)}.${random.int(100, 999)}`;
    const property = sample.add(Property, {...details, gate, landRegistry, boundary: [[outline]]});
    const firstName = random.int(0, PLOT_NAMES.length - plotCount);
    plots.forEach((ring, index) =>
        sample.add(Plot, {
            customerId: customer.id,
            propertyId: property.id,
            name: `T${index + 1} ${PLOT_NAMES[firstName + index]}`,
            tenure: index > 0 && random.chance(0.25) ? 'rented' : 'owned',
            boundary: [[ring]],
        }),
    );
}

/** Municipalities, properties and plots. Each agent's customers farm around her base town and its two neighbours. */
export function addLand(sample: Sample): void {
    TOWNS.forEach(({name}) => sample.add(Municipality, {id: municipalityId(name, 'PR'), name, state: 'PR'}));
    TOWNS.forEach(({name}) => addWindows(sample, name));
    const districts = TOWNS.map(base =>
        [...TOWNS].sort((a, b) => distanceKm(base, a) - distanceKm(base, b)).slice(0, TOWNS_PER_AGENT),
    );
    const districtOf = new Map<string, Town[]>();
    const farmsIn = new Map<Town, number>();

    sample.all(Customer).forEach((customer, index) => {
        const district = districtOf.get(customer.ownerId) ?? districts[districtOf.size % districts.length];
        districtOf.set(customer.ownerId, district);
        const town = sample.random.pick(district);
        for (let farm = index % 15 === 2 ? 2 : 1; farm > 0; farm--) {
            // A sunflower's spiral keeps neighbours apart with no search for free land.
            const count = farmsIn.get(town) ?? 0;
            farmsIn.set(town, count + 1);
            const [km, angle] = [5 + 2.6 * count ** 0.35, count * GOLDEN_ANGLE];
            addFarm(sample, customer, town, offsetByKm(town, km * Math.cos(angle), km * Math.sin(angle)));
        }
    });
}
