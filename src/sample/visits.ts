import type {Sample} from './sample';

/** Visits, tasks and work profiles. */
export function addVisits(_sample: Sample): void {}
