import {Customer} from '../../entities/Customer';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import {ProjectDocument} from '../../entities/ProjectDocument';
import {Visit} from '../../entities/Visit';
import {addDays, type CalendarDate, daysBetween} from '../../rules/dates';
import type {Cents} from '../../rules/money';
import {EXPIRY_WARNING_DAYS, REPORT_DAYS} from '../../rules/projects/checklist';
import {RUNNING_STAGES} from '../../rules/projects/stages';
import {today} from '../session/clock';
import {db, type Page, sql} from '../database';
import {awaitsReport} from './inspections';
import {Instalment} from './instalments';
import {accountsOf} from './loanAccounts';
import {ChecklistName} from './checklistNames';

const INSTALMENT_WARNING_DAYS = 30;

export interface ProjectAlert {
    kind: 'instalment' | 'paper' | 'milestone' | 'report';
    id: string;
    projectId: string;
    date: CalendarDate;
    /** The paper's or the milestone's name, or the instalment's number. */
    subject: string;
    amountCents: Cents | null;
    title: string;
    customerName: string;
}

async function instalmentAlerts(): Promise<ProjectAlert[]> {
    const until = addDays(today(), INSTALMENT_WARNING_DAYS);
    const behind = await db.rows<Pick<ProjectAlert, 'projectId' | 'title' | 'customerName'>>(sql`
        SELECT p.id AS projectId, p.title AS title, (SELECT name FROM ${Customer} WHERE id = p.customerId) AS customerName
        FROM ${Instalment} i JOIN ${Project} p ON p.id = i.projectId
        WHERE i.dueDate <= ${until} AND (p.outcome IS NULL OR p.outcome = 'completed'
            OR EXISTS (SELECT 1 FROM projectEntry WHERE projectId = p.id AND kind = 'disbursement' AND deleted = 0))
        GROUP BY +p.id HAVING total(i.paymentCents) >
            (SELECT total(amountCents) FROM projectEntry WHERE projectId = p.id AND kind = 'repayment' AND deleted = 0)`);
    const accounts = await accountsOf(behind.map(loan => loan.projectId));
    return behind.flatMap(loan =>
        (accounts.get(loan.projectId)?.open ?? [])
            .filter(({dueDate}) => dueDate <= until)
            .map(({number, dueDate, leftCents}) => ({
                ...loan,
                kind: 'instalment',
                id: loan.projectId + number,
                date: dueDate,
                subject: String(number),
                amountCents: leftCents,
            })),
    );
}

function otherAlerts(limit: number): Promise<ProjectAlert[]> {
    const day = today();
    return db.rows(sql`
        SELECT alert.*, (SELECT name FROM ${Customer} WHERE id = alert.customerId) AS customerName FROM (
            SELECT 'paper' AS kind, d.id AS id, p.id AS projectId, p.customerId AS customerId, p.title AS title,
                d.expiresOn AS date, d.name AS subject, NULL AS amountCents
            FROM ${ProjectDocument} d JOIN ${ChecklistName} c ON c.customerId = d.customerId AND c.nameKey = d.nameKey
                JOIN ${Project} p ON p.id = c.sourceId AND p.id = coalesce(d.projectId, p.id)
            WHERE d.expiresOn <= ${addDays(
                day,
                EXPIRY_WARNING_DAYS,
            )} AND NOT EXISTS (SELECT 1 FROM projectDocument later
                WHERE later.customerId = d.customerId AND later.nameKey = d.nameKey AND later.deleted = 0
                    AND p.id = coalesce(later.projectId, p.id) AND coalesce(later.expiresOn, '9999') > d.expiresOn)
            GROUP BY +d.id
            UNION ALL
            SELECT 'milestone', m.id, p.id, p.customerId, p.title, m.dueDate, m.title, NULL
            FROM ${Project} p JOIN ${Milestone} m ON m.projectId = p.id
            WHERE p.stage IN ${RUNNING_STAGES} AND m.progressPct < 100 AND m.dueDate < ${day}
                AND NOT (m.isInspection = 1 AND EXISTS (SELECT 1 FROM ${Visit} v WHERE v.projectId = p.id AND ${awaitsReport}))
            UNION ALL
            SELECT 'report', v.id, p.id, p.customerId, p.title, date(v.date, ${`+${REPORT_DAYS} days`}), '', NULL
            FROM ${Project} p JOIN ${Visit} v ON v.projectId = p.id
            WHERE p.stage IN ${RUNNING_STAGES} AND ${awaitsReport}
        ) alert ORDER BY date, id LIMIT ${limit}`);
}

/** Unpaid instalments, papers that run out with no renewal, late milestones and reports to write, the oldest first. */
export async function listAlerts({offset, limit}: Page): Promise<ProjectAlert[]> {
    const alerts = await Promise.all([instalmentAlerts(), otherAlerts(offset + limit)]);
    return alerts
        .flat()
        .sort((a, b) => daysBetween(b.date, a.date))
        .slice(offset, offset + limit);
}
