import {signedTokens} from './accounts/tokens';
import {buildApp} from './app';
import {openDatabase} from './database';
import {filesIn} from './files';
import {resetMailer} from './mail';
import type {Settings} from './settings';

/** Starts the server. Closing it lets the calls under way finish, then closes the database. */
export async function serve(settings: Settings, webFolder?: string) {
    const {HOST, PORT, SMTP_URL, MAIL_FROM, TRUST_PROXY, LOG_LEVEL} = settings;
    const db = await openDatabase(settings.database);
    const sendResetCode = SMTP_URL && MAIL_FROM ? resetMailer(SMTP_URL, MAIL_FROM) : undefined;
    const app = await buildApp(
        {db, files: filesIn(settings.filesFolder), tokens: signedTokens, now: Date.now, sendResetCode},
        {webFolder, trustProxy: TRUST_PROXY, logger: {level: LOG_LEVEL, stream: process.stderr}},
    );
    app.addHook('onClose', () => db.destroy());
    try {
        return {db, address: await app.listen({host: HOST, port: PORT}), close: () => app.close()};
    } catch (error) {
        await app.close();
        throw error;
    }
}
