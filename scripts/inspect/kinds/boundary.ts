import {readBoundaries} from '../../../src/factories/boundaries/readBoundaries';
import type {Inspector} from '../main';

export const inspect: Inspector = async file => {
    const {fields, problems, warnings} = (await readBoundaries(file)).reading;
    return {fields: fields.map(({name, areaHa}) => ({name, areaHa})), problems, ...(warnings.length > 0 && {warnings})};
};
