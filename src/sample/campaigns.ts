import type {Sample} from './sample';

/** Tactical actions. */
export function addCampaigns(_sample: Sample): void {}
