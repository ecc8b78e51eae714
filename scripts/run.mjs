// Runs a TypeScript entry in Node, on the `.node` twins of src/device. It is bundled first so that it also runs
// under --jitless, where loaders that need WebAssembly do not.
import {build} from 'esbuild';
import {spawnSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import {createRequire} from 'node:module';

const [entry, ...args] = process.argv.slice(2);
const outfile = `.cache/run/${process.pid}.mjs`;

/** In Node, an imported font is the path of its file. */
const fontPaths = {
    name: 'font-paths',
    setup({onResolve, onLoad}) {
        onResolve({filter: /\.(ttf|woff)$/}, ({path}) => ({path: createRequire(import.meta.url).resolve(path)}));
        onLoad({filter: /\.(ttf|woff)$/}, ({path}) => ({contents: path, loader: 'text'}));
    },
};

const {metafile} = await build({
    entryPoints: [entry],
    outdir: '.cache/run',
    entryNames: String(process.pid),
    chunkNames: `${process.pid}-[hash]`,
    outExtension: {'.js': '.mjs'},
    metafile: true,
    bundle: true,
    // In one file, every benchmark's packages would load at the start, and some cannot without a JIT.
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    resolveExtensions: ['.node.ts', '.ts', '.tsx', '.mjs', '.js', '.json'],
    plugins: [fontPaths],
    logLevel: 'error',
});
const {status} = spawnSync(process.execPath, [outfile, ...args], {stdio: 'inherit'});
Object.keys(metafile.outputs).forEach(path => rmSync(path));
process.exit(status ?? 1);
