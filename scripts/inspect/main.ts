import {openSync, readdirSync, readFileSync, readSync, statSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {explain} from '../../src/locales';
import type {FileSource, NamedBytes} from '../../src/rules/files';

/** The file is read whole only if its `bytes` are asked for. */
export type Inspector = (file: NamedBytes & FileSource, more: string[]) => unknown;

function fileAt(location: string): NamedBytes & FileSource {
    const descriptor = openSync(location, 'r');
    return {
        name: basename(location),
        size: statSync(location).size,
        get bytes() {
            return new Uint8Array(readFileSync(location));
        },
        async read(position, length) {
            const piece = new Uint8Array(length);
            return piece.subarray(0, readSync(descriptor, piece, {position}));
        },
    };
}

const kinds = readdirSync('scripts/inspect/kinds').map(file => basename(file, '.ts'));
const [kind, path, ...more] = process.argv.slice(2);

if (!kinds.includes(kind) || !path) {
    console.error(`Usage: npm run -s inspect -- ${kinds.join('|')} FILE`);
    process.exit(2);
}

try {
    const {inspect}: {inspect: Inspector} = await import(`./kinds/${kind}.ts`);
    // npm runs scripts from the project's root; the path was typed somewhere else.
    const file = fileAt(resolve(process.env.INIT_CWD ?? '.', path));
    console.log(JSON.stringify(await inspect(file, more), null, 2));
} catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
}
