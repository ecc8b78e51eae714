// Every kind of reason for which a customer can be due a visit.
export {dueByAction} from '../../actions/actions';
export {dueByCadence, dueByMissedVisit, dueByTask} from './visitReasons';
export {keyStagesDue} from '../../harvest/dueStages';
export {soilAnalysesDue} from '../../soil/dueAnalyses';
export {dueBySignal} from '../../insights/signals';
export {dueByInspection} from '../../projects/inspections';
export {dueByFinding, dueByOutbreak} from '../../scouting/dueReasons';
