// Every kind of reason for which a customer can be due a visit.
export {dueByCadence, dueByMissedVisit, dueByTask} from './visitReasons';
export {keyStagesDue} from '../harvest/dueStages';
export {dueByInspection} from '../projects/inspections';
