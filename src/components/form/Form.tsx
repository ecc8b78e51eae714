import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import type {DraftOf, Entity, RecordOf} from '../../entities/core/entity';
import {t} from '../../locales';
import {usePlace} from '../../navigation/context';
import {newId} from '../../lib/ids';
import {db, saveRecord, updateRecord} from '../../services/database';
import {layout} from '../../styles/layout';
import {ActionButton} from '../controls/Buttons';
import {Screen, type ScreenProps} from '../page/Screen';
import {Sheet} from '../overlays/Sheet';
import {SubmitContext} from './TextField';
import {type FormFlowProps, useFormFlow} from './useFormFlow';

export interface FormProps<Values extends FieldValues, Result>
    extends FormFlowProps<Values, Result>,
        Pick<ScreenProps, 'title' | 'subtitle' | 'actions' | 'menu' | 'body'> {
    /** Makes it a sheet over the current screen instead of a screen. It is also called after saving. */
    onClose?(): void;
    /** A second way to save, such as "Save as draft". */
    alternative?: {label: string; save: FormFlowProps<Values, Result>['save']};
    submitOnEnter?: boolean;
}

/** A form as a screen or, with `onClose`, as a sheet. A screen goes back once saved, unless `onSaved` says otherwise. */
export function Form<Values extends FieldValues, Result>(props: FormProps<Values, Result>) {
    const {back} = usePlace();
    const {onClose, onSaved, alternative} = props;
    const {submit, isReady, fields, figure, failure} = useFormFlow({
        ...props,
        onSaved(result: Result) {
            onClose?.();
            (onSaved ?? (onClose ? undefined : () => back()))?.(result);
        },
    });
    const content = <SubmitContext value={props.submitOnEnter ? () => submit() : undefined}>{fields}</SubmitContext>;
    const footer = isReady && (
        <>
            {failure}
            <View style={[layout.wrap, styles.end]}>
                <View style={styles.figure}>{figure}</View>
                {alternative && <ActionButton label={alternative.label} onPress={() => submit(alternative.save)} />}
                <ActionButton mode="contained" label={props.saveLabel ?? t('common.save')} onPress={submit} />
            </View>
        </>
    );

    return onClose ? (
        <Sheet padded title={props.title} onClose={onClose} footer={<View style={layout.padded}>{footer}</View>}>
            {content}
        </Sheet>
    ) : (
        <Screen {...props} footer={footer}>
            {content}
        </Screen>
    );
}

type ValuesOf<E extends Entity> = RecordOf<E> & FieldValues;

interface RecordFormProps<E extends Entity>
    extends Omit<FormProps<ValuesOf<E>, RecordOf<E>>, 'load' | 'save' | 'draftKey'>,
        Partial<Pick<FormProps<ValuesOf<E>, RecordOf<E>>, 'save' | 'draftKey'>> {
    entity: E;
    /** The record to edit; without it the form makes one. */
    id?: string;
    /** For a form that cannot make its record. A link without the id then finds none. */
    editOnly?: boolean;
    /** What a new record starts with, over the entity's defaults. */
    initial?(): Partial<DraftOf<E>> | Promise<Partial<DraftOf<E>>>;
}

/** A new record's fields: each one's default, or null where it has none. */
export function blankOf(entity: Entity): FieldValues {
    return Object.fromEntries(
        Object.entries(entity.fields).map(([name, field]) => [name, z.safeParse(field, undefined).data ?? null]),
    );
}

/** The form of one record. An edit saves only what was changed, so it cannot undo what sync brought in meanwhile. */
export function RecordForm<E extends Entity>({entity, id, editOnly, initial, ...props}: RecordFormProps<E>) {
    const {route, params} = usePlace();
    const [ownId] = useState(newId);
    return (
        <Form<ValuesOf<E>, RecordOf<E>>
            draftKey={`${route}/${entity.name}/${id ?? JSON.stringify(params)}`}
            load={async () =>
                (id || editOnly
                    ? await db.require(entity, id ?? '')
                    : {...blankOf(entity), id: ownId, ...(await initial?.())}) as ValuesOf<E>
            }
            save={(values, changes) =>
                id ? updateRecord(entity, id, changes as Partial<DraftOf<E>>) : saveRecord(entity, values as DraftOf<E>)
            }
            {...props}
        />
    );
}

const styles = StyleSheet.create({end: {justifyContent: 'flex-end'}, figure: {flexGrow: 1, flexShrink: 1}});
