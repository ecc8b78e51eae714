import {Outbreak, outbreakId} from '../../entities/Outbreak';
import {Property} from '../../entities/Property';
import {hasTakenPlace, Visit} from '../../entities/Visit';
import {placeOf} from '../../rules/geo';
import {blurred} from '../../rules/scouting/outbreaks';
import {isFound} from '../../rules/scouting/verdict';
import {changesTo, storedCopies} from '../database/changes';
import type {Transaction} from '../database/writer';

const spreadingIn = (visit: Visit | null) =>
    visit && !visit.deleted && hasTakenPlace(visit)
        ? visit.observations.filter(seen => seen.scouting?.spreads && isFound(seen))
        : [];

async function outbreaksOf(transaction: Transaction, visit: Visit) {
    const {propertyId, checkIn, date, agentId} = visit;
    const [property] = (await storedCopies(transaction, Property, propertyId ? [propertyId] : [])).values();
    return spreadingIn(visit).flatMap(({id, scouting}) => {
        const place =
            placeOf(property) ?? scouting?.points.find(point => point.position)?.position ?? checkIn?.position;
        return place && scouting
            ? [{id: outbreakId(id), targetId: scouting.targetId, date, agentId, ...blurred(place), deleted: false}]
            : [];
    });
}

/** A finding of a spreading target raises an outbreak, and correcting or removing the finding withdraws it. */
export async function outbreaksFollowVisits(transaction: Transaction): Promise<void> {
    for (const {before, after} of changesTo(Visit, transaction)) {
        const ids = [...spreadingIn(before), ...spreadingIn(after)].map(seen => outbreakId(seen.id));
        if (ids.length > 0) {
            const stored = await storedCopies(transaction, Outbreak, ids);
            const wanted = await outbreaksOf(transaction, after);
            const isNews = (draft: (typeof wanted)[number]) =>
                Object.entries(draft).some(
                    ([field, value]) => stored.get(draft.id)?.[field as keyof Outbreak] !== value,
                );
            const withdrawn = [...stored.values()].filter(
                ({id, deleted}) => !deleted && !wanted.some(one => one.id === id),
            );
            await transaction.saveMany(Outbreak, [
                ...wanted.filter(isNews),
                ...withdrawn.map(outbreak => ({...outbreak, deleted: true})),
            ]);
        }
    }
}
