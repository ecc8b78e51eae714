import {runToEnd} from '../../../src/lib/steps';
import {solve} from '../../../src/rules/routes/solve';
import type {Inspector} from '../main';
import {readWeeks} from '../routeFiles';

export const inspect: Inspector = async file =>
    (await readWeeks(file)).map(({id, problem}) => {
        const {routes, leftOut} = runToEnd(solve(problem));
        return {id, days: routes, ...(leftOut.length > 0 && {leftOut})};
    });
