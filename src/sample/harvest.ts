import type {Sample} from './sample';

/** Harvest plans and estimates. */
export function addHarvest(_sample: Sample): void {}
