import {useEffect} from 'react';
import {t} from '../locales';
import {usePlace} from './context';

/** Names the browser's tab and history entry after the screen in front. */
export function usePageTitle(title: string): void {
    const {isFocused, tab} = usePlace();
    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        document.title = tab ? `${title} · ${t('common.appName')}` : t('common.appName');
        return () => void (document.title = t('common.appName'));
    }, [title, isFocused, tab]);
}
