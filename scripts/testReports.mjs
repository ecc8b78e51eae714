import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';

/**
 * Runs Vitest or Jest and gives each test's title and status. A run that fails outside any test, as when a file does
 * not load, counts as one failed test.
 */
export function runTests(command, stdio = 'inherit') {
    const report = `.cache/report-${process.pid}.json`;
    mkdirSync('.cache', {recursive: true});
    const {status} = spawnSync(`npx ${command} --outputFile=${report}`, {shell: true, stdio});
    const files = existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')).testResults : [];
    rmSync(report, {force: true});
    const tests = files.flatMap(file => file.assertionResults);
    const isUnexplained = status !== 0 && !tests.some(test => test.status === 'failed');
    return isUnexplained ? [...tests, {title: command, status: 'failed', failureMessages: []}] : tests;
}

export function finish(results) {
    const count = status => results.filter(result => result.status === status).length;
    const skipped = results.length - count('passed') - count('failed');
    console.log(`${count('passed')} passed, ${count('failed')} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`);
    process.exit(count('failed') > 0 ? 1 : 0);
}
