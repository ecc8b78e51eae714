import {HarvestPlan} from '../../entities/HarvestPlan';
import {Load} from '../../entities/Load';
import {Organization} from '../../entities/Organization';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {Warehouse} from '../../entities/Warehouse';
import {addDays} from '../../rules/dates';
import {groupBy, sumOf} from '../../lib/lists';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {discountTableFor} from '../../rules/trade/weighing';
import type {Sample} from '../sample';

const TRUCK_KG = 36_000;

const BUYERS = ['Porto de Paranaguá', 'Esmagadora Campos Gerais', 'Fábrica de ração'];

function addReceipts(sample: Sample, warehouses: Warehouse[]): void {
    const {random, today} = sample;
    const table = discountTableFor(sample.all(Organization)[0]);
    let ticket = 40_000;
    const mostTrucks = sample.isDemo ? 8 : 1;
    for (const {id: planId, customerId, cropId, season, harvestedKg, endDate} of sample.all(HarvestPlan)) {
        const ourKg = (harvestedKg ?? 0) * random.pick([0.15, 0.6, 0.8, 0.9, 0.95]);
        const trucks = Math.min(mostTrucks, Math.ceil(ourKg / TRUCK_KG));
        for (let truck = 0; truck < trucks; truck++) {
            const [date, tareKg] = [addDays(endDate, Math.floor(truck / 3)), random.int(1400, 1900) * 10];
            sample.add(ProductionReceipt, {
                ...table,
                ...{customerId, cropId, season, planId, tareKg},
                ticket: String(++ticket),
                date: date < today ? date : today,
                warehouseId: random.pick(warehouses).id,
                grossKg:
                    tareKg + Math.ceil((Math.min(TRUCK_KG, ourKg / trucks) * random.between(0.94, 1.04)) / 10) * 10,
                moisturePct: random.int(128, 178) / 10,
                impurityPct: random.int(6, 22) / 10,
            });
        }
    }
}

/** What came in has mostly been shipped since, and some of the coming harvest is booked to leave. */
function addLoads(sample: Sample, warehouses: Warehouse[]): void {
    const {random, today} = sample;
    const ship = (cropId: string, date: string, volumeKg: number) =>
        sample.add(Load, {
            ...{cropId, date, volumeKg: Math.ceil(volumeKg / 1000) * 1000},
            truck:
                volumeKg > 2 * TRUCK_KG ? `Frota ${random.int(1, 4)}` : `BCD${random.int(1, 9)}E${random.int(10, 99)}`,
            originId: random.pick(warehouses).id,
            destination: random.pick(BUYERS),
            status: date < today ? 'delivered' : date === today ? 'loaded' : 'planned',
        });

    for (const receipts of groupBy(
        sample.all(ProductionReceipt),
        ({cropId, date}) => cropId + date.slice(0, 7),
    ).values()) {
        ship(receipts[0].cropId, addDays(receipts[0].date, 45), 0.92 * sumOf(receipts, receipt => receipt.netKg));
    }
    const growing = sample.all(HarvestPlan).filter(plan => plan.status === 'planted' || plan.status === 'planned');
    for (const plans of groupBy(growing, ({cropId, endDate}) => cropId + endDate.slice(0, 7)).values()) {
        ship(plans[0].cropId, addDays(plans[0].endDate, 55), 0.85 * sumOf(plans, plan => plan.expectedKg));
    }
    [0, 1, 3].forEach(days => ship(starterCropId('maize'), addDays(today, days), TRUCK_KG));
}

export function addGrain(sample: Sample): void {
    const capacityKg = Math.max(1, sample.customers) * 200_000;
    const warehouses = ['Armazém Sede', 'Unidade Santa Tereza'].map(name => sample.add(Warehouse, {name, capacityKg}));
    addReceipts(sample, warehouses);
    addLoads(sample, warehouses);
}
