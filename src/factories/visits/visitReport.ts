import type {Attachment} from '../../entities/Attachment';
import type {Crop} from '../../entities/Crop';
import type {Customer} from '../../entities/Customer';
import type {Municipality} from '../../entities/Municipality';
import type {Plot} from '../../entities/Plot';
import type {Property} from '../../entities/Property';
import type {Task} from '../../entities/Task';
import type {User} from '../../entities/User';
import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatDate, formatInstant, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {placeOf} from '../../rules/geo';
import {isPicture} from '../../rules/files';
import {formatCoordinates} from '../../rules/input/coordinates';
import type {Block, PdfContent} from '../pdf';
import {cropAndStage, countText, doseText, plotName, sourceText, timesOf, totalText} from './visitWording';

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

const section = (title: string, hasContent: unknown, block: Block): Block[] =>
    hasContent ? [{kind: 'heading', text: title}, block] : [];

/** A photo goes off the report with the observation that it was taken for. */
export function reportPhotos({visit, attachments}: VisitFile): Attachment[] {
    const isShown = (partId: string | null) => !partId || visit.observations.some(({id}) => id === partId);
    return attachments.filter(({file, partId}) => isPicture(file.mime) && isShown(partId));
}

function factsOf({visit, customer, property, municipality, agent}: VisitFile): Block {
    const {checkIn} = visit;
    return {
        kind: 'facts',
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

function mapOf(file: VisitFile): Block {
    const {visit, property, plots} = file;
    const seen = new Set([...visit.observations, ...visit.recommendations].map(part => part.plotId));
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
    return {kind: 'map', shapes, points, height: shapes.length > 0 ? 190 : 110};
}

function observationsOf({visit, plots, crops}: VisitFile): Block {
    const titles = [
        t('visits.record.plot'),
        t('visits.report.cropAndStage'),
        t('visits.report.found'),
        t('visits.record.severity'),
        t('visits.record.count'),
    ];
    return {
        kind: 'table',
        columns: titles.map(title => ({title})),
        rows: visit.observations.map(seen => [
            plotName(plots, seen.plotId),
            cropAndStage(crops, seen),
            lines(seen.problem, seen.note),
            t(`visits.record.severities.${seen.severity}`),
            countText(seen),
        ]),
    };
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
    return {kind: 'photos', photos};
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

/** What the grower gets. Internal notes, reviews and the check-in's distance are never on it. */
export function visitReport(file: VisitFile, organization: string, photoBytes: (Uint8Array | null)[]): PdfContent {
    const {visit, customer, tasks, nextVisit} = file;
    const nextSteps = [
        ...tasks.map(task => [formatDate(task.dueDate), task.text]),
        ...(nextVisit ? [[formatDate(nextVisit.date), t('visits.record.nextVisit')]] : []),
    ];
    const stepColumns = [
        {title: t('common.date'), width: 1},
        {title: t('visits.report.step'), width: 5},
    ];
    return {
        organization,
        title: t(visit.kind === 'call' ? 'visits.report.callTitle' : 'visits.report.title'),
        subtitle: `${customer.name}, ${formatDate(visit.date)}`,
        footer: t('visits.report.footer'),
        blocks: [
            factsOf(file),
            mapOf(file),
            ...section(t('visits.report.summary'), visit.notes, {kind: 'text', text: visit.notes}),
            ...section(t('visits.record.observations'), visit.observations.length, observationsOf(file)),
            ...section(t('visits.record.recommendations'), visit.recommendations.length, recommendationsOf(file)),
            ...section(t('visits.report.nextSteps'), nextSteps.length, {
                kind: 'table',
                columns: stepColumns,
                rows: nextSteps,
            }),
            ...section(t('visits.record.photos'), photoBytes.length, photosOf(file, photoBytes)),
            {kind: 'notice', text: t('visits.report.notAPrescription')},
            signaturesOf(file),
        ],
    };
}
