import {availableParallelism} from 'node:os';
import {ensureChromium} from './chromium.mjs';
import {finish, runTests, succeeds} from './testReports.mjs';

async function runCheck(script) {
    return {title: script, status: (await succeeds(`npm run ${script}`)) ? 'passed' : 'failed'};
}

async function withoutBrowser() {
    return [
        await runTests('vitest run --project node --maxWorkers=50% --reporter=default --reporter=json'),
        await runTests('jest --maxWorkers=50% --json'),
        await Promise.all(['lint', 'types'].map(runCheck)),
    ];
}

ensureChromium();
const browsers = Math.ceil(availableParallelism() * 0.75);
const inBrowser = runTests(`vitest run --project browser --maxWorkers=${browsers} --reporter=default --reporter=json`);
const results = (await Promise.all([withoutBrowser(), inBrowser])).flat(2);

results
    .filter(result => result.status === 'failed')
    .forEach(({fullName, title}) => console.log(`FAILED ${fullName ?? title}`));
finish(results);
