import type {LenderAsk} from '../../entities/lenderParts';
import type {Project} from '../../entities/Project';
import type {ProjectCrop} from '../../entities/projectParts';
import {t, type TextKey, type TextParams} from '../../locales';
import {currentRegion, formatDate} from '../../locales/format';
import type {lender} from '../../locales/lender';
import {formatArea} from '../../locales/measures';
import {dueDateOf} from '../../rules/finance/loan';
import {haOutside, haShared} from '../../rules/geo/overlaps';
import {parseTaxId} from '../../rules/input/taxId';
import {isFinancedTwice, shareTheSeason} from '../../rules/projects/budget';
import {drawnHaOf, type DrawnLand, parcelsOf} from '../../rules/projects/financedAreas';
import {guaranteeCover, isSamePledge} from '../../rules/projects/guarantees';
import {EQUIPMENT_FIELDS} from './budgetTables';
import {formatGuaranteeCover, whyNot} from './parties';
import {cropLabel, financedCrops, type ProjectFile, userIn} from './projectFile';

/** Banks are said to allow this much between the financed area and the drawn one. */
const AREA_TOLERANCE = 0.1;
/** Two tracings of one fence never agree exactly. */
const SLIVER_HA = 0.1;

/** Where a finding is put right. */
export type Remedy =
    | {at: 'borrower' | 'guarantees' | 'details' | 'financing' | 'budget' | 'documents'}
    | {at: 'property' | 'plan' | 'project' | 'adviser'; id: string};

export interface Finding {
    kind: Exclude<keyof typeof lender.desk, 'title' | 'clear' | 'sendAnyway'>;
    text: string;
    remedy: Remedy;
}

/** The other projects that this one is checked against. */
export interface Rivals extends DrawnLand {
    /** Crop-cost projects of the grower and of the neighbours, whose land is given too. */
    planting: Project[];
    /** The grower's projects whose guarantees are still held. */
    pledging: Project[];
}

type Findings = (Finding | false)[];

const found = (kind: Finding['kind'], params: TextParams, remedy: Remedy): Finding => ({
    kind,
    remedy,
    text: t(`lender.desk.${kind}`, params),
});

function lacking(name: string, fields: [label: TextKey, isMissing: boolean][], remedy: Remedy): Finding | false {
    const missing = fields.filter(([, isMissing]) => isMissing).map(([label]) => t(label));
    return missing.length > 0 && found('lacks', {name, fields: missing.join(', ')}, remedy);
}

const asksFor = ({project}: ProjectFile, ask: LenderAsk) => project.asks.includes(ask);
const sourceOf = ({planMarks, key}: ProjectCrop): Remedy => (planMarks ? {at: 'plan', id: key} : {at: 'budget'});

function partyFindings(file: ProjectFile): Findings {
    const {project, customer, borrower} = file;
    const [isAsked, isMarried] = [asksFor(file, 'borrower'), borrower.civilStatus === 'married'];
    const adviser = userIn(file, project.agentId);
    const badTaxId = (name: string, taxId: string, remedy: Remedy) =>
        parseTaxId(taxId, currentRegion().country) === null && found('badTaxId', {name}, remedy);
    return [
        lacking(
            customer.name,
            [
                ['projectPapers.taxId', !customer.taxId],
                ['lender.borrower.address', isAsked && !customer.address],
                ['lender.borrower.civilStatus', isAsked && !borrower.civilStatus],
                ['lender.borrower.spouse', isMarried && !borrower.spouseName],
                ['lender.borrower.spouseTaxId', isMarried && !borrower.spouseTaxId],
                ['lender.borrower.bankAccount', isAsked && !(borrower.bank && borrower.branch && borrower.account)],
                ['lender.borrower.farmIncome', isAsked && borrower.farmIncomeCents === null],
            ],
            {at: 'borrower'},
        ),
        badTaxId(borrower.spouseName || t('lender.borrower.spouse'), borrower.spouseTaxId, {at: 'borrower'}),
        ...project.guarantors.flatMap(({name, taxId}) => [
            lacking(name, [['projectPapers.taxId', !taxId]], {at: 'guarantees'}),
            badTaxId(name, taxId, {at: 'guarantees'}),
        ]),
        ...(adviser && asksFor(file, 'liability')
            ? [
                  lacking(adviser.name, [['lender.asks.liability', !project.liability.number]], {at: 'details'}),
                  !adviser.registration && found('unregistered', {name: adviser.name}, {at: 'adviser', id: adviser.id}),
              ]
            : []),
    ];
}

function landFindings(file: ProjectFile): Findings {
    const isAsked = asksFor(file, 'land');
    const ofProperties = file.properties.flatMap(({id, name, boundary, landRegistry, ruralRegistry}): Findings => {
        const remedy: Remedy = {at: 'property', id};
        const areas = file.financedAreas.filter(({parcel}) => parcel.propertyId === id);
        return [
            isAsked &&
                lacking(
                    name,
                    [
                        ['projectPapers.landRegistry', !landRegistry],
                        ['projectPapers.ruralRegistry', !ruralRegistry],
                    ],
                    remedy,
                ),
            isAsked && !boundary && found('notDrawn', {name}, remedy),
            ...areas.flatMap(({parcel, part, isValid}) => {
                const ha = boundary && parcel.id !== id ? haOutside([part], boundary) : 0;
                return [
                    ha > SLIVER_HA &&
                        found('outside', {name: parcel.name, area: formatArea(ha), property: name}, remedy),
                    !isValid && found('tangled', {name: parcel.name, limit: file.project.maxPoints}, remedy),
                ];
            }),
        ];
    });
    const ofCrops = financedCrops(file.project).flatMap((crop): Findings => {
        const [name, parcels] = [cropLabel(file, crop), parcelsOf(crop, file)];
        const undrawn = parcels.filter(({boundary}) => !boundary);
        if (parcels.length === 0 || undrawn.length > 0) {
            return [
                isAsked && lacking(name, [['common.property', parcels.length === 0]], {at: 'budget'}),
                ...undrawn.map(
                    parcel =>
                        isAsked && found('notDrawn', {name: parcel.name}, {at: 'property', id: parcel.propertyId}),
                ),
            ];
        }
        const drawnHa = drawnHaOf(parcels);
        const areas = {name, financed: formatArea(crop.areaHa), drawn: formatArea(drawnHa)};
        return [
            Math.abs(drawnHa / crop.areaHa - 1) > AREA_TOLERANCE &&
                found('areaDiffers', areas, crop.typed?.includes('areaHa') ? {at: 'budget'} : sourceOf(crop)),
        ];
    });
    return [...ofProperties, ...ofCrops];
}

function overlapFindings(file: ProjectFile, rivals: Rivals): Findings {
    const crops = financedCrops(file.project);
    return crops.flatMap((crop, index) =>
        [{...file.project, crops: crops.slice(index)}, ...rivals.planting].flatMap(({id, title, crops: others}) =>
            others.flatMap((other): Findings => {
                const isOwn = id === file.project.id;
                if (!isOwn && isFinancedTwice(crop, other)) {
                    return [
                        found(
                            'financedTwice',
                            {name: cropLabel(file, crop), title, other: other.name},
                            {at: 'project', id},
                        ),
                    ];
                }
                const theirs = shareTheSeason(crop, other) ? parcelsOf(other, isOwn ? file : rivals) : [];
                return parcelsOf(crop, file).flatMap((parcel, at) =>
                    theirs.slice(other === crop ? at + 1 : 0).map(({id: otherId, name, boundary}) => {
                        const ha =
                            parcel.boundary && boundary && parcel.id !== otherId
                                ? haShared(parcel.boundary, boundary)
                                : 0;
                        const params = {name: parcel.name, other: name, area: formatArea(ha), title};
                        return ha > SLIVER_HA && found('overlaps', params, {at: 'property', id: parcel.propertyId});
                    }),
                );
            }),
        ),
    );
}

function cropFindings(file: ProjectFile): Findings {
    const isAsked = asksFor(file, 'cropSheets');
    return financedCrops(file.project).flatMap((crop): Findings => {
        const name = cropLabel(file, crop);
        const sheet = file.cropSheets.find(({cropKey}) => cropKey === crop.key);
        const risks = sheet?.zoning?.risks ?? [];
        const isOutside = risks.length > 0 && !risks.some(Boolean);
        const isUnsure = !isOutside && (risks.length === 0 || risks.includes(0));
        const needsZoning = !!crop.plantDate && (isAsked || crop.insurance?.kind === 'proagro');
        return [
            isOutside &&
                found(
                    'outsideZoning',
                    {name, date: formatDate(String(crop.plantDate))},
                    crop.typed?.includes('plantDate') ? {at: 'budget'} : sourceOf(crop),
                ),
            isUnsure && needsZoning && found('zoningUnknown', {name}, sourceOf(crop)),
            isAsked &&
                lacking(
                    name,
                    [
                        ['projects.plans.title', !sheet],
                        ['lender.sheet.cultivar', !!sheet && !sheet.cultivar],
                        ['lender.sheet.soil', !!sheet && !sheet.soil],
                    ],
                    sourceOf(crop),
                ),
            isAsked && lacking(name, [['finance.insurance', !crop.insurance?.kind]], {at: 'budget'}),
        ];
    });
}

function dateFindings(file: ProjectFile): Findings {
    const {project, simulation, checklist} = file;
    const {loan} = project;
    if (!loan || !simulation) {
        return [];
    }
    const rows = simulation.rows.filter(row => row.paymentCents > 0);
    const [first, last] = [rows[0], rows[rows.length - 1]].map(row => dueDateOf(loan, row.number));
    const harvests = financedCrops(file.project)
        .flatMap(crop => (crop.harvestDate ? {name: cropLabel(file, crop), date: crop.harvestDate} : []))
        .sort((a, b) => a.date.localeCompare(b.date));
    const undated = project.lines.filter(line => line.unitPriceCents > 0 && !line.date);
    return [
        (asksFor(file, 'cropSheets') || asksFor(file, 'equipment')) &&
            undated.length > 0 &&
            found('undated', {total: undated.length}, {at: 'budget'}),
        // Nothing should fall due before the first harvest, nor everything before the last.
        ...harvests.map(({name, date}, at) => {
            const due = at === 0 ? first : last;
            return (
                due < date &&
                found('dueBeforeHarvest', {name, date: formatDate(date), due: formatDate(due)}, {at: 'financing'})
            );
        }),
        ...checklist.map(
            ({item, paper}) =>
                !!paper?.expiresOn &&
                paper.expiresOn < loan.releaseDate &&
                found(
                    'expiresFirst',
                    {name: item.name, date: formatDate(paper.expiresOn), release: formatDate(loan.releaseDate)},
                    {at: 'documents'},
                ),
        ),
    ];
}

function creditFindings(file: ProjectFile, rivals: Rivals): Findings {
    const {project, conditions, creditLines} = file;
    const line = creditLines.find(({id}) => id === project.loan?.creditLineId);
    const why = whyNot(conditions);
    const isUnmet = conditions.some(({isMet}) => isMet === false);
    const pledged = [project, ...rivals.pledging].flatMap(({pledges, season, title}) =>
        pledges.map(pledge => ({...pledge, season, title})),
    );
    const machines = project.lines.filter(item => item.category === 'machinery' && item.unitPriceCents > 0);
    return [
        !!line && !!why && found('notEligible', {name: line.name, why}, {at: isUnmet ? 'financing' : 'borrower'}),
        ...project.pledges.map(({description: name}, at) => {
            const other = pledged.slice(at + 1).find(later => isSamePledge(pledged[at], later));
            return !!other && found('pledgedTwice', {name, title: other.title}, {at: 'guarantees'});
        }),
        asksFor(file, 'guarantees') &&
            (guaranteeCover(project) ?? 1) < 1 &&
            found('underCovered', {cover: formatGuaranteeCover(project)}, {at: 'guarantees'}),
        ...(asksFor(file, 'equipment') ? machines : []).map(({description, equipment}) =>
            lacking(
                description,
                EQUIPMENT_FIELDS.map(field => [`lender.equipment.${field}`, !equipment?.[field]]),
                {at: 'budget'},
            ),
        ),
    ];
}

/** What a lender's desk would send the project back for. Lenders differ, so none of it blocks a submission. */
export function deskFindings(file: ProjectFile, rivals: Rivals): Finding[] {
    const findings = [overlapFindings, landFindings, cropFindings, dateFindings, creditFindings, partyFindings]
        .flatMap(check => check(file, rivals))
        .filter(finding => finding !== false);
    return [...new Map(findings.map(finding => [finding.text, finding])).values()];
}
