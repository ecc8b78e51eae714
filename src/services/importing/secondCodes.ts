import {mayChange} from '../../entities/core/permissions';
import {Customer} from '../../entities/Customer';
import {codeKey} from '../../rules/input/code';
import type {Change, ImportJob} from './importer';

interface CodedRow {
    line: number;
    name: string;
    erpCode?: string | null;
}

/**
 * An ERP often lists one grower under a code for each farm. One tax ID is one customer here, so each further code is kept
 * as a customer already merged into the first, through which its documents find them.
 */
export function secondCodesIn(rows: CodedRow[], job: ImportJob) {
    const changes = new Map<string, Change<typeof Customer>>();
    let listed: Set<string> | undefined;
    return {
        /** Returns false if the file lacks the first code: one of the two is then more likely wrong. */
        add({line, name, erpCode}: CodedRow, mergedIntoId: string, firstCode: string): boolean {
            listed ??= new Set(rows.map(row => codeKey(row.erpCode ?? '')));
            if (
                !erpCode ||
                !listed.has(codeKey(firstCode)) ||
                !mayChange(Customer, job.tx.actor.role, 'mergedIntoId')
            ) {
                return false;
            }
            const fields = {name, erpCode, mergedIntoId, ownerId: job.ownerId, deleted: true};
            changes.set(codeKey(erpCode), {lines: [line], fields});
            return true;
        },
        async save(): Promise<void> {
            if (changes.size > 0) {
                job.mention('erp.secondCodesHint');
                await job.put(Customer, 'erp.secondCodes', [...changes.values()]);
            }
        },
    };
}
