import type {FileStore} from './fileStore';

const cacheName = (store: string) => `field-crm-files/${store}`;
const keyOf = (hash: string) => `/stored-files/${hash}`;
const find = (store: string, hash: string) => caches.match(keyOf(hash), {cacheName: cacheName(store)});

export const fileStore: FileStore = {
    has: async (store, hash) => !!(await find(store, hash)),

    async hashes(store) {
        const requests = await (await caches.open(cacheName(store))).keys();
        return requests.map(({url}) => url.slice(url.lastIndexOf('/') + 1));
    },

    sizeOf: async (store, hash) => (await (await find(store, hash))?.blob())?.size ?? 0,

    async read(store, hash) {
        const response = await find(store, hash);
        return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },

    async write(store, hash, bytes) {
        const cache = await caches.open(cacheName(store));
        // With this type a browser draws it in an image, and never runs it as a page.
        const headers = {'Content-Type': 'application/octet-stream'};
        await cache.put(keyOf(hash), new Response(bytes as BufferSource, {headers}));
    },

    async show(store, hash) {
        const uri = URL.createObjectURL(await ((await find(store, hash)) as Response).blob());
        return {uri, release: () => URL.revokeObjectURL(uri)};
    },

    remove: async (store, hash) => void (await (await caches.open(cacheName(store))).delete(keyOf(hash))),

    clear: async store => void (await caches.delete(cacheName(store))),
};
