import {strToU8} from 'fflate';
import {Attachment} from '../entities/Attachment';
import {CreditLine} from '../entities/CreditLine';
import {parseFields} from '../entities/core/parse';
import {Crop} from '../entities/Crop';
import {Customer} from '../entities/Customer';
import {HarvestPlan} from '../entities/HarvestPlan';
import {Product} from '../entities/Product';
import {Project} from '../entities/Project';
import {ProjectDocument} from '../entities/ProjectDocument';
import {ProjectEvent} from '../entities/ProjectEvent';
import {ProjectTemplate} from '../entities/ProjectTemplate';
import {User} from '../entities/User';
import {YieldEstimate} from '../entities/YieldEstimate';
import {contentFrom, suggestedFinancing} from '../factories/projects/drafts';
import {copyPlan} from '../factories/projects/fromPlans';
import {t} from '../locales';
import type {sampleProjects} from '../locales/sampleProjects';
import {addDays, type CalendarDate, dateAt, instantAt, DAY_MS} from '../rules/dates';
import {derivedId} from '../lib/ids';
import {byId, groupBy, sumOf} from '../lib/lists';
import {cropRevenueCents} from '../rules/projects/budget';
import {approverOf, MOVES, type MoveName} from '../rules/projects/stages';
import {seasonOf} from '../rules/seasons';
import {exampleCreditLines, STARTER_NAMES, type StarterName, starterTemplate} from '../services/projects/starterTables';
import {createBorrowers} from './borrowers';
import {addSampleFile} from './files';
import {addSamplePhoto} from './photos';
import {addFollowUp} from './projectFollowUp';
import type {Sample} from './sample';

const CUSTOMERS_PER_PROJECT = 4;

type Phrase = keyof typeof sampleProjects;
const say = (phrase?: Phrase) => (phrase ? t(`sampleProjects.${phrase}`) : '');

interface Story {
    template: StarterName;
    title: Phrase;
    /** Each step, how many days ago it was made, and why. */
    moves: [MoveName, number, Phrase?][];
}

// prettier-ignore
const STORIES: Story[] = [
    {template: 'cropCosts', title: 'yearCosts', moves: [['submit', 104], ['approve', 100, 'goodCover'], ['start', 92]]},
    {template: 'cropCosts', title: 'seasonCosts', moves: [['submit', 9], ['return', 7, 'leaseExpired'], ['submit', 4]]},
    {template: 'storage', title: 'silo', moves: [['submit', 362], ['approve', 356], ['start', 348]]},
    {template: 'cropCosts', title: 'allPlots', moves: []},
    {template: 'machine', title: 'planter', moves: [['submit', 16], ['approve', 11, 'ownGuarantee']]},
    {template: 'soil', title: 'liming', moves: [['submit', 6]]},
    {template: 'advisory', title: 'wheatAdvice', moves: [['submit', 290], ['approve', 287], ['start', 280], ['complete', 30]]},
    {template: 'irrigation', title: 'pivot', moves: []},
    {template: 'machine', title: 'sprayer', moves: [['submit', 60], ['reject', 52, 'noRoom']]},
    {template: 'machine', title: 'tractor', moves: [['submit', 13]]},
];
/** What each line of a template costs, against a year's revenue. */
const LINE_SHARES = {cropCosts: [], investment: [0.3, 0.04, 0.02], technical: [0.03, 0.008, 0.002]};

const INSURED = {insurance: {kind: 'insurer', policy: 'Seguradora Exemplo 000001'}, typed: ['insurance']};
const EQUIPMENT = {make: 'Exemplo', model: 'EX 1300', supplier: 'Máquinas Exemplo Ltda.', code: '0000001'};

function standInPdf(): Uint8Array {
    const text = 'BT /F 20 Tf 72 740 Td (A made-up document for the demo.) Tj ET';
    const objects = [
        '<</Type/Catalog/Pages 2 0 R>>',
        '<</Type/Pages/Kids[3 0 R]/Count 1>>',
        '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
        `<</Length ${text.length}>>stream\n${text}\nendstream`,
        '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    ];
    let [body, index] = ['%PDF-1.4\n', 'xref\n0 6\n0000000000 65535 f \n'];
    objects.forEach((object, at) => {
        index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${at + 1} 0 obj\n${object}\nendobj\n`;
    });
    return strToU8(`${body}${index}trailer<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`);
}

function contentOf(
    template: ProjectTemplate,
    copies: ReturnType<typeof copyPlan>[],
    title: string,
    date: CalendarDate,
) {
    const content = contentFrom(template, copies);
    const revenueCents = sumOf(content.crops, cropRevenueCents);
    const share = (fraction: number) => Math.ceil((revenueCents * fraction) / 100_00) * 100_00;
    const priced = content.lines.map(line => {
        const at = template.lines.findIndex(({description}) => description === line.description);
        return line.fromPlan
            ? line
            : {...line, date, unit: 'un', unitPriceCents: share(LINE_SHARES[template.kind][at] ?? 0.1)};
    });
    return {
        ...content,
        crops: content.crops.map(crop => (template.kind === 'cropCosts' ? {...crop, ...INSURED} : crop)),
        lines: priced.map(line =>
            line.category === 'machinery' ? {...line, description: title, equipment: EQUIPMENT} : line,
        ),
        household: {drawingsCents: share(0.09), otherDebtsCents: share(0.04)},
        investment: {
            phases:
                template.kind === 'investment' ? [{years: 10, gainCents: share(0.085), costCents: share(0.015)}] : [],
            residualCents: share(0.06),
        },
    };
}

/** A returned version had another lease, and no guarantor. */
function asSubmitted(project: Project, version: number): Project {
    const checklist = project.checklist.map((item, at) =>
        at === 1 ? {...item, documentId: derivedId('lease', project.id)} : item,
    );
    return version < project.version ? {...project, checklist, guarantors: []} : project;
}

/** Templates, credit lines, and a project at each stage for every forty customers. */
export function addProjects(sample: Sample): void {
    const {today, isDemo} = sample;
    const morning = instantAt(today, 9 * 60);
    const templates = new Map(STARTER_NAMES.map(name => [name, sample.add(ProjectTemplate, starterTemplate(name))]));
    const lines = [addDays(today, -366), today].flatMap(exampleCreditLines).map(line => sample.add(CreditLine, line));
    const [crops, products, users] = [byId(sample.all(Crop)), sample.all(Product), sample.all(User)];
    const plansOf = groupBy(
        sample.all(HarvestPlan).filter(plan => plan.season === seasonOf(today) && plan.status !== 'lost'),
        plan => plan.customerId,
    );
    const estimates = new Map(sample.all(YieldEstimate).map(estimate => [estimate.planId, estimate.yieldKgHa]));
    const paper = addSampleFile(sample, {name: 'document.pdf', bytes: standInPdf()});
    const growers = sample.all(Customer).filter(customer => plansOf.has(customer.id));
    // The demo opens as the first agent, who should have a project at every stage.
    const hers = isDemo ? growers.filter(customer => customer.ownerId === growers[0].ownerId).slice(0, 8) : [];
    const chosen = [...hers, ...growers.filter(customer => !isDemo || customer.ownerId !== growers[0].ownerId)];
    const completeForLender = createBorrowers(sample);

    chosen.slice(0, Math.round(sample.customers / CUSTOMERS_PER_PROJECT)).forEach((customer, index) => {
        const {id: customerId, ownerId} = customer;
        const {title, moves, template: name} = STORIES[index % STORIES.length];
        const template = templates.get(name) as ProjectTemplate;
        const ago = (days: number) => morning - days * DAY_MS + ((days * 47) % 420) * 60_000;
        const createdAt = ago((moves[0]?.[1] ?? index % 10) + 2);
        const copies = (plansOf.get(customerId) ?? []).map(plan => {
            const yieldKgHa = plan.harvestedKg
                ? plan.harvestedKg / plan.areaHa
                : estimates.get(plan.id) ?? plan.yieldKgHa;
            return copyPlan(plan, yieldKgHa, crops.get(plan.cropId) as Crop, products);
        });
        const [lastMove, daysAgo, reason] = moves[moves.length - 1] ?? [];
        const releaseDate = lastMove === 'start' ? dateAt(ago(daysAgo)) : today;
        const idea = parseFields(Project, {
            ...contentOf(template, copies, say(title), releaseDate),
            customerId,
            title: say(title),
            agentId: ownerId,
            season: seasonOf(today),
        });
        const ownLines = lines.filter(
            line => line.validFrom <= releaseDate && (name === 'machine') === line.maxSharePct < 100,
        );
        const financing = suggestedFinancing(idea, ownLines, releaseDate);
        const id = sample.nextId();
        const checklist = idea.checklist.map((item, at) => {
            const isThere = item.required && (moves.length > 0 || at < 2);
            const expiresOn = at === 1 ? addDays(today, index % 10 === 0 ? 12 : 200) : null;
            const document = {
                customerId,
                createdAt,
                expiresOn,
                name: item.name,
                files: [paper],
                projectId: item.reusable ? null : id,
            };
            const documentId = isThere ? sample.add(ProjectDocument, document).id : null;
            return {...item, documentId: moves.length > 0 ? documentId : null};
        });
        const project = sample.add(Project, {
            ...{...idea, ...financing, id, createdAt, checklist},
            ...completeForLender(customer, idea, index + 1, moves.length > 0),
            loan: {
                ...financing.loan,
                insurancePct: name === 'cropCosts' ? 2 : 0,
                feeCents: 500_00,
                graceMonths: name === 'storage' ? 24 : 0,
            },
            stage: lastMove && MOVES[lastMove].to,
            outcome: lastMove && MOVES[lastMove].outcome,
            stageSince: lastMove ? ago(daysAgo) : createdAt,
            stageReason: say(reason),
            version: moves.filter(([move]) => move === 'submit').length,
        });

        const approver = users.find(user => user.role === approverOf(project.type)) as User;
        let version = 0;
        for (const [move, days, why] of moves) {
            version += move === 'submit' ? 1 : 0;
            const userId = MOVES[move].by === 'approver' ? approver.id : ownerId;
            sample.add(ProjectEvent, {
                ...project,
                id: undefined,
                projectId: id,
                move,
                userId,
                version,
                at: ago(days),
                reason: say(why),
                content: move === 'submit' ? asSubmitted(project, version) : null,
            });
        }
        if (isDemo && name === 'cropCosts') {
            [0, 1].forEach(scene =>
                sample.add(Attachment, {
                    customerId,
                    recordId: id,
                    file: addSamplePhoto(sample, scene),
                    caption: project.crops[0].name,
                }),
            );
        }
        addFollowUp(sample, project, template);
    });
}
