import {Borrower, type BorrowerDetails, borrowerDetails, borrowerIdOf} from '../../entities/Borrower';
import {Customer} from '../../entities/Customer';
import {db, type Reader, write} from '../database';

export type BorrowerValues = BorrowerDetails & Pick<Customer, 'taxId' | 'address'>;

/** Blank for a customer who has none yet. */
export async function borrowerOf(reader: Reader, customerId: string): Promise<BorrowerDetails> {
    return borrowerDetails.parse((await reader.get(Borrower, borrowerIdOf(customerId))) ?? {});
}

export async function borrowerToEdit(customerId: string): Promise<BorrowerValues> {
    const {taxId, address} = await db.require(Customer, customerId);
    return {taxId, address, ...(await borrowerOf(db, customerId))};
}

/** The tax ID and the address are the customer's own. */
export function saveBorrower(customerId: string, changes: Partial<BorrowerValues>): Promise<Borrower> {
    return write(async transaction => {
        const customer = await transaction.require(Customer, customerId);
        const {taxId = customer.taxId, address = customer.address, ...details} = changes;
        if (taxId !== customer.taxId || address !== customer.address) {
            await transaction.update(Customer, customerId, {taxId, address});
        }
        const stored = await borrowerOf(transaction, customerId);
        return transaction.save(Borrower, {...stored, ...details, id: borrowerIdOf(customerId), customerId});
    });
}
