import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Plot} from '../../entities/Plot';
import type {Project} from '../../entities/Project';
import {Property} from '../../entities/Property';
import {projectPlot, type ProjectProperty, projectProperty, SubmittedLand} from '../../entities/SubmittedLand';
import type {ProjectFile} from '../../factories/projects/projectFile';
import {derivedId} from '../../lib/ids';
import {byId} from '../../lib/lists';
import {db, type Reader, sql, type Transaction} from '../database';

type Land = Pick<ProjectFile, 'properties' | 'plots'>;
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
        sql`id IN ${crops.flatMap(crop => crop.plotIds)} OR propertyId IN ${whole} ORDER BY name`,
    );
    return {properties, plots};
}

/** A copy's id comes from its content, so land that has not changed is kept once however often it is submitted. */
function copiesOf({properties, plots}: Land): Copy[] {
    return [
        ...properties.map(property => ({property: projectProperty.parse(property), plot: null})),
        ...plots.map(plot => ({property: null, plot: projectPlot.parse(plot)})),
    ].map(copy => ({...copy, id: derivedId('submittedLand', JSON.stringify(copy))}));
}

/** Keeps the customer and the land as they are now, and gives the fields by which the project names them. */
export async function freezeApplicant(transaction: Transaction, project: Project) {
    const {id: customerId, name, taxId, phone} = await transaction.require(Customer, project.customerId);
    const copies = copiesOf(await landOf(transaction, project));
    const landIds = copies.map(copy => copy.id);
    const kept = byId(await transaction.find(SubmittedLand, sql`id IN ${landIds}`));
    await transaction.saveMany(
        SubmittedLand,
        copies.filter(copy => !kept.has(copy.id)).map(copy => ({...copy, customerId})),
    );
    return {applicant: {name, taxId, phone}, landIds};
}

/** The customer and the land: as submitted while the project is being decided, else as they are now. */
export async function loadApplicant(project: Project) {
    const {applicant, landIds, stage} = project;
    const customer = await db.require(Customer, project.customerId);
    const land = await landOf(db, project);
    if (!applicant || stage === 'idea' || stage === 'closed') {
        return {customer, ...land, changedSinceSubmitted: []};
    }
    const stored = byId(await db.find(SubmittedLand, sql`id IN ${landIds}`));
    const submitted = landIds.flatMap(id => stored.get(id) ?? []);
    const current = byId(copiesOf(land));
    const changed = [
        ...submitted.filter(({id}) => !current.has(id)),
        ...[...current.values()].filter(({id}) => !landIds.includes(id)),
    ].flatMap(({property, plot}) => (property ?? plot)?.name ?? []);
    const isSamePerson = customer.name === applicant.name && customer.taxId === applicant.taxId;
    const asSubmitted = {
        customer: {...customer, ...applicant},
        properties: submitted.flatMap(({property}) => property ?? []),
        plots: submitted.flatMap(({plot}) => plot ?? []),
    };
    return {
        ...(stage === 'submitted' ? asSubmitted : {customer, ...land}),
        changedSinceSubmitted: [...new Set([...(isSamePerson ? [] : [applicant.name]), ...changed])],
    };
}
