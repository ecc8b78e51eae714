import {memo, type ReactNode, useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {type FieldValues, FormProvider, type Path, useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {describeProblem, explain, t} from '../../locales';
import {Refusal} from '../../rules/refusal';
import {questioning} from '../../services/doubts';
import {Banner} from '../detail/Banner';
import {NotLoaded} from '../page/Loaded';
import {RevealContext} from '../../hooks/useScrollArea';
import {askAboutDoubts} from './askAboutDoubts';
import {changesBetween, useDraft} from './useDraft';
import {FormStateContext, newFormState} from './useField';
import {TypedTextsContext} from './useTypedText';

export type Render<Values extends FieldValues> =
    | ReactNode
    | ((values: Values, form: UseFormReturn<Values>) => ReactNode);

export interface FormFlowProps<Values extends FieldValues, Result> {
    /** The values that the form opens with. Called once. */
    load(): Values | Promise<Values>;
    /** Gets all the values, and those that the user changed. A Refusal is shown by its fields; `false` keeps the form open. */
    save(values: Values, changes: Partial<Values>): Promise<Result | false>;
    onSaved?(result: Result): void;
    /** Keeps what is typed, secrets aside, until it is saved. It names the form and its subject; null keeps nothing. */
    draftKey: string | null;
    saveLabel?: string;
    /** As a function it is drawn again on each keystroke, for figures that follow the typing. */
    children: Render<Values>;
    /** Stays in view beside the Save button. */
    figure?: Render<Values>;
}

/** Mounted by a refusal, inside the part that scrolls. */
function RevealFirstError() {
    const reveal = useContext(RevealContext);
    const {errorNotes} = useContext(FormStateContext);
    useEffect(() => {
        const frame = requestAnimationFrame(() => reveal([...errorNotes]));
        return () => cancelAnimationFrame(frame);
    }, [reveal, errorNotes]);
    return null;
}

function Watching<Values extends FieldValues>({
    form,
    render,
}: {
    form: UseFormReturn<Values>;
    render: Exclude<Render<Values>, ReactNode>;
}) {
    useWatch({control: form.control});
    return render(form.getValues(), form);
}

const Live = memo(Watching) as typeof Watching;

/** Loading, the draft, saving once however often it is tapped, and each problem by its field. */
export function useFormFlow<Values extends FieldValues, Result>(props: FormFlowProps<Values, Result>) {
    const form = useForm<Values>();
    const draft = useDraft(form, props);
    const {initial} = draft;
    const [state] = useState(newFormState);
    const {shownFields} = state;
    const [failure, setFailure] = useState('');
    const [refusals, setRefusals] = useState(0);
    const phase = useRef<'open' | 'saving' | 'leaving'>('open');

    const onFieldChange = useEffectEvent((name: Path<Values> | undefined) => {
        if (initial && name) {
            form.clearErrors(name);
            setFailure('');
            if (!state.isProposing && phase.current !== 'leaving') {
                draft.keep(phase.current === 'saving');
            }
        }
    });
    useEffect(() => form.watch((_, {name}) => onFieldChange(name)).unsubscribe, [form]);

    function showFailure(error: unknown) {
        const problems = error instanceof Refusal ? error.problems : [];
        const unseen = problems.filter(problem => !shownFields.has(problem.path));
        problems
            .filter(problem => shownFields.has(problem.path))
            .reverse()
            .forEach(problem => form.setError(problem.path as Path<Values>, {message: describeProblem(problem)}));
        setRefusals(count => count + 1);
        setFailure(
            problems.length === 0
                ? explain(error)
                : unseen.length > 0
                ? explain(new Refusal(unseen))
                : t('errors.checkFields'),
        );
    }

    function noteSaving(isSaving: boolean) {
        if (draft.isKept && phase.current === 'saving') {
            draft.keep(isSaving);
        }
    }

    async function submit(save = props.save) {
        if (!initial || phase.current !== 'open') {
            return;
        }
        phase.current = 'saving';
        noteSaving(true);
        // Clearing draws every field again.
        if (refusals > 0) {
            form.clearErrors();
        }
        setFailure('');
        try {
            const values = form.getValues();
            const result = await questioning(askAboutDoubts, () => save(values, changesBetween(initial, values)));
            if (result !== false) {
                phase.current = 'leaving';
                await draft.settle(JSON.parse(JSON.stringify(values)));
                props.onSaved?.(result);
                // The form is on its way out; a second tap must not save it again.
                setTimeout(() => (phase.current = 'open'), 1000);
                return;
            }
        } catch (error) {
            showFailure(error);
        }
        noteSaving(false);
        phase.current = 'open';
    }

    const provide = (render: Render<Values>) =>
        initial && (
            <FormProvider {...form}>
                <FormStateContext value={state}>
                    <TypedTextsContext value={draft}>
                        {typeof render === 'function' ? <Live form={form} render={render} /> : render}
                    </TypedTextsContext>
                </FormStateContext>
            </FormProvider>
        );

    return {
        submit,
        isReady: !!initial,
        figure: provide(props.figure),
        failure: failure !== '' && <Banner tone="bad">{failure}</Banner>,
        fields: initial ? (
            <>
                {draft.isRestored && (
                    <Banner action={{label: t('common.discardDraft'), onPress: draft.discard}}>
                        {t(draft.mayBeSaved ? 'common.draftMayBeSaved' : 'common.draftRestored')}
                    </Banner>
                )}
                {provide(props.children)}
                {refusals > 0 && provide(<RevealFirstError key={refusals} />)}
            </>
        ) : (
            <NotLoaded data={undefined} error={draft.loadError} />
        ),
    };
}
