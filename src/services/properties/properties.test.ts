import {beforeEach, expect, it} from 'vitest';
import {boxAt, kmlOf, placemark} from '../../../testing/boundaryFiles';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan, Municipality, Plot, Property, Visit} from '../../entities';
import {isInside} from '../../rules/geo';
import {MAX_VERTICES} from '../../rules/geo/validity';
import {newId} from '../../lib/ids';
import {db, removeRecord, saveRecord, updateRecord} from '../database';
import {importPlots, importPropertyBoundary, previewBoundaries} from './boundaryFiles';
import {addMunicipality, listMunicipalities, renameMunicipality, townLabel} from './municipalities';
import {plotOverlaps, savePlot} from './plots';
import {getFarm, removeProperty} from './properties';

const box = boxAt(-53.46, -24.96);
const noPause = async () => {};

let workspace, customerId, propertyId;
beforeEach(async () => {
    workspace = await openEmptyWorkspace();
    customerId = (await saveRecord(Customer, {name: 'Inês', ownerId: workspace.users.agent.id})).id;
    propertyId = (await saveRecord(Property, {customerId, name: 'Boa Vista'})).id;
});

const addPlot = (name, fields) => savePlot(newId(), {customerId, propertyId, name, ...fields});
const preview = async (...placemarks) =>
    previewBoundaries(
        {name: 'a.kml', bytes: new TextEncoder().encode(kmlOf(...placemarks))},
        await getFarm(propertyId),
        noPause,
    );

it('takes the area from the boundary, else as typed, else from the plots', async () => {
    const areaNow = async () => (await getFarm(propertyId)).totalHa;
    expect(await areaNow()).toBeNull();
    await addPlot('A', {areaHa: 30});
    await addPlot('B', {areaHa: 12.5});
    expect(await areaNow()).toBe(42.5);
    await updateRecord(Property, propertyId, {areaHa: 50});
    expect(await areaNow()).toBe(50);
    await updateRecord(Property, propertyId, {boundary: [[box]], areaHa: 9999});
    expect(await areaNow()).toBeCloseTo(111.87, 2);
});

it('sends visits to the gate, else the point, else inside the boundary', async () => {
    const holed = [[box, boxAt(-53.457, -24.957, 0.004)]];
    expect(isInside(await updateRecord(Property, propertyId, {boundary: holed}), holed)).toBe(true);
    expect(await updateRecord(Property, propertyId, {point: {lat: -25, lng: -53}})).toMatchObject({lat: -25});
    expect(await updateRecord(Property, propertyId, {gate: {lat: -26, lng: -53}})).toMatchObject({lat: -26});
});

it('refuses a crossed boundary, a plot with no area, and another agent', async () => {
    await expect(addPlot('A', {boundary: [[[box[0], box[2], box[1], box[3]]]]})).rejects.toThrow(
        'boundary properties.faults.crosses',
    );
    await expect(addPlot('A', {})).rejects.toThrow('areaHa properties.plotNeedsArea');
    await workspace.actAs('otherAgent');
    await expect(addPlot('A', {areaHa: 1})).rejects.toThrow('notYourCustomer');
});

it('keeps the largest boundary well inside the 2 MB that Android can read', async () => {
    const circle = Array.from({length: MAX_VERTICES}, (_, at) => (2 * Math.PI * at) / MAX_VERTICES).map(angle => [
        -153 + Math.cos(angle) / 10,
        -25 + Math.sin(angle) / 10,
    ]);
    expect(JSON.stringify(await addPlot('A', {boundary: [[circle]]})).length).toBeLessThan(700_000);
});

it('imports plots once, updates a redrawn one, and keeps a namesake elsewhere apart', async () => {
    const importAll = async (...placemarks) =>
        importPlots(await getFarm(propertyId), (await preview(...placemarks)).fields, noPause);
    const file = [placemark('T1', box), placemark('T2', boxAt(-53.45, -24.96))];
    await importAll(...file);
    await importAll(...file);
    await importAll(placemark('t1', boxAt(-53.46, -24.96, 0.005)), placemark('T2', boxAt(-53.4, -24.96, 0.002)));
    const farm = await getFarm(propertyId);
    expect(farm.plots.map(plot => `${plot.name} ${Math.round(plot.areaHa)}`).sort()).toEqual([
        'T1 28',
        'T2 (2) 4',
        'T2 112',
    ]);
    expect(isInside(farm, [[box]])).toBe(true);
});

it('takes back a wrong file, with the place that it gave the property and the boundary that it replaced', async () => {
    const before = await updateRecord(Property, propertyId, {areaHa: 50});
    const {fields} = await preview(placemark('T1', box));
    for (const save of [() => importPlots(before, fields, noPause), () => importPropertyBoundary(propertyId, fields)]) {
        const undo = await save();
        await undo();
        expect(await getFarm(propertyId)).toMatchObject({areaHa: 50, boundary: null, lat: null, plots: []});
    }
});

it('stores nothing of an import that is cancelled', async () => {
    const {fields} = await preview(
        ...Array.from({length: 120}, (_, at) => placemark(`T${at}`, boxAt(-53 + at / 50, -25))),
    );
    const cancelLate = async fraction => fraction > 0.5 && Promise.reject(new Error('cancelled'));
    await expect(importPlots(await getFarm(propertyId), fields, cancelLate)).rejects.toThrow('cancelled');
    expect(await db.find(Plot)).toEqual([]);
});

it('flags overlaps with stored plots, and merges overlapping fields into one outline', async () => {
    const stored = await addPlot('Old', {boundary: [[boxAt(-53.445, -24.96)]]});
    const {fields} = await preview(placemark('A', box), placemark('B', boxAt(-53.452, -24.96)));
    expect(fields.map(field => field.overlap.name)).toEqual(['B', 'A']);
    await importPropertyBoundary(propertyId, fields);
    expect((await getFarm(propertyId)).areaHa).toBeCloseTo(111.87 * 1.8, 1);
    await expect(importPropertyBoundary(propertyId, Array(751).fill(fields[0]))).rejects.toThrow('tooManyToMerge');
    await importPlots(await getFarm(propertyId), [fields[1]], noPause);
    expect((await plotOverlaps(customerId))[stored.id]).toMatchObject({name: 'B'});
});

it('deletes a property with its plots and undoes it, but not while a visit is open', async () => {
    await addPlot('A', {areaHa: 10});
    const undo = await removeProperty(propertyId);
    expect(await db.find(Plot)).toEqual([]);
    await undo();
    expect((await getFarm(propertyId)).plots).toHaveLength(1);
    await saveRecord(Visit, {
        customerId,
        propertyId,
        agentId: workspace.users.agent.id,
        date: '2099-01-05',
        zone: 'UTC',
    });
    await expect(removeProperty(propertyId)).rejects.toThrow('properties.hasOpenVisits');
});

it('keeps a plot that a plan uses', async () => {
    await openSampleWorkspace();
    const plan = (await db.find(HarvestPlan)).find(({plots}) => plots.length > 0);
    await expect(removeRecord(Plot, plan.plots[0].plotId)).rejects.toThrow('properties.plotIsPlanned');
});

it('keeps one municipality however it is typed', async () => {
    for (const typed of ['Céu Azul', 'ceu  azul - PR', 'CÉU AZUL', 'Céu Azul/PR', 'Céu Azul - GO']) {
        await addMunicipality(typed);
    }
    expect((await listMunicipalities()).map(({name, state}) => `${name} ${state}`).sort()).toEqual([
        'Céu Azul GO',
        'Céu Azul PR',
    ]);
});

it('renames a municipality, unless to a listed one, and frees its old name', async () => {
    const {id} = await addMunicipality('Tolledo');
    await renameMunicipality(id, 'Toledo/PR');
    const other = await addMunicipality('Tolledo');
    await expect(renameMunicipality(other.id, 'toledo')).rejects.toThrow('properties.towns.listed');
    await expect(renameMunicipality(other.id, ' ')).rejects.toThrow('errors.required');
    expect((await listMunicipalities()).map(townLabel)).toEqual(['Toledo - PR', 'Tolledo']);
});

it('deletes only a municipality that nothing uses', async () => {
    await openSampleWorkspace({customers: 2});
    await removeRecord(Municipality, (await addMunicipality('Tolledo')).id);
    const [{municipalityId}] = await db.find(Property);
    await expect(removeRecord(Municipality, municipalityId)).rejects.toThrow('properties.towns.inUse');
});
