import {forbid} from '../../rules/refusal';
import {defineCheck} from '../core/check';
import {DayRoute, dayRouteId} from '../DayRoute';
import {WorkProfile, workProfileId} from '../WorkProfile';

/** Otherwise one agent could take the id that a colleague's record needs. */
export const oneProfilePerAgent = defineCheck(WorkProfile, async ({after}) => {
    if (after.id !== workProfileId(after.agentId)) {
        forbid();
    }
});

export const oneRoutePerAgentAndDay = defineCheck(DayRoute, async ({after}) => {
    if (after.id !== dayRouteId(after.agentId, after.date)) {
        forbid();
    }
});
