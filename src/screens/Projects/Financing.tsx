import {useFormContext} from 'react-hook-form';
import {Banner} from '../../components/detail/Banner';
import {Buttons} from '../../components/controls/Buttons';
import {FieldRow, Form, MoneyField, NumberInput, SelectField, useField} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {useReadToEdit} from '../../hooks/useRead';
import type {Project} from '../../entities/Project';
import {loanProblems, loanTerms} from '../../entities/projectParts';
import {financingProblems} from '../../entities/projectReadiness';
import {suggestedFinancing} from '../../factories/projects/drafts';
import {describeLimits, lineName} from '../../factories/projects/facts';
import {describeProblem, t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import {fitOf} from '../../rules/finance/eligibility';
import {atLineRates, type Financing, saveFinancing} from '../../services/projects/financing';
import {loadProject, type ProjectView} from '../../services/projects/projectFile';
import {optionOf} from './parts/options';
import {Panes} from './parts/Panes';
import {FooterFigure, LoanResults, Schedule} from './parts/Results';
import {TermsFields} from './parts/TermsFields';

/** A first set-up starts from a line whose conditions the grower meets, if there is one. */
function openingValues({project, creditLines, lineFits, today}: ProjectView): Financing {
    const {ownCents, financedCents, loan, alternative} = project;
    const fitting = lineFits.filter(({conditions}) => fitOf(conditions) === 'met').map(({line}) => line);
    const lines = [...fitting, ...creditLines];
    return loan
        ? atLineRates({ownCents, financedCents, loan, alternative}, lines)
        : {...suggestedFinancing(project, lines, today), alternative};
}

function Sources({budgetCents}: {budgetCents: number}) {
    const {setValue} = useFormContext<Financing>();
    const financed = useField<number | null>('financedCents');
    const finance = (cents: number | null) => {
        financed.onChange(cents);
        setValue('ownCents', Math.max(0, budgetCents - (cents || 0)));
    };
    return (
        <Section title={t('finance.sources')}>
            <Hint>{`${t('projects.budget.total')}: ${formatMoney(budgetCents)}`}</Hint>
            <FieldRow>
                <NumberInput
                    {...financed}
                    name="financedCents"
                    isMoney
                    label={t('finance.financed')}
                    onChange={finance}
                />
                <MoneyField name="ownCents" label={t('finance.own')} />
            </FieldRow>
        </Section>
    );
}

function OptionFields({file, at, title}: {file: ProjectView; at: 'loan' | 'alternative'; title: string}) {
    const {getValues, setValue} = useFormContext<Financing>();
    const terms = getValues(at);
    const lineWith = (id?: string | null) => file.creditLines.find(line => line.id === id);
    const line = lineWith(terms?.creditLineId);
    const options = file.lineFits.map(fit => ({
        value: fit.line.id,
        label: lineName(fit.line),
        detail: joinDetails(
            fit.conditions.length > 0 && t(`lender.fit.states.${fitOf(fit.conditions)}`),
            describeLimits(fit.line),
        ),
    }));
    const stored = file.project[at];
    const takeRate = (id: string | null) =>
        setValue(`${at}.yearlyRatePct`, lineWith(id)?.yearlyRatePct ?? terms?.yearlyRatePct ?? 0);
    return (
        terms && (
            <Section title={title}>
                <SelectField
                    name={`${at}.creditLineId`}
                    label={t('finance.creditLine')}
                    hint={line && describeLimits(line)}
                    options={options}
                    noneLabel={t('finance.noCreditLine')}
                    onChosen={takeRate}
                />
                {line && line.id === stored?.creditLineId && line.yearlyRatePct !== stored.yearlyRatePct && (
                    <Banner>{t('finance.rateChanged', {was: stored.yearlyRatePct, is: line.yearlyRatePct})}</Banner>
                )}
                <TermsFields at={at} terms={terms} />
            </Section>
        )
    );
}

function Fields({file, values}: {file: ProjectView; values: Financing}) {
    const {setValue} = useFormContext<Financing>();
    const project = {...file.project, ...values};
    const [option, other] = [optionOf(project, values.loan), optionOf(project, values.alternative)];
    const problems = [
        ...(['loan', 'alternative'] as const).flatMap(at =>
            loanProblems(loanTerms.safeParse(values[at]).data ?? null, at),
        ),
        ...(option
            ? financingProblems({...project, loan: option.terms, alternative: other?.terms ?? null}, file.creditLines)
            : []),
    ];
    const swap = () => {
        const [loan, alternative] = [values.alternative && {...values.alternative}, values.loan && {...values.loan}];
        setValue('loan', loan);
        setValue('alternative', alternative);
    };
    const comparing = values.alternative
        ? [
              {label: t('finance.chooseOther'), icon: 'swap-horizontal', onPress: swap},
              {label: t('finance.stopComparing'), onPress: () => setValue('alternative', null)},
          ]
        : [
              {
                  label: t('finance.compare'),
                  icon: 'compare-horizontal',
                  onPress: () => setValue('alternative', values.loan && {...values.loan}),
              },
          ];

    return (
        <Panes
            first={
                <>
                    <Sources budgetCents={project.budgetCents} />
                    <OptionFields
                        file={file}
                        at="loan"
                        title={t(values.alternative ? 'finance.chosenOption' : 'finance.terms')}
                    />
                    <OptionFields file={file} at="alternative" title={t('finance.otherOption')} />
                    <Buttons quiet actions={comparing} />
                </>
            }
            second={
                <>
                    {[...new Set(problems.map(describeProblem))].map(message => (
                        <Banner key={message} tone="warning">
                            {message}
                        </Banner>
                    ))}
                    {option?.simulation ? (
                        <>
                            <LoanResults option={option} other={other} />
                            <Schedule terms={option.terms} rows={option.simulation.rows} />
                        </>
                    ) : (
                        <Section title={t('finance.simulation')} emptyText={t('finance.fillTerms')} />
                    )}
                </>
            }
        />
    );
}

function FirstInstalment({project}: {project: Project}) {
    const {loan, alternative} = project;
    const amounts = (alternative ? [loan, alternative] : [loan]).map(terms => {
        const simulation = optionOf(project, terms)?.simulation;
        return simulation ? formatMoney(simulation.firstInstalmentCents) : '–';
    });
    return (
        <FooterFigure
            label={joinDetails(t('finance.firstInstalment'), alternative && 'A / B')}
            value={amounts.join(' / ')}
        />
    );
}

export default function FinancingForm({id}: {id: string}) {
    return (
        <Loaded reading={useReadToEdit(loadProject, id)} screenTitle={t('finance.title')}>
            {file => (
                <Form<Financing, Project>
                    title={t('finance.title')}
                    subtitle={file.project.title}
                    body="wide"
                    draftKey={`project/${id}/financing`}
                    load={() => openingValues(file)}
                    save={values => saveFinancing(id, values)}
                    figure={values => <FirstInstalment project={{...file.project, ...values}} />}>
                    {values => <Fields file={file} values={values} />}
                </Form>
            )}
        </Loaded>
    );
}
