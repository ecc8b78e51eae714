import {defineConfig, type Plugin} from 'vitest/config';
import {BaseSequencer, type TestSpecification} from 'vitest/node';

// Devices stand where the tests' farms do, or their days would differ for some hours of each.
process.env.TZ = 'America/Sao_Paulo';

const resolve = {extensions: ['.node.ts', '.ts', '.tsx', '.mjs', '.js', '.json']};

/** In Node, an imported font is the path of its file. */
const fontPaths: Plugin = {
    name: 'font-paths',
    enforce: 'pre',
    load: id => (/\.(ttf|woff)$/.test(id) ? `export default ${JSON.stringify(id)}` : null),
};

/** `--mode old-sqlite` gives devices the SQLite of the oldest supported Android. The server keeps its own. */
const oldSqlite: Plugin = {
    name: 'old-sqlite',
    transform: (code, id) =>
        id.endsWith('device/database/index.node.ts')
            ? code.replace('better-sqlite3', '/testing/phone/oldSqlite')
            : null,
};

/** The browser's tests go first, so that the short ones fill the end. Vitest then goes by size, which misses these long ones. */
class LongestFirst extends BaseSequencer {
    async sort(files: TestSpecification[]) {
        const lengthOf = ({project, moduleId}: TestSpecification) =>
            2 * Number(project.name === 'browser') + Number(/\/(tour|soak|exchange|command)\.test\.ts$/.test(moduleId));
        return (await super.sort(files)).sort((a, b) => lengthOf(b) - lengthOf(a));
    }
}

/** Libraries load once in each worker, and with room for young objects it collects garbage less often. */
const SHARED_WORKERS = {isolate: false, execArgv: ['--max-semi-space-size=64']};

export default defineConfig(({mode}) => ({
    cacheDir: '.cache/vitest',
    test: {
        sequence: {sequencer: LongestFirst},
        projects: [
            {
                resolve,
                plugins: [fontPaths, mode === 'old-sqlite' && oldSqlite],
                test: {
                    name: 'node',
                    include: ['{src,server,scripts,soak}/**/*.test.ts'],
                    exclude: ['**/*.phone.test.*', ...(mode === 'old-sqlite' ? ['**/queryPlans.test.ts'] : [])],
                    ...SHARED_WORKERS,
                    globalSetup: 'testing/node/emptyDatabase.ts',
                    setupFiles: ['testing/node/freshModules.ts', 'testing/node/devices.ts'],
                    testTimeout: 120_000,
                    hookTimeout: 120_000,
                },
            },
            {
                resolve,
                test: {
                    name: 'browser',
                    include: [mode === 'pictures' ? 'e2e/*.pictures.ts' : 'e2e/**/*.test.ts'],
                    ...SHARED_WORKERS,
                    globalSetup: 'e2e/support/build.ts',
                    setupFiles: ['testing/node/freshModules.ts'],
                    testTimeout: 300_000,
                    hookTimeout: 120_000,
                    expect: {poll: {timeout: 20_000}},
                },
            },
        ],
    },
}));
