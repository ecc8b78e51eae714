import {useState} from 'react';

/** Keeps the text as it was typed while it still means the value, and prints the value when something else sets it. */
export function useTypedText<Value>(
    value: Value | null,
    onChange: (value: Value | null) => void,
    {read, print}: {read(text: string): Value; print(value: Value): string},
): [text: string, setText: (text: string) => void, isTyped: boolean] {
    const [typed, setTyped] = useState<string | null>(null);
    const valueOf = (text: string) => (text.trim() === '' ? null : read(text));
    const current = value ?? null;
    const isTyped = typed !== null && Object.is(valueOf(typed), current);
    const text = isTyped ? typed : current === null ? '' : print(current);

    return [
        text,
        next => {
            setTyped(next);
            onChange(valueOf(next));
        },
        isTyped,
    ];
}
