import {memo, startTransition, useEffect, useState} from 'react';
import {explain, t} from '../../locales';
import {FIRST_OUT_OF_VIEW, type Loader, type Part, partsFor, type Slots} from '../../navigation/area';
import {Banner} from '../detail/Banner';
import {CrashBoundary} from '../frame/CrashBoundary';
import {Lazy, preload} from '../frame/Lazy';
import {readsAtRest} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';

/** The parts in view get the database and the first frames to themselves, and the others follow. */
function useInViewFirst<Props>(parts: Part<Props>[]): Part<Props>[] {
    const [first] = useState(() => parts.filter(part => part.order < FIRST_OUT_OF_VIEW));
    const [showsAll, setShowsAll] = useState(false);
    useEffect(() => {
        void Promise.allSettled(first.map(part => preload(part.load)))
            .then(readsAtRest)
            .then(() => startTransition(() => setShowsAll(true)));
    }, [first]);
    return showsAll ? parts : first;
}

const Guarded = memo(({load, ...props}: {load: Loader<object>}) => {
    // Units and currency come with the session, and a part formats with them without asking for it.
    useSession();
    return (
        <CrashBoundary
            fallback={(error, retry) => (
                <Banner tone="bad" action={{label: t('common.retry'), onPress: retry}}>
                    {explain(error)}
                </Banner>
            )}>
            <Lazy load={load} props={props} />
        </CrashBoundary>
    );
});

/** What the other areas add to this place. One that crashes takes only itself down. */
export function Parts<Slot extends keyof Slots>({slot, props}: {slot: Slot; props: Slots[Slot]}) {
    return useInViewFirst(partsFor(slot, useSession().user.role)).map(({load}, index) => (
        <Guarded key={index} load={load as Loader<object>} {...props} />
    ));
}
