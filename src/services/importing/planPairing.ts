import type {HarvestPlan} from '../../entities/HarvestPlan';
import {optionsOf, t} from '../../locales';
import {daysBetween} from '../../rules/dates';
import {SAME_FIELD_SHARE} from '../../rules/harvest/plan';
import type {Shift} from '../../rules/harvest/sequence';
import {tidy} from '../../rules/units';
import type {PlannedLand} from '../harvest/land';
import type {ImportJob} from './importer';
import type {Entry} from './planEntries';

/** A stored plan of the same crop may be the same plan, moved, if its planting is this close. */
const MOVED_WITHIN_DAYS = 60;
const LOOKALIKES = ['bySize', 'revised', 'added'] as const;

export const sameArea = (entry: Entry, plan: HarvestPlan) => tidy(entry.plan.areaHa) === tidy(plan.areaHa);
export const sameYield = (entry: Entry, plan: HarvestPlan) => tidy(entry.plan.yieldKgHa) === tidy(plan.yieldKgHa);

/** The dates that a plan had before a late planting or harvest moved it, which an older sheet still gives. */
export const formerDatesOf = (plan: HarvestPlan, {plans}: PlannedLand): Shift[] =>
    plans.flatMap(other => other.shifts).filter(shift => shift.planId === plan.id);

function daysApart({plan: {plantDate}}: Entry, plan: HarvestPlan, here: PlannedLand): number {
    const distanceTo = (dated: Pick<HarvestPlan, 'plantDate'>) =>
        plantDate && dated.plantDate ? Math.abs(daysBetween(plantDate, dated.plantDate)) : 0;
    return Math.min(...[plan, ...formerDatesOf(plan, here)].map(distanceTo));
}

/** Of about the same size, or too large to stand side by side. */
function isLikelyOneField({plan: {areaHa}, plotIds}: Entry, plan: HarvestPlan, {land}: PlannedLand): boolean {
    const plot = plan.plots.length > 0 ? land.plots.find(({id}) => plotIds.includes(id)) : undefined;
    return (
        Math.min(areaHa, plan.areaHa) >= Math.max(areaHa, plan.areaHa) * SAME_FIELD_SHARE ||
        tidy(areaHa + plan.areaHa) > ((plot ?? land).areaHa ?? Infinity)
    );
}

/** Gives each row the stored plan that it stands for, if there is one, trying the surest likenesses first. */
export function pairWithStored(entries: Entry[], lands: Map<string, PlannedLand>, job: ImportJob): void {
    const taken = new Set<HarvestPlan>();
    function pairBy(isSame: (entry: Entry, plan: HarvestPlan, days: number, here: PlannedLand) => boolean) {
        for (const entry of entries.filter(({before, propertyId}) => !before && lands.has(propertyId))) {
            const here = lands.get(entry.propertyId) as PlannedLand;
            const [found] = here.plans
                .filter(
                    plan => !taken.has(plan) && plan.cropId === entry.plan.cropId && plan.season === entry.plan.season,
                )
                .filter(
                    ({plots}) =>
                        entry.plotIds.length * plots.length === 0 ||
                        plots.some(use => entry.plotIds.includes(use.plotId)),
                )
                .filter(plan => isSame(entry, plan, daysApart(entry, plan, here), here))
                .sort((a, b) => Math.abs(a.areaHa - entry.plan.areaHa) - Math.abs(b.areaHa - entry.plan.areaHa));
            if (found) {
                taken.add(found);
                Object.assign(entry, {before: found, id: found.id});
            }
        }
    }
    const isAsStored = (entry: Entry, plan: HarvestPlan, days: number) =>
        sameArea(entry, plan) && days === 0 && (entry.plotIds.length === 0 || plan.plots.length > 0);
    pairBy(
        (entry, plan, days) =>
            isAsStored(entry, plan, days) && sameYield(entry, plan) && plan.cultivar === (entry.row.cultivar ?? ''),
    );
    pairBy((entry, plan, days) => isAsStored(entry, plan, days) && sameYield(entry, plan));
    pairBy(isAsStored);

    let way: string | undefined;
    const wayFor = ({row}: Entry) =>
        (way ??= job.settle({
            id: 'lookalikes',
            title: t('planImport.lookalikes.title'),
            why: t('planImport.lookalikes.why', {row: String(row.line)}),
            options: optionsOf('planImport.lookalikes', LOOKALIKES),
            chosen: LOOKALIKES[0],
            guessed: true,
        }));
    pairBy((entry, plan, days) => days <= MOVED_WITHIN_DAYS && wayFor(entry) !== 'added' && sameArea(entry, plan));
    pairBy(
        (entry, plan, days, here) =>
            days <= MOVED_WITHIN_DAYS &&
            (way === 'revised' || (way === 'bySize' && isLikelyOneField(entry, plan, here))),
    );
}
