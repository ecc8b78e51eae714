import {Customer, Plot, Property} from '../../../src/entities';
import {readTable} from '../../../src/factories/sheets/readTable';
import {derivedId} from '../../../src/lib/ids';
import {plainWords} from '../../../src/rules/customers/words';
import {write} from '../../../src/services/database';
import {openSheets} from '../../../src/services/importing/runImport';
import type {SoilRow} from '../../../src/services/soil/soilColumns';
import {analysisIn, plotKey, soilImporter} from '../../../src/services/soil/soilImporter';
import type {Inspector} from '../main';
import {inspectSheet, openScratchOrganization} from '../sheet';

/** The import makes no plots, so the scratch organisation is given those that the sheet names. */
function addPlaces(rows: SoilRow[]): Promise<void> {
    const named = (key: 'customer' | 'property', row: SoilRow) =>
        row[key] ?? rows.find(other => other[key])?.[key] ?? key;
    return write(async tx => {
        for (const row of rows) {
            const customerId = derivedId(plainWords(named('customer', row)));
            const propertyId = derivedId(customerId, plainWords(named('property', row)));
            await tx.save(Customer, {id: customerId, name: named('customer', row), ownerId: tx.actor.userId});
            await tx.save(Property, {id: propertyId, customerId, name: named('property', row)});
            if (row.plot) {
                await tx.save(Plot, {
                    id: derivedId(propertyId, plotKey(row.plot)),
                    customerId,
                    propertyId,
                    name: row.plot,
                    areaHa: 1,
                });
            }
        }
    });
}

export const inspect: Inspector = async file => {
    await openScratchOrganization();
    const importer = soilImporter();
    await addPlaces((await readTable((await openSheets(importer, file)).sheets, importer.columns)).rows);
    return inspectSheet(importer, file, row => {
        const {sample, depthFromCm, depthToCm, cec, baseSaturation, alSaturation} = analysisIn(row);
        return {sample, depthCm: [depthFromCm, depthToCm], cec, baseSaturation, alSaturation};
    });
};
