import type {DraftOf} from '../../entities/core/entity';
import {CreditLine} from '../../entities/CreditLine';
import {ASKS_BY_KIND} from '../../entities/lenderParts';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {t} from '../../locales';
import type {projectStarters} from '../../locales/projectStarters';
import {addDays, type CalendarDate, dateAt} from '../../rules/dates';
import {seasonSpan} from '../../rules/harvest/plan';
import type {BudgetCategory} from '../../rules/projects/budget';
import type {ProjectKind} from '../../rules/projects/stages';
import {seasonOf} from '../../rules/seasons';
import type {Transaction} from '../database';

type Words = typeof projectStarters;
export type StarterName = keyof Words['names'];

interface Starter {
    kind: ProjectKind;
    lines: [keyof Words['lines'], BudgetCategory][];
    papers: (keyof Words['papers'])[];
    milestones: [keyof Words['milestones'], afterDays: number][];
}

const OF_THIS_PROJECT = ['quote', 'design', 'agreement'];
const OPTIONAL = ['soilTest', 'insurance'];
const APPLICANT = ['identity', 'landTitle', 'ruralRegistry'] as const;

// prettier-ignore
const STARTERS: Record<StarterName, Starter> = {
    cropCosts: {
        kind: 'cropCosts',
        lines: [['seed', 'seed'], ['fertiliser', 'fertiliser'], ['protection', 'cropProtection'], ['fieldWork', 'operations']],
        papers: [...APPLICANT, 'soilTest', 'insurance'],
        milestones: [['cropInspection', 45]],
    },
    machine: {
        kind: 'investment',
        lines: [['machine', 'machinery'], ['freight', 'services']],
        papers: [...APPLICANT, 'quote', 'insurance'],
        milestones: [['delivery', 60], ['finalInspection', 75]],
    },
    irrigation: {
        kind: 'investment',
        lines: [['equipment', 'machinery'], ['civilWorks', 'works'], ['assembly', 'services']],
        papers: [...APPLICANT, 'waterPermit', 'design', 'quote'],
        milestones: [['civilWorks', 60], ['assembly', 120], ['finalInspection', 135]],
    },
    storage: {
        kind: 'investment',
        lines: [['equipment', 'machinery'], ['civilWorks', 'works'], ['assembly', 'services']],
        papers: [...APPLICANT, 'licence', 'design', 'quote'],
        milestones: [['civilWorks', 90], ['assembly', 180], ['finalInspection', 200]],
    },
    soil: {
        kind: 'technical',
        lines: [['lime', 'soilAmendment'], ['spreading', 'operations'], ['sampling', 'services']],
        papers: ['soilTest'],
        milestones: [['sampling', 15], ['spreading', 45], ['finalInspection', 60]],
    },
    advisory: {
        kind: 'technical',
        lines: [['advice', 'services']],
        papers: ['agreement'],
        milestones: [['diagnosis', 20], ['cropInspection', 90], ['review', 240]],
    },
};
export const STARTER_NAMES = Object.keys(STARTERS) as StarterName[];

export function starterTemplate(name: StarterName): DraftOf<typeof ProjectTemplate> {
    const {kind, lines, papers, milestones} = STARTERS[name];
    return {
        kind,
        asks: kind === 'technical' ? [] : ASKS_BY_KIND[kind],
        name: t(`projectStarters.names.${name}`),
        technicalPlan: t(`projectStarters.plans.${name}`),
        lines: lines.map(([line, category]) => ({category, description: t(`projectStarters.lines.${line}`)})),
        checklist: papers.map(paper => ({
            name: t(`projectStarters.papers.${paper}`),
            required: name === 'soil' || !OPTIONAL.includes(paper),
            reusable: !OF_THIS_PROJECT.includes(paper),
        })),
        milestones: milestones.map(([title, afterDays]) => ({
            title: t(`projectStarters.milestones.${title}`),
            afterDays,
            isInspection: title.endsWith('Inspection'),
        })),
    };
}

/** Made-up terms for the season of that day, labelled as examples until an administrator enters real ones. */
export function exampleCreditLines(day: CalendarDate): DraftOf<typeof CreditLine>[] {
    const {startDate, endDate} = seasonSpan(seasonOf(day));
    const shared = {validFrom: startDate, validTo: addDays(endDate, -1), isExample: true};
    const named = (name: keyof Words['creditLines']) => `${t(`projectStarters.creditLines.${name}`)} ${seasonOf(day)}`;
    const forCrops = (name: keyof Words['creditLines'], yearlyRatePct: number, ceilingCents: number) => ({
        ...{...shared, yearlyRatePct, ceilingCents},
        name: named(name),
        kind: 'cropCosts' as const,
        maxTermMonths: 14,
        seasonCeilingCents: ceilingCents,
    });
    return [
        forCrops('cropCosts', 10, 3_000_000_00),
        {
            ...forCrops('family', 6, 250_000_00),
            maxIncomeCents: 500_000_00,
            minFarmSharePct: 50,
            maxFiscalModules: 4,
            needsFamilyRegister: true,
            source: t('projectStarters.sources.family'),
        },
        {
            ...forCrops('medium', 8, 1_500_000_00),
            maxIncomeCents: 3_500_000_00,
            minFarmSharePct: 80,
            source: t('projectStarters.sources.medium'),
        },
        {
            ...shared,
            name: named('machines'),
            kind: 'investment',
            yearlyRatePct: 12.5,
            maxTermMonths: 84,
            maxGraceMonths: 24,
            ceilingCents: 2_000_000_00,
            maxSharePct: 85,
        },
        {
            ...shared,
            name: named('works'),
            kind: 'investment',
            yearlyRatePct: 10,
            maxTermMonths: 120,
            maxGraceMonths: 36,
            ceilingCents: 5_000_000_00,
        },
    ];
}

export async function addStarterProjectTables(transaction: Transaction): Promise<void> {
    await transaction.saveMany(ProjectTemplate, STARTER_NAMES.map(starterTemplate));
    await transaction.saveMany(CreditLine, exampleCreditLines(dateAt(transaction.now)));
}
