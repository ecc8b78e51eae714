import {shareFile} from '../../device/files/files';
import {openInMaps} from '../../device/runtime/links';
import {Attachment} from '../../entities/Attachment';
import {t} from '../../locales';
import {formatInstant, formatNumber, joinDetails} from '../../locales/format';
import {isPicture, MEGABYTE} from '../../rules/files';
import {readFile} from '../../services/files';
import {Buttons} from '../controls/Buttons';
import {removeAction} from '../controls/commonActions';
import {RecordForm, TextField} from '../form';
import {removeWithUndo} from '../overlays/removeWithUndo';
import {Hint} from '../text/Hint';
import {Sheet} from '../overlays/Sheet';
import {openStoredFile} from './openStoredFile';
import {StoredImage} from './StoredImage';

export function describeAttachment({file: {size}, createdAt}: Attachment): string {
    const amount = size < MEGABYTE ? `${Math.ceil(size / 1024)} kB` : `${formatNumber(size / MEGABYTE, 1)} MB`;
    return joinDetails(formatInstant(createdAt), amount);
}

interface Props {
    attachment: Attachment;
    mayEdit: boolean;
    onClose(): void;
}

export function AttachmentSheet({attachment, mayEdit, onClose}: Props) {
    const {id, file, caption, position} = attachment;
    const title = isPicture(file.mime) ? t('files.photo') : file.name;
    const remove = () => removeWithUndo(Attachment, id, onClose);
    const content = (
        <>
            {isPicture(file.mime) && (
                <StoredImage file={file} label={caption || title} onPress={() => openStoredFile(file)} />
            )}
            <Hint small>{describeAttachment(attachment)}</Hint>
            <Buttons
                quiet
                actions={[
                    {
                        label: t('files.share'),
                        icon: 'share-variant-outline',
                        onPress: async () => shareFile(await readFile(file)),
                    },
                    position && {
                        label: t('files.whereTaken'),
                        icon: 'map-marker-outline',
                        onPress: () => openInMaps(position, caption || title),
                    },
                    mayEdit && removeAction(t('common.remove'), remove),
                ]}
            />
        </>
    );
    return mayEdit ? (
        <RecordForm entity={Attachment} id={id} title={title} onClose={onClose} submitOnEnter>
            {content}
            <TextField name="caption" label={t('files.caption')} />
        </RecordForm>
    ) : (
        <Sheet padded title={caption || title} onClose={onClose}>
            {content}
        </Sheet>
    );
}
