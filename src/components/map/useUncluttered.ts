import {useMemo} from 'react';
import type {MapInks, MapScene} from '../../device/map/scene';
import {type Bounds, boundsOf, toVertex} from '../../rules/geo/shapes';
import {unclutter} from './unclutter';

/** The scene with its markers spread or grouped for a scale. A tap on a group shows its members. */
export function useUncluttered(
    scene: MapScene,
    scale: number,
    inks: MapInks,
    show: (bounds: Bounds) => void,
): MapScene {
    const {markers, leaders, groups} = useMemo(
        () => unclutter(scene.markers ?? [], scale, inks.quiet),
        [scene.markers, scale, inks],
    );
    const lines = useMemo(
        () =>
            leaders.length > 0
                ? [...(scene.lines ?? []), {id: 'leaders', segments: leaders, color: inks.text, width: 1}]
                : scene.lines,
        [scene.lines, leaders, inks],
    );
    const onSelect = (id: string) => {
        const members = groups.get(id);
        return members ? show(boundsOf(members.map(toVertex))) : scene.onSelect?.(id);
    };
    return {...scene, markers, lines, onSelect};
}
