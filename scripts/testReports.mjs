import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';

export async function succeeds(command, stdio = 'inherit') {
    const [status] = await once(spawn(command, {shell: true, stdio}), 'close');
    return status === 0;
}

/**
 * Runs Vitest or Jest and gives each test's title and status. A run that fails outside any test, as when a file does
 * not load, counts as one failed test.
 */
export async function runTests(command, stdio) {
    const report = `.cache/report-${randomUUID()}.json`;
    mkdirSync('.cache', {recursive: true});
    const hasPassed = await succeeds(`npx ${command} --outputFile=${report}`, stdio);
    const files = existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')).testResults : [];
    rmSync(report, {force: true});
    const tests = files.flatMap(file => file.assertionResults);
    const isUnexplained = !hasPassed && !tests.some(test => test.status === 'failed');
    return isUnexplained ? [...tests, {title: command, status: 'failed', failureMessages: []}] : tests;
}

export function finish(results) {
    const count = status => results.filter(result => result.status === status).length;
    const skipped = results.length - count('passed') - count('failed');
    console.log(`${count('passed')} passed, ${count('failed')} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`);
    process.exit(count('failed') > 0 ? 1 : 0);
}
