import {Settings} from 'luxon';
import {afterAll, vi} from 'vitest';

const {defaultZone, defaultLocale} = Settings;

// Test files share a worker, so that the libraries load once. Each gets the project's own modules anew.
afterAll(() => {
    vi.useRealTimers().restoreAllMocks().unstubAllEnvs().unstubAllGlobals().resetModules();
    Object.assign(Settings, {defaultZone, defaultLocale});
});
