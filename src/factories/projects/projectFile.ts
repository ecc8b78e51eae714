import type {Attachment} from '../../entities/Attachment';
import type {BorrowerDetails} from '../../entities/Borrower';
import type {CreditLine} from '../../entities/CreditLine';
import type {Customer} from '../../entities/Customer';
import type {Inspection} from '../../entities/Inspection';
import type {CropSheet} from '../../entities/lenderParts';
import type {Milestone} from '../../entities/Milestone';
import type {Project} from '../../entities/Project';
import type {ProjectContract} from '../../entities/ProjectContract';
import type {ProjectDocument} from '../../entities/ProjectDocument';
import type {ProjectEntry} from '../../entities/ProjectEntry';
import type {ProjectEvent} from '../../entities/ProjectEvent';
import type {ProjectPlot, ProjectProperty} from '../../entities/SubmittedLand';
import type {User} from '../../entities/User';
import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import type {CalendarDate} from '../../rules/dates';
import type {Condition} from '../../rules/finance/eligibility';
import type {Analysis} from '../../rules/projects/analysis';
import type {PaperState} from '../../rules/projects/checklist';
import type {FinancedArea} from '../../rules/projects/financedAreas';

export interface ChecklistRow {
    item: Project['checklist'][number];
    paper: ProjectDocument | null;
    state: PaperState;
}

export interface Land {
    properties: ProjectProperty[];
    /** The crops' plots, and every plot of a property that is used as a whole. */
    plots: ProjectPlot[];
}

/** A project with everything around it: what its screen shows and its papers print. */
export interface ProjectFile extends Analysis, Land {
    today: CalendarDate;
    organization: string;
    project: Project;
    customer: Customer;
    users: User[];
    creditLines: CreditLine[];
    /** Those of the loan's credit line. */
    conditions: Condition[];
    /** What the dossier prints in their place, while it shows the borrower as submitted. */
    submittedConditions?: Condition[] | null;
    borrower: BorrowerDetails;
    cropSheets: CropSheet[];
    financedAreas: FinancedArea[];
    checklist: ChecklistRow[];
    attachments: Attachment[];
    events: ProjectEvent[];
    contract: ProjectContract | null;
    entries: ProjectEntry[];
    milestones: Milestone[];
    visits: Visit[];
    inspections: Inspection[];
}

export const hasFirstLayout = ({stage, version, dossier}: Project) => stage !== 'idea' && version > 0 && !dossier;

export const userIn = ({users}: ProjectFile, userId: string) => users.find(user => user.id === userId);

/** Two plans of one crop are told apart by their land. */
export function cropLabel({plots, properties}: Land, crop: Project['crops'][number]): string {
    const places =
        crop.plotIds.length > 0
            ? plots.filter(plot => crop.plotIds.includes(plot.id))
            : properties.filter(({id}) => id === crop.propertyId);
    const land = places.map(place => place.name).join(', ');
    return `${crop.name} ${crop.season}${land && ` (${land})`}`;
}

/** Other kinds of project list crops only for the income that they bring. */
export const financedCrops = ({kind, crops}: Pick<Project, 'kind' | 'crops'>) => (kind === 'cropCosts' ? crops : []);

export const shownState = ({item, state}: ChecklistRow) => (state === 'missing' && !item.required ? 'optional' : state);

export const orNotGiven = (value: string | null | undefined) => value || t('projectPapers.notGiven');
