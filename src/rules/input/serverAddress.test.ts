import {expect, test} from 'vitest';
import {parseServerAddress} from './serverAddress';

test.each([
    [' CRM.Example.com/ ', 'https://crm.example.com'],
    ['https://crm.example.com:8443', 'https://crm.example.com:8443'],
    ['localhost:8080', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
])('%s is %s', (typed, address) => {
    expect(parseServerAddress(typed)).toBe(address);
});

test.each([
    ['http://crm.example.com', 'plainHttp'],
    ['http://192.168.0.10', 'plainHttp'],
    ['http://localhost.example.com', 'plainHttp'],
    ['http://127.0.0.1.example.com', 'plainHttp'],
    ['http://localhost@example.com', 'errors.address'],
    ['ftp://example.com', 'errors.address'],
    ['', 'errors.address'],
])('%s is refused', (typed, reason) => {
    expect(() => parseServerAddress(typed)).toThrow(reason);
});
