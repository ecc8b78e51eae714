import {FieldRow, MoneyField, NumberField, RecordForm} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Section} from '../../components/detail/Section';
import {Project} from '../../entities/Project';
import {household, investment} from '../../entities/projectParts';
import {formatCover} from '../../factories/projects/facts';
import {t} from '../../locales';
import {analyse} from '../../rules/projects/analysis';
import {Panes} from './parts/Panes';
import {CapacityResults, FooterFigure, ReturnResults} from './parts/Results';

function InvestmentFields() {
    return (
        <Section title={t('finance.returns')}>
            <RepeatedFields
                name="investment.phases"
                addLabel={t('finance.addPhase')}
                blank={{years: 10, gainCents: null, costCents: null}}>
                {path => (
                    <FieldRow>
                        <NumberField name={path('years')} label={t('finance.phaseYears')} />
                        <MoneyField name={path('gainCents')} label={t('finance.phaseGain')} />
                        <MoneyField name={path('costCents')} label={t('finance.phaseCost')} />
                    </FieldRow>
                )}
            </RepeatedFields>
            <FieldRow>
                <MoneyField name="investment.residualCents" label={t('finance.residual')} />
                <NumberField name="investment.discountRatePct" label={t('finance.discountRate')} suffix="%" />
            </FieldRow>
        </Section>
    );
}

/** Null while a figure cannot be read. */
function readable(typed: Project): Project | null {
    const [home, invested] = [household.safeParse(typed.household).data, investment.safeParse(typed.investment).data];
    return home && invested ? {...typed, household: home, investment: invested} : null;
}

function WorstCover({project}: {project: Project | null}) {
    return (
        <FooterFigure
            label={t('finance.worstCover')}
            value={formatCover((project && analyse(project).capacity?.worst) ?? null)}
        />
    );
}

function LiveResults({project}: {project: Project | null}) {
    if (!project) {
        return <Section title={t('finance.capacity')} emptyText={t('finance.fillFigures')} />;
    }
    const {capacity, appraisal} = analyse(project);
    return (
        <>
            {project.kind === 'investment' && (
                <ReturnResults appraisal={appraisal} discountRatePct={project.investment.discountRatePct} />
            )}
            {capacity ? (
                <CapacityResults capacity={capacity} project={project} />
            ) : (
                <Section title={t('finance.capacity')} emptyText={t('finance.noLoan')} />
            )}
        </>
    );
}

export default function CapacityForm({id}: {id: string}) {
    return (
        <RecordForm
            editOnly
            entity={Project}
            id={id}
            title={t('finance.capacity')}
            body="wide"
            figure={project => <WorstCover project={readable(project)} />}
            draftKey={`project/${id}/capacity`}>
            {project => (
                <Panes
                    first={
                        <>
                            <Section title={t('finance.eachYear')}>
                                <FieldRow>
                                    <MoneyField name="household.otherRevenueCents" label={t('finance.otherRevenue')} />
                                    <MoneyField name="household.otherCostsCents" label={t('finance.otherCosts')} />
                                    <MoneyField name="household.drawingsCents" label={t('finance.drawings')} />
                                    <MoneyField name="household.otherDebtsCents" label={t('finance.otherDebts')} />
                                </FieldRow>
                            </Section>
                            <Section title={t('finance.badYear')}>
                                <FieldRow>
                                    <NumberField
                                        name="household.yieldFallPct"
                                        label={t('finance.yieldFall')}
                                        suffix="%"
                                    />
                                    <NumberField
                                        name="household.priceFallPct"
                                        label={t('finance.priceFall')}
                                        suffix="%"
                                    />
                                </FieldRow>
                            </Section>
                            {project.kind === 'investment' && <InvestmentFields />}
                        </>
                    }
                    second={<LiveResults project={readable(project)} />}
                />
            )}
        </RecordForm>
    );
}
