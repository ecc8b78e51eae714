import {writeFile} from 'node:fs/promises';
import {DAY_MS} from '../src/rules/dates';
import {signedTokens} from './accounts/tokens';
import {buildApp} from './app';
import {openDatabase} from './database';
import {filesIn} from './files';
import {resetMailer} from './mail';
import type {Settings} from './settings';

/** Starts the server. Closing it lets the calls under way finish, then closes the database. */
export async function serve(settings: Settings, webFolder?: string) {
    const {HOST, PORT, SMTP_URL, MAIL_FROM, TRUST_PROXY, LOG_LEVEL} = settings;
    const db = await openDatabase(settings.database, settings.DATABASE_TIMEOUT * 1000);
    if (settings.DATABASE_URL) {
        await writeFile(settings.postgresMark, '');
    }
    const files = filesIn(settings.filesFolder);
    const sendResetCode = SMTP_URL && MAIL_FROM ? resetMailer(SMTP_URL, MAIL_FROM) : undefined;
    const app = await buildApp(
        {db, files, tokens: signedTokens, now: Date.now, sendResetCode},
        {webFolder, trustProxy: TRUST_PROXY, logger: {level: LOG_LEVEL, stream: process.stderr}},
    );
    const sweep = () =>
        files.sweep(Date.now()).catch(err => app.log.error({err}, 'unfinished uploads were not removed'));
    const sweeping = setInterval(sweep, DAY_MS);
    void sweep();
    app.addHook('onClose', () => {
        clearInterval(sweeping);
        return db.destroy();
    });
    try {
        return {db, address: await app.listen({host: HOST, port: PORT}), close: () => app.close()};
    } catch (error) {
        await app.close();
        throw error;
    }
}
