import {Buttons} from '../../components/controls/Buttons';
import {Section} from '../../components/detail/Section';
import {ChoiceField, FieldRow, MoneyField, RecordForm, TextField} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Loaded} from '../../components/page/Loaded';
import {Project} from '../../entities/Project';
import {cropPledges} from '../../factories/projects/drafts';
import {formatGuaranteeCover} from '../../factories/projects/parties';
import {useReadToEdit} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {GUARANTEE_KINDS} from '../../rules/projects/guarantees';
import {loadProject} from '../../services/projects/projectFile';
import {FooterFigure} from './parts/Results';

function PledgeFields() {
    const kinds = optionsOf('lender.guarantees.kinds', GUARANTEE_KINDS);
    return (
        <RepeatedFields
            name="pledges"
            addLabel={t('lender.guarantees.addPledge')}
            blank={{kind: 'goods', description: '', reference: '', valueCents: null}}>
            {path => (
                <>
                    <ChoiceField name={path('kind')} label={t('projects.type')} options={kinds} />
                    <TextField name={path('description')} label={t('lender.description')} />
                    <FieldRow basis={200}>
                        <TextField name={path('reference')} label={t('lender.guarantees.reference')} />
                        <MoneyField name={path('valueCents')} label={t('lender.value')} />
                    </FieldRow>
                </>
            )}
        </RepeatedFields>
    );
}

function GuarantorFields() {
    return (
        <RepeatedFields
            name="guarantors"
            addLabel={t('lender.guarantees.addGuarantor')}
            blank={{name: '', taxId: '', spouseName: '', worthCents: null}}>
            {path => (
                <FieldRow basis={240}>
                    <TextField name={path('name')} label={t('common.name')} />
                    <TextField name={path('taxId')} label={t('projectPapers.taxId')} />
                    <TextField name={path('spouseName')} label={t('lender.borrower.spouse')} />
                    <MoneyField name={path('worthCents')} label={t('lender.borrower.netWorth')} />
                </FieldRow>
            )}
        </RepeatedFields>
    );
}

export default function GuaranteesForm({id}: {id: string}) {
    const title = t('projects.guarantees');
    return (
        <Loaded reading={useReadToEdit(loadProject, id)} screenTitle={title}>
            {file => (
                <RecordForm
                    {...{id, title}}
                    entity={Project}
                    subtitle={file.project.title}
                    figure={project => (
                        <FooterFigure label={t('lender.guarantees.cover')} value={formatGuaranteeCover(project)} />
                    )}>
                    {({pledges}, form) => (
                        <>
                            <Section title={t('lender.guarantees.pledges')}>
                                <PledgeFields />
                                {cropPledges(file).length > 0 && !pledges.some(({kind}) => kind === 'cropPledge') && (
                                    <Buttons
                                        quiet
                                        actions={[
                                            {
                                                label: t('lender.guarantees.pledgeCrops'),
                                                icon: 'sprout-outline',
                                                onPress: () =>
                                                    form.setValue('pledges', [...pledges, ...cropPledges(file)]),
                                            },
                                        ]}
                                    />
                                )}
                            </Section>
                            <Section title={t('lender.guarantees.guarantors')}>
                                <GuarantorFields />
                            </Section>
                            <Section>
                                <TextField name="guarantees" label={t('common.notes')} multiline />
                            </Section>
                        </>
                    )}
                </RecordForm>
            )}
        </Loaded>
    );
}
