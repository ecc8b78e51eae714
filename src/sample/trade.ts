import type {Sample} from './sample';

/** Orders, receipts, credit, trips and loads. */
export function addTrade(_sample: Sample): void {}
