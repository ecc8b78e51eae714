import type {Sample} from './sample';

/** Projects. */
export function addProjects(_sample: Sample): void {}
