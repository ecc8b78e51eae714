import {createStore} from 'zustand/vanilla';
import {Property} from '../../entities/Property';
import {ROAD_PACK_ID, RoadPack} from '../../entities/RoadPack';
import {WorkProfile} from '../../entities/WorkProfile';
import type {LatLng} from '../../rules/geo';
import {db, sql} from '../database';

/** Counts the times that roads became usable with no record changing: pieces arrived, or a network opened. */
export const roadArrivals = createStore(() => 0);

export const announceRoads = () => roadArrivals.setState(count => count + 1);

/** Changes whenever the roads to draw may have; null with no pack. It leaves the long list of pieces unread. */
export async function roadsVersion(): Promise<string | null> {
    const [pack] = await db.rows<Pick<RoadPack, 'loadedAt'>>(
        sql`SELECT loadedAt FROM ${RoadPack} WHERE id = ${ROAD_PACK_ID}`,
    );
    return pack ? `${pack.loadedAt} ${roadArrivals.getState()}` : null;
}

/** The bases and farms that the user can read, with one farm standing for its neighbours. */
export async function workplaces(): Promise<LatLng[]> {
    const [farms, profiles] = await Promise.all([
        db.rows<LatLng>(sql`SELECT avg(lat) AS lat, avg(lng) AS lng FROM ${Property} WHERE lat IS NOT NULL
            GROUP BY round(lat, 1), round(lng, 1)`),
        db.find(WorkProfile),
    ]);
    return [...farms, ...profiles.flatMap(profile => profile.base ?? [])];
}

export async function fetchRoads(): Promise<void> {
    if (await roadsVersion()) {
        await (await import('./pieces')).fetchMyPieces();
    }
}
