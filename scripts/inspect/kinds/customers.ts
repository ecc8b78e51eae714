import {positionOf} from '../../../src/factories/sheets/position';
import {customerImporter} from '../../../src/services/importing/customers';
import {townOf} from '../../../src/services/importing/farms';
import type {Inspector} from '../main';
import {inspectSheet, openScratchOrganization} from '../sheet';

export const inspect: Inspector = async file => {
    await openScratchOrganization();
    return inspectSheet(customerImporter, file, row => {
        const {name, taxId, status, property, areaHa} = row;
        const {lat = null, lng = null} = positionOf(row).point ?? {};
        return {name, taxId, status: status ?? 'active', property, municipality: townOf(row).name, areaHa, lat, lng};
    });
};
