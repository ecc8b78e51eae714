// Runs a TypeScript entry in Node, on the `.node` twins of src/device. It is bundled first so that it also runs
// under --jitless, where loaders that need WebAssembly do not.
import {build} from 'esbuild';
import {spawnSync} from 'node:child_process';
import {rmSync} from 'node:fs';

const [entry, ...args] = process.argv.slice(2);
const outfile = `.cache/run/${process.pid}.mjs`;

await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    resolveExtensions: ['.node.ts', '.ts', '.tsx', '.mjs', '.js', '.json'],
    logLevel: 'error',
});
const {status} = spawnSync(process.execPath, [outfile, ...args], {stdio: 'inherit'});
rmSync(outfile);
process.exit(status ?? 1);
