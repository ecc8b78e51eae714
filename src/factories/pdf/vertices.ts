import {type Ring, windingOf} from '../../rules/geo/shapes';
import {type Canvas, COLORS, leadingOf, PAGE} from './canvas';

const NUMBER = {size: 7};
/** From the vertex: inside its ring first, since neighbours share their corners. */
const DISTANCES = [10, 17, -10];

function unit([x, y]: number[]): number[] {
    const length = Math.hypot(x, y) || 1;
    return [x / length, y / length];
}

/** The direction that halves the ring's inner angle at a vertex. */
function inward(ring: number[][], at: number, winding: number): number[] {
    const [before, here, after] = [-1, 0, 1].map(step => ring[(at + step + ring.length) % ring.length]);
    const [inX, inY] = unit([here[0] - before[0], here[1] - before[1]]);
    const [outX, outY] = unit([after[0] - here[0], after[1] - here[1]]);
    return unit([-(inY + outY) * winding, (inX + outX) * winding]);
}

/** Takes rings in page coordinates. A number that would cover another is left out. */
export function numberVertices(canvas: Canvas, rings: number[][][]): void {
    const taken: number[][] = [];
    for (const ring of rings) {
        const winding = Math.sign(windingOf(ring as Ring));
        ring.forEach(([x, y], at) => {
            canvas.page.drawCircle({x, y: PAGE.height - y, size: 1.6, color: COLORS.ink});
            const [dx, dy] = inward(ring, at, winding);
            const spot = DISTANCES.map(distance => [x + dx * distance, y + dy * distance]).find(([spotX, spotY]) =>
                taken.every(([otherX, otherY]) => Math.abs(otherX - spotX) > 11 || Math.abs(otherY - spotY) > 8),
            );
            if (spot) {
                taken.push(spot);
                canvas.write([String(at + 1)], spot[0], spot[1] - leadingOf(NUMBER) / 2, NUMBER, 'center');
            }
        });
    }
}
