import {type ReactNode, useEffect} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {t} from '../../locales';
import {layout} from '../../styles/layout';
import {ActionIcon, Buttons} from '../controls/Buttons';
import {addAction} from '../controls/commonActions';
import {feedbackState, notifyWithUndo} from '../overlays/feedback';

/** A line can be put back only while its form is open. */
const withdrawUndo = () =>
    feedbackState.setState(now => (now.notice?.message === t('harvest.lineRemoved') ? {notice: null} : now));

interface Props {
    name: string;
    addLabel: string;
    blank: object;
    /** One item's fields. `path` gives the name of one of them. */
    children(path: (field: string) => string, index: number): ReactNode;
}

/** A list in a form, with a button to add an item and one to remove each. */
export function RepeatedFields({name, addLabel, blank, children}: Props) {
    const {fields, append, remove, insert} = useFieldArray({name});
    const {getValues} = useFormContext();
    useEffect(() => withdrawUndo, []);

    function removeItem(index: number) {
        const item = getValues(`${name}.${index}`);
        remove(index);
        notifyWithUndo(t('harvest.lineRemoved'), () => insert(index, item, {shouldFocus: false}));
    }

    return (
        <>
            {fields.map(({id}, index) => (
                <View key={id} style={layout.stack}>
                    <View style={styles.item}>
                        <View style={[layout.fill, layout.stack]}>
                            {children(field => `${name}.${index}.${field}`, index)}
                        </View>
                        <ActionIcon
                            label={t('harvest.removeLine', {number: index + 1})}
                            icon="close"
                            onPress={() => removeItem(index)}
                        />
                    </View>
                    <Divider />
                </View>
            ))}
            <Buttons quiet actions={[addAction(addLabel, () => append(blank, {shouldFocus: false}))]} />
        </>
    );
}

const styles = StyleSheet.create({item: {flexDirection: 'row', alignItems: 'flex-start', marginRight: -12}});
