import {useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {Facts} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import type {ContentChange} from '../../../factories/projects/changes';
import {t} from '../../../locales';

const FIRST_SHOWN = 12;

function describe({was, is}: ContentChange): string {
    if (!was || !is) {
        return t(is ? 'lender.changes.added' : 'lender.changes.removed', {was, is});
    }
    return was === is ? t('lender.changes.replaced') : `${was} → ${is}`;
}

export function Changes({changes}: {changes: ContentChange[]}) {
    const [limit, setLimit] = useState(FIRST_SHOWN);
    const showAll = {label: t('finance.showAllRows', {count: changes.length}), onPress: () => setLimit(Infinity)};
    return changes.length === 0 ? (
        <Hint>{t('lender.changes.none')}</Hint>
    ) : (
        <>
            <Facts facts={changes.slice(0, limit).map(change => [change.label, describe(change)])} />
            {changes.length > limit && <Buttons quiet actions={[showAll]} />}
        </>
    );
}
