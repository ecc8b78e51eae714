import {Crop} from '../entities/Crop';
import {Customer} from '../entities/Customer';
import {HarvestPlan} from '../entities/HarvestPlan';
import {InputPackage} from '../entities/InputPackage';
import {Leaflet, leafletId} from '../entities/Leaflet';
import {Outbreak, outbreakId} from '../entities/Outbreak';
import {Product} from '../entities/Product';
import {Property} from '../entities/Property';
import {SprayApplication, sprayApplicationId} from '../entities/SprayApplication';
import {SprayMix} from '../entities/SprayMix';
import {Target} from '../entities/Target';
import {Visit} from '../entities/Visit';
import {observation} from '../entities/visitRecord';
import {byId, groupBy} from '../lib/lists';
import {addDays, instantAt} from '../rules/dates';
import {distanceKm, type LatLng, placeOf} from '../rules/geo';
import {stageCalendar, stageOn} from '../rules/harvest/stages';
import {starterCropId} from '../rules/harvest/starterCrops';
import {blurred} from '../rules/scouting/outbreaks';
import {tidy} from '../rules/units';
import {MINUTE_MS} from '../rules/visits/checkIn';
import {starterTargets} from '../services/scouting/starterTargets';
import {aimedAt} from '../services/scouting/targets';
import {deviceZone} from '../services/session/clock';
import type {Sample} from './sample';
import {MADE_UP_INTERVALS, say} from './visitRecords';

const DAYS_SINCE_FOUND = [2, 8, 16, 23];
const CUSTOMERS_PER_FINDING = 50;

/** For generic products of no real brand: a range around each package's dose. */
function addLeafletsAndMix(sample: Sample): void {
    const products = byId(sample.all(Product));
    const leaflets = sample.all(InputPackage).flatMap(({cropId, lines}) =>
        lines.flatMap(({productId, doseHa}) => {
            const {category, doseUnit} = products.get(productId) as Product;
            const range = {doseUnit, minDoseHa: tidy(doseHa * 0.75), maxDoseHa: tidy(doseHa * 1.25)};
            const intervals = MADE_UP_INTERVALS[category];
            return intervals ? [{id: leafletId(productId, cropId), productId, cropId, ...range, ...intervals}] : [];
        }),
    );
    byId(leaflets).forEach(leaflet => sample.add(Leaflet, leaflet));

    const mixed = sample.all(Product).filter(({category}) => category === 'fungicide' || category === 'adjuvant');
    sample.add(SprayMix, {
        name: say('rustMix'),
        cropId: starterCropId('soybean'),
        waterLHa: 150,
        products: mixed.map(({id: productId, name: productName, doseUnit}) => ({
            productId,
            productName,
            doseUnit,
            dosePerHa: doseUnit === 'kg' ? 1.5 : 0.4,
        })),
    });
}

/** Rust has been closing in on the first agent's district through her colleagues' farms. */
function addOutbreak(sample: Sample): void {
    const [customers, properties] = [byId(sample.all(Customer)), byId(sample.all(Property))];
    const growing = sample.all(HarvestPlan).filter(plan => plan.status === 'planted');
    const [plans] = [...groupBy(growing, plan => plan.cropId).values()].sort((a, b) => b.length - a.length);
    if (!plans) {
        return;
    }
    const crop = sample.all(Crop).find(({id}) => id === plans[0].cropId) as Crop;
    const target =
        starterTargets().find(({cropId, spreadKm}) => cropId === crop.id && spreadKm) ??
        sample.add(Target, {name: say('rust'), cropId: crop.id, kind: 'disease', spreadKm: 25, isExample: true});
    const farms = plans.map(plan => ({
        id: plan.propertyId,
        plan,
        agentId: (customers.get(plan.customerId) as Customer).ownerId,
        place: placeOf(properties.get(plan.propertyId)) as LatLng,
    }));
    const [{ownerId}] = sample.all(Customer);
    const threatened = farms.filter(farm => farm.agentId === ownerId).slice(0, 20);
    const struck = [...byId(farms).values()]
        .filter(farm => farm.agentId !== ownerId)
        .map(farm => ({...farm, km: Math.min(...threatened.map(({place}) => distanceKm(farm.place, place)))}))
        .sort((a, b) => a.km - b.km)
        .slice(0, Math.max(DAYS_SINCE_FOUND.length, sample.customers / CUSTOMERS_PER_FINDING));

    struck.forEach(({plan, agentId, place}, rank) => {
        const date = addDays(
            sample.today,
            -DAYS_SINCE_FOUND[Math.floor((rank * DAYS_SINCE_FOUND.length) / struck.length)],
        );
        const stage = stageOn(date, plan, stageCalendar(plan, crop, []))?.code;
        if (!stage) {
            return;
        }
        const noted = {
            id: sample.nextId(),
            plotId: plan.plots[0]?.plotId,
            cropId: crop.id,
            stage,
            severity: 'medium',
            note: say('pustules'),
        };
        const seen = aimedAt(observation.parse(noted), target, crop.stages, plan.areaHa);
        const time = instantAt(date, 17 * 60);
        const position = {...place, accuracyM: 6};
        sample.add(Visit, {
            customerId: plan.customerId,
            propertyId: plan.propertyId,
            agentId,
            date,
            zone: deviceZone(),
            kind: 'unplanned',
            status: 'done',
            purpose: say('scouting'),
            checkIn: {time, position, distanceM: 0},
            checkOut: {time: time + 40 * MINUTE_MS, position},
            observations: [seen],
        });
        sample.add(Outbreak, {id: outbreakId(seen.id), targetId: target.id, date, agentId, ...blurred(place)});
    });
}

export function addScouting(sample: Sample): void {
    addLeafletsAndMix(sample);
    for (const {id: visitId, customerId, sprays} of sample.all(Visit)) {
        for (const {id: sprayId, applyBy: date} of sprays.filter(({applyBy}) => applyBy < sample.today)) {
            sample.add(SprayApplication, {id: sprayApplicationId(sprayId), customerId, visitId, sprayId, date});
        }
    }
    addOutbreak(sample);
}
