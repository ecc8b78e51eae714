import {irr, npv} from 'financial';
import {DateTime} from 'luxon';
import * as records from '../src/entities';

// What a dossier should print, in order, worked out from the sample's records with none of the app's rules.
// Money is in whole currency units. It knows yearly SAC loans and single payments, which are the demo's.

const total = (items, of = item => item) => items.reduce((sum, item) => sum + of(item), 0);
const toCent = amount => Math.round(amount * 100 + 1e-6) / 100;
const after = (date, span) => DateTime.fromISO(date, {zone: 'utc'}).plus(span).toISODate();
const monthOf = date => date.slice(0, 7);
const distinct = items => [...new Set(items)].sort();
const by = field => (a, b) => a[field] < b[field] ? -1 : +(a[field] > b[field]);
const inMonth = (flow, month) => total(flow, ({date, amount}) => (monthOf(date) === month ? amount : 0));

function cropFrom(plan, {one, where}) {
    const {sackKg, priceCents} = one('Crop', plan.cropId);
    const {areaHa, startDate} = plan;
    const plots = plan.plots.map(({plotId}) => one('Plot', plotId)).sort(by('name'));
    const estimate = where('YieldEstimate', 'planId', plan.id).sort(by('date')).at(-1) ?? plan;
    const sacksHa = (plan.harvestedKg ? plan.harvestedKg / areaHa : estimate.yieldKgHa) / sackKg;
    const price = (plan.priceCents ?? priceCents) / 100;
    const inputs = plan.inputs.map(
        ({productId, doseHa, applications, day, intervalDays, packSize, packPriceCents}) => ({
            ...one('Product', productId),
            dates: Array.from({length: applications}, (_, at) => after(startDate, {days: day + at * intervalDays})),
            dose: [applications > 1 && applications, doseHa],
            quantity: (doseHa * applications * areaHa) / packSize,
            price: packPriceCents / 100,
        }),
    );
    const perHa = [...plan.otherCosts, {centsPerHa: plan.rentCentsPerHa}].map(({name, centsPerHa}) => ({
        ...{name, dates: [startDate], quantity: areaHa, price: centsPerHa / 100},
    }));
    const inGrain = {dates: [plan.harvestDate], quantity: (plan.rentKgHa * areaHa) / sackKg, price};
    return {
        ...{...plan, plots, sackKg, sacksHa, price},
        label: [plan.cultivar, plan.season, plots.map(plot => plot.name)],
        planted: plan.actualPlantDate ?? plan.plantDate,
        harvested: plan.actualHarvestDate ?? plan.harvestDate,
        revenue: toCent(sacksHa * areaHa * price),
        lines: [...inputs, ...perHa, inGrain].filter(costOf),
    };
}

const costOf = line => toCent(line.quantity * line.price);
const budgetRows = lines => [
    lines.map(line => [
        line.name,
        distinct(line.dates.map(monthOf)),
        line.dose,
        line.quantity,
        line.unit,
        line.price,
        costOf(line),
    ]),
    total(lines, costOf),
];

function landOf(farms, plots, areas, maxPoints) {
    return farms.map(farm => {
        const own = areas
            .map((area, at) => ({...area, number: at + 1, ring: area.boundary[0][0]}))
            .filter(area => [area.id, area.propertyId].includes(farm.id));
        return [
            [farm.name, farm.areaHa, farm.landRegistry, farm.ruralRegistry],
            plots.filter(plot => plot.propertyId === farm.id).map(plot => [plot.name, plot.areaHa]),
            own.map(area => area.number),
            own.map(({number, name, ring, areaHa}) => [
                number,
                name,
                ring.length,
                ring.length,
                areaHa,
                {near: areaHa},
                {near: 0},
            ]),
            [maxPoints, 'SIRGAS 2000'],
            own.map(({number, ring}) => {
                const closed = [...ring, ring[0]];
                const isClockwise =
                    total(ring.map(([x, y], at) => (closed[at + 1][0] - x) * (closed[at + 1][1] + y))) > 0;
                return (isClockwise ? closed.reverse() : closed).map(([lng, lat], at) => [
                    number,
                    at + 1,
                    lat.toFixed(6),
                    lng.toFixed(6),
                ]);
            }),
        ];
    });
}

function zoningOf(crop, {one, where}) {
    const town = one('Municipality', one('Property', crop.propertyId).municipalityId);
    const {risks, season} = where('PlantingWindow', 'town', town.name).find(
        row =>
            ['cropId', 'secondCrop', 'cultivarGroup'].every(key => (row[key] ?? crop[key]) === crop[key]) &&
            [null, crop.plots[0].soil].includes(row.soil),
    );
    const days = Array.from({length: 365}, (_, day) => after('2027-01-01', {days: day}));
    const riskOn = date => risks[3 * (date.slice(5, 7) - 1) + Math.min(2, Math.floor((date.slice(8) - 1) / 10))];
    const spansAt = risk => {
        const [starts, ends] = [-1, 1].map(step =>
            days.filter(day => riskOn(day) === risk && riskOn(after(day, {days: step})) !== risk),
        );
        return starts.map(start => [start, ends.find(end => end > start) ?? ends[0]].map(day => `-${day.slice(4)}`));
    };
    return [riskOn(crop.planted) || null, season, distinct(risks.filter(Boolean)).map(risk => [risk, spansAt(risk)])];
}

function loanOf({loan, financedCents}) {
    const [amount, isSingle] = [financedCents / 100, loan.system === 'single'];
    const years = isSingle ? (Date.parse(loan.dueDate) - Date.parse(loan.releaseDate)) / (365 * 86_400_000) : 1;
    const count = isSingle ? 1 : loan.termMonths / 12;
    let balance = amount;
    const rows = Array.from({length: count}, (_, at) => {
        const interest = toCent(balance * ((1 + loan.yearlyRatePct / 100) ** years - 1));
        const principal = at + 1 < count ? toCent(amount / count) : balance;
        const date = isSingle ? loan.dueDate : after(loan.releaseDate, {years: at + 1});
        return {date, amount: principal + interest, interest, principal, balance: (balance -= principal)};
    });
    const charges = loan.feeCents / 100 + toCent((amount * loan.insurancePct) / 100);
    const costPct = 100 * ((1 + irr([charges - amount, ...rows.map(row => row.amount)])) ** (1 / years) - 1);
    return {...loan, amount, rows, charges, costPct, paid: total(rows, row => row.amount)};
}

function capacityOf({household}, loan, revenue, costs) {
    const [drawings, debts] = [household.drawingsCents / 100, household.otherDebtsCents / 100];
    const yearsAt = sales =>
        loan.rows.map(({amount: due}, at) => {
            const spent = costs + (at === 0 ? loan.charges : 0);
            const left = sales - spent - drawings - debts;
            return {
                year: at + 1,
                sales,
                spent,
                drawings,
                debts,
                left,
                due,
                cover: Math.floor((100 * Math.max(0, left)) / due) / 100,
            };
        });
    const worstAt = sales =>
        yearsAt(sales)
            .sort(by('cover'))
            .map(({cover, year}) => [cover, year])[0];
    const {yieldFallPct, priceFallPct} = household;
    const years = yearsAt(revenue);
    const fallPct = Math.min(...years.map(({left, due}) => (100 * (left - due)) / revenue));
    return [
        [
            worstAt(revenue),
            yieldFallPct,
            priceFallPct,
            worstAt(revenue * (1 - yieldFallPct / 100) * (1 - priceFallPct / 100)),
        ],
        ['to cover 1', fallPct >= 0 ? fallPct : 'already under 1', years.map(Object.values), 'year 1’s costs'],
        years.map(({year, left, due}) => [year, left, year, due]),
    ];
}

function returnsOf({investment, budgetCents}) {
    const [{years, gainCents, costCents}] = investment.phases;
    const flows = [-budgetCents, ...Array(years).fill(gainCents - costCents)].map(
        (cents, year) => (cents + (year === years ? investment.residualCents : 0)) / 100,
    );
    const rate = investment.discountRatePct;
    return [
        [rate, npv(rate / 100, flows), 100 * irr(flows), -flows[0] / flows[1], investment.residualCents / 100],
        flows.map((flow, year) => [year, flow, total(flows.slice(0, year + 1))]),
    ];
}

function releasesOf(outlays, loan) {
    const fromRelease = outlays.map(({date, amount}) => ({
        amount,
        date: date > loan.releaseDate ? date : loan.releaseDate,
    }));
    return distinct(fromRelease.map(({date}) => monthOf(date))).map(date => {
        const spent = inMonth(fromRelease, date);
        return {date, spent, amount: (spent * loan.amount) / total(outlays, ({amount}) => amount)};
    });
}

function monthByMonth(...flows) {
    let running = 0;
    const rows = distinct(flows.flat().map(({date}) => monthOf(date))).map(month => {
        const [released, sold, spent, repaid] = flows.map(flow => inMonth(flow, month));
        running += released + sold - spent - repaid;
        return [month, {near: released}, sold, {near: spent}, repaid, {near: running}];
    });
    return [rows, flows.map(flow => total(flow, ({amount}) => amount))];
}

/** A list for each section. A text stands for the figures in it, and `{near}` for a figure that takes a rounding. */
export function dossierSources(sample, project) {
    const where = (entity, field, value) => sample.all(records[entity]).filter(record => record[field] === value);
    const one = (entity, id) => where(entity, 'id', id)[0];
    const [customer, adviser] = [one('Customer', project.customerId), one('User', project.agentId)];
    const [borrower] = where('Borrower', 'customerId', customer.id);
    const [line, loan, isOfCrops] = [
        one('CreditLine', project.loan.creditLineId),
        loanOf(project),
        project.kind === 'cropCosts',
    ];
    const crops = project.crops.map(({key}) => cropFrom(one('HarvestPlan', key), {one, where}));
    const farms = project.propertyIds.map(id => one('Property', id)).sort(by('name'));
    const plots = [
        ...new Set(
            isOfCrops ? crops.flatMap(crop => crop.plots) : farms.flatMap(({id}) => where('Plot', 'propertyId', id)),
        ),
    ].sort(by('name'));
    const areas = isOfCrops ? farms.flatMap(({id}) => plots.filter(plot => plot.propertyId === id)) : farms;
    const cropLines = crops.flatMap(crop => crop.lines);
    const items = project.lines.map(item => ({
        ...item,
        name: item.description,
        price: item.unitPriceCents / 100,
        dates: [item.date],
    }));
    const outlays = (isOfCrops ? cropLines : items).flatMap(item =>
        item.dates.map(date => ({date, amount: costOf(item) / item.dates.length})),
    );
    const [budget, revenue] = [total(outlays, ({amount}) => amount), total(crops, crop => crop.revenue)];
    const [own, releases] = [budget - loan.amount, releasesOf(outlays, loan)];
    const valueOf = things => total(things, thing => thing.valueCents / 100);
    const valued = things => [
        things.map(thing => [thing.description, thing.dueDate, thing.reference, valueOf([thing])]),
        valueOf(things),
    ];
    const professional = [adviser.registration, project.liability.number];
    const events = (isOfCrops ? crops : []).flatMap(crop =>
        [crop.planted, crop.harvested].map(dueDate => ({title: crop.label, dueDate})),
    );
    const [phase] = project.investment.phases;

    return [
        [
            [customer.taxId, customer.phone, project.season, budget, loan.amount, professional, customer.address],
            [
                borrower.spouseTaxId,
                borrower.branch,
                borrower.account,
                borrower.farmIncomeCents / 100,
                borrower.otherIncomeCents / 100,
            ],
            [valueOf(borrower.assets) - valueOf(borrower.debts), borrower.fiscalModules],
            [borrower.familyRegister, borrower.familyRegisterUntil, valued(borrower.assets), valued(borrower.debts)],
        ],
        landOf(farms, plots, areas, project.maxPoints),
        [
            crops.map(crop => [
                crop.label,
                crop.harvested,
                crop.areaHa,
                crop.sacksHa,
                crop.sackKg,
                crop.price,
                crop.revenue,
            ]),
            revenue,
            [...events, ...where('Milestone', 'projectId', project.id)]
                .sort(by('dueDate'))
                .map(event => [event.title, event.dueDate, event.progressPct]),
        ],
        isOfCrops &&
            crops.map(crop => [
                [crop.label, crop.plots.map(plot => [plot.name, plot.areaHa]), crop.areaHa, crop.cultivar],
                [
                    crop.planted,
                    crop.harvested,
                    crop.sacksHa,
                    project.crops.find(({key}) => key === crop.id).insurance.policy,
                ],
                [zoningOf(crop, {one, where}), budgetRows(crop.lines)],
            ]),
        isOfCrops
            ? [crops.map(crop => [crop.label, total(crop.lines, costOf)]), budget]
            : [
                  budgetRows(items),
                  items.map(({name, equipment}) => equipment && [name, Object.values(equipment)]),
                  budget,
              ],
        [
            [budget, own, (100 * own) / budget, loan.amount, (100 * loan.amount) / budget],
            [
                releases.map(({date, spent, amount}) => [date, [spent, spent - amount, amount].map(near => ({near}))]),
                budget,
                own,
                loan.amount,
            ],
        ],
        [
            [line.name, line.yearlyRatePct, loan.releaseDate, loan.rows.at(-1).date, loan.rows[0].amount],
            [loan.paid - loan.amount, loan.charges, loan.paid + loan.charges, loan.costPct],
            line.seasonCeilingCents && [line.seasonCeilingCents / 100, loan.amount],
            [loan.rows.map((row, at) => [at + 1, Object.values(row)]), loan.paid, loan.paid - loan.amount, loan.amount],
        ],
        isOfCrops
            ? [
                  capacityOf(project, loan, revenue, own),
                  [revenue, budget],
                  monthByMonth(
                      releases,
                      crops.map(crop => ({date: crop.harvested, amount: crop.revenue})),
                      outlays,
                      [{date: loan.releaseDate, amount: loan.charges}, ...loan.rows],
                  ),
              ]
            : [
                  capacityOf(
                      project,
                      loan,
                      revenue + phase.gainCents / 100,
                      total(cropLines, costOf) + phase.costCents / 100,
                  ),
                  crops.map(crop => [crop.label, crop.revenue, total(crop.lines, costOf)]),
                  [1, phase.years, phase.gainCents / 100, phase.costCents / 100],
              ],
        !isOfCrops && returnsOf(project),
        [
            [Math.floor((100 * valueOf(project.pledges)) / loan.amount), valued(project.pledges)],
            project.guarantors.map(({taxId, worthCents}) => [taxId, worthCents / 100]),
        ],
        project.checklist.map(({documentId}) => one('ProjectDocument', documentId)?.expiresOn),
        [customer.taxId, professional, borrower.spouseTaxId, project.guarantors.map(({taxId}) => taxId)],
    ]
        .filter(Boolean)
        .map(section => section.flat(Infinity).filter(source => source || source === 0));
}
