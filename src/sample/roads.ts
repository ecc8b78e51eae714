import {ROAD_PACK_ID, RoadPack} from '../entities/RoadPack';
import {runToEnd} from '../lib/steps';
import {t} from '../locales';
import {buildPack} from '../rules/roads/pack/buildPack';
import {describePiece} from '../rules/roads/pack/piece';
import {addSampleFile} from './files';
import {TOWNS} from './land';
import {madeUpRoads} from './roadNetwork';
import type {Sample} from './sample';

/** Its river parts the first agent's base from a third of her growers. */
const REGION = {corner: {lat: -25.38, lng: -54.02}, side: 34, spacingKm: 3, riverAt: 0.62, bridgeEvery: 8};

export function addRoads(sample: Sample): void {
    if (sample.hasRoads) {
        const towns = TOWNS.map((town, at) => ({...town, streets: at < 2 ? 9 : 4}));
        const pieces = runToEnd(buildPack(madeUpRoads({...REGION, seed: sample.seed, towns})))
            .map(describePiece)
            .map(({content, ...entry}) => ({...entry, file: addSampleFile(sample, content)}));
        sample.add(RoadPack, {id: ROAD_PACK_ID, name: t('roads.madeUp'), loadedAt: sample.now, pieces});
    }
}
