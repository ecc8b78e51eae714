import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {locate} from '../../device/location';
import {Attachment} from '../../entities/Attachment';
import {t} from '../../locales';
import {isPicture, type NamedBytes} from '../../rules/files';
import {addAttachments, type AttachmentOwner, attachmentsOf} from '../../services/files/attachments';
import {updateRecord} from '../../services/database';
import {layout} from '../../styles/layout';
import {report} from '../overlays/feedback';
import {Hint} from '../text/Hint';
import {NotLoaded} from '../page/Loaded';
import {Row} from '../lists/Row';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {AttachmentSheet, describeAttachment} from './AttachmentSheet';
import {openStoredFile} from './openStoredFile';
import {PhotoButtons} from './PhotoButtons';
import {pickAttachment} from './pickAttachment';
import {StoredImage} from './StoredImage';

const PHOTOS_AT_ONCE = 10;
const THUMBNAIL = 96;

/** The photo is saved first, so that a slow fix holds nothing up. */
async function addPosition({id}: Attachment): Promise<void> {
    const {position} = await locate();
    if (position) {
        await updateRecord(Attachment, id, {position});
    }
}

/** The photos and documents of a record, for the inside of a Section. Each is saved as it is added. */
export function AttachmentList({
    photosOnly,
    readOnly,
    ...owner
}: AttachmentOwner & {photosOnly?: boolean; readOnly?: boolean}) {
    const reading = useRead(attachmentsOf, owner);
    const [openId, setOpenId] = useState<string>();
    const mayEdit = useMayWrite(Attachment) && !readOnly;
    if (!reading.data) {
        return <NotLoaded {...reading} />;
    }
    const photos = reading.data.filter(({file}) => isPicture(file.mime));
    const documents = reading.data.filter(({file}) => !isPicture(file.mime));
    const open = reading.data.find(({id}) => id === openId);

    async function addPhotos(picked: NamedBytes[], source: 'camera' | 'library') {
        const [first] = await addAttachments(owner, picked);
        if (first && source === 'camera') {
            addPosition(first).catch(report);
        }
    }
    async function addDocument() {
        const file = await pickAttachment();
        return file && addAttachments(owner, [file]);
    }

    return (
        <View style={layout.stack}>
            {photos.length > 0 && (
                <View style={[layout.wrap, styles.photos]}>
                    {photos.map(({id, file, caption}, index) => (
                        <View key={id} style={styles.photo}>
                            <StoredImage
                                file={file}
                                size={THUMBNAIL}
                                label={caption || `${t('files.photo')} ${index + 1}`}
                                onPress={() => setOpenId(id)}
                            />
                            {caption !== '' && (
                                <Hint small numberOfLines={2}>
                                    {caption}
                                </Hint>
                            )}
                        </View>
                    ))}
                </View>
            )}
            {documents.map(paper => (
                <View key={paper.id} style={styles.document}>
                    <Row
                        icon="file-document-outline"
                        title={paper.caption || paper.file.name}
                        subtitle={describeAttachment(paper)}
                        syncState={paper.syncState}
                        actions={[
                            {
                                label: `${t('common.moreActions')}: ${paper.file.name}`,
                                onPress: () => setOpenId(paper.id),
                            },
                        ]}
                        onPress={() => openStoredFile(paper.file)}
                    />
                </View>
            ))}
            {mayEdit ? (
                <PhotoButtons
                    limit={PHOTOS_AT_ONCE}
                    onPhotos={addPhotos}
                    extra={!photosOnly && {label: t('files.attachFile'), icon: 'paperclip', onPress: addDocument}}
                />
            ) : (
                reading.data.length === 0 && <Hint>{t('files.none')}</Hint>
            )}
            {open && <AttachmentSheet attachment={open} mayEdit={mayEdit} onClose={() => setOpenId(undefined)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    photos: {alignItems: 'flex-start'},
    photo: {width: THUMBNAIL, gap: 2},
    // A row brings its own padding, and the section around it has some too.
    document: {marginHorizontal: -16, marginVertical: -6},
});
