import {CustomerField} from '../../components/customers/CustomerField';
import {Form, TextField} from '../../components/form';
import {SeasonField} from '../../components/harvest/CropField';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useRecord} from '../../hooks/useRead';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {createProject, newProjectFrom} from '../../services/projects/projects';
import {EstimateField, PlansField} from './parts/fields';

export default function Start({templateId, customerId, planId}: Routes['Projects/Start']) {
    const {replace} = useNavigator();
    const template = useRecord(ProjectTemplate, templateId).data;
    const fillsBudget = template?.kind === 'cropCosts';

    return (
        <Form
            title={t('projects.add')}
            subtitle={template?.name}
            draftKey={`project/${templateId}/${customerId}/${planId}`}
            load={() => newProjectFrom(templateId, customerId, planId)}
            save={createProject}
            onSaved={({id}) => replace('Projects/Detail', {id})}>
            {(values, form) => (
                <>
                    <Section>
                        <CustomerField onChosen={() => form.setValue('planIds', [])} />
                        <TextField name="title" label={t('projects.projectTitle')} />
                        <SeasonField />
                        {!(fillsBudget && values.planIds?.length) && <EstimateField />}
                    </Section>
                    {!!values.customerId && (
                        <Section title={t('projects.plans.title')}>
                            <Hint>{t(fillsBudget ? 'projects.plans.cropCostsHint' : 'projects.plans.otherHint')}</Hint>
                            <PlansField customerId={values.customerId} keptIds={planId ? [planId] : []} />
                        </Section>
                    )}
                </>
            )}
        </Form>
    );
}
