import {t} from '../../locales';
import {usePlace} from '../../navigation/context';

/** Gives the props of a filter bar's select that keeps its choice in one of the screen's params. */
export function useParamChoice() {
    const {setParams} = usePlace();
    return (name: string, value: string | null | undefined) => ({
        compact: true,
        value: value ?? null,
        onChange: (chosen: string | null) => setParams({[name]: chosen ?? undefined}),
    });
}

/** The same, for one that also offers "All". */
export function useParamFilter() {
    const choice = useParamChoice();
    return (name: string, value: string | null | undefined) => ({...choice(name, value), noneLabel: t('common.all')});
}
