import {preload} from '../components/frame/Lazy';
import {readsAtRest} from '../hooks/useRead';
import {allParts, FIRST_OUT_OF_VIEW, loaderOf} from './area';
import {type RouteName, TABS} from './routes';

const AFTER_START_MS = 1000;

/** What a working day opens over and over. Not the route, whose dragging library would hold up a tap as it loads. */
const DAILY: RouteName[] = [
    ...TABS.map(tab => tab.root),
    ...(['Customers/List', 'Customers/Detail', 'Visits/Detail', 'Visits/Form', 'Visits/Due'] as const),
    ...(['Properties/Detail', 'Harvest/Detail', 'Projects/Detail', 'Visits/Week'] as const),
];

/**
 * A screen's file takes as long to arrive as the screen takes to draw. So Home's load while the database opens, and the
 * daily ones while the user reads Home. One that fails to load says so when it is opened.
 */
export async function warmUp(): Promise<void> {
    const home = allParts('home').filter(part => part.order < FIRST_OUT_OF_VIEW);
    await Promise.allSettled(
        [loaderOf(TABS[0].root), ...home.map(part => part.load)].map(load => load && preload(load)),
    );
    await new Promise(resume => setTimeout(resume, AFTER_START_MS));
    for (const load of [...DAILY.map(loaderOf), ...allParts('customer').map(part => part.load)]) {
        await readsAtRest();
        await Promise.allSettled([load && preload(load)]);
    }
}
