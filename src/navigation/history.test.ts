import {expect, onTestFinished, test, vi} from 'vitest';
import {registerAreas} from './area';
import {currentEntry, go, replace, restartAt, whileAt} from './history.web';

const routes = ['Customers/Form', 'Customers/List', 'Products/Form', 'Products/List'];
registerAreas([{tab: 'Home', screens: Object.fromEntries(routes.map(route => [route, null]))}]);

test('a screen that was left cannot replace the one that came after it', () => {
    vi.stubGlobal('window', {history: {pushState() {}, replaceState() {}}});
    onTestFinished(() => void vi.unstubAllGlobals());
    restartAt('Customers/Form');
    const late = whileAt(currentEntry(), replace);
    go('Products/Form');
    late('Customers/List');
    expect(currentEntry().route).toBe('Products/Form');
    whileAt(currentEntry(), replace)('Products/List');
    expect(currentEntry().route).toBe('Products/List');
});
