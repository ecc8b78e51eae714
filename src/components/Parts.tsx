import {explain, t} from '../locales';
import {partsFor, type Slots} from '../navigation/area';
import {Banner} from './Banner';
import {CrashBoundary} from './frame/CrashBoundary';
import {Lazy} from './frame/Lazy';
import {useSession} from './useSession';

/** What the other areas add to this place. One that crashes takes only itself down. */
export function Parts<Slot extends keyof Slots>({slot, props}: {slot: Slot; props: Slots[Slot]}) {
    return partsFor(slot, useSession().user.role).map((load, index) => (
        <CrashBoundary
            key={index}
            fallback={(error, retry) => (
                <Banner tone="bad" action={{label: t('common.retry'), onPress: retry}}>
                    {explain(error)}
                </Banner>
            )}>
            <Lazy load={load} props={props} />
        </CrashBoundary>
    ));
}
