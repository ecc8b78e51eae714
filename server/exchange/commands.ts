import {Argument, type Command, InvalidArgumentError, Option} from 'commander';
import {OFFERED_ENCODINGS} from '../../src/factories/sheets/sheet';
import {type Language, LANGUAGES, languageState} from '../../src/locales/language';
import {Refusal} from '../../src/rules/refusal';
import {EXPORT_KINDS, IMPORT_KINDS} from './kinds';

function parseMark(text: string): number {
    if (!/^\s*\d{1,16}\s*$/.test(text)) {
        throw new InvalidArgumentError('Give the number that the last export printed, or 0.');
    }
    return Number(text);
}

async function inLanguage(language: Language, work: () => Promise<void>): Promise<void> {
    languageState.setState({language});
    // Leaving by `exit` removes the device's copy of the data.
    ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, () => process.exit(1)));
    const {explain} = await import('../../src/locales');
    await work().catch(error => Promise.reject(error instanceof Refusal ? new Error(explain(error)) : error));
}

export function addExchangeCommands(program: Command): void {
    const command = (name: string, kinds: readonly string[]) =>
        program
            .command(name)
            .addArgument(new Argument('<kind>', 'what the file holds').choices(kinds))
            .requiredOption('--as <email>', 'the user whose role and scope apply')
            .option('--organization <id>', 'needed if several have that address')
            .addOption(
                new Option('--language <language>', 'of headers, figures and messages')
                    .choices(LANGUAGES)
                    .default('en'),
            );

    command('import', IMPORT_KINDS)
        .description('import a file as that user would on screen; rows with problems are listed and left out')
        .argument('<file>')
        .option('--dry-run', 'say what would happen, and keep nothing')
        .option('--confirm', 'accept the figures that the preview would ask about')
        .option(
            '--column <ours=theirs>',
            'name a column’s header ("Customer code=CODPARC") or leave it out ("Agent="); repeat for more',
            (pair, others: string[] = []) => [...others, pair],
        )
        .addOption(new Option('--dates <order>', 'how to read 03/04/2027').choices(['dayFirst', 'monthFirst']))
        .addOption(new Option('--decimal <mark>', 'the decimal mark, for figures such as 1.234').choices([',', '.']))
        .addOption(
            new Option('--encoding <name>', 'of a file that is not Unicode').choices(Object.keys(OFFERED_ENCODINGS)),
        )
        .action((kind, file, options) =>
            inLanguage(options.language, async () => (await import('./importFile')).importFile(kind, file, options)),
        );

    command('export', EXPORT_KINDS)
        .description('write a list’s CSV to standard output, and the next mark to standard error')
        .option('--after <mark>', 'only what has reached the server since, deletions included', parseMark)
        .action((kind, options) =>
            inLanguage(options.language, async () => (await import('./exportList')).exportList(kind, options)),
        );
}
