import {Customer} from '../../entities/Customer';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {fold} from '../../lib/text';
import {formatMoney} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {sql} from '../database';
import {defineDoubt} from '../doubts/doubt';
import {oddChanges} from '../doubts/oddChanges';
import {listDuplicates} from './merge';

const namesake = {path: 'name', key: 'doubts.namesake'} as const;

const oddTypedArea = (land: Property | Plot, before?: Property | Plot | null) =>
    land.boundary ? [] : oddChanges(['areaHa'], land, before, {show: formatArea});

export const customerDoubts = defineDoubt(Customer, async (customer, reader, _, before) => [
    ...oddChanges(['creditLimitCents'], customer, before, {show: formatMoney}),
    (await listDuplicates(customer.id, {limit: 1, offset: 0}, reader)).length > 0 && namesake,
]);

export const propertyDoubts = defineDoubt(Property, async (property, reader, _, before) => {
    const others = await reader.column(
        sql`SELECT name FROM ${Property} WHERE customerId = ${property.customerId} AND id != ${property.id}`,
    );
    return [others.map(fold).includes(fold(property.name)) && namesake, ...oddTypedArea(property, before)];
});

export const plotDoubts = defineDoubt(Plot, (plot, _reader, _today, before) => oddTypedArea(plot, before));
