import type {Attachment} from '../../entities/Attachment';
import type {Crop} from '../../entities/Crop';
import type {Customer} from '../../entities/Customer';
import type {Municipality} from '../../entities/Municipality';
import type {Plot} from '../../entities/Plot';
import type {Property} from '../../entities/Property';
import type {Task} from '../../entities/Task';
import type {User} from '../../entities/User';
import type {Visit} from '../../entities/Visit';
import type {Spray} from '../../entities/visitRecord';
import {t} from '../../locales';
import {formatDate, formatInstant, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {placeOf} from '../../rules/geo';
import {isPicture} from '../../rules/files';
import {formatCoordinates} from '../../rules/input/coordinates';
import type {Block, MapBlock, PdfContent} from '../pdf/content';
import {applyByText, doseText, sprayTitle, tankLoads, totalText, waitText, waterText, whereText} from './sprayWording';
import {countText, cropAndStage, plotName, severityText, sourceText, timesOf, verdictText} from './visitWording';

/** A visit with the records around it. */
export interface VisitFile {
    visit: Visit;
    customer: Customer;
    agent: User;
    property: Property | null;
    municipality: Municipality | null;
    plots: Plot[];
    crops: Crop[];
    tasks: Task[];
    attachments: Attachment[];
    nextVisit: Visit | null;
}

const lines = (...parts: (string | false)[]) => parts.filter(Boolean).join('\n');

/** A photo goes off the report with the observation that it was taken for. */
export function reportPhotos({visit, attachments}: VisitFile): Attachment[] {
    const isShown = (partId: string | null) => !partId || visit.observations.some(({id}) => id === partId);
    return attachments.filter(({file, partId}) => isPicture(file.mime) && isShown(partId));
}

function factsOf(file: VisitFile): Block {
    const {visit, customer, property, municipality, agent} = file;
    const {checkIn} = visit;
    return {
        kind: 'facts',
        beside: mapOf(file),
        facts: [
            [t('visits.report.grower'), lines(customer.name, customer.taxId)],
            [
                t('common.property'),
                property &&
                    lines(
                        property.name,
                        joinDetails(municipality?.name, !!property.areaHa && formatArea(property.areaHa)),
                    ),
            ],
            [t('visits.report.adviser'), lines(agent.name, agent.registration)],
            [
                t('common.date'),
                lines(
                    formatDate(visit.date),
                    visit.lateEntry && t('visits.record.flags.late'),
                    !!checkIn && timesOf(visit),
                ),
            ],
            [
                t('visits.record.checkInNoun'),
                checkIn?.position && lines(formatCoordinates(checkIn.position), sourceText(checkIn)),
            ],
            [t('visits.record.purpose'), visit.purpose],
        ],
    };
}

function mapOf(file: VisitFile): MapBlock | undefined {
    const {visit, property, plots} = file;
    const seen = new Set([
        ...[...visit.observations, ...visit.recommendations].map(part => part.plotId),
        ...visit.sprays.flatMap(spray => spray.plotIds),
    ]);
    const drawnPlots = plots.flatMap(({id, name: label, boundary, propertyId}) =>
        boundary && (propertyId === property?.id || seen.has(id))
            ? [{boundary, label, style: seen.has(id) || seen.has(null) ? ('strong' as const) : ('plain' as const)}]
            : [],
    );
    const shapes = [
        ...drawnPlots,
        ...(property?.boundary ? [{boundary: property.boundary, style: 'outline' as const}] : []),
    ];
    const photos = reportPhotos(file).flatMap(({position}, at) =>
        position ? [{...position, label: t('visits.report.photo', {number: at + 1})}] : [],
    );
    const checkIn = visit.checkIn?.position ? [{...visit.checkIn.position, label: t('visits.record.checkInNoun')}] : [];
    const place = placeOf(property);
    const site = place && shapes.length === 0 ? [{...place, label: property?.name}] : [];
    // Points taken far away would shrink the farm to a dot.
    const points = [...site, ...(visit.checkInFlag === 'far' ? [] : [...checkIn, ...photos])];
    return shapes.length + points.length > 0 ? {kind: 'map', shapes, points, height: 104} : undefined;
}

function observationsOf({visit, plots, crops}: VisitFile): Block {
    const titles = [
        t('visits.record.plot'),
        t('visits.report.cropAndStage'),
        t('visits.report.lookedAt'),
        t('visits.record.count'),
        t('visits.report.assessment'),
    ];
    return {
        kind: 'table',
        columns: titles.map((title, at) => ({title, width: [3, 3.6, 5.6, 4.2, 6.4][at]})),
        rows: visit.observations.map(seen => [
            plotName(plots, seen.plotId),
            cropAndStage(crops, seen),
            lines(seen.problem, seen.note),
            countText(seen),
            lines(verdictText(seen), severityText(seen) && `${t('visits.record.severity')}: ${severityText(seen)}`),
        ]),
    };
}

function sprayOf(spray: Spray, plots: Plot[]): Block[] {
    const loads = tankLoads(spray);
    const figures = [t('visits.record.dose'), ...loads.map(load => load.title), t('common.total')];
    const how = joinDetails(whereText(spray, plots), applyByText(spray), waterText(spray), waitText(spray));
    return [
        {kind: 'heading', level: 2, text: sprayTitle(spray)},
        {kind: 'text', text: lines(how, spray.note)},
        {
            kind: 'table',
            columns: [{title: t('visits.record.product')}, ...figures.map(title => ({title, align: 'right' as const}))],
            rows: spray.products.map((product, at) => [
                product.productName,
                doseText(product),
                ...loads.map(load => load.amounts[at]),
                totalText({...product, areaHa: spray.areaHa}),
            ]),
        },
    ];
}

function recommendationsOf({visit, plots}: VisitFile): Block {
    const figures = [t('visits.record.dose'), t('visits.record.area'), t('common.total')];
    return {
        kind: 'table',
        columns: [
            {title: t('visits.record.plot')},
            {title: t('visits.report.advice')},
            ...figures.map(title => ({title, align: 'right' as const})),
        ],
        rows: visit.recommendations.map(advice => [
            plotName(plots, advice.plotId),
            lines(advice.productName, advice.note),
            doseText(advice),
            advice.areaHa ? formatArea(advice.areaHa) : '',
            totalText(advice),
        ]),
    };
}

function photosOf(file: VisitFile, bytes: (Uint8Array | null)[]): Block {
    const photos = reportPhotos(file).map(({partId, caption, position}, at) => {
        const seen = file.visit.observations.find(({id}) => id === partId);
        const about = [
            seen && plotName(file.plots, seen.plotId),
            seen?.problem,
            caption,
            position && formatCoordinates(position),
        ];
        return {bytes: bytes[at], caption: joinDetails(t('visits.report.photo', {number: at + 1}), ...about)};
    });
    return {kind: 'photos', photos, perRow: 4};
}

function signaturesOf({visit: {signature, zone}, agent, customer}: VisitFile): Block {
    const grower = signature
        ? {...signature, detail: t('visits.report.signedAt', {time: formatInstant(signature.time, zone)})}
        : {name: customer.name, detail: t('visits.report.grower')};
    return {
        kind: 'signatures',
        signers: [{name: agent.name, detail: joinDetails(t('visits.report.adviser'), agent.registration)}, grower],
    };
}

type Step = {date: string; text: string};

/** The needs and the next visit, of those that were made by `time`. */
export function nextStepsOf({tasks, nextVisit}: VisitFile, time = Infinity): Step[] {
    const needs = tasks.map(task => ({...task, date: task.dueDate}));
    return [...needs, ...(nextVisit ? [{...nextVisit, text: ''}] : [])]
        .filter(({createdAt}) => createdAt <= time)
        .map(({date, text}) => ({date, text}));
}

/** The next visit has no text of its own, so that it reads in the language of each report. */
export const stepText = ({text}: Step) => text || t('visits.record.nextVisit');

function stepsOf(steps: Step[]): Block | false {
    const columns = [
        {title: t('common.date'), width: 1},
        {title: t('visits.report.step'), width: 5},
    ];
    return (
        steps.length > 0 && {kind: 'table', columns, rows: steps.map(step => [formatDate(step.date), stepText(step)])}
    );
}

/** What the grower gets. Internal notes, reviews and the check-in's distance are never on it. */
export function visitReport(file: VisitFile, organization: string, photoBytes: (Uint8Array | null)[]): PdfContent {
    const {visit, customer, plots} = file;
    const agreed = visit.signature?.agreed ?? nextStepsOf(file, visit.signature?.time);
    const unsigned = nextStepsOf(file).filter(
        step => !agreed.some(({date, text}) => date === step.date && text === step.text),
    );
    return {
        organization,
        title: t(visit.kind === 'call' ? 'visits.report.callTitle' : 'visits.report.title'),
        subtitle: `${customer.name}, ${formatDate(visit.date)}`,
        footer: t('visits.report.notAPrescription'),
        blocks: [
            factsOf(file),
            visit.notes && {kind: 'text', text: visit.notes},
            visit.observations.length > 0 && observationsOf(file),
            ...visit.sprays.flatMap(spray => sprayOf(spray, plots)),
            visit.recommendations.length > 0 && recommendationsOf(file),
            stepsOf(agreed),
            signaturesOf(file),
            photoBytes.length > 0 && photosOf(file, photoBytes),
            unsigned.length > 0 && {
                kind: 'text',
                text: `${t('visits.report.afterSigning')}: ${unsigned
                    .map(step => `${stepText(step)} (${formatDate(step.date)})`)
                    .join('; ')}`,
            },
        ],
    };
}
