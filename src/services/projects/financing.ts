import type {BorrowerDetails} from '../../entities/Borrower';
import {parseFields} from '../../entities/core/parse';
import {CreditLine} from '../../entities/CreditLine';
import {Project} from '../../entities/Project';
import {ProjectContract} from '../../entities/ProjectContract';
import type {Loan} from '../../entities/projectParts';
import {financingProblems} from '../../entities/projectReadiness';
import {sumOf} from '../../lib/lists';
import {type Condition, conditionsOf} from '../../rules/finance/eligibility';
import {Refusal} from '../../rules/refusal';
import {type Reader, sql, write} from '../database';
import {today} from '../session/clock';

export type Financing = Pick<Project, 'ownCents' | 'financedCents' | 'loan' | 'alternative'>;

export interface LineFit {
    line: CreditLine;
    conditions: Condition[];
}

/** What the grower has asked for or been granted in the season's other projects. Ideas do not count. */
function seasonLoans(reader: Reader, {id, customerId, season}: Project) {
    return reader.decoded<Pick<Project, 'loan' | 'financedCents'>>(
        Project,
        sql`SELECT p.loan AS loan, coalesce((SELECT amountCents FROM ${ProjectContract}
                WHERE projectId = p.id AND answer != 'waiting'), p.financedCents) AS financedCents
            FROM ${Project} p WHERE customerId = ${customerId} AND +season = ${season} AND id != ${id} AND stage != 'idea'
                AND (coalesce(outcome, 'completed') = 'completed' OR EXISTS (SELECT 1 FROM projectEntry
                    WHERE projectId = p.id AND kind = 'disbursement' AND deleted = 0))`,
    );
}

export async function lineFitsOf(
    reader: Reader,
    project: Project,
    borrower: BorrowerDetails,
    lines: CreditLine[],
): Promise<LineFit[]> {
    const others = lines.some(line => line.seasonCeilingCents) ? await seasonLoans(reader, project) : [];
    return lines.map(line => {
        const usedCents = sumOf(others, other => (other.loan?.creditLineId === line.id ? other.financedCents : 0));
        const loan = {
            seasonCents: usedCents + (project.financedCents || project.budgetCents),
            releaseDate: project.loan?.releaseDate ?? today(),
        };
        return {line, conditions: conditionsOf(line, borrower, loan)};
    });
}

/** Terms on a credit line take its rate as it is now. */
export function atLineRates(financing: Financing, lines: CreditLine[]): Financing {
    const rated = (terms: Loan | null) =>
        terms && {...terms, yearlyRatePct: (lines.find(({id}) => id === terms.creditLineId) ?? terms).yearlyRatePct};
    return {...financing, loan: rated(financing.loan), alternative: rated(financing.alternative)};
}

/** Refuses terms that no longer fit the budget or their line, even if they are saved unchanged. */
export function saveFinancing(projectId: string, financing: Financing): Promise<Project> {
    return write(async transaction => {
        const lines = await transaction.find(CreditLine);
        const changes = {...atLineRates(financing, lines), ownCents: financing.ownCents ?? 0};
        const problems = financingProblems(
            parseFields(Project, {...(await transaction.require(Project, projectId)), ...changes}),
            lines,
        );
        if (problems.length > 0) {
            throw new Refusal(problems);
        }
        return transaction.update(Project, projectId, changes);
    });
}
