import {type ReactNode, useState} from 'react';
import {t} from '../../locales';
import {ActionButton} from '../controls/Buttons';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function FirstFew<Item>({items, row}: {items: Item[]; row(item: Item, index: number): ReactNode}) {
    const [shown, setShown] = useState(FIRST_SHOWN);
    const label = t('sheets.showMore', {left: items.length - shown});
    return (
        <>
            {items.slice(0, shown).map(row)}
            {items.length > shown && (
                <ActionButton mode="text" label={label} onPress={() => setShown(shown + MORE_SHOWN)} />
            )}
        </>
    );
}
