import type {Project} from '../../../entities/Project';
import {loanTerms} from '../../../entities/projectParts';
import {cents} from '../../../entities/core/fields';
import {termProblems} from '../../../rules/finance/loan';
import {analyse} from '../../../rules/projects/analysis';
import type {Option} from './Results';

/** The figures of terms that may be half typed; null until they make a loan. */
export function optionOf(project: Project, typed: unknown): Option | null {
    const terms = loanTerms.safeParse(typed).data;
    const isLoan = terms && termProblems(terms).length === 0 && cents().min(1).safeParse(project.financedCents).success;
    return isLoan ? {terms, ...analyse({...project, loan: terms})} : null;
}
