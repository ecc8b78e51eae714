import {Leaflet} from '../../entities/Leaflet';
import {Target} from '../../entities/Target';
import {fold} from '../../lib/text';
import {defineDoubt} from '../doubts/doubt';
import {oddChanges} from '../doubts/oddChanges';
import {starterTargets} from './starterTargets';
import {listTargets} from './targets';

export const targetDoubts = defineDoubt(Target, async (target, reader, _, stored) => {
    const before = stored ?? starterTargets().find(({id}) => id === target.id);
    const hasNamesake = (await listTargets(reader)).some(
        ({id, cropId, name}) => id !== target.id && cropId === target.cropId && fold(name) === fold(target.name),
    );
    return [
        hasNamesake && target.name !== before?.name && {path: 'name', key: 'doubts.namesake'},
        ...target.levels.flatMap((level, at) => {
            const earlier = before?.levels.find(
                ({fromStage, countUnit}) => fromStage === level.fromStage && countUnit === level.countUnit,
            );
            return oddChanges(['grain', 'seed'], level, earlier, {path: `levels.${at}.`});
        }),
    ];
});

export const leafletDoubts = defineDoubt(Leaflet, (leaflet, _reader, _today, before) =>
    oddChanges(['minDoseHa', 'maxDoseHa', 'preHarvestDays', 'reentryHours'], leaflet, before),
);
