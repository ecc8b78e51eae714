// Every record that is stored and synced.
export {Attachment} from './Attachment';
export {Crop} from './Crop';
export {Customer} from './Customer';
export {HarvestPlan} from './HarvestPlan';
export {InputPackage} from './InputPackage';
export {Municipality} from './Municipality';
export {Organization} from './Organization';
export {Plot} from './Plot';
export {Product} from './Product';
export {Property} from './Property';
export {StageSighting} from './StageSighting';
export {Task} from './Task';
export {User} from './User';
export {Visit} from './Visit';
export {VisitReview} from './VisitReview';
export {YieldEstimate} from './YieldEstimate';
