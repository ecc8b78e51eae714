// The specification's twelve checks are the browser tests whose titles start with "acceptance N".
import {ensureChromium} from './chromium.mjs';
import {finish, runTests} from './testReports.mjs';

const CHECKS = 12;

// Each check runs at both widths.
process.env.THOROUGH = '1';
ensureChromium();
const tests = await runTests('vitest run --project browser -t "acceptance [0-9]" --reporter=json', [
    'ignore',
    'ignore',
    'inherit',
]);

const results = Array.from({length: CHECKS}, (_, index) => {
    const prefix = `acceptance ${index + 1}: `;
    const runs = tests.filter(test => test.title.startsWith(prefix));
    const hasPassed = runs.length > 0 && runs.every(test => test.status === 'passed');
    console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${index + 1} ${runs[0]?.title.slice(prefix.length) ?? 'did not run'}`);
    runs.flatMap(test => test.failureMessages ?? []).forEach(message => console.error(message));
    return {status: hasPassed ? 'passed' : 'failed'};
});
finish(results);
