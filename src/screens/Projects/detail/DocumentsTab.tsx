import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AttachmentList} from '../../../components/attachments';
import {Buttons} from '../../../components/controls/Buttons';
import {deleteAction, editAction} from '../../../components/controls/commonActions';
import {DateField, RecordForm} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {Sheet} from '../../../components/overlays/Sheet';
import {useMayWrite} from '../../../hooks/useSession';
import {Project} from '../../../entities/Project';
import {ProjectDocument} from '../../../entities/ProjectDocument';
import {type ChecklistRow, shownState} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import {layout} from '../../../styles/layout';
import {ChecklistFields} from '../parts/fields';
import {FileRows, FilesField} from './FilesField';
import type {TabProps} from './tab';

const TONES = {missing: 'warning', optional: 'neutral', expired: 'bad', expiring: 'warning', valid: 'good'} as const;

function PaperForm({
    project,
    item,
    id,
    onClose,
}: {
    project: Project;
    item: ChecklistRow['item'];
    id?: string;
    onClose(): void;
}) {
    const initial = () => ({
        customerId: project.customerId,
        projectId: item.reusable ? null : project.id,
        name: item.name,
        files: [],
    });
    return (
        <RecordForm
            entity={ProjectDocument}
            id={id}
            title={item.name}
            draftKey={`paper/${id ?? project.id}/${item.name}`}
            initial={initial}
            onClose={onClose}>
            <FilesField name="files" label={t('projects.documents.files')} />
            <DateField
                name="expiresOn"
                label={t('projects.documents.expiresOn')}
                hint={t('projects.documents.expiresHint')}
            />
        </RecordForm>
    );
}

export function DocumentsTab({file, mayEdit}: TabProps) {
    const {project} = file;
    const [sheet, setSheet] = useState<ReactNode>();
    const mayAdd = useMayWrite(ProjectDocument) && project.stage !== 'submitted' && project.stage !== 'closed';
    const close = () => setSheet(null);

    function open({item, paper}: ChecklistRow) {
        const edit = (id?: string) => setSheet(<PaperForm project={project} item={item} id={id} onClose={close} />);
        if (!paper) {
            return edit();
        }
        const mayChange = mayAdd && (mayEdit || paper.id !== item.documentId);
        setSheet(
            <Sheet title={item.name} onClose={close}>
                <FileRows files={paper.files} />
                <View style={layout.padded}>
                    <Buttons
                        quiet
                        actions={[
                            mayAdd && {label: t('projects.documents.renew'), onPress: () => edit()},
                            mayChange && {label: t('common.edit'), onPress: () => edit(paper.id)},
                            mayChange && deleteAction(ProjectDocument, paper.id, close),
                        ]}
                    />
                </View>
            </Sheet>,
        );
    }
    const editList = () =>
        setSheet(
            <RecordForm
                entity={Project}
                id={project.id}
                title={t('projects.documents.editList')}
                draftKey={`project/${project.id}/checklist`}
                onClose={close}>
                <ChecklistFields />
            </RecordForm>,
        );

    return (
        <>
            <Section
                rows
                title={t('projects.documents.title')}
                actions={[mayEdit && editAction(t('projects.documents.editList'), editList)]}
                emptyText={file.checklist.length === 0 && t('projects.documents.none')}>
                {file.checklist.map(row => {
                    const {item, paper} = row;
                    const state = shownState(row);
                    const isReused = paper && paper.createdAt < project.createdAt;
                    return (
                        <Row
                            key={item.name}
                            icon={paper ? 'file-check-outline' : 'file-plus-outline'}
                            title={item.name}
                            subtitle={joinDetails(
                                paper?.expiresOn &&
                                    `${t('projects.documents.expiresOn')} ${formatDate(paper.expiresOn)}`,
                                isReused && t('projects.documents.fromCustomer'),
                            )}
                            status={{label: t(`projects.papers.${state}`), tone: TONES[state]}}
                            syncState={paper?.syncState}
                            onPress={paper || mayAdd ? () => open(row) : undefined}
                        />
                    );
                })}
            </Section>
            <Section title={t('projects.documents.other')}>
                <Hint>{t('projects.documents.otherHint')}</Hint>
                <AttachmentList customerId={project.customerId} recordId={project.id} readOnly={!mayAdd} />
            </Section>
            {sheet}
        </>
    );
}
