import {build, type Plugin} from 'esbuild';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {dependencies} from '../../package.json';
import {signedTokens} from '../../server/accounts/tokens';
import {openDatabase} from '../../server/database';
import {readSettings} from '../../server/settings';
import {scratchFolder, type TestServer} from './servers';

/** Builds the `field-crm` command, and returns its path. */
export async function buildCommand(plugins: Plugin[] = []): Promise<string> {
    const outfile = join(scratchFolder(), 'server', 'main.mjs');
    await build({
        entryPoints: ['server/main.ts'],
        outdir: dirname(outfile),
        outExtension: {'.js': '.mjs'},
        splitting: true,
        resolveExtensions: ['.node.ts', '.ts', '.mjs', '.js', '.json'],
        plugins,
        logLevel: 'error',
        bundle: true,
        platform: 'node',
        format: 'esm',
        // As in the shipped build, which starts sooner for it.
        external: [...Object.keys(dependencies), 'react-native-sqlite-storage'],
        banner: {
            js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
        },
    });
    return outfile;
}

async function launch(command: string, env: NodeJS.ProcessEnv, onLog: (text: string) => void) {
    const child = spawn(process.execPath, [command], {env, stdio: ['ignore', 'pipe', 'pipe']});
    const stopChild = () => child.kill('SIGKILL');
    process.on('exit', stopChild);
    const exited = once(child, 'close').finally(() => process.off('exit', stopChild));
    child.stderr.setEncoding('utf8').on('data', onLog);
    const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
    const address = /http:\S+\d/.exec(String(greeting))?.[0];
    if (!address) {
        throw new Error('The server did not start');
    }
    const stop = async (signal: NodeJS.Signals): Promise<number | null> => {
        child.kill(signal);
        return (await exited)[0];
    };
    return {address, stop};
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The real command in a process of its own, on loopback. Its `fetch` follows it to a new port after a restart. */
export async function startServerProcess(command: string, variables: NodeJS.ProcessEnv = {}) {
    const env = {PORT: '0', DATA_DIR: scratchFolder(), LOG_LEVEL: 'error', ...variables};
    const {database, filesFolder} = readSettings(env);
    const logs: string[] = [];
    let running = await launch(command, env, text => logs.push(text));
    const {address} = running;
    const db = await openDatabase(database);
    const server: TestServer = {
        ...{address, db, filesFolder, tokens: signedTokens},
        fetch: (url, request) => fetch(url.replace(address, running.address), request),
        close: () => db.destroy().then(() => running.stop('SIGTERM')),
    };
    return {
        ...server,
        env,
        logs,
        async killAndRestart() {
            await running.stop('SIGKILL');
            running = await launch(command, env, text => logs.push(text));
        },
    };
}

/** The `import` and `export` commands, as that user unless the arguments name another. */
export function exchangeWith(command: string, env: NodeJS.ProcessEnv, email: string) {
    const run = (verb: string, ...args: string[]) =>
        new Promise<{status: unknown; stdout: string; stderr: string}>(resolve =>
            execFile(
                process.execPath,
                [command, verb, '--as', email, ...args],
                {env: {TZ: process.env.TZ, ...env}, maxBuffer: Infinity},
                (error, stdout, stderr) => resolve({status: error ? error.code : 0, stdout, stderr}),
            ),
        );
    function load(kind: string, lines: string[], ...args: string[]) {
        const path = join(scratchFolder(), kind === 'boundaries' ? 'farms.geojson' : `${kind}.csv`);
        writeFileSync(path, lines.join('\r\n'));
        return run('import', kind, path, ...args);
    }
    return {run, load};
}
