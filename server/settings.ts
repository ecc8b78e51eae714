import {existsSync, mkdirSync} from 'node:fs';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {z} from 'zod';

const environment = z
    .object({
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
        DATA_DIR: z.string().default(join(homedir(), '.field-crm')),
        DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL'}).optional(),
        DATABASE_TIMEOUT: z.coerce.number().positive().max(3600).default(20),
        SMTP_URL: z.url({protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL'}).optional(),
        MAIL_FROM: z.string().optional(),
        TRUST_PROXY: z.string().optional(),
        LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    })
    .refine(({SMTP_URL, MAIL_FROM}) => !SMTP_URL || MAIL_FROM, {path: ['MAIL_FROM'], error: 'Needed with SMTP_URL'});

export type Settings = ReturnType<typeof readSettings>;

/** Reads the environment, and makes the data folder if it is not there. */
export function readSettings(variables: NodeJS.ProcessEnv) {
    const result = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
    if (!result.success) {
        throw new Error(z.prettifyError(result.error));
    }
    const dataFolder = resolve(result.data.DATA_DIR);
    mkdirSync(dataFolder, {recursive: true, mode: 0o700});
    const postgresMark = join(dataFolder, 'uses-postgresql');
    if (!result.data.DATABASE_URL && existsSync(postgresMark)) {
        throw new Error(
            `This server runs on PostgreSQL: set DATABASE_URL. To use SQLite instead, delete ${postgresMark}.`,
        );
    }
    return {
        ...result.data,
        dataFolder,
        /** Left by a server on PostgreSQL, so that a command run without DATABASE_URL does not use a stale SQLite file. */
        postgresMark,
        database: result.data.DATABASE_URL ?? join(dataFolder, 'field-crm.sqlite'),
        filesFolder: join(dataFolder, 'files'),
    };
}
