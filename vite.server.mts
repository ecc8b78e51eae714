import {defineConfig} from 'vite';

/** The server and its command as one file. What it imports from packages stays outside, in `dependencies`. */
export default defineConfig({
    publicDir: false,
    cacheDir: '.cache/vite-server',
    build: {
        ssr: 'server/main.ts',
        outDir: 'dist/server',
        target: 'node20',
        rolldownOptions: {output: {entryFileNames: 'main.mjs', banner: '#!/usr/bin/env node'}},
    },
});
