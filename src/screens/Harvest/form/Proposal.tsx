import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';

/** Fills a field with a proposed value, and follows new proposals until the user types something else there. */
export function Proposal({name, value}: {name: string; value: string | number | null | undefined}) {
    const {getValues, setValue} = useFormContext();
    const last = useRef(value);
    useEffect(() => {
        if (value) {
            const current = getValues(name) ?? null;
            if (current !== value && (current === null || current === last.current)) {
                setValue(name, value);
            }
            last.current = value;
        }
    }, [name, value, getValues, setValue]);
    return null;
}
