import {beforeEach, expect, test} from 'vitest';
import {SOYBEAN} from '../../../testing/scouting';
import {openFarm} from '../../../testing/visits';
import {Customer, Leaflet, Organization, Plot, Property} from '../../entities';
import {newId} from '../../lib/ids';
import {saveRecord, updateRecord} from '../database';
import {addLeaflet} from '../scouting/leaflets';
import {listTargets, saveTarget} from '../scouting/targets';
import {questioning} from '.';

let farm;
beforeEach(async () => {
    farm = await openFarm();
    await farm.actAs('admin');
});

/** The fields that the save is questioned about. It is then made. */
async function askedAbout(save) {
    const paths = [];
    await questioning(async doubts => !!paths.push(...doubts.map(({path}) => path)), save);
    return paths;
}

test('a visit entered a second time is questioned, unless it is a call or has another time', async () => {
    expect(await askedAbout(() => farm.addVisit())).toEqual(['date']);
    expect(await askedAbout(() => farm.addVisit({date: farm.day(-10), status: 'done'}))).toEqual(['date']);
    expect(await askedAbout(() => farm.addVisit({timing: 'fixed', startMinute: 900}))).toEqual([]);
    expect(await askedAbout(() => farm.addVisit({kind: 'call', status: 'done'}))).toEqual([]);
});

test('a visit of ten hours is questioned, and a long morning or a short call is not', async () => {
    expect(await askedAbout(() => farm.addVisit({date: farm.day(3), durationMin: 600}))).toEqual(['durationMin']);
    expect(await askedAbout(() => farm.addVisit({date: farm.day(4), durationMin: 240}))).toEqual([]);
    expect(await askedAbout(() => farm.addVisit({kind: 'call', status: 'done', durationMin: 5}))).toEqual([]);
});

test('a second customer, property or target of one name is questioned', async () => {
    const {id: customerId, ownerId} = farm.customer;
    expect(await askedAbout(() => saveRecord(Customer, {name: 'joao muller', ownerId}))).toEqual(['name']);
    expect(await askedAbout(() => updateRecord(Customer, customerId, {notes: 'Not the same'}))).toEqual([]);
    expect(await askedAbout(() => saveRecord(Property, {customerId, name: 'boa vista'}))).toEqual(['name']);
    const [starter] = await listTargets();
    expect(await askedAbout(() => saveTarget({...starter, id: newId()}, {}))).toEqual(['name']);
    expect(await askedAbout(() => saveTarget(starter, {active: false}))).toEqual([]);
});

test('a credit limit, an area, a cadence, a speed, an action level or an interval changed tenfold is questioned', async () => {
    const {id: customerId, orgId} = farm.customer;
    const {id: propertyId} = await saveRecord(Property, {customerId, name: 'Typed', areaHa: 50});
    const plot = await saveRecord(Plot, {customerId, propertyId, name: 'T1', areaHa: 20});
    const leaflet = await addLeaflet({productId: farm.product.id, cropId: SOYBEAN, doseUnit: 'L', preHarvestDays: 30});
    await updateRecord(Customer, customerId, {creditLimitCents: 100_000_00});
    for (const [entity, id, changes] of [
        [Customer, customerId, {creditLimitCents: 1_000_000_00}],
        [Property, propertyId, {areaHa: 500}],
        [Plot, plot.id, {areaHa: 2}],
        [Organization, orgId, {cadenceDaysA: 140, speedKmh: 5}],
        [Leaflet, leaflet.id, {preHarvestDays: 3}],
    ]) {
        expect(await askedAbout(() => updateRecord(entity, id, changes))).toEqual(Object.keys(changes));
    }
    const [starter] = await listTargets();
    const levels = [{...starter.levels[0], grain: starter.levels[0].grain * 10}];
    expect(await askedAbout(() => saveTarget(starter, {levels}))).toEqual(['levels.0.grain']);
});
