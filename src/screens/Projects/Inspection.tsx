import {AttachmentList} from '../../components/attachments';
import {removeAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {ChoiceField, FieldRow, Form, NumberField, TextField} from '../../components/form';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {useReadToEdit} from '../../hooks/useRead';
import {USES_OF_FUNDS} from '../../entities/Inspection';
import {cropLabel, financedCrops} from '../../factories/projects/projectFile';
import {optionsOf, t} from '../../locales';
import {formatDate} from '../../locales/format';
import {areaUnit, formatArea, formatYield, massUnit, yieldUnit} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {reportDueDate} from '../../rules/projects/checklist';
import {loadInspection, removeInspection, reportToEdit, saveInspection} from '../../services/projects/inspections';

export default function InspectionForm({visitId}: {visitId: string}) {
    const {back} = useNavigator();
    const remove = removeAction(t('common.delete'), async () => {
        const undo = await removeInspection(visitId);
        back();
        notifyWithUndo(t('common.deleted'), undo);
    });
    const title = t('projects.inspections.report');
    return (
        <Loaded reading={useReadToEdit(loadInspection, visitId)} screenTitle={title}>
            {({file, visit, inspection}) => (
                <Form
                    title={title}
                    subtitle={file.project.title}
                    actions={[!!inspection && remove]}
                    draftKey={`inspection/${visitId}`}
                    load={() => reportToEdit({file, visit, inspection})}
                    save={report => saveInspection(visitId, report)}>
                    {!inspection && (
                        <Banner>
                            {t('projects.inspections.reportBy', {date: formatDate(reportDueDate(visit.date))})}
                        </Banner>
                    )}
                    {financedCrops(file.project).map((crop, at) => (
                        <Section key={crop.key} title={cropLabel(file, crop)}>
                            <FieldRow>
                                <NumberField
                                    name={`findings.${at}.foundHa`}
                                    label={t('projects.inspections.foundArea')}
                                    unit={areaUnit()}
                                    hint={t('projects.inspections.inProject', {value: formatArea(crop.areaHa)})}
                                />
                                <NumberField
                                    name={`findings.${at}.revisedYieldKgHa`}
                                    label={t('projects.inspections.revisedYield')}
                                    unit={yieldUnit(massUnit(crop.sackKg))}
                                    hint={t('projects.inspections.inProject', {
                                        value: formatYield(crop.yieldKgHa, crop.sackKg),
                                    })}
                                />
                            </FieldRow>
                            <TextField name={`findings.${at}.stage`} label={t('projects.inspections.cropStage')} />
                        </Section>
                    ))}
                    <Section>
                        {file.project.kind !== 'cropCosts' && (
                            <NumberField name="progressPct" label={t('projects.inspections.workDone')} suffix="%" />
                        )}
                        <ChoiceField
                            name="useOfFunds"
                            label={t('projects.inspections.useOfFunds')}
                            options={optionsOf('projects.inspections.uses', USES_OF_FUNDS)}
                        />
                        <TextField name="remarks" label={t('projects.inspections.remarks')} multiline />
                        <TextField name="advice" label={t('projects.inspections.advice')} multiline />
                    </Section>
                    <Section title={t('projectPapers.photos')}>
                        <AttachmentList photosOnly customerId={visit.customerId} recordId={visitId} />
                    </Section>
                </Form>
            )}
        </Loaded>
    );
}
