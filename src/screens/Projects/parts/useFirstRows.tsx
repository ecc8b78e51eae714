import {useState} from 'react';
import {ActionButton} from '../../../components/controls/Buttons';
import {t} from '../../../locales';

/** How many of a schedule's rows to draw, and the button that draws them all. */
export function useFirstRows(first: number, count: number) {
    const [limit, setLimit] = useState(first);
    const label = t('finance.showAllRows', {count});
    const showAll = count > limit && <ActionButton mode="text" label={label} onPress={() => setLimit(Infinity)} />;
    return {limit, showAll};
}
