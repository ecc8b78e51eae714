import {createContext, useCallback, useContext, useEffect} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import type {View} from 'react-native';

export interface FieldProps {
    /** The path in the form's values, such as `lines.0.quantity`. */
    name: string;
    label: string;
    hint?: string;
    disabled?: boolean;
}

/** What a bare input takes. Inputs also serve outside forms, in filters and calculators. */
export interface InputProps<Value> extends Omit<FieldProps, 'name'> {
    value: Value;
    onChange(value: Value): void;
    error?: string;
}

/** An input that knows its field keeps what is typed, readable or not, in the form's draft. */
export type Named = Partial<Pick<FieldProps, 'name'>>;

export const newFormState = () => ({
    /** The fields on screen. A problem with any other is shown above the Save button, so that none goes unseen. */
    shownFields: new Set<string>(),
    errorNotes: new Set<View>(),
    isProposing: false,
});

export const FormStateContext = createContext(newFormState());

/** Sets a field on the app's own account. That alone is nothing typed, so it leaves no draft. */
export function usePropose(): (name: string, value: unknown) => void {
    const {setValue} = useFormContext();
    const state = useContext(FormStateContext);
    return useCallback(
        (name, value) => {
            state.isProposing = true;
            setValue(name, value);
            state.isProposing = false;
        },
        [state, setValue],
    );
}

export function useField<Value>(name: string): {value: Value; onChange(value: Value): void; error?: string} {
    const {field, fieldState} = useController({name});
    const shown = useContext(FormStateContext).shownFields;
    useEffect(() => {
        shown.add(name);
        return () => void shown.delete(name);
    }, [shown, name]);
    return {value: field.value, onChange: field.onChange, error: fieldState.error?.message};
}
