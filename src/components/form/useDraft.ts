import {useEffect, useState} from 'react';
import {type DefaultValues, type FieldValues, get, set, type UseFormReturn} from 'react-hook-form';
import {draftOf} from '../../services/drafts';
import {beginWork} from '../../services/drafts/unsavedWork';
import {report} from '../overlays/feedback';

const SECRETS = ['password', 'contractCode'];

/** Kept beside the changed values. JSON writes an unreadable number as an empty one, so those are named. */
interface Typing {
    $texts?: [field: string, text: string][];
    $unreadable?: string[];
    /** A save is stored before its draft is cleared, and the app may close between the two. */
    $isSaving?: boolean;
}

export function changesBetween<Values extends FieldValues>(initial: Values, values: Partial<Values>): Partial<Values> {
    // JSON alone cannot tell an unreadable number from an empty one.
    const print = (value: unknown) => JSON.stringify(value ?? null, (_, part) => (Number.isNaN(part) ? 'NaN' : part));
    return Object.fromEntries(
        Object.entries(values).filter(([key, value]) => print(value) !== print(initial[key])),
    ) as Partial<Values>;
}

/** Fills a form with its loaded values under whatever was typed and not saved before, and keeps what is typed next. */
export function useDraft<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    props: {draftKey: string | null; load(): Values | Promise<Values>},
) {
    const [{draft, load, texts}] = useState(() => ({
        draft: draftOf<Typing>(props.draftKey),
        load: props.load,
        texts: new Map<string, string>(),
    }));
    const [initial, setInitial] = useState<Values>();
    const [loadError, setLoadError] = useState<unknown>();
    const [isRestored, setIsRestored] = useState(false);
    const [mayBeSaved, setMayBeSaved] = useState(false);
    const [isTouched, setIsTouched] = useState(false);

    useEffect(() => (isTouched ? beginWork() : undefined), [isTouched]);

    useEffect(() => {
        // A draft that cannot be read must not lock its form.
        Promise.all([(async () => load())(), draft?.read().catch(report)]).then(([loaded, kept]) => {
            const {$texts = [], $unreadable = [], $isSaving = false, ...values} = kept ?? {};
            $texts.forEach(([field, text]) => texts.set(field, text));
            $unreadable.forEach(field => set(values, field, NaN));
            const unsaved = changesBetween(loaded, values as Partial<Values>);
            form.reset({...loaded, ...unsaved} as DefaultValues<Values>);
            setIsRestored(Object.keys(unsaved).length > 0);
            setMayBeSaved($isSaving);
            setInitial(loaded);
        }, setLoadError);
    }, [form, draft, load, texts]);

    async function forget() {
        await draft?.clear().catch(report);
        setIsRestored(false);
        setIsTouched(false);
    }

    return {
        initial,
        loadError,
        isRestored,
        mayBeSaved,
        isKept: isTouched || isRestored,
        texts,
        keep($isSaving = false) {
            const values = form.getValues();
            const changes = Object.entries(changesBetween(initial as Values, values));
            const kept = changes.filter(([name]) => !SECRETS.includes(name));
            setIsTouched(changes.length > 0);
            const typing = {
                $texts: [...texts],
                $unreadable: [...texts.keys()].filter(field => Number.isNaN(get(values, field))),
                $isSaving,
            };
            (kept.length > 0 ? draft?.write({...Object.fromEntries(kept), ...typing}) : draft?.clear())?.catch(report);
        },
        discard() {
            form.reset(initial);
            return forget();
        },
        /** A form that stays open counts its next changes from what was saved. */
        settle(saved: Values) {
            setInitial(saved);
            return forget();
        },
    };
}
