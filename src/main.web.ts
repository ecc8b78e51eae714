import {registerSW} from 'virtual:pwa-register';
import {notify} from './components/feedback';
import {t} from './locales';
import {startApp} from './startApp';
import './styles/page.css';

startApp();

// A new version waits for the user's word, or for the next start, so it never reloads the page under their work.
const update = registerSW({
    onNeedRefresh: () => notify(t('common.updateReady'), {label: t('common.updateNow'), onPress: () => update()}),
});
