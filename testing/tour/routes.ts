import * as areas from '../../src/screens/areas';

/** Every signed-in screen that an organisation which never synced can show. */
export const TOURED_ROUTES = Object.values(areas)
    .flatMap(area => Object.keys(area.screens))
    .filter(route => !/^(Accounts\/|Sync\/(Conflict|Review)$)/.test(route));
