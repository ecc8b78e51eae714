import type {DraftOf} from '../../entities/core/entity';
import {Cultivar, cultivarKey} from '../../entities/Cultivar';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {refuse} from '../../rules/refusal';
import {db, type Reader, sql, write} from '../database';

export function listCultivars(cropId: string | null | undefined, reader: Reader = db): Promise<Cultivar[]> {
    return reader.find(Cultivar, sql`cropId = ${cropId ?? ''} ORDER BY name`);
}

export function cultivarNamed<Named extends {name: string}>(cultivars: Named[], name: string): Named | undefined {
    return cultivars.find(cultivar => cultivarKey(cultivar.name) === cultivarKey(name));
}

function namesOnPlans(cropId: string, reader: Reader): Promise<{name: string}[]> {
    return reader.rows(
        sql`SELECT DISTINCT cultivar AS name FROM ${HarvestPlan} WHERE cropId = ${cropId} AND cultivar <> '' ORDER BY 1`,
    );
}

/** The names that plans use and the catalogue lacks. */
export async function uncataloguedNames(cropId: string): Promise<string[]> {
    const [cultivars, used] = await Promise.all([listCultivars(cropId), namesOnPlans(cropId, db)]);
    return used.map(({name}) => name).filter(name => !cultivarNamed(cultivars, name));
}

/** A new name goes to the plans that have the old one. */
export function saveCultivar(id: string, changes: Partial<DraftOf<typeof Cultivar>>): Promise<Cultivar> {
    return write(async transaction => {
        const stored = await transaction.get(Cultivar, id);
        const saved = await transaction.save(Cultivar, {...stored, ...changes, id} as DraftOf<typeof Cultivar>);
        const others = (await listCultivars(saved.cropId, transaction)).filter(other => other.id !== id);
        if (cultivarNamed(others, saved.name)) {
            refuse('cultivars.nameTaken', 'name');
        }
        if (stored && stored.name !== saved.name) {
            const spellings = (await namesOnPlans(saved.cropId, transaction))
                .map(({name}) => name)
                .filter(name => cultivarNamed([stored], name));
            const named = sql`cropId = ${saved.cropId} AND cultivar IN ${spellings}`;
            await transaction.updateWhere(HarvestPlan, named, {cultivar: saved.name});
        }
        return saved;
    });
}
