import {View} from 'react-native';
import type {StoredFile} from '../../entities/core/fields';
import {t} from '../../locales';
import {storeFile} from '../../services/files';
import {layout} from '../../styles/layout';
import {ActionButton} from '../controls/Buttons';
import {notifyWithUndo} from '../overlays/feedback';
import {FieldLabel, FieldNote, type FieldProps, useField} from '../form';
import {openStoredFile} from './openStoredFile';
import {PhotoButtons} from './PhotoButtons';
import {StoredImage} from './StoredImage';

/** One optional photo of a form, such as a ticket. It is stored at once, so that a draft keeps it. */
export function PhotoField({name, label, hint, disabled}: FieldProps) {
    const {value: file, onChange, error} = useField<StoredFile | null>(name);
    const remove = () => {
        onChange(null);
        notifyWithUndo(t('common.deleted'), () => onChange(file));
    };
    return (
        <View>
            <FieldLabel>{label}</FieldLabel>
            {file ? (
                <View style={layout.row}>
                    <StoredImage file={file} size={96} label={label} onPress={() => openStoredFile(file)} />
                    {!disabled && (
                        <ActionButton mode="text" icon="delete-outline" label={t('common.remove')} onPress={remove} />
                    )}
                </View>
            ) : (
                !disabled && <PhotoButtons limit={1} onPhotos={async ([photo]) => onChange(await storeFile(photo))} />
            )}
            <FieldNote error={error} hint={hint} />
        </View>
    );
}
