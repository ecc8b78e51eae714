import {availableParallelism} from 'node:os';
import {ensureChromium} from './chromium.mjs';
import {finish, runTests, succeeds} from './testReports.mjs';

async function runCheck(script) {
    return {title: script, status: (await succeeds(`npm run ${script}`)) ? 'passed' : 'failed'};
}

async function besideVitest() {
    return [await runCheck('lint'), await runCheck('types'), await runTests('jest --runInBand --json')];
}

ensureChromium();
// A browser's test spends half its time waiting for frames.
const workers = Math.ceil(availableParallelism() * 1.25);
const inVitest = runTests(`vitest run --maxWorkers=${workers} --reporter=default --reporter=json`);
const results = (await Promise.all([besideVitest(), inVitest])).flat(2);

results
    .filter(result => result.status === 'failed')
    .forEach(({fullName, title}) => console.log(`FAILED ${fullName ?? title}`));
finish(results);
