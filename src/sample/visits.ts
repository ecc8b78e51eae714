import type {DraftOf} from '../entities/core/entity';
import {Customer} from '../entities/Customer';
import {Organization} from '../entities/Organization';
import {Property} from '../entities/Property';
import {Task} from '../entities/Task';
import {User} from '../entities/User';
import {Visit} from '../entities/Visit';
import {VisitReview} from '../entities/VisitReview';
import {addDays, instantAt, weekdayOf} from '../rules/dates';
import {MINUTE_MS} from '../rules/visits/checkIn';
import {offsetByKm, placeOf} from '../rules/geo';
import {groupBy} from '../lib/lists';
import {deviceZone} from '../services/session/clock';
import type {Sample} from './sample';
import {addPhotos, fieldRecorder, type Phrase, say, scrawl} from './visitRecords';

const PAST_VISITS = 10;
const RECORDED_DAYS = 75;
const CUSTOMERS_WITH_PHOTOS = 100;

const PURPOSES: Phrase[] = ['scouting', 'spraying', 'secondCrop', 'order', 'soil'];
const NEEDS: Phrase[] = ['quote', 'analysis', 'sprayer', 'delivery', 'papers'];
const TODAY: (Partial<DraftOf<typeof Visit>> & {purpose: Phrase})[] = [
    {purpose: 'spraying', durationMin: 45},
    {purpose: 'secondCrop', timing: 'fixed', startMinute: 14 * 60},
    {purpose: 'scouting', durationMin: 45},
    {purpose: 'order', timing: 'window', startMinute: 8 * 60, windowEndMinute: 11 * 60, durationMin: 30},
    {purpose: 'scouting', durationMin: 45},
];

type Standing = 'today' | 'booked' | 'missed' | 'overdue';

/** Of every twenty of an agent's customers, ten are booked, two were missed and the rest are waiting for a visit. */
function standingOf(rank: number): Standing {
    const place = rank % 20;
    return rank < TODAY.length ? 'today' : place < 10 ? 'booked' : place < 12 ? 'missed' : 'overdue';
}

function visitMaker(sample: Sample) {
    const {random} = sample;
    const [zone, midnight, weekday] = [deviceZone(), instantAt(sample.today), weekdayOf(sample.today)];
    const record = fieldRecorder(sample);
    /** Moves a weekend day away from today to a weekday. */
    const workday = (day: number) => {
        const dayOfWeek = (((weekday - 1 + day) % 7) + 7) % 7;
        return dayOfWeek < 5 ? day : day < 0 ? day - dayOfWeek + 4 : day + 7 - dayOfWeek;
    };

    return (customer: Customer, property: Property | undefined) => {
        const common = {customerId: customer.id, propertyId: property?.id ?? null, agentId: customer.ownerId, zone};
        const add = (day: number, details: Partial<DraftOf<typeof Visit>> = {}) => {
            const date = addDays(sample.today, day && workday(day));
            return sample.add(Visit, {...common, date, purpose: say(random.pick(PURPOSES)), ...details});
        };
        const addDone = (day: number, isSigned: boolean) => {
            const time = midnight + (workday(day) * 1440 + random.pick([485, 560, 630, 810, 900, 965])) * MINUTE_MS;
            const [isManual, distanceM] = [random.chance(0.07), random.chance(0.07) ? random.int(900, 3200) : 0];
            const place = placeOf(property);
            const position = place && {
                ...offsetByKm(place, distanceM / 1000, 0),
                accuracyM: isManual ? null : random.int(4, 18),
                manual: isManual,
            };
            const left = time + random.int(30, 65) * MINUTE_MS;
            return add(day, {
                status: 'done',
                kind: random.chance(0.08) ? 'unplanned' : 'visit',
                checkIn: {time, position, distanceM},
                checkOut: {time: left, position},
                ...(day >= -RECORDED_DAYS &&
                    record(customer.id, common.propertyId, addDays(sample.today, workday(day)))),
                internalNotes: random.chance(0.2) ? say('competitor') : '',
                signature: isSigned ? {name: customer.name, time: left, strokes: scrawl(sample)} : null,
            });
        };
        return {add, addDone};
    };
}

/** Each customer's past visits at about their cadence, a lived-in month around today, and the tasks that came of it. */
export function addVisits(sample: Sample): void {
    const {random} = sample;
    const [organization] = sample.all(Organization);
    const supervisor = sample.all(User).find(user => user.role === 'supervisor') as User;
    const propertiesOf = groupBy(sample.all(Property), property => property.customerId);
    const visitsTo = visitMaker(sample);
    const ranks = new Map<string, number>();

    function addAftermath(visit: Visit, isLatest: boolean): void {
        const about = {customerId: visit.customerId, visitId: visit.id};
        if (random.chance(isLatest ? 0.45 : 0.1)) {
            const dueDate = isLatest ? addDays(sample.today, random.int(-3, 12)) : addDays(visit.date, 3);
            sample.add(Task, {...about, text: say(random.pick(NEEDS)), dueDate, done: !isLatest});
        }
        if (visit.date >= addDays(sample.today, -RECORDED_DAYS) && random.chance(isLatest ? 0.3 : 0.8)) {
            const isDoubted = visit.checkInFlag === 'far';
            sample.add(VisitReview, {
                ...about,
                reviewerId: supervisor.id,
                outcome: isDoubted ? 'followUp' : 'approved',
                comment: isDoubted ? say('doubted') : say('praised'),
                createdAt: visit.checkOut?.time,
            });
        }
    }

    sample.all(Customer).forEach((customer, index) => {
        const {add, addDone} = visitsTo(customer, propertiesOf.get(customer.id)?.[0]);
        const cadence = organization[`cadenceDays${customer.class}`];
        const rank = ranks.get(customer.ownerId) ?? 0;
        const standing = customer.status === 'inactive' ? 'overdue' : standingOf(rank);
        ranks.set(customer.ownerId, rank + (customer.status === 'inactive' ? 0 : 1));

        const pastVisits = customer.status !== 'prospect' ? PAST_VISITS : standing === 'overdue' ? 0 : 1;
        let day = standing === 'today' || standing === 'booked' ? -random.int(1, 14) : -cadence - random.int(1, 12);
        for (let past = 0; past < pastVisits; past++) {
            const isShowcase = past === 0 && index < CUSTOMERS_WITH_PHOTOS;
            const visit = addDone(day, isShowcase && rank % 3 !== 2);
            addAftermath(visit, past === 0);
            if (isShowcase) {
                addPhotos(sample, visit);
            }
            day -= Math.round(Math.min(cadence, 10 + past * 8) * random.between(0.7, 1.15));
        }

        if (standing === 'today') {
            add(0, {...TODAY[rank], purpose: say(TODAY[rank].purpose)});
            add(7 + rank * 2);
        } else if (standing === 'booked') {
            add(rank < 20 ? 1 + (rank % 3) : random.int(1, 20));
        } else if (standing === 'missed') {
            add(-random.int(1, 4));
        } else if (rank % 4 === 0) {
            add(-random.int(2, 9), {status: 'cancelled', cancelReason: say('rain')});
        } else if (rank % 4 === 1) {
            add(-random.int(1, 9), {kind: 'call', status: 'done', durationMin: 10, purpose: say('prices')});
        }
    });
}
