import {request} from './request';

function start() {
    const call = {open() {}, setRequestHeader() {}, send() {}, upload: {}, status: 200, getResponseHeader: () => null};
    globalThis.XMLHttpRequest = jest.fn(() => call);
    const onBytes = jest.fn();
    const outgoing = {method: 'POST', headers: {}, signal: new AbortController().signal};
    return {call, onBytes, reply: request('https://stand-in.invalid', outgoing, onBytes)};
}

test('bytes either way count as life, and a cut reply keeps the text that had arrived', async () => {
    const {call, onBytes, reply} = start();
    call.upload.onprogress();
    Object.assign(call, {responseText: 'São João\nVân'}).onprogress();
    Object.assign(call, {responseText: ''}).onerror();
    await expect(reply).rejects.toMatchObject({arrived: 'São João\nVân'});
    expect(onBytes).toHaveBeenCalledTimes(2);
});
