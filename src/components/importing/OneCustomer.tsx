import {Customer} from '../../entities/Customer';
import type {Columns} from '../../factories/sheets/column';
import {t} from '../../locales';
import {getRecord} from '../../services/database';
import {CustomerInput} from '../customers/CustomerField';
import type {PreviewProps} from './useImport';

/** A grower's own sheet does not name him. */
export function OneCustomer<C extends Columns>({importer, file: {choices, preview}, onChoose}: PreviewProps<C>) {
    const field = Object.keys(importer.columns).find(name => importer.columns[name].namesCustomer);

    async function choose(id: string | null) {
        const customer = await getRecord(Customer, id);
        const given = customer && {
            customerId: customer.id,
            [field as string]: customer.name,
            taxId: customer.taxId || null,
        };
        onChoose({...choices, given: given ?? undefined});
    }

    return (
        !!field &&
        !preview.table.places[field]?.length && (
            <CustomerInput
                label={t('sheets.oneCustomer')}
                value={choices.given?.customerId ?? null}
                onChange={choose}
            />
        )
    );
}
