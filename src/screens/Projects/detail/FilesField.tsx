import {useState} from 'react';
import {View} from 'react-native';
import {openStoredFile, PhotoButtons, pickAttachment, StoredImage} from '../../../components/attachments';
import {Banner} from '../../../components/detail/Banner';
import {FieldLabel, FieldNote, type FieldProps, useField} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import type {StoredFile} from '../../../entities/core/fields';
import {explain, t} from '../../../locales';
import {isPicture, type NamedBytes} from '../../../rules/files';
import {storeFile} from '../../../services/files';
import {layout} from '../../../styles/layout';

const PHOTOS_AT_ONCE = 10;

export function FileRows({files, onRemove}: {files: StoredFile[]; onRemove?(index: number): void}) {
    return files.map((file, index) => (
        <Row
            key={index}
            title={file.name}
            {...(isPicture(file.mime)
                ? {leading: <StoredImage file={file} size={40} />}
                : {icon: 'file-document-outline'})}
            actions={[
                onRemove && {
                    label: `${t('common.remove')}: ${file.name}`,
                    icon: 'close',
                    onPress: () => onRemove(index),
                },
            ]}
            onPress={() => openStoredFile(file)}
        />
    ));
}

/** Several photos and PDFs of a form. One that is refused is named, and the others are kept. */
export function FilesField({name, label}: FieldProps) {
    const {value: files, onChange, error} = useField<StoredFile[]>(name);
    const [refusals, setRefusals] = useState<string[]>([]);

    async function add(picked: NamedBytes[]) {
        const results = await Promise.allSettled(picked.map(storeFile));
        setRefusals(results.flatMap(result => (result.status === 'rejected' ? [explain(result.reason)] : [])));
        const all = [...files, ...results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))];
        onChange([...new Map(all.map(file => [file.hash, file])).values()]);
    }
    const attach = () =>
        pickAttachment().then(
            file => add(file ? [file] : []),
            refusal => setRefusals([explain(refusal)]),
        );

    return (
        <View style={layout.stack}>
            <View>
                <FieldLabel>{label}</FieldLabel>
                <FileRows files={files} onRemove={index => onChange(files.filter((_, at) => at !== index))} />
            </View>
            <PhotoButtons
                limit={PHOTOS_AT_ONCE}
                use="scan"
                onPhotos={add}
                extra={{label: t('files.attachFile'), icon: 'paperclip', onPress: attach}}
            />
            {refusals.length > 0 && <Banner tone="bad">{refusals.join(' ')}</Banner>}
            <FieldNote error={error} />
        </View>
    );
}
