// Every rule that needs more than the record itself.
export {emailIsUnique, anAdministratorRemains, organizationIsTheActors} from './accounts';
