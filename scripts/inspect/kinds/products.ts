import {categoryIn, productImporter} from '../../../src/services/importing/products';
import type {Inspector} from '../main';
import {inspectSheet, openScratchOrganization} from '../sheet';

export const inspect: Inspector = async file => {
    await openScratchOrganization();
    return inspectSheet(productImporter, file, ({name, category, unit, price}) => ({
        name,
        category: categoryIn(category ?? '') ?? 'other',
        unit,
        listPrice: price,
    }));
};
