import {secrets} from './secrets';

test('a missing secret is null, and removing it again is harmless', async () => {
    await secrets.setItem('token', 'abc');
    expect(await secrets.getItem('token')).toBe('abc');
    await secrets.removeItem('token');
    await secrets.removeItem('token');
    expect(await secrets.getItem('token')).toBeNull();
});
