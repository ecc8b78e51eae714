import type {Attachment} from '../../../entities/Attachment';
import type {Observation, Recommendation} from '../../../entities/visitRecord';
import {isFound} from '../../../rules/scouting/verdict';

/** A stage that was only carried over from an earlier observation is nothing new. */
export function isBlankObservation(seen: Observation, all: Observation[], attachments: Attachment[]): boolean {
    const earlier = all.slice(0, all.indexOf(seen));
    const repeatsStage = earlier.some(other => other.plotId === seen.plotId && other.stage === seen.stage);
    return (
        (!seen.stage || repeatsStage) &&
        !seen.problem &&
        !seen.note &&
        isFound(seen) === null &&
        !attachments.some(photo => photo.partId === seen.id)
    );
}

export const isBlankRecommendation = (advice: Recommendation) => !advice.productId && !advice.note;
