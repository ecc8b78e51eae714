import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const PACKET_BYTES = 1400;

export interface Conditions {
    /** Each way. */
    bytesPerSecond: number;
    /** Added to each exchange, and twice to each new connection, for TCP's and TLS's handshakes. */
    roundTripMs: number;
    /** Cuts every connection each time that this many more bytes have crossed. */
    cutEveryBytes: number;
    /** Keeps connections open and lets nothing through. */
    isStalled: boolean;
    /** How much faster than real time `performance.now` has been made to run. */
    speed: number;
}

/** A TCP proxy on loopback, in front of a port on loopback, that behaves like a rural link. */
export async function startWeakLink(port: number | string, given: Partial<Conditions> = {}) {
    const conditions = {
        bytesPerSecond: Infinity,
        roundTripMs: 0,
        cutEveryBytes: Infinity,
        isStalled: false,
        speed: 1,
        ...given,
    };
    const sockets = new Set<Socket>();
    const carried = {up: 0, down: 0, cuts: 0};
    const freeAt = {up: 0, down: 0};
    let sinceCut = 0;

    function cut(): void {
        sockets.forEach(socket => socket.destroy());
        carried.cuts++;
        sinceCut = 0;
    }

    async function carry(way: 'up' | 'down', chunk: Buffer, to: Socket, notBefore: number): Promise<void> {
        for (let at = 0; at < chunk.length && !to.destroyed && !conditions.isStalled; at += PACKET_BYTES) {
            const packet = chunk.subarray(at, at + PACKET_BYTES);
            freeAt[way] = Math.max(freeAt[way], notBefore) + (packet.length * 1000) / conditions.bytesPerSecond;
            const wait = freeAt[way] - performance.now();
            await (wait > 0 && sleep(wait / conditions.speed));
            await new Promise(sent => to.write(packet, sent));
            carried[way] += packet.length;
            if ((sinceCut += packet.length) >= conditions.cutEveryBytes) {
                cut();
            }
        }
    }

    function relay(way: 'up' | 'down', from: Socket, to: Socket): void {
        const readyAt = performance.now() + 2 * conditions.roundTripMs;
        let queue: Promise<unknown> = Promise.resolve();
        sockets.add(from.setNoDelay());
        from.on('error', () => {});
        from.on('data', chunk => {
            const notBefore = Math.max(readyAt, performance.now()) + conditions.roundTripMs / 2;
            queue = queue.then(() => carry(way, chunk, to, notBefore));
        });
        from.on('close', () => queue.then(() => sockets.delete(from) && to.destroy()));
    }

    const proxy = createServer(device => {
        const server = connect(Number(port), '127.0.0.1');
        relay('up', device, server);
        relay('down', server, device);
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const ownPort = (proxy.address() as AddressInfo).port;
    const close = () => {
        proxy.close();
        cut();
    };
    return {port: ownPort, address: `http://127.0.0.1:${ownPort}`, conditions, carried, cut, close};
}
