import {explain, t} from '../../locales';
import {areaOf, type Loader} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import type {Params, RouteName} from '../../navigation/routes';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';
import {useOptionalSession} from '../useSession';
import {CrashBoundary} from './CrashBoundary';
import {Lazy} from './Lazy';

/** The screen that the current place names. If it crashes, the top bar and tabs still offer a way back. */
export function RoutedScreen() {
    const {route, params, tab} = usePlace();
    const session = useOptionalSession();
    const load = areaOf(route)?.screens[route as RouteName] as Loader<Params> | undefined;

    // Between signing out and the new root there is a moment with screens but no user.
    if (!load || (tab && !session)) {
        return null;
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
