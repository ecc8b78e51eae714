import {Option, program} from 'commander';
import {randomInt} from 'node:crypto';
import {z} from 'zod';
import {soak} from './run';
import {type Safeguard, SAFEGUARDS} from './safeguards';

const count = z.coerce.number().int().min(0);

const options = program
    .name('npm run soak --')
    .option('--seed <n>', 'the history to play', String(randomInt(1_000_000)))
    .option('--steps <n>', 'its length', '2000')
    .addOption(new Option('--without <safeguard>', 'cut it out of the server').choices(Object.keys(SAFEGUARDS)))
    .parse()
    .opts<{seed: string; steps: string; without?: Safeguard}>();
const [seed, steps] = [options.seed, options.steps].map(
    typed => count.safeParse(typed).data ?? program.error(`error: ${typed} is not a whole number`),
);

const {faults, tally} = await soak(seed, steps, options.without);
console.log(
    Object.entries(tally)
        .map(([name, times]) => `${name}: ${times}`)
        .join('\n'),
);
console.log([...faults.slice(0, 20), `Seed ${seed}: ${faults.length} faults`].join('\n'));
process.exitCode = faults.length > 0 ? 1 : 0;
