import type {Sample} from './sample';

/** Municipalities, properties and plots. */
export function addLand(_sample: Sample): void {}
