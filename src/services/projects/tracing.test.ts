import {Info} from 'luxon';
import {beforeAll, describe, expect, it, vi} from 'vitest';
import {dossierSources} from '../../../testing/dossierSources';
import {dossierLines} from '../../../testing/lender';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Project} from '../../entities';
import {t} from '../../locales';
import {LANGUAGES, languageState} from '../../locales/language';
import {DEMO_SAMPLE} from '../accounts/demo';

vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T12:00:00'), shouldAdvanceTime: true});

describe.each(LANGUAGES)('the demo’s dossiers in %s', language => {
    const months = Info.months('short', {locale: language}).map(name => name.slice(0, 3));
    const namedDate = new RegExp(`\\b(?:(\\d\\d?) )?(${months.join('|')})\\b(?: (\\d{4}))?`, 'g');
    const padded = number => `-${String(number).padStart(2, '0')}`;

    /** Every run of digits, with dates turned to ISO 8601. */
    const figuresIn = (text: string): string[] =>
        text
            .replace(/(\d\d)\/(\d\d)\/(\d{4})/g, '$3-$2-$1')
            .replace(
                namedDate,
                (_, day, name, year) => (year ?? '-') + padded(months.indexOf(name) + 1) + (day ? padded(day) : ''),
            )
            .match(/-*(R\$\s?)?\d+([.,-]\d+)*/g) ?? [];

    function isPrintOf(source, printed = ''): boolean {
        const digits = printed.replace(language === 'en' ? /[^\d.-]/g : /[^\d,-]/g, '').replace(',', '.');
        const decimals = digits.split('.')[1]?.length ?? (printed.includes('$') ? 0 : 1);
        const slack = typeof source === 'number' ? 0.5001 / 10 ** decimals : 0.05;
        return printed !== '' && Math.abs(Number(digits) - (source.near ?? source)) <= slack;
    }

    let w: Awaited<ReturnType<typeof openSampleWorkspace>>;
    beforeAll(async () => {
        languageState.setState({language});
        w = await openSampleWorkspace(DEMO_SAMPLE);
        languageState.setState({language});
    });

    it.each(['yearCosts', 'seasonCosts', 'planter'] as const)('print in %s only what the records give', async title => {
        const project = w.sample.all(Project).find(found => found.title === t(`sampleProjects.${title}`)) as Project;
        const text = (await dossierLines(project.id)).join('\n');
        expect(text).not.toContain(t('projectPapers.notGiven'));

        const sections = text.split(/^\d+\. /m);
        const sources = [[project.title, project.version, '2027-01-06'], ...dossierSources(w.sample, project)];
        expect(sections).toHaveLength(sources.length);
        sections.forEach((section, index) => {
            const printed = figuresIn(section);
            const traced = sources[index]
                .flatMap(source => (typeof source === 'string' ? figuresIn(source) : source))
                .map((source, at) =>
                    typeof source !== 'string' && isPrintOf(source, printed[at]) ? printed[at] : source,
                );
            expect.soft(printed, section.split('\n')[0]).toEqual(traced);
        });
    });
});
