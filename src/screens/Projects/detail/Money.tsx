import {View} from 'react-native';
import {Buttons} from '../../../components/controls/Buttons';
import {Meter} from '../../../components/charts/Meter';
import {addAction, deleteAction, editAction} from '../../../components/controls/commonActions';
import {Facts, Figures} from '../../../components/detail/Figures';
import {DateField, FieldRow, MoneyField, RecordForm, TextField} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {ProjectEntry} from '../../../entities/ProjectEntry';
import type {ProjectFile} from '../../../factories/projects/projectFile';
import {sumOf} from '../../../lib/lists';
import {t} from '../../../locales';
import {formatDate, formatMoney, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {totalOf} from '../../../rules/finance/account';
import {spentByCategory} from '../../../rules/projects/budget';
import type {ProjectView} from '../../../services/projects/projectFile';
import {layout} from '../../../styles/layout';
import {useAppTheme} from '../../../styles/theme';
import {CategoryField} from '../parts/fields';
import {useFirstRows} from '../parts/useFirstRows';
import {FilesField} from './FilesField';

const NEXT_INSTALMENTS = 4;

export type EntryDraft = Pick<ProjectEntry, 'kind'> & Partial<ProjectEntry>;

interface Props {
    file: ProjectView;
    edit(entry: EntryDraft): void;
}

export function EntrySheet({
    file: {project, today},
    entry,
    onClose,
}: {
    file: ProjectFile;
    entry: EntryDraft;
    onClose(): void;
}) {
    const {id, kind, instalment} = entry;
    const initial = () => ({customerId: project.customerId, projectId: project.id, date: today, ...entry});
    return (
        <RecordForm
            entity={ProjectEntry}
            id={id}
            title={t(`projects.entries.kinds.${kind}`)}
            draftKey={`entry/${id ?? project.id}/${kind}/${instalment}`}
            initial={initial}
            onClose={onClose}>
            <FieldRow>
                <MoneyField name="amountCents" label={t('projects.entries.amount')} />
                <DateField name="date" label={t('common.date')} />
            </FieldRow>
            {kind === 'spending' && <CategoryField name="category" />}
            <TextField name="note" label={t('common.notes')} />
            <FilesField name="receipts" label={t('projectPapers.receipts')} />
            <Buttons quiet actions={[!!id && deleteAction(ProjectEntry, id, onClose)]} />
        </RecordForm>
    );
}

const isOpen = ({project}: ProjectFile) => project.stage !== 'closed';

function EntryRows({file, edit, kind}: Props & Pick<ProjectEntry, 'kind'>) {
    return file.entries
        .filter(entry => entry.kind === kind)
        .map(entry => (
            <Row
                key={entry.id}
                date={entry.date}
                title={
                    entry.category ? t(`projects.categories.${entry.category}`) : t(`projects.entries.kinds.${kind}`)
                }
                subtitle={joinDetails(
                    formatDate(entry.date),
                    entry.note,
                    entry.receipts.length > 0 && t('projects.entries.receipts', {count: entry.receipts.length}),
                )}
                value={formatMoney(entry.amountCents)}
                syncState={entry.syncState}
                onPress={isOpen(file) || kind === 'repayment' ? () => edit(entry) : undefined}
            />
        ));
}

function Progress({title, partCents, totalCents}: {title: string; partCents: number; totalCents: number}) {
    const {tones} = useAppTheme();
    const isOver = partCents > totalCents;
    return (
        <Row
            title={title}
            subtitle={joinDetails(
                t('projects.entries.ofTotal', {part: formatMoney(partCents), total: formatMoney(totalCents)}),
                isOver && t('projects.entries.over', {amount: formatMoney(partCents - totalCents)}),
            )}>
            <Meter label={title} fraction={partCents / totalCents} color={isOver ? tones.bad.ink : undefined} />
        </Row>
    );
}

export function Contract({file, edit}: Props) {
    const {go} = useNavigator();
    const {contract, entries, project} = file;
    const record =
        isOpen(file) && editAction(t('projects.contract.record'), () => go('Projects/Contract', {id: project.id}));
    if (!contract) {
        return (
            record && (
                <Section title={t('projects.contract.title')}>
                    <Buttons actions={[record]} />
                </Section>
            )
        );
    }
    const {lender, answer, answeredOn, amountCents, number, signedOn, note} = contract;
    const disbursed = totalOf(entries, 'disbursement');
    const disburse =
        isOpen(file) &&
        !!signedOn &&
        disbursed < amountCents &&
        addAction(t('projects.entries.addDisbursement'), () =>
            edit({kind: 'disbursement', amountCents: amountCents - disbursed}),
        );
    return (
        <Section rows title={t('projects.contract.title')} actions={[record, disburse]}>
            <View style={layout.padded}>
                <Facts
                    facts={[
                        [t('projects.contract.lender'), lender],
                        [
                            t('projects.contract.answer'),
                            joinDetails(t(`projects.contract.answers.${answer}`), answeredOn && formatDate(answeredOn)),
                        ],
                        [t('projects.contract.amount'), amountCents > 0 && formatMoney(amountCents)],
                        [t('projects.contract.number'), number],
                        [t('projects.contract.signedOn'), signedOn && formatDate(signedOn)],
                        [t('common.notes'), note],
                    ]}
                />
            </View>
            {!!signedOn && (
                <Progress title={t('projects.entries.disbursed')} partCents={disbursed} totalCents={amountCents} />
            )}
            <EntryRows file={file} edit={edit} kind="disbursement" />
        </Section>
    );
}

export function Spending({file, edit}: Props) {
    const categories = spentByCategory(
        file.project.lines,
        file.entries.filter(entry => entry.kind === 'spending'),
    );
    const hasLines = categories.some(row => row.budgetCents > 0);
    return (
        <Section
            rows
            title={t('projects.entries.againstBudget')}
            actions={[isOpen(file) && addAction(t('projects.entries.addSpending'), () => edit({kind: 'spending'}))]}>
            <Progress
                title={t('common.total')}
                partCents={sumOf(categories, row => row.spentCents)}
                totalCents={file.project.budgetCents}
            />
            {hasLines &&
                categories.map(row => (
                    <Progress
                        key={row.category}
                        title={t(`projects.categories.${row.category}`)}
                        partCents={row.spentCents}
                        totalCents={row.budgetCents}
                    />
                ))}
            <EntryRows file={file} edit={edit} kind="spending" />
        </Section>
    );
}

export function Instalments({file, edit}: Props) {
    const {account, today} = file;
    const {limit, showAll} = useFirstRows(NEXT_INSTALMENTS, account?.open.length ?? 0);
    if (!account) {
        return null;
    }
    const {open, owedCents, overdueCents, paidCents, excessCents} = account;
    const pay =
        open.length > 0 &&
        addAction(t('projects.entries.addRepayment'), () => edit({kind: 'repayment', amountCents: owedCents}));
    return (
        <Section rows title={t('finance.instalments')} actions={[pay]}>
            <View style={layout.padded}>
                <Figures
                    figures={[
                        {label: t('projects.entries.owed'), value: formatMoney(owedCents)},
                        {label: t('projects.entries.paid'), value: formatMoney(paidCents)},
                        overdueCents > 0 && {
                            label: t('projects.milestones.late'),
                            value: formatMoney(overdueCents),
                            tone: 'bad',
                        },
                        excessCents > 0 && {
                            label: t('projects.entries.excess'),
                            value: formatMoney(excessCents),
                            tone: 'warning',
                        },
                    ]}
                />
            </View>
            {open.slice(0, limit).map(({number, row, dueDate, leftCents}) => (
                <Row
                    key={number}
                    date={dueDate}
                    title={t('projects.entries.instalment', {number})}
                    subtitle={formatDate(dueDate)}
                    value={formatMoney(leftCents)}
                    status={
                        dueDate < today
                            ? {label: t('projects.milestones.late'), tone: 'bad'}
                            : {label: t('projects.entries.open')}
                    }
                    onPress={() => edit({kind: 'repayment', instalment: row, amountCents: leftCents})}
                />
            ))}
            {showAll}
            <EntryRows file={file} edit={edit} kind="repayment" />
        </Section>
    );
}
