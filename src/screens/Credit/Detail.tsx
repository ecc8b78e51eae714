import {useState} from 'react';
import {useDeleteAction, useOpenCustomer} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {ReasonSheet} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayStep, mayWrite} from '../../entities/core/permissions';
import {CreditComment} from '../../entities/CreditComment';
import {CreditProposal} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {formatDate, formatInstant, formatMoney, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {dateAt} from '../../rules/dates';
import {saveRecord, updateRecord} from '../../services/database';
import {decideProposal, readProposal} from '../../services/credit/credit';
import {AssessmentCard} from './AssessmentCard';
import {proposalStatus} from './proposalRow';

function Proposal({
    proposal,
    customer,
    agent,
    decider,
    assessment,
    comments,
}: NonNullable<Awaited<ReturnType<typeof readProposal>>>) {
    const {id, status, projectId, decidedAt, openUntil} = proposal;
    const {go} = useNavigator();
    const {role} = useSession().user;
    const [open, setOpen] = useState<'approved' | 'rejected' | 'comment' | null>(null);
    const openCustomer = useOpenCustomer(customer.id);
    const remove = useDeleteAction(CreditProposal, id);
    const may = (to: CreditProposal['status']) => mayStep(CreditProposal, role, status, to);
    const moveTo = (to: CreditProposal['status']) => () => updateRecord(CreditProposal, id, {status: to});
    const decision = t(open === 'approved' ? 'credit.approve' : 'credit.reject');

    return (
        <Screen
            title={t('credit.one')}
            menu={[
                openCustomer,
                !!projectId && {
                    label: t('credit.openProject'),
                    icon: 'clipboard-text-outline',
                    onPress: () => go('Projects/Detail', {id: projectId}),
                },
                may('draft') && {label: t('credit.withdraw'), icon: 'undo', onPress: moveTo('draft')},
                may('submitted') && remove,
            ]}>
            <Summary
                title={customer.name}
                subtitle={joinDetails(formatDate(proposal.date), agent?.name)}
                statuses={[proposalStatus(proposal), !!proposal.importedAt && {label: t('erp.imported')}]}
                syncState={proposal.syncState}
                figures={[
                    {label: t('credit.amount'), value: formatMoney(proposal.amountCents)},
                    {label: t('credit.term'), value: t('orders.dayCount', {count: proposal.termDays})},
                ]}
                actions={[
                    may('approved') && {label: t('credit.approve'), onPress: () => setOpen('approved')},
                    may('rejected') && {
                        label: t('credit.reject'),
                        destructive: true,
                        onPress: () => setOpen('rejected'),
                    },
                    may('submitted') && {label: t('orders.submit'), onPress: moveTo('submitted')},
                    may('submitted') && {label: t('common.edit'), onPress: () => go('Credit/Form', {id})},
                ]}>
                <Facts
                    facts={[
                        [t('customers.erpCode'), proposal.erpCode],
                        [t('credit.guarantees'), proposal.guarantees],
                        [
                            t('credit.decidedBy'),
                            !!proposal.decidedBy &&
                                decidedAt !== null &&
                                joinDetails(decider?.name, formatInstant(decidedAt)),
                        ],
                        [t('credit.openUntil'), openUntil !== null && formatInstant(openUntil)],
                        [t('common.reason'), proposal.reason],
                    ]}
                />
            </Summary>
            {status === 'submitted' && !may('approved') && <Banner>{t('credit.waitsForAnalyst')}</Banner>}
            {assessment && <AssessmentCard assessment={assessment} />}
            <Section
                title={t('credit.comments')}
                rows
                actions={[
                    mayWrite(CreditComment, role) && {label: t('credit.comment'), onPress: () => setOpen('comment')},
                ]}
                emptyText={comments.length === 0 && t('credit.noComments')}>
                {comments.map(comment => (
                    <Row
                        key={comment.id}
                        date={dateAt(comment.createdAt)}
                        title={comment.author}
                        subtitle={comment.text}
                    />
                ))}
            </Section>
            {open === 'comment' ? (
                <ReasonSheet
                    title={t('credit.comments')}
                    label={t('credit.comment')}
                    warning={t('credit.commentStays')}
                    saveLabel={t('common.save')}
                    save={text => saveRecord(CreditComment, {customerId: customer.id, proposalId: id, text})}
                    onClose={() => setOpen(null)}
                />
            ) : (
                open && (
                    <ReasonSheet
                        isOptional
                        title={decision}
                        warning={t('credit.decisionIsFinal', {amountCents: proposal.amountCents, name: customer.name})}
                        save={reason => decideProposal(proposal, open, reason)}
                        onClose={() => setOpen(null)}
                    />
                )
            )}
        </Screen>
    );
}

export default function Detail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(readProposal, id)} screenTitle={t('credit.one')}>
            {page => <Proposal {...page} />}
        </Loaded>
    );
}
