import {z} from 'zod';
import {PROJECT_KINDS} from '../rules/projects/stages';
import {defineEntity, type RecordOf} from './core/entity';
import {flag, list, name, notes} from './core/fields';
import {lenderWants} from './lenderParts';
import {checklistFields, lineHeading, MAX_CHECKLIST_ITEMS, repeatedItems} from './projectParts';

/** A new project takes a copy, so changing a template changes no project. */
export const ProjectTemplate = defineEntity({
    name: 'projectTemplate',
    scope: 'organization',
    fields: {
        name: name(),
        kind: z.enum(PROJECT_KINDS),
        technicalPlan: notes(),
        ...lenderWants,
        lines: list(z.object(lineHeading), 40),
        checklist: list(z.object(checklistFields), MAX_CHECKLIST_ITEMS),
        milestones: list(z.object({title: name(), afterDays: z.int().min(0).max(3650), isInspection: flag()}), 30),
    },
    writers: ['supervisor'],
    validate: template => repeatedItems(template.checklist),
});
export type ProjectTemplate = RecordOf<typeof ProjectTemplate>;
