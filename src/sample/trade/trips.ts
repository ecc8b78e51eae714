import {Customer} from '../../entities/Customer';
import {Organization} from '../../entities/Organization';
import {Property} from '../../entities/Property';
import {Trip} from '../../entities/Trip';
import {User} from '../../entities/User';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {distanceKm, type LatLng} from '../../rules/geo';
import type {TrackPoint} from '../../rules/trade/trips';
import type {Sample} from '../sample';

const TRIPS_PER_AGENT = 8;
const STEPS_PER_LEG = 14;

/** A winding line through some farms, with a stretch of the second leg missing. */
function trackThrough(sample: Sample, stops: LatLng[], start: number): TrackPoint[] {
    const track = stops.slice(1).flatMap((to, leg) =>
        Array.from({length: STEPS_PER_LEG}, (_, step): TrackPoint => {
            const along = (axis: keyof LatLng) =>
                stops[leg][axis] +
                ((to[axis] - stops[leg][axis]) * step) / STEPS_PER_LEG +
                sample.random.between(-0.004, 0.004);
            return [along('lng'), along('lat'), start + (leg * STEPS_PER_LEG + step) * 90_000];
        }),
    );
    track.splice(STEPS_PER_LEG + 4, 5);
    return track;
}

export function addTrips(sample: Sample): void {
    const {random, today} = sample;
    const [{kmRateCents}] = sample.all(Organization);
    const supervisor = sample.all(User).find(user => user.role === 'supervisor') as User;
    const owners = new Map(sample.all(Customer).map(customer => [customer.id, customer.ownerId]));

    for (const {id: agentId} of sample.all(User).filter(user => user.role === 'agent')) {
        const farms = sample
            .all(Property)
            .filter(farm => owners.get(farm.customerId) === agentId && farm.lat !== null) as LatLng[];
        let startOdo = random.int(30_000, 90_000);
        for (let back = TRIPS_PER_AGENT; back > 0 && farms.length > 0; back--) {
            const date = addDays(today, 1 - back * 2);
            const stops = Array.from({length: 4}, () => random.pick(farms));
            const km = Math.round(
                1.3 * stops.slice(1).reduce((sum, stop, leg) => sum + distanceKm(stops[leg], stop), 20),
            );
            const status = back <= 2 ? 'closed' : back === 3 ? 'rejected' : 'approved';
            sample.add(Trip, {
                ...{agentId, date, status, startOdo, kmRateCents},
                endOdo: (startOdo += km),
                purpose: t(`sampleCatalogue.trips.${random.pick(['visits', 'scouting', 'proposals'] as const)}`),
                recordsTrack: back <= 3,
                track: back <= 3 ? trackThrough(sample, stops, Date.parse(`${date}T11:00Z`)) : [],
                expenses: [
                    {id: sample.nextId(), type: 'meal', amountCents: random.int(32, 55) * 100},
                    ...(random.chance(0.5) ? [{id: sample.nextId(), type: 'toll' as const, amountCents: 18_40}] : []),
                ],
                reason: status === 'rejected' ? t('sampleCatalogue.remarks.noReceipt') : '',
                decidedBy: status === 'closed' ? null : supervisor.id,
            });
        }
    }
}
