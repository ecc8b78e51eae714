import {defineEntity, type RecordOf} from './core/entity';
import {name, ref} from './core/fields';

/** A supervisor's review of a proposal, or an analyst's remark. Its author is whoever stored it, as it never changes. */
export const CreditComment = defineEntity({
    name: 'creditComment',
    scope: 'customer',
    fields: {customerId: ref('customer'), proposalId: ref('creditProposal'), text: name(2000)},
    indexes: [['customerId'], ['proposalId']],
    writers: ['supervisor', 'analyst'],
    frozen: () => ['text', 'proposalId', 'deleted'],
});
export type CreditComment = RecordOf<typeof CreditComment>;
