import {Borrower, borrowerDetails, borrowerIdOf} from '../entities/Borrower';
import type {FieldsOf} from '../entities/core/entity';
import type {Customer} from '../entities/Customer';
import {HarvestPlan} from '../entities/HarvestPlan';
import type {CropSheet} from '../entities/lenderParts';
import {Municipality} from '../entities/Municipality';
import {PlantingWindow} from '../entities/PlantingWindow';
import {Plot} from '../entities/Plot';
import type {Project} from '../entities/Project';
import {Property} from '../entities/Property';
import {SubmittedLand} from '../entities/SubmittedLand';
import {cropPledges} from '../factories/projects/drafts';
import {byId, groupBy, sumOf} from '../lib/lists';
import {t} from '../locales';
import {addMonths} from '../rules/dates';
import {checkWindow} from '../rules/harvest/plantingWindows';
import {parseBrazilianTaxId, withCheckDigits} from '../rules/input/taxId';
import {cropRevenueCents, lineCents} from '../rules/projects/budget';
import {copiesOf} from '../services/projects/applicant';
import {townLabel} from '../services/properties/municipalities';
import type {Sample} from './sample';

type Idea = FieldsOf<typeof Project>;

const SOIL = 'clay';
const FISCAL_MODULE_HA = 18;
const LAND_CENTS_PER_HA = 90_000_00;

// Every number is a count padded with zeros, so that none can be taken for a real one.
const padded = (count: number, length: number) => String(count).padStart(length, '0');
const taxIdOf = (count: number) => String(parseBrazilianTaxId(withCheckDigits(padded(count, 9))));
const inThousands = (cents: number) => Math.ceil(cents / 1000_00) * 1000_00;

/** Gives a function that completes a grower's papers, and returns what their project then holds for a lender. */
export function createBorrowers(sample: Sample) {
    const [towns, plans] = [byId(sample.all(Municipality)), byId(sample.all(HarvestPlan))];
    const propertiesOf = groupBy(sample.all(Property), property => property.customerId);
    const plotsOf = groupBy(sample.all(Plot), plot => plot.propertyId);
    const townOf = (property?: Property) => towns.get(String(property?.municipalityId)) as Municipality;

    function addBorrower(customer: Customer, farms: Property[], idea: Idea, count: number) {
        const revenueCents = sumOf(idea.crops, cropRevenueCents);
        const fiscalModules = Math.round((100 * sumOf(farms, farm => farm.areaHa ?? 0)) / FISCAL_MODULE_HA) / 100;
        customer.taxId ||= taxIdOf(3 * count);
        customer.address ||= `Linha Exemplo, km ${count}, ${townLabel(townOf(farms[0]))}`;
        farms.forEach((farm, at) => {
            farm.landRegistry = padded(10 * count + at, 6);
            farm.ruralRegistry = `PR-0000000-${padded(10 * count + at, 32)}`;
            plotsOf.get(farm.id)?.forEach(plot => (plot.soil = SOIL));
        });
        return sample.add(Borrower, {
            ...{id: borrowerIdOf(customer.id), customerId: customer.id, fiscalModules},
            ...{
                civilStatus: 'married',
                spouseName: `Darci ${customer.name.split(' ').pop()}`,
                spouseTaxId: taxIdOf(3 * count + 1),
            },
            ...{bank: 'Banco Rural do Oeste', branch: '0001', account: `${padded(count, 6)}-0`},
            ...(fiscalModules <= 4 && {
                familyRegister: `PR${padded(count, 12)}CAF`,
                familyRegisterUntil: addMonths(sample.today, 18),
            }),
            farmIncomeCents: inThousands(revenueCents),
            otherIncomeCents: 24_000_00,
            assets: farms.map(({name, areaHa}) => ({
                description: name,
                valueCents: inThousands(Number(areaHa) * LAND_CENTS_PER_HA),
            })),
            debts: [
                {
                    description: t('sampleProjects.oldLoan'),
                    valueCents: 3 * idea.household.otherDebtsCents,
                    dueDate: addMonths(sample.today, 36),
                },
            ],
        });
    }

    function sheetOf(plan: HarvestPlan, town: Municipality): CropSheet {
        const rows = sample
            .all(PlantingWindow)
            .filter(row => row.town === town.name && row.cropId === plan.cropId && row.secondCrop === plan.secondCrop);
        const verdict = checkWindow(rows, {...plan, soil: SOIL, state: town.state, variant: null}, plan.startDate);
        const {id: cropKey, cultivar, cultivarGroup} = plan;
        const zoning = verdict.isChecked ? {...verdict, town: townLabel(town), season: null, isExample: true} : null;
        return {cropKey, cultivar, cultivarGroup, soil: SOIL, zoning};
    }

    return (customer: Customer, idea: Idea, count: number, isSubmitted: boolean): Partial<Idea> => {
        const farms = propertiesOf.get(customer.id) ?? [];
        const borrower = borrowerDetails.parse(addBorrower(customer, farms, idea, count));
        if (!isSubmitted) {
            return {};
        }
        const crops = idea.kind === 'cropCosts' ? idea.crops : [];
        const properties = farms
            .filter(({id}) => idea.propertyIds.includes(id))
            .map(farm => ({...farm, municipality: `${townOf(farm).name} ${townOf(farm).state}`}));
        const plots = properties
            .flatMap(({id}) => plotsOf.get(id) ?? [])
            .filter(({id}) => crops.length === 0 || crops.some(crop => crop.plotIds.includes(id)));
        // A machine is worth its price, without the freight. Works are worth what they cost.
        const hasWorks = idea.lines.some(line => line.category === 'works');
        const lien = {
            kind: 'goods' as const,
            description: idea.title,
            reference: `EX-${padded(count, 6)}`,
            valueCents: hasWorks ? idea.budgetCents : sumOf(idea.lines.slice(0, 1), lineCents),
        };
        const guarantor = {
            name: 'Arlindo Exemplo',
            taxId: taxIdOf(3 * count + 2),
            spouseName: '',
            worthCents: 2_500_000_00,
        };
        return {
            liability: {kind: 'ART', number: padded(count, 13)},
            pledges: idea.kind === 'investment' ? [lien] : cropPledges({project: idea, properties, plots}),
            guarantors: idea.type === 'financing' ? [guarantor] : [],
            applicant: customer,
            landIds: copiesOf({properties, plots}).map(
                copy => sample.add(SubmittedLand, {...copy, customerId: customer.id}).id,
            ),
            dossier: {
                address: customer.address,
                borrower,
                conditions: null,
                cropSheets: crops.map(({key, propertyId}) =>
                    sheetOf(plans.get(key) as HarvestPlan, townOf(farms.find(({id}) => id === propertyId))),
                ),
            },
        };
    };
}
