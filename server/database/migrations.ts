import type {ColumnDataType, CreateTableBuilder, Kysely, Migration} from 'kysely';
import {inChunks} from '../../src/lib/chunks';

type Column = ColumnDataType | 'optional text';

async function createTable(db: Kysely<unknown>, name: string, key: string[], columns: Record<string, Column>) {
    let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, type] of Object.entries(columns)) {
        table =
            type === 'optional text'
                ? table.addColumn(column, 'text')
                : table.addColumn(column, type, definition => definition.notNull());
    }
    await table.addPrimaryKeyConstraint(`${name}_key`, key).execute();
}

function createIndex(db: Kysely<unknown>, table: string, columns: string[]) {
    return db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns)
        .execute();
}

const initial: Migration = {
    async up(db) {
        const [orgId, userId, type, id] = ['text', 'text', 'text', 'text'] as const;
        await createTable(db, 'organizations', ['id'], {
            id,
            counter: 'bigint',
            gaps: 'text',
            secret: 'text',
            uploaderId: 'optional text',
        });
        await createTable(db, 'contracts', ['codeHash'], {codeHash: 'text', orgId: 'optional text'});
        await createTable(db, 'accounts', ['orgId', 'userId'], {
            orgId,
            userId,
            email: 'text',
            role: 'text',
            active: 'integer',
            passwordHash: 'optional text',
        });
        await createTable(db, 'resetCodes', ['codeHash'], {codeHash: 'text', orgId, userId, expiresAt: 'bigint'});
        await createTable(db, 'attempts', ['key'], {key: 'text', count: 'integer', expiresAt: 'bigint'});
        await createTable(db, 'documents', ['orgId', 'type', 'id'], {
            orgId,
            type,
            id,
            sequence: 'bigint',
            scope: 'text',
            customerId: 'optional text',
            agentId: 'optional text',
            sharedWithId: 'optional text',
            essential: 'integer',
            sender: 'optional text',
            body: 'text',
        });
        await createTable(db, 'grants', ['orgId', 'customerId', 'userId'], {
            orgId,
            customerId: 'text',
            userId,
            access: 'text',
            sequence: 'bigint',
            ownedUntil: 'bigint',
            visitedUntil: 'bigint',
        });
        await createTable(db, 'receipts', ['orgId', 'sender', 'type', 'id'], {
            orgId,
            sender: 'text',
            type,
            id,
            baseVersion: 'bigint',
            updatedAt: 'bigint',
            version: 'bigint',
        });
        await createTable(db, 'fileUses', ['orgId', 'type', 'id', 'hash'], {orgId, type, id, hash: 'text'});

        await createIndex(db, 'accounts', ['email']);
        await createIndex(db, 'attempts', ['expiresAt']);
        await createIndex(db, 'documents', ['orgId', 'essential', 'sequence']);
        await createIndex(db, 'documents', ['orgId', 'sequence']);
        await createIndex(db, 'documents', ['orgId', 'customerId', 'type']);
        await createIndex(db, 'grants', ['orgId', 'userId', 'access', 'sequence']);
        await createIndex(db, 'fileUses', ['orgId', 'hash', 'type', 'id']);
    },
};

const changes: Migration = {
    async up(db) {
        const [orgId, type, id] = ['text', 'text', 'text'] as const;
        await db.schema.dropTable('receipts').execute();
        await createTable(db, 'receipts', ['orgId', 'id'], {orgId, id});
        await createTable(db, 'aliases', ['orgId', 'id'], {orgId, id, sameAs: 'text'});
        const key = {orgId, type, field: 'text', value: 'text', id} as const;
        await createTable(db, 'lookupKeys', Object.keys(key), key);
        await db.schema.alterTable('documents').addColumn('history', 'text').execute();
        await db.schema.alterTable('documents').addColumn('deletionId', 'text').execute();
        await db.schema.alterTable('fileUses').addColumn('claimedBy', 'text').execute();
        await db.schema
            .createIndex('documents_deletions')
            .on('documents')
            .columns(['orgId', 'deletionId'])
            .where('deletionId', 'is not', null)
            .execute();

        const customers = db
            .selectFrom('documents')
            .select(['orgId', 'type', 'id', 'body'])
            .where('type', '=', 'customer');
        const taxIds = (await customers.execute())
            .map(({body, ...row}) => ({...row, field: 'taxId', value: JSON.parse(body).taxId}))
            .filter(({value}) => value);
        for (const rows of inChunks(taxIds)) {
            await db.insertInto('lookupKeys').values(rows).execute();
        }
    },
};

const access: Migration = {
    async up(db) {
        await db.schema.alterTable('accounts').addColumn('recoveryHash', 'text').execute();
        await db.schema.alterTable('accounts').addColumn('tokenSalt', 'text').execute();
    },
};

const officeStream: Migration = {
    async up(db) {
        await db.schema.alterTable('documents').addColumn('written', 'bigint').execute();
        await db
            .updateTable('documents')
            .set(eb => ({written: eb.ref('sequence')}))
            .execute();
        await createIndex(db, 'documents', ['orgId', 'written']);
    },
};

/** Applied in the order of their names, forward only. */
export const MIGRATIONS: Record<string, Migration> = {
    '0001-initial': initial,
    '0002-changes': changes,
    '0003-access': access,
    '0004-office-stream': officeStream,
};
