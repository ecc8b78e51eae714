import {describe, expect, test} from 'vitest';
import {runToEnd} from '../../lib/steps';
import {dateAt, instantAt} from '../dates';
import {offsetByKm} from '../geo';
import {clashesWith} from './clashes';
import {detourTo, nearestNextOrder, orderOf, planDay, shortenDay} from './dayPlan';
import {cadenceDueDate, weighReasons} from './due';
import {repeatDates} from './repeats';
import {shownStatus} from './status';
import {planWeek} from './weekPlan';
import {firstDayToPlan, takesLunch} from './workingDay';

const base = {lat: 0, lng: 0};
const zone = 'America/Cuiaba';
const working = {
    ...{base, returnsToBase: true, weekdays: [1, 2, 3, 4, 5], startMinute: 480, endMinute: 1080},
    ...{lunchMinute: 720, lunchDurationMin: 60, roadFactor: 1, speedKmh: 60},
};
const visitAt = (id, eastKm, more = {}) => ({
    ...{id, kind: 'visit', status: 'planned', zone, checkIn: null, checkOut: null, durationMin: 60},
    ...{timing: 'free', startMinute: null, windowEndMinute: null, score: 10},
    place: eastKm === null ? null : offsetByKm(base, eastKm, 0),
    ...more,
});
const fixed = startMinute => ({timing: 'fixed', startMinute});
const inOrder = (visits, visitIds = [], settings = working, restart = null) =>
    planDay(visits, {visitIds, restart}, settings);

test('at 22:30 on 20 October in Cuiabá it is still the 20th, and that day’s visit is not yet missed', () => {
    const evening = Date.parse('2026-10-21T02:30:00Z');
    const visit = {status: 'planned', date: '2026-10-20', zone};
    expect(dateAt(evening, zone)).toBe('2026-10-20');
    expect(shownStatus(visit, evening)).toBe('planned');
    expect(shownStatus(visit, evening + 90 * 60_000)).toBe('missed');
    expect(shownStatus({...visit, status: 'in_progress'}, evening + 90 * 60_000)).toBe('in_progress');
});

describe('repeats', () => {
    test('every Monday, created on Friday 8 January, starts on the 11th', () => {
        const dates = repeatDates('2027-01-08', {rhythm: 'weekly', weekday: 1, until: '2027-01-25'});
        expect(dates).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
    });

    test('a monthly series keeps its week of the month, and a fifth Friday becomes the last', () => {
        const monthly = (from, weekday) => repeatDates(from, {rhythm: 'monthly', weekday, until: '2027-04-30'});
        expect(monthly('2027-01-08', 1)).toEqual(['2027-01-11', '2027-02-08', '2027-03-08', '2027-04-12']);
        expect(monthly('2027-01-29', 5)).toEqual(['2027-01-29', '2027-02-26', '2027-03-26', '2027-04-30']);
    });

    test.each([
        ['2027-01-10', 'untilTooSoon'],
        ['2028-01-12', 'untilTooFar'],
    ])('an end on %s is refused', (until, problem) => {
        expect(() => repeatDates('2027-01-08', {rhythm: 'weekly', weekday: 1, until})).toThrow(problem);
    });
});

describe('who is due', () => {
    test('a 30-day cadence from 31 January falls due on 2 March', () => {
        expect(cadenceDueDate('2027-01-31', 30)).toBe('2027-03-02');
    });

    test('lateness, weight, class and further reasons all raise the score', () => {
        const score = (customerClass, ...reasons) =>
            weighReasons(
                reasons.map(([weight, dueDate]) => ({weight, dueDate})),
                customerClass,
                '2027-01-15',
            ).score;
        expect(score('B', [10, '2027-01-15'])).toBe(10);
        expect(score('B', [10, '2027-01-01'])).toBe(20);
        expect(score('B', [10, '2020-01-01'])).toBe(40);
        expect(score('B', [10, '2027-01-29'])).toBe(5);
        expect(score('A', [10, '2027-01-15'], [20, '2027-01-15'])).toBe(33.75);
    });
});

describe('a day', () => {
    test('a visit fixed at 14:00 stays there and lunch stays free', () => {
        const visits = [visitAt('fixed', 5, fixed(840)), ...[10, 20, 30, 40, 50].map(km => visitAt(`at${km}`, km))];
        const plan = inOrder(visits, runToEnd(shortenDay(inOrder(visits))).visitIds);
        expect(plan.atFault).toBeNull();
        expect(plan.stops.find(stop => stop.visit.id === 'fixed').begin).toBe(840);
        expect(plan.stops.filter(stop => stop.begin < 780 && stop.leave > 720)).toEqual([]);
    });

    test('a day that cannot fit names the stop at fault, and gives up a free visit before an agreed time', () => {
        const visits = [visitAt('fixed', 5, fixed(840)), visitAt('near', 10), visitAt('far', 230)];
        const shortened = runToEnd(shortenDay(inOrder(visits)));
        expect(shortened.unfitting.map(visit => visit.id)).toEqual(['far']);
        expect(shortened.visitIds).toHaveLength(3);
        expect(inOrder(visits, ['near', 'far', 'fixed']).atFault.visit.id).toBe('fixed');
        expect(inOrder(visits, ['near', 'fixed', 'far']).atFault.visit.id).toBe('far');
    });

    test('km are the straight line times the road factor, with the way back', () => {
        const plan = inOrder([visitAt('a', 30)], [], {...working, roadFactor: 1.5, speedKmh: 45});
        expect(plan.km).toBeCloseTo(90);
        expect(plan.stops[0].arrival).toBeCloseTo(540);
        expect(plan.finish).toBeCloseTo(660);
    });

    test('stops with no location are listed; calls and cancelled visits are off the route', () => {
        const others = [visitAt('call', null, {kind: 'call'}), visitAt('off', 5, {status: 'cancelled'})];
        const plan = inOrder([visitAt('b', 20), visitAt('lost', null), visitAt('a', 10), ...others]);
        expect([orderOf(plan), nearestNextOrder(plan)]).toEqual([
            ['b', 'a'],
            ['a', 'b'],
        ]);
        expect(plan.unlocated.map(visit => visit.id)).toEqual(['lost']);
    });

    test('a visit added later goes where the day still fits', () => {
        const plan = inOrder([visitAt('late', 10, fixed(1000)), visitAt('new', 20)], ['gone', 'late']);
        expect([orderOf(plan), plan.atFault]).toEqual([['new', 'late'], null]);
    });

    test('the rest of the day runs from the last check-out, or from a later replanning', () => {
        const marks = {
            checkIn: {time: instantAt('2027-01-08', 540, zone)},
            checkOut: {time: instantAt('2027-01-08', 630, zone)},
        };
        const visits = [visitAt('done', 30, {status: 'done', ...marks}), visitAt('next', 40)];
        const arrival = restart => inOrder(visits, [], working, restart).stops[0].arrival;
        expect(arrival(null)).toBeCloseTo(640);
        expect(arrival({...offsetByKm(base, 35, 0), minute: 800})).toBeCloseTo(805);
        expect(arrival({...base, minute: 500})).toBeCloseTo(640);
    });

    test('a detour is what the stop adds, not how far it is', () => {
        const plan = inOrder([visitAt('a', 40)]);
        expect(detourTo(plan, offsetByKm(base, 25, 0)).km).toBeCloseTo(0);
        expect(detourTo(plan, offsetByKm(base, -5, 0)).km).toBeCloseTo(10);
    });

    test('only a visit with no way round lunch takes it', () => {
        const takes = more => takesLunch(visitAt('a', 1, more), working);
        expect([fixed(690), fixed(750), {durationMin: 400}].map(takes)).toEqual([true, true, true]);
        expect(
            [fixed(660), fixed(780), {}, {timing: 'window', startMinute: 700, windowEndMinute: 800}].map(takes),
        ).not.toContain(true);
    });

    test('visits clash when neither can follow the other, the drive included', () => {
        const first = visitAt('first', 0, fixed(540));
        const clashes = other => clashesWith(first, [first, other], working).length > 0;
        expect(clashes(visitAt('x', 0, fixed(570)))).toBe(true);
        expect(clashes(visitAt('x', 0, fixed(600)))).toBe(false);
        expect(clashes(visitAt('x', 30, fixed(615)))).toBe(true);
        expect(clashes(visitAt('x', 30, {timing: 'window', startMinute: 540, windowEndMinute: 660}))).toBe(false);
        expect(clashes(visitAt('x', 30))).toBe(false);
    });
});

describe('a week', () => {
    const idsOf = day => day.stops.map(stop => stop.item.id).sort();

    test('gathers visits by direction around those already booked', () => {
        const wanted = [100, -100, 101, -101].map(km => visitAt(`at${km}`, km));
        const days = [
            {date: 'Mon', booked: [visitAt('west', -102, fixed(840))]},
            {date: 'Tue', booked: []},
        ];
        const plan = runToEnd(planWeek(days, [...wanted, visitAt('lost', null)], working));
        expect(plan.days.map(idsOf)).toEqual([
            ['at-100', 'at-101', 'west'],
            ['at100', 'at101'],
        ]);
        expect(plan.days[0].stops.find(stop => stop.item.id === 'west').begin).toBe(840);
        expect(plan.km).toBeCloseTo(406);
        expect(plan.listOrderKm).toBeCloseTo(808);
        expect(plan.unlocated.map(visit => visit.id)).toEqual(['lost']);
    });

    test.each([1, 2])('keeps the most urgent when %i days cannot take them all, even if they are farther', count => {
        const wanted = [30, 25, 20, 15, 10, 5].map(km => visitAt(`at${km}`, km, {durationMin: 200, score: km}));
        const days = ['Mon', 'Tue'].slice(0, count).map(date => ({date, booked: []}));
        expect(runToEnd(planWeek(days, wanted, working)).noRoom).toEqual(wanted.slice(count * 2));
    });

    test('among equally urgent customers the near ones are kept, not the first in the list', () => {
        const wanted = [90, -90, 5, 6].map(km => visitAt(`at${km}`, km, {durationMin: 200}));
        const plan = runToEnd(planWeek([{date: 'Mon', booked: []}], wanted, working));
        expect(plan.days.map(idsOf)).toEqual([['at5', 'at6']]);
    });

    test('the most urgent go on the earliest days, and the free days come last', () => {
        const wanted = [-150, 150, 151].map((km, rank) => visitAt(`at${km}`, km, {score: 30 - rank}));
        const days = ['Mon', 'Tue', 'Wed', 'Thu'].map(date => ({date, booked: []}));
        expect(runToEnd(planWeek(days, wanted, working)).days.map(idsOf)).toEqual([
            ['at-150'],
            ['at150', 'at151'],
            [],
            [],
        ]);
    });

    test('starts today until half of the working day has gone', () => {
        const from = minute => firstDayToPlan('2027-01-11', minute, working);
        expect([400, 510, 780].map(from)).toEqual(['2027-01-11', '2027-01-11', '2027-01-12']);
    });

    test('adds nothing to a day that is already overfull, nor beyond the daily limit', () => {
        const days = [
            {date: 'Mon', booked: [visitAt('a', 5, fixed(540)), visitAt('b', 50, fixed(560))]},
            {date: 'Tue', booked: [visitAt('unlocated', null)]},
        ];
        const plan = runToEnd(planWeek(days, [visitAt('x', 1), visitAt('y', 2)], working, 2));
        expect([plan.overfull, plan.days.map(idsOf), plan.noRoom.length]).toEqual([['Mon'], [['x']], 1]);
    });
});
