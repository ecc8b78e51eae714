import {derivedId} from '../lib/ids';
import {plainWords} from '../rules/customers/words';
import {FIELD_STAFF} from '../rules/roles';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {name, text} from './core/fields';

export const Municipality = defineEntity({
    name: 'municipality',
    scope: 'organization',
    fields: {name: name(), state: text(40)},
    writers: FIELD_STAFF,
    naturalKey: town => [plainWords(town.name)],
    tellsApart: ['state'],
});
export type Municipality = RecordOf<typeof Municipality>;

/** Spellings of one town share an id, so totals cannot split over them. A renamed town among `listed` keeps its own. */
export function municipalityId(townName: string, state = '', listed: {id: string}[] = []): string {
    let id = derivedId('municipality', fold(townName), fold(state));
    while (listed.some(town => town.id === id)) {
        id = derivedId('municipality', id);
    }
    return id;
}
