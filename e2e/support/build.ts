import {execSync} from 'node:child_process';
import {preview} from 'vite';

/** Builds the notebook app as it ships and serves it on loopback. SKIP_BUILD=1 reuses the last build. */
export default async function setup({provide}) {
    if (!process.env.SKIP_BUILD) {
        execSync('npx vite build -l warn', {stdio: 'inherit', env: {...process.env, NODE_ENV: 'production'}});
    }
    const server = await preview({logLevel: 'warn', preview: {host: '127.0.0.1', port: 0}});
    provide('appUrl', server.resolvedUrls.local[0]);
    return () => server.close();
}
