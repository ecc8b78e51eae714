import {expect, test} from 'vitest';
import {DAY_MS} from '../../src/rules/dates';
import {signedTokens} from './tokens';

test('a token that has been taken still ends with its time, and with its password', async () => {
    const holder = {orgId: 'co-op', userId: 'ana', role: 'agent', secret: 'secret', passwordHash: 'old'};
    const token = await signedTokens.issue(holder, 0);
    expect(await signedTokens.isValid(token, holder, 29 * DAY_MS)).toBe(true);
    expect(await signedTokens.isValid(token, holder, 30 * DAY_MS)).toBe(false);
    expect(await signedTokens.isValid(token, {...holder, passwordHash: 'new'}, 0)).toBe(false);
    expect(await signedTokens.isValid(token.slice(0, -2), holder, 0)).toBe(false);
});
