import {expect, test, vi} from 'vitest';
import {isThorough} from '../testing/thorough';
import {soak} from './run';

vi.setConfig({testTimeout: 600_000});

const [SEED, STEPS] = [1, 800];

test('a short history ends with no loss, duplicate, leak or divergence', async () => {
    const {faults, tally} = await soak(SEED, STEPS);
    expect(faults).toEqual([]);
    expect(tally['edits saved']).toBeGreaterThan(100);
    expect(tally['record types left unedited']).toBe(0);
    expect(tally['kept in part']).toBeGreaterThan(0);
    expect(tally['copies logged']).toBeGreaterThan(0);
});

test.runIf(isThorough).each([
    ['review-log', /loss/],
    ['later-wins', /wrong winner/],
    ['twins', /doubled/],
    ['history-for-new-readers', /missing/],
    ['removal-notices', /leak/],
    ['epochs', /leak|divergence|loss/],
])('the same history fails without %s', async (safeguard, fault) => {
    expect((await soak(SEED, STEPS, safeguard)).faults.join('\n')).toMatch(fault);
});
