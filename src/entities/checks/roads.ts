import {forbid} from '../../rules/refusal';
import {defineCheck} from '../core/check';
import {LegCorrection, legCorrectionId} from '../LegCorrection';

export const oneCorrectionPerAgentAndLeg = defineCheck(LegCorrection, async ({after}) => {
    if (after.id !== legCorrectionId(after.agentId, after.origin, after.destination)) {
        forbid();
    }
});
