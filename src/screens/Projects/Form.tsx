import {AgentField, ChoiceField, MoneyField, RecordForm, TextField} from '../../components/form';
import {SeasonField} from '../../components/harvest/CropField';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {Project} from '../../entities/Project';
import {t} from '../../locales';
import {propertyChoices} from '../../services/projects/projects';

function LandField({customerId}: {customerId: string}) {
    const {data: options = []} = useRead(propertyChoices, customerId);
    return options.length > 0 && <ChoiceField name="propertyIds" label={t('projectPapers.land')} options={options} />;
}

export default function ProjectForm({id}: {id: string}) {
    return (
        <RecordForm entity={Project} id={id} title={t('projects.details')}>
            {project => (
                <Section>
                    <TextField name="title" label={t('projects.projectTitle')} />
                    <SeasonField />
                    {!project.lines.some(line => line.unitPriceCents > 0) && (
                        <MoneyField
                            name="budgetCents"
                            label={t('projects.budget.estimate')}
                            hint={t('projects.budget.estimateHint')}
                        />
                    )}
                    <AgentField name="agentId" label={t('projects.adviser')} />
                    <LandField customerId={project.customerId} />
                    <TextField name="technicalPlan" label={t('projects.technicalPlan')} multiline />
                    {project.type === 'financing' && (
                        <TextField name="guarantees" label={t('projects.guarantees')} multiline />
                    )}
                </Section>
            )}
        </RecordForm>
    );
}
