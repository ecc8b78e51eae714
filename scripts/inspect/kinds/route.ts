import {runToEnd} from '../../../src/lib/steps';
import {nearestNext} from '../../../src/rules/routes/nearestNext';
import {shortestOrder} from '../../../src/rules/routes/solve';
import type {Inspector} from '../main';
import {readDays} from '../routeFiles';

export const inspect: Inspector = ({bytes}) =>
    readDays(bytes).map(({id, problem}) => {
        const {order, leftOut} = runToEnd(shortestOrder(problem));
        return {id, nearestNext: nearestNext(problem), shortest: order, feasible: leftOut.length === 0};
    });
