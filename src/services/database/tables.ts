// Every projection and local table.
export {CustomerWord} from '../customers/words';
export {ExportedVisit} from '../visits/agenda/exportedVisitTable';
export {Finding} from '../scouting/findingTable';
export {KeptReport} from '../visits/record/keptReportTable';
export {PlanApplication, PlanPlot} from '../harvest/projections';
export {VisitStage} from '../harvest/sightings';
export {ChecklistName} from '../projects/checklistNames';
export {Instalment} from '../projects/instalments';
export {SyncChange, SyncLink, SyncRefusal, SyncUpload, SeenReview} from '../sync/tables';
export {OrderedLine} from '../orders/orderLines';
export {NeedSummary} from '../insights/needSummary';
export {Summed} from './summaries';
