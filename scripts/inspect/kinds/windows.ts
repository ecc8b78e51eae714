import {Crop} from '../../../src/entities';
import type {FileSource} from '../../../src/rules/files';
import {db} from '../../../src/services/database';
import {addMunicipality} from '../../../src/services/properties/municipalities';
import {windowIn, zarcCropIn} from '../../../src/services/windows/windowColumns';
import {windowImporter} from '../../../src/services/windows/windowImporter';
import {openZarc, ZARC_FILE_MB} from '../../../src/services/windows/zarcFile';
import type {Inspector} from '../main';
import {inspectSheet, openScratchOrganization} from '../sheet';

export const inspect: Inspector = async (file, towns) => {
    await openScratchOrganization();
    for (const town of towns) {
        await addMunicipality(town);
    }
    const crops = await db.find(Crop);
    const opener = {fileMb: ZARC_FILE_MB, open: (table: FileSource) => openZarc(table, {}, () => true)};
    return inspectSheet({...windowImporter, opener}, file, row => {
        const {town: municipality, cultivarGroup: group, ...read} = windowIn(row);
        return {municipality, crop: zarcCropIn(crops, row.crop)?.starterKey, group, ...read};
    });
};
