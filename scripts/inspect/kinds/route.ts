import {runToEnd} from '../../../src/lib/steps';
import {nearestNext} from '../../../src/rules/routes/nearestNext';
import {routeKm, routeMinutes} from '../../../src/rules/routes/problem';
import {shortestOrder} from '../../../src/rules/routes/solve';
import type {Inspector} from '../main';
import {readDays} from '../routeFiles';

export const inspect: Inspector = async file =>
    (await readDays(file)).map(({id, problem, isByRoad}) => {
        const {order, leftOut} = runToEnd(shortestOrder(problem));
        return {
            id,
            nearestNext: nearestNext(problem),
            shortest: order,
            feasible: leftOut.length === 0,
            ...(isByRoad && {minutes: routeMinutes(problem, order), km: routeKm(problem, order)}),
        };
    });
