import {createContext, useContext, useEffect, useState} from 'react';

/** What was typed in each of a form's numbers, dates and times, by field, and a way to write its draft again. */
export const TypedTextsContext = createContext<{texts: Map<string, string>; keep?(): void} | null>(null);

/**
 * Keeps the text as it was typed while it still means the value, and prints the value when something else sets it.
 * Given the field's name, the text goes into the form's draft and comes back from it.
 */
export function useTypedText<Value>(
    value: Value | null,
    onChange: (value: Value | null) => void,
    {name, read, print}: {name?: string; read(text: string): Value; print(value: Value): string},
): [text: string, setText: (text: string) => void, isTyped: boolean] {
    const draft = useContext(TypedTextsContext);
    const [typed, setTyped] = useState((name ? draft?.texts.get(name) : null) ?? null);
    const valueOf = (text: string) => (text.trim() === '' ? null : read(text));
    const current = value ?? null;
    const isTyped = typed !== null && Object.is(valueOf(typed), current);
    const text = isTyped ? typed : current === null ? '' : print(current);

    // A field's name changes when a line above it is removed.
    useEffect(() => {
        if (name && draft && isTyped && draft.texts.get(name) !== text) {
            draft.texts.set(name, text);
            draft.keep?.();
        }
    }, [draft, name, isTyped, text]);

    return [
        text,
        next => {
            setTyped(next);
            if (name) {
                draft?.texts.set(name, next);
            }
            onChange(valueOf(next));
        },
        isTyped,
    ];
}
