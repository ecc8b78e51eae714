import {ModuleTiles} from '../../components/menus/ModuleTiles';
import {useIsWide} from '../../styles/layout';

/** With no room beside the cards, the tiles take one line under the search box. */
export default function NarrowTiles() {
    return !useIsWide() && <ModuleTiles scrolls withTabs />;
}
