import type {MigrationInterface, QueryRunner} from 'typeorm';

type Migration = (new () => MigrationInterface) & {statements: string[]};

/** A device cannot go back to an older app with its data, so migrations only go forward. */
export function forwardMigration(name: string, statements: string[]): Migration {
    return class {
        static statements = statements;
        name = name;

        async up(runner: QueryRunner): Promise<void> {
            for (const statement of statements) {
                await runner.query(statement);
            }
        }

        async down(): Promise<void> {
            throw new Error(`${name} cannot be undone`);
        }
    };
}
