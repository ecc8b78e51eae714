import {type ReactNode, useEffect, useRef, useState} from 'react';
import {
    type DefaultValues,
    type FieldValues,
    FormProvider,
    type Path,
    useForm,
    type UseFormReturn,
    useWatch,
} from 'react-hook-form';
import {describeProblem, explain, t} from '../../locales';
import {Refusal} from '../../rules/refusal';
import {draftOf} from '../../services/drafts';
import {Banner} from '../Banner';
import {report} from '../feedback';
import {NotLoaded} from '../Loaded';
import {ShownFieldsContext} from './useField';

export type Render<Values extends FieldValues> =
    | ReactNode
    | ((values: Values, form: UseFormReturn<Values>) => ReactNode);

export interface FormFlowProps<Values extends FieldValues, Result> {
    /** The values that the form opens with. Called once. */
    load(): Values | Promise<Values>;
    /** Gets all the values, and those that the user changed. A Refusal is shown by its fields; `false` keeps the form open. */
    save(values: Values, changes: Partial<Values>): Promise<Result | false>;
    onSaved?(result: Result): void;
    /** Keeps what is typed under this key until it is saved. A field named `password` is never kept. */
    draftKey?: string;
    saveLabel?: string;
    /** As a function it is drawn again on each keystroke, for figures that follow the typing. */
    children: Render<Values>;
    /** Stays in view beside the Save button. */
    figure?: Render<Values>;
}

function changesBetween<Values extends FieldValues>(initial: Values, values: Values): Partial<Values> {
    // JSON alone cannot tell an unreadable number from an empty one.
    const print = (value: unknown) => JSON.stringify(value ?? null, (_, part) => (Number.isNaN(part) ? 'NaN' : part));
    return Object.fromEntries(
        Object.entries(values).filter(([key, value]) => print(value) !== print(initial[key])),
    ) as Partial<Values>;
}

function Live<Values extends FieldValues>({
    form,
    render,
}: {
    form: UseFormReturn<Values>;
    render: Exclude<Render<Values>, ReactNode>;
}) {
    useWatch({control: form.control});
    return render(form.getValues(), form);
}

/** Loading, the draft, saving once however often it is tapped, and each problem by its field. */
export function useFormFlow<Values extends FieldValues, Result>(props: FormFlowProps<Values, Result>) {
    const form = useForm<Values>();
    const [{draft, load, shownFields}] = useState(() => ({
        draft: draftOf<Values>(props.draftKey),
        load: props.load,
        shownFields: new Set<string>(),
    }));
    const [initial, setInitial] = useState<Values>();
    const [loadError, setLoadError] = useState<unknown>();
    const [hasDraft, setHasDraft] = useState(false);
    const [failure, setFailure] = useState('');
    const isSaving = useRef(false);

    useEffect(() => {
        Promise.all([(async () => load())(), draft?.read()]).then(([loaded, kept]) => {
            form.reset({...loaded, ...kept} as DefaultValues<Values>);
            setHasDraft(!!kept);
            setInitial(loaded);
        }, setLoadError);
    }, [form, draft, load]);

    useEffect(() => {
        const watching = form.watch((_, {name}) => {
            if (initial && name) {
                form.clearErrors(name);
                setFailure('');
                const changes = changesBetween(initial, {...form.getValues(), password: null});
                (Object.keys(changes).length > 0 ? draft?.write(changes) : draft?.clear())?.catch(report);
            }
        });
        return watching.unsubscribe;
    }, [form, draft, initial]);

    function showFailure(error: unknown) {
        const problems = error instanceof Refusal ? error.problems : [];
        const unseen = problems.filter(problem => !shownFields.has(problem.path));
        problems
            .filter(problem => shownFields.has(problem.path))
            .reverse()
            .forEach(problem => form.setError(problem.path as Path<Values>, {message: describeProblem(problem)}));
        setFailure(
            problems.length === 0
                ? explain(error)
                : unseen.length > 0
                ? explain(new Refusal(unseen))
                : t('errors.checkFields'),
        );
    }

    async function submit(save = props.save) {
        if (!initial || isSaving.current) {
            return;
        }
        isSaving.current = true;
        form.clearErrors();
        setFailure('');
        try {
            const result = await save(form.getValues(), changesBetween(initial, form.getValues()));
            if (result !== false) {
                await draft?.clear();
                props.onSaved?.(result);
                // The form is on its way out; a second tap must not save it again.
                setTimeout(() => (isSaving.current = false), 1000);
                return;
            }
        } catch (error) {
            showFailure(error);
        }
        isSaving.current = false;
    }

    async function discardDraft() {
        form.reset(initial);
        setHasDraft(false);
        await draft?.clear();
    }

    const provide = (render: Render<Values>) =>
        initial && (
            <FormProvider {...form}>
                <ShownFieldsContext value={shownFields}>
                    {typeof render === 'function' ? <Live form={form} render={render} /> : render}
                </ShownFieldsContext>
            </FormProvider>
        );

    return {
        submit,
        isReady: !!initial,
        figure: provide(props.figure),
        failure: failure !== '' && <Banner tone="bad">{failure}</Banner>,
        fields: initial ? (
            <>
                {hasDraft && (
                    <Banner action={{label: t('common.discardDraft'), onPress: discardDraft}}>
                        {t('common.draftRestored')}
                    </Banner>
                )}
                {provide(props.children)}
            </>
        ) : (
            <NotLoaded data={undefined} error={loadError} />
        ),
    };
}
