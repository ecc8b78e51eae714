import {t} from '../../locales';
import {usePlace} from '../../navigation/context';

/** Gives the props of a filter bar's select that keeps its choice in one of the screen's params. */
export function useParamFilter() {
    const {setParams} = usePlace();
    return (name: string, value: string | undefined) => ({
        compact: true,
        noneLabel: t('common.all'),
        value: value ?? null,
        onChange: (chosen: string | null) => setParams({[name]: chosen ?? undefined}),
    });
}
