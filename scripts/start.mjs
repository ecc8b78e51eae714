// Builds the notebook app and the server if a source is newer than the last build, then runs `field-crm`.
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

const SOURCES = ['src', 'server', 'public', 'assets', 'index.html', 'vite.config.mts', 'package-lock.json', '.env'];
const BUILT = ['dist/web/index.html', 'dist/server/main.mjs'];

const changedAt = path => statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;
const within = path =>
    statSync(path).isDirectory() ? readdirSync(path, {recursive: true}).map(name => join(path, name)) : [path];

const builtAt = Math.min(...BUILT.map(changedAt));
if (
    SOURCES.filter(existsSync)
        .flatMap(within)
        .some(path => changedAt(path) > builtAt)
) {
    execSync('npm run -s build', {stdio: ['ignore', process.stderr, process.stderr]});
}
await import('../dist/server/main.mjs');
