// Every projection and local table.
export {PlanApplication, PlanPlot} from '../harvest/projections';
export {VisitStage} from '../harvest/sightings';
