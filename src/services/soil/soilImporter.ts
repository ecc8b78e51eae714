import {Customer} from '../../entities/Customer';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {SHEET_LIMITS} from '../../factories/sheets/sheet';
import {groupBy, memoize} from '../../lib/lists';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {plainWords} from '../../rules/customers/words';
import {dateAt} from '../../rules/dates';
import {saturationsOf, SUBSOIL_CM} from '../../rules/soil/analysis';
import {allOf, sql} from '../database';
import {type Change, defineImporter, type ImportJob} from '../importing/importer';
import {readWhole} from '../importing/runImport';
import {doubtsAbout} from './doubts';
import {openLaboratorySheets} from './laboratorySheet';
import {depthIn, SOIL_COLUMNS, type SoilRow} from './soilColumns';
import {DERIVED_MEASURES, formatDepth, formatMeasure, measureName} from './wording';

type Place = Pick<SoilAnalysis, 'customerId' | 'propertyId' | 'plotId'> &
    Record<'customer' | 'property' | 'plot', string>;

const layerOf = (row: SoilRow) => row.depth ?? depthIn(`${row.depthFrom}-${row.depthTo}`) ?? depthIn(row.sample ?? '');

export function analysisIn(row: SoilRow) {
    const [depthFromCm, depthToCm] = layerOf(row) ?? [0, SUBSOIL_CM];
    return {...row, sample: row.sample ?? '', depthFromCm, depthToCm, ...saturationsOf(row)};
}

/** "Talhão 01" is "1". */
export const plotKey = (name: string) =>
    plainWords(name)
        .replace(/^(talhao|gleba|plot|field) /, '')
        .replace(/\b0+(?=\d)/g, '');

/** The places that a row may be of: the plots of its plot's or its sample's name, else properties as a whole. */
async function placeFinder(job: ImportJob, propertyId?: string) {
    const owned = sql`JOIN ${Customer} c ON c.id = p.customerId WHERE ${allOf(
        propertyId && sql`p.id = ${propertyId}`,
    )}`;
    const farm = sql`c.id AS customerId, p.id AS propertyId, c.name AS customer, p.name AS property`;
    const places = await job.tx.rows<Place>(sql`SELECT ${farm}, NULL AS plotId, '' AS plot FROM ${Property} p ${owned}
        UNION ALL SELECT ${farm}, t.id, t.name FROM ${Plot} t JOIN ${Property} p ON p.id = t.propertyId ${owned}`);
    const byPlot = groupBy(places, place => plotKey(place.plot));
    const words = memoize(plainWords);
    return (row: SoilRow): Place[] => {
        const named = (plot: string) =>
            (byPlot.get(plotKey(plot)) ?? []).filter(place =>
                (['customer', 'property'] as const).every(key => words(row[key] ?? place[key]) === words(place[key])),
            );
        const found = named(row.plot ?? row.sample?.replace(/[ (]+\d+ ?(-|–|a) ?\d+ ?(cm)?\)?$/, '') ?? '');
        return found.length > 0 || row.plot ? found : named('');
    };
}

function questionFigures(row: SoilRow, job: ImportJob): void {
    const {line, potassium, potassiumAgain} = row;
    const [doubt] = doubtsAbout(row);
    if (doubt) {
        job.ask(line, doubt.key, doubt.params);
    } else if (potassiumAgain !== null && Math.abs(potassium - potassiumAgain) > 0.02 + potassium / 10) {
        job.ask(line, 'soil.sheet.twoPotassiums', {
            one: formatMeasure('potassium', potassium),
            other: formatMeasure('potassium', potassiumAgain),
        });
    }
}

function extractantFor(rows: SoilRow[], job: ImportJob): string | undefined {
    const options = (['pMehlich', 'pResin'] as const)
        .filter(test => rows.every(row => row[test] === null))
        .map(value => ({value, label: measureName(value)}));
    if (options.length > 0 && rows.some(row => row.phosphorus !== null)) {
        const [title, why] = [t('soil.sheet.extractant'), t('soil.sheet.extractantGuessed')];
        return job.settle({id: 'extractant', title, why, options, chosen: options[0].value, guessed: true});
    }
}

const sampleKey = ({
    propertyId,
    plotId,
    sample,
    depthFromCm,
}: Pick<SoilAnalysis, 'propertyId' | 'plotId' | 'sample' | 'depthFromCm'>) =>
    [propertyId, plotId, plainWords(sample), depthFromCm].join();

async function saveAnalyses(rows: SoilRow[], job: ImportJob, propertyId?: string): Promise<void> {
    const placesOf = await placeFinder(job, propertyId);
    const extractant = extractantFor(rows, job);
    const samples = rows.flatMap(row => {
        const [place, other] = placesOf(row);
        if (!place || other) {
            job.refuse(row.line, other ? 'soil.sheet.manyPlaces' : 'soil.sheet.noPlace', {
                name: joinDetails(row.customer, row.property, row.plot ?? row.sample),
            });
            return [];
        }
        questionFigures(row, job);
        for (const [given, key] of [
            [row.date, 'noDate'],
            [layerOf(row), 'noDepth'],
            [place.plotId, 'noPlot'],
        ] as const) {
            if (!given) {
                job.mention(`soil.sheet.${key}`);
            }
        }
        return {...analysisIn(row), ...place, ...(extractant && {[extractant]: row.phosphorus})};
    });

    const propertyIds = [...new Set(samples.map(sample => sample.propertyId))];
    const stored = groupBy(await job.tx.find(SoilAnalysis, sql`propertyId IN ${propertyIds}`), sampleKey);
    const [paired, taken] = [new Map<number, SoilAnalysis>(), new Set<SoilAnalysis>()];
    // The surest first. A row with no date is known by its figures, and a corrected one by its date.
    for (const alike of [['date', 'cec'], ['cec'], ['date']] as const) {
        for (const sample of samples.filter(({line}) => !paired.has(line))) {
            const found = stored
                .get(sampleKey(sample))
                ?.find(
                    other =>
                        !taken.has(other) &&
                        other.date === (sample.date ?? other.date) &&
                        alike.every(field => other[field] === sample[field]),
                );
            if (found) {
                paired.set(sample.line, found);
                taken.add(found);
            }
        }
    }
    const changes = samples.map((sample): Change<typeof SoilAnalysis> => {
        const before = paired.get(sample.line);
        const date = before?.date ?? sample.date ?? dateAt(job.tx.now);
        const given = Object.entries(sample).filter(([field, value]) => value !== null && field in SoilAnalysis.fields);
        return {lines: [sample.line], before, fields: {...Object.fromEntries(given), date}};
    });
    await job.put(SoilAnalysis, 'soil.title', changes);
}

/** With a property, every row is of that property. */
export function soilImporter(propertyId?: string) {
    return defineImporter({
        title: 'soil.title',
        hint: 'soil.sheet.hint',
        columns: SOIL_COLUMNS,
        opener: {
            fileMb: SHEET_LIMITS.fileMb,
            open: async file => openLaboratorySheets(await readWhole(file)),
        },
        describe(row) {
            const analysis = analysisIn(row);
            return {
                title: joinDetails(row.property, row.plot, row.sample),
                details: joinDetails(
                    formatDepth(analysis),
                    ...DERIVED_MEASURES.map(
                        measure => `${measureName(measure)} ${formatMeasure(measure, analysis[measure])}`,
                    ),
                ),
            };
        },
        save: (rows, job) => saveAnalyses(rows, job, propertyId),
    });
}
