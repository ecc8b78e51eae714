import {Attachment} from '../../../entities/Attachment';
import {Crop} from '../../../entities/Crop';
import {Customer} from '../../../entities/Customer';
import {Municipality} from '../../../entities/Municipality';
import {Plot} from '../../../entities/Plot';
import {Property, propertyAreaHa} from '../../../entities/Property';
import {Task} from '../../../entities/Task';
import {User} from '../../../entities/User';
import {Visit} from '../../../entities/Visit';
import type {VisitFile} from '../../../factories/visits/visitReport';
import {growingOn} from '../../../rules/visits/advice';
import {db, type Reader, sql} from '../../database';
import {findPlans, type PlanSummary} from '../../harvest/plans';

export type {VisitFile};

export async function visitAfter({customerId, date}: Visit, reader: Reader = db): Promise<Visit | null> {
    const [next = null] = await reader.find(
        Visit,
        sql`customerId = ${customerId} AND date > ${date} AND status != 'cancelled' AND kind = 'visit' ORDER BY date LIMIT 1`,
    );
    return next;
}

export async function fileOf(visit: Visit): Promise<VisitFile> {
    const {id, customerId, propertyId} = visit;
    const property = await db.get(Property, propertyId);
    return {
        visit,
        property,
        nextVisit: await visitAfter(visit),
        customer: await db.require(Customer, customerId),
        agent: await db.require(User, visit.agentId),
        municipality: await db.get(Municipality, property?.municipalityId),
        // All the customer's plots, so that an observation keeps its plot's name if the visit's property is corrected.
        plots: await db.find(Plot, sql`customerId = ${customerId} ORDER BY name`),
        crops: await db.find(Crop, sql`1 ORDER BY name`),
        tasks: await db.find(Task, sql`customerId = ${customerId} AND visitId = ${id} ORDER BY dueDate, createdAt`),
        attachments: await db.find(Attachment, sql`customerId = ${customerId} AND recordId = ${id} ORDER BY createdAt`),
    };
}

/** Null when the visit was deleted or has left the user's scope. */
export async function loadVisitFile(visitId: string): Promise<VisitFile | null> {
    const visit = await db.get(Visit, visitId);
    return visit && (await db.get(Customer, visit.customerId)) ? fileOf(visit) : null;
}

/** The customer's last visit before this one, and the last at which something was advised. */
export async function loadHistory(id: string) {
    const {customerId, date} = await db.require(Visit, id);
    const earlier = sql`customerId = ${customerId} AND status = 'done' AND date <= ${date} AND id != ${id}`;
    const latest = sql`ORDER BY date DESC, updatedAt DESC LIMIT 1`;
    const [lastVisit = null] = await db.find(Visit, sql`${earlier} AND kind != 'call' ${latest}`);
    const [lastAdvice = null] = await db.find(
        Visit,
        sql`${earlier} AND (recommendations != '[]' OR sprays != '[]') ${latest}`,
    );
    return {last: lastVisit && (await fileOf(lastVisit)), lastAdvice};
}

/** The crops that are in the ground, or should be, on the visit's property and day. */
export async function cropsInTheGround(visitId: string) {
    const {customerId, propertyId, date} = await db.require(Visit, visitId);
    const here = propertyId ? sql`AND p.propertyId = ${propertyId}` : sql``;
    return findPlans(
        sql`c.id = ${customerId} ${here} AND p.startDate <= ${date} AND (p.endDate >= ${date} OR p.status = 'planted')
            ORDER BY p.startDate DESC`,
        date,
    );
}

export type GrowingOn = ReturnType<typeof growingOnFarm>;

/** Tells what is planted on a plot, or on the whole property when it is null. A crop narrows it to that crop's plans. */
export function growingOnFarm({property, plots}: VisitFile, plans: PlanSummary[]) {
    const itsPlots = plots.filter(plot => plot.propertyId === property?.id);
    return (plotId: string | null, cropId: string | null = null) => {
        const landHa = plotId
            ? plots.find(plot => plot.id === plotId)?.areaHa
            : property && propertyAreaHa(property, itsPlots);
        const ofCrop = plans.filter(plan => plan.cropId === (cropId ?? plan.cropId));
        const plan = ofCrop.find(one => one.plots.some(use => use.plotId === plotId)) ?? ofCrop[0];
        return {...growingOn(plotId, ofCrop, landHa ?? null), expectedStage: plan?.stage?.code};
    };
}
