import type {Sample} from './sample';

/** Crops, products and input packages. */
export function addCatalogue(_sample: Sample): void {}
