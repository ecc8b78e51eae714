import {InteractionManager} from 'react-native';
import {registerSW} from 'virtual:pwa-register';
import {notify} from './components/overlays/feedback';
import {t} from './locales';
import {warmUp} from './navigation/warmUp.web';
import {workIsSaved} from './services/drafts/unsavedWork';
import {startApp} from './startApp';
import './styles/page.css';

// With no deadline a list draws its next rows in an idle callback, which Chromium may hold back for seconds after a scroll.
InteractionManager.setDeadline(8);

startApp();
void warmUp();
// Left to the first icon, the font would arrive after Home is laid out, and have it laid out again.
document.fonts.load('1em MaterialDesignIcons').catch(() => {});

// A new version waits for the user's word or the next start. The word may come from another tab, so the reload waits too.
const update = registerSW({
    async onNeedRefresh() {
        navigator.serviceWorker.oncontrollerchange = () => workIsSaved().then(() => window.location.reload());
        await workIsSaved();
        notify(t('common.updateReady'), {label: t('common.updateNow'), onPress: () => update()});
    },
    // The plugin's own reload does not wait, and never comes in the tab that first installed the app.
    onNeedReload() {},
});
