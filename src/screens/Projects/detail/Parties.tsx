import {editAction} from '../../../components/controls/commonActions';
import {Facts} from '../../../components/detail/Figures';
import {Section} from '../../../components/detail/Section';
import {borrowerFacts, formatGuaranteeCover} from '../../../factories/projects/parties';
import {orNotGiven} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import type {TabProps} from './tab';

/** Who borrows, and what stands behind the loan. */
export function Parties({file: {project, customer, borrower}, mayEdit}: TabProps) {
    const {go} = useNavigator();
    const {id, pledges, guarantors, guarantees} = project;
    const editBorrower = editAction(t('lender.borrower.edit'), () =>
        go('Projects/Borrower', {customerId: customer.id}),
    );
    const editGuarantees = editAction(t('lender.guarantees.edit'), () => go('Projects/Guarantees', {id}));
    const pledged = pledges.map(({kind, description, reference, valueCents}) =>
        joinDetails(t(`lender.guarantees.kinds.${kind}`), description, reference, formatMoney(valueCents)),
    );
    const vouching = guarantors.map(({name, taxId, worthCents}) =>
        joinDetails(name, taxId, worthCents !== null && formatMoney(worthCents)),
    );
    return (
        <>
            <Section
                title={t('projectPapers.applicant')}
                actions={[!['submitted', 'closed'].includes(project.stage) && editBorrower]}>
                <Facts
                    facts={[
                        [t('projectPapers.taxId'), orNotGiven(customer.taxId)],
                        ...borrowerFacts(borrower, customer.address),
                    ]}
                />
            </Section>
            <Section
                title={t('projects.guarantees')}
                actions={[mayEdit && editGuarantees]}
                emptyText={!guarantees && pledges.length + guarantors.length === 0 && t('projectPapers.notGiven')}>
                <Facts
                    facts={[
                        pledges.length > 0 && [t('lender.guarantees.cover'), formatGuaranteeCover(project)],
                        [t('lender.guarantees.pledges'), pledged.join('\n')],
                        [t('lender.guarantees.guarantors'), vouching.join('\n')],
                        [t('common.notes'), guarantees],
                    ]}
                />
            </Section>
        </>
    );
}
