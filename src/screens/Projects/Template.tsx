import {useDeleteAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {CheckField, ChoiceField, FieldRow, NumberField, RecordForm, TextField} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Section} from '../../components/detail/Section';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {optionsOf, t} from '../../locales';
import {PROJECT_KINDS} from '../../rules/projects/stages';
import {CategoryField, ChecklistFields, LenderFields} from './parts/fields';

export default function TemplateForm({id}: {id?: string}) {
    const remove = useDeleteAction(ProjectTemplate, id);
    return (
        <RecordForm
            entity={ProjectTemplate}
            id={id}
            title={t(id ? 'projects.templates.template' : 'projects.templates.add')}
            initial={() => ({kind: 'cropCosts' as const})}
            menu={[remove]}>
            <Banner>{t('projects.templates.hint')}</Banner>
            <Section>
                <TextField name="name" label={t('common.name')} />
                <ChoiceField
                    name="kind"
                    label={t('projects.kind')}
                    options={optionsOf('projects.kinds', PROJECT_KINDS)}
                />
                <TextField name="technicalPlan" label={t('projects.technicalPlan')} multiline />
                <LenderFields />
            </Section>
            <Section title={t('projects.budget.title')}>
                <RepeatedFields
                    name="lines"
                    addLabel={t('projects.budget.add')}
                    blank={{description: '', category: 'other', unit: ''}}>
                    {path => (
                        <FieldRow>
                            <TextField name={path('description')} label={t('projects.budget.description')} />
                            <CategoryField name={path('category')} />
                            <TextField name={path('unit')} label={t('projects.budget.unit')} />
                        </FieldRow>
                    )}
                </RepeatedFields>
            </Section>
            <Section title={t('projects.documents.title')}>
                <ChecklistFields />
            </Section>
            <Section title={t('projects.milestones.title')}>
                <RepeatedFields
                    name="milestones"
                    addLabel={t('projects.milestones.add')}
                    blank={{title: '', afterDays: 30, isInspection: false}}>
                    {path => (
                        <>
                            <FieldRow>
                                <TextField name={path('title')} label={t('projects.milestones.milestone')} />
                                <NumberField name={path('afterDays')} label={t('projects.milestones.afterDays')} />
                            </FieldRow>
                            <CheckField name={path('isInspection')} label={t('projects.milestones.isInspection')} />
                        </>
                    )}
                </RepeatedFields>
            </Section>
        </RecordForm>
    );
}
