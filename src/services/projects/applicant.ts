import {CreditLine} from '../../entities/CreditLine';
import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Plot} from '../../entities/Plot';
import type {Project} from '../../entities/Project';
import {Property} from '../../entities/Property';
import {projectPlot, type ProjectProperty, projectProperty, SubmittedLand} from '../../entities/SubmittedLand';
import type {Land} from '../../factories/projects/projectFile';
import {derivedId} from '../../lib/ids';
import {byId} from '../../lib/lists';
import {db, type Reader, sql, type Transaction} from '../database';
import {borrowerOf} from './borrower';
import {cropSheetsOf} from './cropSheets';
import {lineFitsOf} from './financing';

type Copy = Pick<SubmittedLand, 'id' | 'property' | 'plot'>;

async function landOf(reader: Reader, {propertyIds, crops, kind}: Project): Promise<Land> {
    const properties = await reader.decoded<ProjectProperty>(
        Property,
        sql`SELECT p.*, (SELECT trim(name || ' ' || state) FROM ${Municipality} WHERE id = p.municipalityId) AS municipality
            FROM ${Property} p WHERE id IN ${propertyIds} ORDER BY name`,
    );
    const partly =
        kind === 'cropCosts' ? crops.filter(crop => crop.plotIds.length > 0).map(crop => crop.propertyId) : [];
    const whole = propertyIds.filter(
        id => !partly.includes(id) || crops.some(crop => crop.propertyId === id && crop.plotIds.length === 0),
    );
    const plots = await reader.find(
        Plot,
        sql`propertyId IN ${[...whole, ...crops.flatMap(crop => crop.propertyId ?? [])]}
            AND (id IN ${crops.flatMap(crop => crop.plotIds)} OR propertyId IN ${whole}) ORDER BY name`,
    );
    return {properties, plots};
}

/** A copy's id comes from its content, so land that has not changed is kept once however often it is submitted. */
export function copiesOf({properties, plots}: Land): Copy[] {
    return [
        ...properties.map(property => ({property: projectProperty.parse(property), plot: null})),
        ...plots.map(plot => ({property: null, plot: projectPlot.parse(plot)})),
    ].map(copy => ({...copy, id: derivedId('submittedLand', JSON.stringify(copy))}));
}

/** Keeps the customer, the land, the crop sheets and the line's conditions as they are now, and gives the project's fields for them. */
export async function freezeApplicant(transaction: Transaction, project: Project) {
    const {id: customerId, name, taxId, phone, address} = await transaction.require(Customer, project.customerId);
    const copies = copiesOf(await landOf(transaction, project));
    const landIds = copies.map(copy => copy.id);
    const kept = byId(await transaction.find(SubmittedLand, sql`id IN ${landIds}`));
    await transaction.saveMany(
        SubmittedLand,
        copies.filter(copy => !kept.has(copy.id)).map(copy => ({...copy, customerId})),
    );
    const [borrower, cropSheets] = [
        await borrowerOf(transaction, customerId),
        await cropSheetsOf(transaction, project),
    ];
    const lines = await transaction.find(CreditLine, sql`id = ${project.loan?.creditLineId ?? null}`);
    const conditions = (await lineFitsOf(transaction, project, borrower, lines)).flatMap(fit => fit.conditions);
    return {applicant: {name, taxId, phone}, landIds, dossier: {address, borrower, cropSheets, conditions}};
}

export async function submittedLand(landIds: string[]): Promise<Land> {
    const stored = byId(await db.find(SubmittedLand, sql`id IN ${landIds}`));
    return {
        properties: landIds.flatMap(id => stored.get(id)?.property ?? []),
        plots: landIds.flatMap(id => stored.get(id)?.plot ?? []),
    };
}

/**
 * The borrower and the land: as submitted while the project is being decided and once it is closed, else as they are
 * now, so that a correction reaches the lender.
 */
export async function loadApplicant(project: Project) {
    const {applicant, dossier, landIds, stage} = project;
    const [customer, land, borrower, cropSheets] = await Promise.all([
        db.require(Customer, project.customerId),
        landOf(db, project),
        borrowerOf(db, project.customerId),
        dossier && stage !== 'idea' ? dossier.cropSheets : cropSheetsOf(db, project),
    ]);
    const now = {customer, ...land, borrower, cropSheets, changedSinceSubmitted: [] as string[]};
    // A cancelled project may have been edited since it was last submitted.
    if (!applicant || stage === 'idea' || project.outcome === 'cancelled' || (stage === 'closed' && !dossier)) {
        return now;
    }
    const then = {
        ...now,
        ...(await submittedLand(landIds)),
        customer: {...customer, ...applicant, address: (dossier ?? customer).address},
        borrower: dossier?.borrower ?? borrower,
        submittedConditions: dossier?.conditions,
    };
    if (stage === 'closed') {
        return then;
    }
    const [before, after] = [then, now].map(copy => byId(copiesOf(copy)));
    const changed = [...before.values(), ...after.values()]
        .filter(({id}) => !before.has(id) || !after.has(id))
        .flatMap(({property, plot}) => (property ?? plot)?.name ?? []);
    const personIn = (copy: typeof now) =>
        JSON.stringify([copy.customer.name, copy.customer.taxId, copy.customer.address, copy.borrower]);
    return {
        ...(stage === 'submitted' ? then : now),
        changedSinceSubmitted: [
            ...new Set([...(personIn(then) === personIn(now) ? [] : [applicant.name]), ...changed]),
        ],
    };
}
