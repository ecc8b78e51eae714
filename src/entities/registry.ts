import type {Entity} from './core/entity';
import * as declared from './index';

export const ENTITIES: Entity[] = Object.values(declared);

const byName = new Map(ENTITIES.map(entity => [entity.name, entity]));

export function entityNamed(name: string): Entity | undefined {
    return byName.get(name);
}
