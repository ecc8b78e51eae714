import {t} from '../../locales';
import {usePlace} from '../../navigation/context';
import {Chips} from '../controls/Chips';

interface Props<Status> {
    statuses: readonly Status[];
    labelOf(status: Status): string;
}

/** Filters a list by its `status` param, so that a link can open it filtered. */
export function StatusChips<Status extends string>({statuses, labelOf}: Props<Status>) {
    const {params, setParams} = usePlace();
    const options = [{value: '', label: t('common.all')}, ...statuses.map(value => ({value, label: labelOf(value)}))];
    return (
        <Chips
            scrolls
            label={t('common.status')}
            options={options}
            value={params.status ?? ''}
            onPress={status => setParams({status: status || undefined})}
        />
    );
}
