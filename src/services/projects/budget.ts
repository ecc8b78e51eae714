import {parse} from '../../entities/core/parse';
import {Project} from '../../entities/Project';
import {type BudgetLine, budgetLine, type ProjectCrop, projectCrop} from '../../entities/projectParts';
import {fieldsTypedOver, sourceKeyOf} from '../../factories/projects/fromPlans';
import {sumOf} from '../../lib/lists';
import {lineCents} from '../../rules/projects/budget';
import {refuse} from '../../rules/refusal';
import {db, type Undo, writeWithUndo} from '../database';
import {copiesOfPlans} from './plans';

type Budget = Pick<Project, 'lines' | 'crops'>;

/** Items are found by their content, since sync may have moved them while the form was open. */
function replaced<Item>(items: Item[], before: Item | null, after: Item | null): Item[] {
    const at = before ? items.findIndex(item => JSON.stringify(item) === JSON.stringify(before)) : items.length;
    return at < 0
        ? refuse('errors.notFound')
        : [...items.slice(0, at), ...(after ? [after] : []), ...items.slice(at + 1)];
}

function changeBudget(projectId: string, change: (budget: Budget) => Partial<Budget>): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const {lines, crops, budgetCents} = await transaction.require(Project, projectId);
        // A total that came from lines goes with them; only a typed estimate outlives them.
        const estimate = sumOf(lines, lineCents) > 0 ? 0 : budgetCents;
        await transaction.update(Project, projectId, {...change({lines, crops}), budgetCents: estimate});
    });
}

/** Adds a line when there is no `before`, and removes it when there is no `after`. */
export async function replaceLine(
    projectId: string,
    before: BudgetLine | null,
    after: BudgetLine | null,
): Promise<Undo> {
    const line = after && parse(budgetLine, after);
    if (line && before?.fromPlan) {
        const [copy] = await copiesOfPlans(db, [before.cropKey ?? '']);
        const planned = copy?.lines.find(source => sourceKeyOf(source) === sourceKeyOf(before));
        line.typed = {
            of: before.typed?.of ?? before.description,
            fields: fieldsTypedOver(before, line, planned, before.typed?.fields),
        };
    }
    return changeBudget(projectId, ({lines}) => ({lines: replaced(lines, before, line)}));
}

/** Like `replaceLine`. A crop that is removed takes its lines with it. */
export async function replaceCrop(
    projectId: string,
    before: ProjectCrop | null,
    after: ProjectCrop | null,
): Promise<Undo> {
    const crop = after && parse(projectCrop, after);
    if (crop && before?.planMarks) {
        const [copy] = await copiesOfPlans(db, [before.key]);
        crop.typed = fieldsTypedOver(before, crop, copy?.crop, before.typed);
    }
    return changeBudget(projectId, ({crops, lines}) => ({
        crops: replaced(crops, before, crop),
        lines: crop ? lines : lines.filter(line => line.cropKey !== before?.key),
    }));
}
