import {explain, t} from '../../locales';
import {loaderOf, mayOpen} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {TABS} from '../../navigation/routes';
import {EmptyState} from '../lists/EmptyState';
import {Screen} from '../page/Screen';
import {useOptionalSession} from '../../hooks/useSession';
import {CrashBoundary} from './CrashBoundary';
import {Lazy} from './Lazy';

/** The screen that the current place names. If it crashes, the top bar and tabs still offer a way back. */
export function RoutedScreen() {
    const {route, params, tab, replace} = usePlace();
    const session = useOptionalSession();
    const load = loaderOf(route);

    // Between signing out and the new root there is a moment with screens but no user.
    if (!load || (tab && !session)) {
        return null;
    }
    if (session && !mayOpen(route, session.user.role)) {
        return (
            <Screen title={t('common.notForRole')}>
                <EmptyState
                    icon="lock-outline"
                    title={t('common.notForRoleNamed', {role: t(`common.roles.${session.user.role}`)})}
                    message={t('common.notForRoleHint')}
                    actions={[{label: t('common.goHome'), onPress: () => replace(TABS[0].root)}]}
                />
            </Screen>
        );
    }
    return (
        <CrashBoundary
            fallback={(error, retry) => (
                <Screen title={t('common.screenFailed')}>
                    <EmptyState
                        icon="alert-circle-outline"
                        title={t('common.screenFailedHint')}
                        message={explain(error)}
                        actions={[{label: t('common.retry'), onPress: retry}]}
                    />
                </Screen>
            )}>
            <Lazy load={load} props={params} />
        </CrashBoundary>
    );
}
