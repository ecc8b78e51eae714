import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, list, name, notes, optional, percent, ref, text} from './core/fields';
import {MAX_YIELD_KG_HA} from './Crop';

export const USES_OF_FUNDS = ['asPlanned', 'partly', 'diverted'] as const;

/** What a visit to a project found. Its photos are the visit's. */
export const Inspection = defineEntity({
    name: 'inspection',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        projectId: ref('project'),
        visitId: ref('visit'),
        milestoneId: optional(id()),
        agentId: ref('user'),
        /** The day that the report was made. */
        date: calendarDate(),
        findings: list(
            z.object({
                cropKey: id(),
                foundHa: z.number().min(0).max(1_000_000),
                stage: name(80),
                revisedYieldKgHa: z.number().min(0).max(MAX_YIELD_KG_HA),
            }),
            50,
        ),
        /** How far a purchase, a building or a service has got. */
        progressPct: optional(percent()),
        useOfFunds: z.enum(USES_OF_FUNDS),
        remarks: notes(),
        advice: text(5000),
    },
    indexes: [['projectId'], ['visitId'], ['customerId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
    frozen: () => ['projectId', 'visitId'],
    validate: ({useOfFunds, remarks}) => [
        useOfFunds !== 'asPlanned' && !remarks && {path: 'remarks', key: 'projects.errors.explainFunds'},
    ],
});
export type Inspection = RecordOf<typeof Inspection>;

export const inspectionIdOf = (visitId: string) => derivedId('inspection', visitId);
