// Every record that is stored and synced.
export {Attachment} from './Attachment';
export {Customer} from './Customer';
export {Municipality} from './Municipality';
export {Organization} from './Organization';
export {Product} from './Product';
export {Property} from './Property';
export {Task} from './Task';
export {User} from './User';
export {Visit} from './Visit';
export {VisitReview} from './VisitReview';
