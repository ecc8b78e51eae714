import {Plot} from '../../entities/Plot';
import {Project} from '../../entities/Project';
import {Property} from '../../entities/Property';
import type {Rivals} from '../../factories/projects/deskChecks';
import type {ProjectFile} from '../../factories/projects/projectFile';
import {groupBy} from '../../lib/lists';
import {boundsOf} from '../../rules/geo/shapes';
import {shareTheSeason} from '../../rules/projects/budget';
import {isAbandoned} from '../../rules/projects/stages';
import {db, joinSql, sql} from '../database';
import {accountsOf} from './loanAccounts';

/** About 5 km. A property is found by its place, which on a large farm is far from some of its fields. */
const NEIGHBOURHOOD_DEGREES = 0.05;

function neighbourIds({financedAreas}: ProjectFile) {
    return [...groupBy(financedAreas, area => area.parcel.propertyId).values()].map(areas => {
        const [west, south, east, north] = boundsOf(areas.flatMap(area => area.part[0]));
        return sql`SELECT customerId FROM property WHERE deleted = 0
            AND lat BETWEEN ${south - NEIGHBOURHOOD_DEGREES} AND ${north + NEIGHBOURHOOD_DEGREES}
            AND lng BETWEEN ${west - NEIGHBOURHOOD_DEGREES} AND ${east + NEIGHBOURHOOD_DEGREES}`;
    });
}

/** Only projects that the user may read, so an analyst may be shown a clash with another agent's grower. */
export async function loadRivals(file: ProjectFile): Promise<Rivals> {
    const {id, customerId, kind, crops, pledges} = file.project;
    const growers = joinSql(
        [sql`SELECT ${customerId}`, ...(kind === 'cropCosts' ? neighbourIds(file) : [])],
        ' UNION ',
    );
    const others = await db.find(Project, sql`customerId IN (${growers}) AND id != ${id} AND type = 'financing'`);
    const planting = others.filter(
        other =>
            kind === 'cropCosts' &&
            other.kind === kind &&
            other.crops.some(theirs => crops.some(crop => crop.key === theirs.key || shareTheSeason(crop, theirs))),
    );
    const pledging = others.filter(
        other => other.customerId === customerId && pledges.length * other.pledges.length > 0,
    );
    const propertyIds = planting.flatMap(other => other.propertyIds);
    const [properties, plots, accounts] = await Promise.all([
        db.find(Property, sql`id IN ${propertyIds}`),
        db.find(Plot, sql`propertyId IN ${propertyIds}`),
        accountsOf([...planting, ...pledging].filter(({stage}) => stage === 'closed').map(other => other.id)),
    ]);
    return {
        properties,
        plots,
        planting: planting.filter(other => !isAbandoned(other) || accounts.get(other.id)?.owedCents),
        pledging: pledging.filter(other => other.stage !== 'closed' || accounts.get(other.id)?.owedCents),
    };
}
