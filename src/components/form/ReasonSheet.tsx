import {useState} from 'react';
import {t} from '../../locales';
import {usePlace} from '../../navigation/context';
import {refuse} from '../../rules/refusal';
import {Banner} from '../detail/Banner';
import {Form} from './Form';
import {TextField} from './TextField';

interface Props {
    title: string;
    /** The title, unless it is given. */
    saveLabel?: string;
    label?: string;
    /** What saving will do, where that cannot be taken back. */
    warning?: string;
    isOptional?: boolean;
    save(reason: string): Promise<unknown>;
    onClose(): void;
}

/** Asks why, for a rejection, a cancellation or a comment. */
export function ReasonSheet({label = t('common.reason'), warning, isOptional, ...props}: Props) {
    // Sync may change the record behind the sheet. What is saved is about the one that it was opened on.
    const [save] = useState(() => props.save);
    const {route, params} = usePlace();
    return (
        <Form
            draftKey={`${route}/${params.id}/${props.title}`}
            saveLabel={props.title}
            {...props}
            load={() => ({reason: ''})}
            save={async ({reason}) =>
                reason.trim() || isOptional ? save(reason.trim()) : refuse('errors.required', 'reason')
            }>
            {!!warning && <Banner>{warning}</Banner>}
            <TextField name="reason" label={label} multiline autoFocus />
        </Form>
    );
}
