import {AgentField, ChoiceField, FieldRow, RecordForm, TextField} from '../../components/form';
import {SeasonField} from '../../components/harvest/CropField';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {LIABILITY_KINDS} from '../../entities/lenderParts';
import {Project} from '../../entities/Project';
import {t} from '../../locales';
import {propertyChoices} from '../../services/projects/projects';
import {EstimateField, LenderFields} from './parts/fields';

function LandField({customerId}: {customerId: string}) {
    const {data: options = []} = useRead(propertyChoices, customerId);
    return options.length > 0 && <ChoiceField name="propertyIds" label={t('projectPapers.land')} options={options} />;
}

export default function ProjectForm({id}: {id: string}) {
    return (
        <RecordForm editOnly entity={Project} id={id} title={t('projects.details')}>
            {project => (
                <Section>
                    <TextField name="title" label={t('projects.projectTitle')} />
                    <SeasonField />
                    {!project.lines.some(line => line.unitPriceCents > 0) && <EstimateField />}
                    <AgentField name="agentId" label={t('projects.adviser')} />
                    <LandField customerId={project.customerId} />
                    <TextField name="technicalPlan" label={t('projects.technicalPlan')} multiline />
                    {(project.asks.includes('liability') || !!project.liability.number) && (
                        <FieldRow>
                            <ChoiceField
                                name="liability.kind"
                                label={t('lender.asks.liability')}
                                options={LIABILITY_KINDS.map(value => ({value, label: value}))}
                            />
                            <TextField
                                name="liability.number"
                                label={t('lender.liabilityNumber', {kind: project.liability.kind})}
                            />
                        </FieldRow>
                    )}
                    <LenderFields />
                </Section>
            )}
        </RecordForm>
    );
}
