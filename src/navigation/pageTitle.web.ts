import {useContext, useEffect} from 'react';
import {t} from '../locales';
import {FocusContext, usePlace} from './context';

/** Names the browser's tab and history entry after the screen in front. */
export function PageTitle({title}: {title: string}): null {
    const {tab} = usePlace();
    const isFocused = useContext(FocusContext);
    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        document.title = tab ? `${title} · ${t('common.appName')}` : t('common.appName');
        return () => void (document.title = t('common.appName'));
    }, [title, isFocused, tab]);
    return null;
}
