import {addDays, type CalendarDate} from '../dates';
import {fold} from '../../lib/text';

export const EXPIRY_WARNING_DAYS = 30;
export const REPORT_DAYS = 15;

export type PaperState = 'missing' | 'expired' | 'expiring' | 'valid';

interface Item {
    name: string;
    /** The document that was submitted. */
    documentId: string | null;
}

interface Paper {
    id: string;
    nameKey: string;
    /** Null for a customer's paper, which serves any of their projects. */
    projectId: string | null;
    expiresOn: CalendarDate | null;
    createdAt: number;
}

export function paperState(paper: Pick<Paper, 'expiresOn'> | null, today: CalendarDate): PaperState {
    if (!paper?.expiresOn) {
        return paper ? 'valid' : 'missing';
    }
    return paper.expiresOn < today
        ? 'expired'
        : paper.expiresOn <= addDays(today, EXPIRY_WARNING_DAYS)
        ? 'expiring'
        : 'valid';
}

export const isUsable = (state: PaperState) => state === 'valid' || state === 'expiring';

/** Each item with the newest paper that is still valid. While it is being decided, with the one that was submitted. */
export function matchChecklist<Row extends Item, Document extends Paper>(
    project: {id: string; stage: string; checklist: Row[]},
    documents: Document[],
    today: CalendarDate,
) {
    const newestFirst = documents
        .filter(paper => paper.projectId === null || paper.projectId === project.id)
        .sort((a, b) => b.createdAt - a.createdAt || b.id.localeCompare(a.id));
    return project.checklist.map(item => {
        const named = newestFirst.filter(paper => paper.nameKey === fold(item.name));
        const found =
            project.stage === 'submitted'
                ? named.find(paper => paper.id === item.documentId)
                : named.find(paper => isUsable(paperState(paper, today))) ?? named[0];
        return {item, paper: found ?? null, state: paperState(found ?? null, today)};
    });
}

export const reportDueDate = (visitDate: CalendarDate) => addDays(visitDate, REPORT_DAYS);
