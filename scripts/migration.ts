// Writes the migration that takes the device database from its last migration to today's entities.
import {appendFileSync, writeFileSync} from 'node:fs';
import {pendingSchemaChanges} from '../src/services/database/schemaChanges';

const [title] = process.argv.slice(2);
if (!/^[A-Z][A-Za-z]+$/.test(title ?? '')) {
    console.error('Usage: npm run migration -- PascalCaseName');
    process.exit(2);
}

const statements = await pendingSchemaChanges();
if (statements.length === 0) {
    console.log('The tables already match the entities.');
} else {
    const timestamp = Date.now();
    const source = `import {forwardMigration} from './forward';

export const ${title}${timestamp} = forwardMigration('${title}${timestamp}', [
${statements.map(statement => `    \`${statement}\`,`).join('\n')}
]);
`;
    writeFileSync(`src/migrations/${timestamp}-${title}.ts`, source);
    appendFileSync('src/migrations/index.ts', `export * from './${timestamp}-${title}';\n`);
    console.log(`Wrote src/migrations/${timestamp}-${title}.ts`);
}
