import {type RoutingProblem, startOf} from './problem';

/** From the start, always on to the stop not yet seen that is the shortest drive away. A tie goes to the one listed first. */
export function nearestNext(problem: RoutingProblem, among = problem.stops.map((_, index) => index)): number[] {
    const waiting = [...among];
    const order: number[] = [];
    let here = startOf(problem);
    while (waiting.length > 0) {
        const row = problem.minutes[here];
        let closest = 0;
        for (let at = 1; at < waiting.length; at++) {
            if (row[waiting[at]] < row[waiting[closest]]) {
                closest = at;
            }
        }
        [here] = waiting.splice(closest, 1);
        order.push(here);
    }
    return order;
}
