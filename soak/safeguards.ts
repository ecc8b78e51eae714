import type {Plugin} from 'esbuild';
import {readFile} from 'node:fs/promises';

/** Lines of the server that can be cut out of a build, to show that the soak notices. */
export const SAFEGUARDS = {
    'review-log': {file: /sync.reviews\.ts$/, line: 'await batch.write(ReviewEntry, entry);', instead: ''},
    'later-wins': {file: /sync.judge\.ts$/, line: '<= copy.updatedAt', instead: '> copy.updatedAt'},
    twins: {file: /sync.batch\.ts$/, line: "await this.turn.write('lookupKeys', keys);", instead: ''},
    'history-for-new-readers': {file: /sync.grants\.ts$/, line: 'await offerAgain(batch, gained);', instead: ''},
    'removal-notices': {file: /sync.pull\.ts$/, line: "role === 'agent' &&", instead: 'false &&'},
    epochs: {file: /sync.epochs\.ts$/, line: 'epoch !== epochOf(gaps)', instead: 'false'},
};
export type Safeguard = keyof typeof SAFEGUARDS;

export function removing(safeguard: Safeguard): Plugin {
    const {file, line, instead} = SAFEGUARDS[safeguard];
    return {
        name: `without ${safeguard}`,
        setup: build =>
            build.onLoad({filter: file}, async ({path}) => {
                const source = await readFile(path, 'utf8');
                if (!source.includes(line)) {
                    throw new Error(`${path} no longer has "${line}"`);
                }
                return {contents: source.replace(line, instead), loader: 'ts'};
            }),
    };
}
