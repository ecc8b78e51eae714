import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import {usePropose} from '../../../components/form';

/** Fills a field with a proposed value, and follows new proposals until the user types something else there. */
export function Proposal({name, value}: {name: string; value: string | number | boolean | null | undefined}) {
    const {getValues} = useFormContext();
    const propose = usePropose();
    const last = useRef(value);
    useEffect(() => {
        if (value || value === false) {
            const current = getValues(name) ?? null;
            if (current !== value && (current === null || current === last.current)) {
                propose(name, value);
            }
            last.current = value;
        }
    }, [name, value, getValues, propose]);
    return null;
}
