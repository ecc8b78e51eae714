import {expect, test} from 'vitest';
import {keyStageDue, stageCalendar, stageOn} from './stages';

const crop = {
    cycleDays: 100,
    stages: [
        {code: 'VE', name: 'Emergence', day: 10, key: false},
        {code: 'R1', name: 'Flowering', day: 50, key: true},
        {code: 'R8', name: 'Maturity', day: 90, key: false},
    ],
};
const plan = {
    status: 'planted' as const,
    plantDate: '2026-10-01',
    startDate: '2026-10-01',
    harvestDate: '2027-01-09',
    endDate: '2027-01-09',
};
const datesOf = calendar => calendar.stages.map(stage => stage.date);

test('stages follow the usual timing, stretched to the cycle of the plan', () => {
    expect(datesOf(stageCalendar(plan, crop, []))).toEqual(['2026-10-11', '2026-11-20', '2026-12-30']);
    expect(datesOf(stageCalendar({...plan, harvestDate: '2027-01-29'}, crop, []))[1]).toBe('2026-11-30');
});

test('there is no stage before emergence or after the plan is closed', () => {
    const calendar = stageCalendar(plan, crop, []);
    expect(['2026-10-05', '2026-11-20'].map(day => stageOn(day, plan, calendar)?.code)).toEqual([undefined, 'R1']);
    expect(stageOn('2026-11-20', {status: 'lost'}, calendar)).toBeNull();
});

test('the latest sighting moves the stages only when it disagrees with them', () => {
    const early = {date: '2026-11-12', stageCode: 'r1'};
    expect(stageCalendar(plan, crop, [early]).shiftDays).toBe(-8);
    expect(datesOf(stageCalendar(plan, crop, [early]))[2]).toBe('2026-12-22');
    expect(stageCalendar(plan, crop, [{date: '2026-12-01', stageCode: 'R1'}, early]).shiftDays).toBe(0);
    expect(stageCalendar(plan, crop, [{date: '2026-11-12', stageCode: 'unknown'}]).sighting).toBeNull();
});

test('a key stage is due until someone has been, for two weeks at most', () => {
    const calendar = stageCalendar(plan, crop, []);
    expect(keyStageDue(calendar, null, '2026-11-10', '2026-11-17')).toBeNull();
    expect(keyStageDue(calendar, '2026-11-01', '2026-11-15', '2026-11-22')?.code).toBe('R1');
    expect(keyStageDue(calendar, '2026-11-19', '2026-11-22', '2026-11-29')).toBeNull();
    expect(keyStageDue(calendar, null, '2026-12-05', '2026-12-12')).toBeNull();
});
