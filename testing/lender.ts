import {CreditLine, Customer, Plot, Project, ProjectTemplate, Property, User} from '../src/entities';
import {dossierContent} from '../src/factories/projects/dossier';
import {starterCropId} from '../src/rules/harvest/starterCrops';
import {db, saveRecord, sql, updateRecord, write} from '../src/services/database';
import {saveBorrower} from '../src/services/projects/borrower';
import {loadProject} from '../src/services/projects/projectFile';
import {createProject, listTemplates} from '../src/services/projects/projects';
import {addStarterProjectTables} from '../src/services/projects/starterTables';
import {addMunicipality} from '../src/services/properties/municipalities';
import {saveWindow} from '../src/services/windows/windows';
import {openFarm} from './harvest';
import {printedLines} from './projects';

/** A strip of the farm, from and to a fraction of its width. The whole is about 112 ha. */
export function strip(from: number, to: number) {
    const [west, east] = [from, to].map(fraction => +(-53.5 + fraction / 100).toFixed(6));
    // prettier-ignore
    return [[[[west, -24.9], [east, -24.9], [east, -24.89], [west, -24.89]]]];
}

export const dossierLines = async (id: string) => printedLines(dossierContent(await loadProject(id), []));

/** A drawn farm in 2026/27, with 50 ha of soybean at R$4,000 a hectare, whose owner has all that a lender asks for. */
export async function openBorrowersFarm() {
    const farm = await openFarm();
    const [customerId, propertyId] = [farm.customer.id, farm.property.id];
    await farm.actAs('admin');
    await write(addStarterProjectTables);
    const [template] = await listTemplates();
    await updateRecord(ProjectTemplate, template.id, {checklist: []});
    await updateRecord(User, farm.users.agent.id, {registration: 'CREA-PR 1/D'});
    await farm.actAs('agent');
    await updateRecord(Customer, customerId, {taxId: '529.982.247-25', address: 'Linha Um, km 2'});
    await updateRecord(Property, propertyId, {
        ...{boundary: strip(0, 1), landRegistry: '101', ruralRegistry: 'PR-1'},
        municipalityId: (await addMunicipality('Toledo - PR')).id,
    });
    const risks = Array.from({length: 36}, (_, period) => (period >= 27 && period < 33 ? 20 : 0));
    await saveWindow({cropId: starterCropId('soybean'), town: 'Toledo', risks});
    await saveBorrower(customerId, {
        ...{civilStatus: 'unmarried' as const, bank: 'Oeste', branch: '1', account: '2-3'},
        ...{farmIncomeCents: 450_000_00, otherIncomeCents: 50_000_00, fiscalModules: 4},
    });

    const addPlot = (name: string, boundary) =>
        saveRecord(Plot, {customerId, propertyId, name, boundary, soil: 'clay'});
    const sow = (plot: Plot, dates = ['2026-10-05', '2027-03-15'], more = {}) =>
        farm.plant('soybean', 50, dates, {
            ...{customerId: plot.customerId, propertyId: plot.propertyId, plots: [{plotId: plot.id, areaHa: 50}]},
            ...{cultivar: 'Early', yieldKgHa: 3600, priceCents: 120_00},
            otherCosts: [{name: 'Field work', centsPerHa: 4000_00}],
            ...more,
        });
    const plot = await addPlot('West', strip(0, 0.45));
    const plan = await sow(plot);
    const lineAt = async (ratePct: number) =>
        (await db.find(CreditLine, sql`kind = 'cropCosts' AND yearlyRatePct = ${ratePct}`))[0];

    /** A crop-cost project that is ready to submit, and in which the desk's checks find nothing. */
    async function propose(plans = [plan], fields = {}) {
        const {id, crops, budgetCents} = await createProject({
            ...{templateId: template.id, customerId: plans[0].customerId, title: 'Costs', season: '2026/27'},
            planIds: plans.map(chosen => chosen.id),
        });
        return updateRecord(Project, id, {
            crops: crops.map(crop => ({...crop, insurance: {kind: 'proagro' as const, policy: ''}})),
            financedCents: budgetCents,
            loan: {system: 'single', yearlyRatePct: 10, releaseDate: '2027-01-06', dueDate: '2028-01-06'},
            pledges: [{kind: 'goods', description: 'Tractor', reference: id, valueCents: budgetCents}],
            liability: {kind: 'ART', number: '77'},
            ...fields,
        });
    }

    return {...farm, customerId, propertyId, plot, plan, addPlot, sow, lineAt, propose};
}
