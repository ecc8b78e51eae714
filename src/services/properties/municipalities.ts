import {Municipality, municipalityId} from '../../entities/Municipality';
import {fold} from '../../lib/text';
import {plainWords} from '../../rules/customers/words';
import {refuse} from '../../rules/refusal';
import {db, type Undo, write, writeWithUndo} from '../database';
import {townOf} from '../importing/farms';

export function townLabel({name, state}: Pick<Municipality, 'name' | 'state'>): string {
    return state ? `${name} - ${state}` : name;
}

export async function listMunicipalities(): Promise<Municipality[]> {
    const towns = (await db.find(Municipality)).map(town => ({town, key: fold(town.name)}));
    return towns.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({town}) => town);
}

const readTown = (typed: string) => townOf({municipality: typed.trim(), state: null}) as {name: string; state: string};

/** Takes `Toledo` or `Toledo - PR`. A town that is already listed is reused, and gains its state if it had none. */
export function addMunicipality(typed: string): Promise<Municipality> {
    const {name, state} = readTown(typed);
    return write(async tx => {
        const listed = await tx.find(Municipality);
        const namesakes = listed.filter(town => plainWords(town.name) === plainWords(name));
        const same = namesakes.find(town => town.state === state);
        const only = namesakes.length === 1 ? namesakes[0] : null;
        if (same || (only && !state)) {
            return same ?? namesakes[0];
        }
        return tx.save(
            Municipality,
            only && !only.state ? {...only, state} : {id: municipalityId(name, state, listed), name, state},
        );
    });
}

export function renameMunicipality(id: string, typed: string): Promise<Undo> {
    const {name, state} = readTown(typed);
    const isSame = (town: Municipality) =>
        plainWords(town.name) === plainWords(name) && (!state || !town.state || town.state === state);
    return writeWithUndo(async tx => {
        const twin = (await tx.find(Municipality)).find(town => town.id !== id && isSame(town));
        return twin
            ? refuse('properties.towns.listed', 'name', {town: townLabel(twin)})
            : tx.update(Municipality, id, {name, state});
    });
}
