import {program} from 'commander';
import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {description, version} from '../package.json';
import {activeAccounts} from './accounts';
import {HANDED_CODE_MS, issueContractCode, issueResetCode} from './accounts/codes';
import {backUp, type Counts, restore} from './backup';
import {type Database, openDatabase} from './database';
import {addExchangeCommands} from './exchange/commands';
import {serve} from './serve';
import {readSettings, type Settings} from './settings';

const ENVIRONMENT_HELP = `
Environment:
  HOST, PORT    where to listen (127.0.0.1, 8080)
  DATA_DIR      the SQLite file and the uploaded files (~/.field-crm)
  DATABASE_URL  a postgres:// URL, in place of SQLite
  DATABASE_TIMEOUT  seconds of silence after which a call to it fails (20)
  SMTP_URL      an smtp:// or smtps:// URL, to mail password codes; needs MAIL_FROM
  TRUST_PROXY   the addresses of the HTTPS proxy in front
  LOG_LEVEL     silent, error, warn or info (info)`;

/** Runs one piece of work on the server's database, which may be in use, and prints what it returns. */
async function withDatabase(work: (db: Database, settings: Settings) => Promise<string>): Promise<void> {
    const settings = readSettings(process.env);
    const db = await openDatabase(settings.database);
    console.log(await work(db, settings).finally(() => db.destroy()));
}

const inWords = (counts: Counts & {files?: number}) =>
    Object.entries(counts)
        .map(([name, count]) => `${name}: ${count}`)
        .join(', ');

/** Everything else was copied, but the command must not pass for a success. */
function reportDamage(paths: string[]): void {
    for (const path of paths) {
        console.error(`error: ${path} is damaged, and was left out.`);
        process.exitCode = 1;
    }
}

program.name('field-crm').description(description).version(version).addHelpText('after', ENVIRONMENT_HELP);

program
    .command('serve', {isDefault: true})
    .description('serve the notebook app and the API')
    .action(async () => {
        const settings = readSettings(process.env);
        const webFolder = fileURLToPath(new URL('../web', import.meta.url));
        const server = await serve(settings, existsSync(webFolder) ? webFolder : undefined);
        for (const signal of ['SIGINT', 'SIGTERM']) {
            process.on(signal, () => void server.close());
        }
        console.log(`Field CRM is at ${server.address}, with its data in ${settings.dataFolder}`);
    });

program
    .command('contract')
    .description('issue a contract code, with which one organisation can switch sync on')
    .action(() => withDatabase(issueContractCode));

program
    .command('reset-admin <email>')
    .description('issue a one-time code with which an administrator sets a new password')
    .action((email: string) =>
        withDatabase(async db => {
            const administrators = activeAccounts(db).where('role', '=', 'admin');
            const accounts = await administrators.where('email', '=', email.trim().toLowerCase()).execute();
            if (accounts.length === 0) {
                throw new Error(`No active administrator has the address ${email}.`);
            }
            const lines = accounts.map(async account => {
                const {code} = await issueResetCode(db, account, Date.now() + HANDED_CODE_MS);
                return accounts.length > 1 ? `${code} for organisation ${account.orgId}` : code;
            });
            return (await Promise.all(lines)).join('\n');
        }),
    );

program
    .command('roads <file>')
    .description('load the roads around the farms from an OpenStreetMap extract (.osm.pbf) or a road pack')
    .option('--as <email>', 'an administrator, where the server has several organisations')
    .option(
        '--near <lat,lng>',
        'a place to use instead of the farms; repeat for more',
        (place, others: string[]) => [...others, place],
        [],
    )
    .option('--out <pack>', 'write a new road pack file instead of loading it')
    .action(async (file: string, options) => (await import('./roads/command')).loadRoads(file, options, withDatabase));

program
    .command('backup <folder>')
    .description('copy the database and the files to an empty folder')
    .action((folder: string) =>
        withDatabase(async (db, {filesFolder}) => {
            const {counts, files, damaged} = await backUp(db, filesFolder, folder);
            reportDamage(damaged);
            return `Backed up to ${folder}. It holds ${inWords({...counts, files})}.`;
        }),
    );

program
    .command('restore <folder>')
    .description('replace every organisation with those in a backup')
    .requiredOption('--yes', 'confirm that the present data is to be replaced')
    .action((folder: string) =>
        withDatabase(async (db, {filesFolder}) => {
            const {counts, files, damaged, replaced} = await restore(db, filesFolder, folder);
            reportDamage(damaged);
            return [
                `Restored from ${folder}. It holds ${inWords({...counts, files})}.`,
                replaced
                    ? `Replaced ${inWords(replaced.counts)}. To undo this, restore ${replaced.keptIn}`
                    : 'The database was empty.',
                'Devices bring back later work as they sync.',
            ].join('\n');
        }),
    );

addExchangeCommands(program);

// A refused connection to PostgreSQL has a code and no message.
program.parseAsync().catch((error: NodeJS.ErrnoException) => program.error(`error: ${error.message || error.code}`));
