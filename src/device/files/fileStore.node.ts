import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import type {FileStore} from './fileStore';
import {scratchPath} from './scratch.node';

const pathOf = (store: string, hash = '') => scratchPath('files', encodeURIComponent(store), hash);

export const fileStore: FileStore = {
    has: async (store, hash) => existsSync(pathOf(store, hash)),
    hashes: async store => (existsSync(pathOf(store)) ? readdirSync(pathOf(store)) : []),
    sizeOf: async (store, hash) => statSync(pathOf(store, hash), {throwIfNoEntry: false})?.size ?? 0,
    read: async (store, hash) =>
        existsSync(pathOf(store, hash)) ? new Uint8Array(readFileSync(pathOf(store, hash))) : null,
    async write(store, hash, bytes) {
        mkdirSync(pathOf(store), {recursive: true});
        writeFileSync(pathOf(store, hash), bytes);
    },
    show: async (store, hash) => ({uri: pathToFileURL(pathOf(store, hash)).href, release() {}}),
    remove: async (store, hash) => rmSync(pathOf(store, hash), {force: true}),
    clear: async store => rmSync(pathOf(store), {recursive: true, force: true}),
};
