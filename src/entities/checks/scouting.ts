import {dateAt} from '../../rules/dates';
import {forbid, refuse} from '../../rules/refusal';
import {stageRank} from '../../rules/scouting/stages';
import {defineCheck, defineDeviceCheck} from '../core/check';
import {Crop} from '../Crop';
import {Outbreak} from '../Outbreak';
import {SprayApplication} from '../SprayApplication';
import {Target} from '../Target';
import {mayRecord, Visit} from '../Visit';

export const targetStagesAreTheCrops = defineCheck(Target, async ({after}, lookup) => {
    const stages = (await lookup.get(Crop, after.cropId))?.stages ?? [];
    for (const [at, span] of [...after.levels, after].entries()) {
        const path = at < after.levels.length ? `levels.${at}.` : '';
        const [from, until] = (['fromStage', 'untilStage'] as const).map(end =>
            span[end] ? stageRank(stages, span[end]) ?? refuse('scouting.errors.unknownStage', path + end) : NaN,
        );
        if (until <= from) {
            refuse('scouting.errors.stageOrder', `${path}untilStage`);
        }
    }
});

export const anOutbreakIsItsFinders = defineCheck(Outbreak, ({actor, before, after}) => {
    if (!mayRecord(actor, after) || !mayRecord(actor, before && !before.deleted ? before : after)) {
        forbid();
    }
});

export const anApplicationFollowsItsAdvice = defineDeviceCheck(SprayApplication, async ({after, now}, lookup) => {
    const visit = await lookup.get(Visit, after.visitId);
    if (visit && !after.deleted && (after.date < visit.date || after.date > dateAt(now, visit.zone))) {
        refuse('scouting.errors.appliedOn', 'date');
    }
});

/** The first safe day to harvest rests on it. */
export const anAppliedSprayStays = defineDeviceCheck(Visit, async ({before, after}, lookup) => {
    const isGone = (sprayId: string) => after.deleted || !after.sprays.some(({id}) => id === sprayId);
    const gone = before?.sprays.filter(({id}) => isGone(id)) ?? [];
    const applications = gone.length > 0 ? await lookup.ofCustomer(SprayApplication, after.customerId) : [];
    if (applications.some(({sprayId}) => gone.some(({id}) => id === sprayId))) {
        refuse('scouting.errors.applied');
    }
});
