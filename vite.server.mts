import {readFileSync} from 'node:fs';
import {defineConfig} from 'vite';

const manifest = JSON.parse(readFileSync('package.json', 'utf8'));

/**
 * The server and its command with the app's importers, which load on first use.
 * Only `dependencies` stay outside it, since an install brings no others.
 */
export default defineConfig({
    publicDir: false,
    cacheDir: '.cache/vite-server',
    resolve: {extensions: ['.node.ts', '.ts', '.mjs', '.js', '.json']},
    ssr: {noExternal: true, external: Object.keys(manifest.dependencies)},
    build: {
        ssr: 'server/main.ts',
        outDir: 'dist/server',
        target: 'node20',
        rolldownOptions: {
            // TypeORM names the phone's driver, which the server never loads.
            external: ['react-native-sqlite-storage'],
            output: {entryFileNames: 'main.mjs', chunkFileNames: '[name]-[hash].mjs', banner: '#!/usr/bin/env node'},
        },
    },
});
