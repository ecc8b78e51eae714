import {Customer} from '../../entities/Customer';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {byId, groupBy} from '../../lib/lists';
import {fold} from '../../lib/text';
import {innerPoint, placeOf} from '../../rules/geo';
import {mixOf, SUBSOIL_CM} from '../../rules/soil/analysis';
import {allOf, contains, db, type Page, paged, rawSql, sql} from '../database';
import type {SoilMeasure} from './wording';

export const MAX_MAPPED_SAMPLES = 400;

export type ListedAnalysis = SoilAnalysis & {customerName: string; propertyName: string; plotName: string | null};

interface AnalysisFilter {
    id?: string;
    propertyId?: string;
    /** Words of the customer's name. */
    search?: string;
}

/** Newest first. */
export function listAnalyses({id, propertyId, search = ''}: AnalysisFilter, page?: Page): Promise<ListedAnalysis[]> {
    const words = fold(search)
        .split(' ')
        .map(word => word && contains('c.sortName', word));
    return db.decoded(
        SoilAnalysis,
        sql`SELECT a.*, c.name AS customerName, (SELECT name FROM property WHERE id = a.propertyId) AS propertyName,
                (SELECT name FROM plot WHERE id = a.plotId) AS plotName
            FROM ${SoilAnalysis} a CROSS JOIN ${Customer} c ON c.id = a.customerId
            WHERE ${allOf(id && sql`a.id = ${id}`, propertyId && sql`a.propertyId = ${propertyId}`, ...words)}
            ORDER BY a.date DESC, a.id DESC ${paged(page)}`,
    );
}

/** An analysis among all those of its plot, oldest first. */
export async function analysisWithHistory(id: string) {
    const [analysis] = await listAnalyses({id});
    if (!analysis) {
        return null;
    }
    const {propertyId, plotId} = analysis;
    return {
        analysis,
        history: await db.find(
            SoilAnalysis,
            sql`propertyId = ${propertyId} AND plotId IS ${plotId} ORDER BY date, depthFromCm`,
        ),
    };
}

/** One result for each plot, from its last topsoil sampling that has it. */
export async function soilMap(measure: SoilMeasure, propertyId?: string) {
    const hasIt = sql`depthFromCm < ${SUBSOIL_CM} AND ${rawSql(measure)} IS NOT NULL`;
    const latest = await db.decoded<SoilAnalysis>(
        SoilAnalysis,
        sql`SELECT * FROM ${SoilAnalysis} a WHERE ${allOf(hasIt, propertyId && sql`propertyId = ${propertyId}`)}
            AND NOT EXISTS (SELECT 1 FROM soilAnalysis WHERE propertyId = a.propertyId AND plotId IS a.plotId
                AND date > a.date AND deleted = 0 AND ${hasIt})
            ORDER BY date DESC, id DESC LIMIT ${MAX_MAPPED_SAMPLES + 1}`,
    );
    const [plots, properties] = await Promise.all([
        db.find(Plot, sql`id IN ${latest.flatMap(sample => sample.plotId ?? [])}`).then(byId),
        db.find(Property, sql`id IN ${latest.map(sample => sample.propertyId)}`).then(byId),
    ]);
    const places = [
        ...groupBy(latest.slice(0, MAX_MAPPED_SAMPLES), sample => sample.plotId ?? sample.propertyId).values(),
    ].map(samples => {
        const [first] = samples;
        const property = properties.get(first.propertyId);
        const {name = '', boundary = null} = (first.plotId ? plots.get(first.plotId) : property) ?? {};
        const point = boundary ? innerPoint(boundary) : property && placeOf(property);
        return point && {id: first.id, name, boundary, point, value: mixOf(samples)?.[measure] ?? 0};
    });
    const placed = places.filter(place => !!place);
    return {placed, unplaced: places.length - placed.length, isCut: latest.length > MAX_MAPPED_SAMPLES};
}
export type MappedSoil = Awaited<ReturnType<typeof soilMap>>['placed'][number];
