import {z} from 'zod';
import {outbreakId} from '../../entities/Outbreak';
import {hasTakenPlace, Visit} from '../../entities/Visit';
import {isFound, verdictOf, VERDICTS} from '../../rules/scouting/verdict';
import {defineProjection} from '../database/localTable';

/** Each target of the catalogue that a visit found. */
export const Finding = defineProjection({
    name: 'finding',
    source: Visit,
    columns: {
        date: z.string(),
        agentId: z.string(),
        problem: z.string(),
        verdict: z.enum(VERDICTS).nullable(),
        outbreakId: z.string().nullable(),
    },
    indexes: [['customerId', 'date'], ['date'], ['outbreakId']],
    rows: visit =>
        (hasTakenPlace(visit) ? visit.observations : [])
            .filter(seen => seen.scouting && isFound(seen))
            .map(seen => ({
                date: visit.date,
                agentId: visit.agentId,
                problem: seen.problem,
                verdict: verdictOf(seen),
                outbreakId: seen.scouting?.spreads ? outbreakId(seen.id) : null,
            })),
});
