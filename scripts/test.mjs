import {spawnSync} from 'node:child_process';
import {ensureChromium} from './chromium.mjs';
import {finish, runTests} from './testReports.mjs';

function runCheck(script) {
    const {status} = spawnSync(`npm run ${script}`, {shell: true, stdio: 'inherit'});
    return {title: script, status: status === 0 ? 'passed' : 'failed'};
}

ensureChromium();
const results = [
    ...['lint', 'types'].map(runCheck),
    ...runTests('jest --json'),
    ...runTests('vitest run --project node --reporter=default --reporter=json'),
    ...runTests('vitest run --project browser --reporter=default --reporter=json'),
];

results
    .filter(result => result.status === 'failed')
    .forEach(({fullName, title}) => console.log(`FAILED ${fullName ?? title}`));
finish(results);
