import {createContext, useContext, useEffect} from 'react';
import {useController} from 'react-hook-form';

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

/** The fields on screen. A problem with any other is shown above the Save button, so that none goes unseen. */
export const ShownFieldsContext = createContext(new Set<string>());

export function useField<Value>(name: string): {value: Value; onChange(value: Value): void; error?: string} {
    const {field, fieldState} = useController({name});
    const shown = useContext(ShownFieldsContext);
    useEffect(() => {
        shown.add(name);
        return () => void shown.delete(name);
    }, [shown, name]);
    return {value: field.value, onChange: field.onChange, error: fieldState.error?.message};
}
