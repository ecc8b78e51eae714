import {readdirSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {explain} from '../../src/locales';
import {fileAt, type InspectedFile} from './file';

export type Inspector = (file: InspectedFile, more: string[]) => unknown;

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
