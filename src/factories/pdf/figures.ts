import {LineCapStyle} from 'pdf-lib';
import {inChunks} from '../../lib/chunks';
import type {BarsBlock, SignaturesBlock} from './content';
import {COLORS, leadingOf, PAGE, type Canvas, STYLES, WIDTH} from './canvas';

const BAR = {labelWidth: 130, textWidth: 90, row: 17, thickness: 10};
const SIGNING = {height: 48, gap: 36};

export function drawBars(canvas: Canvas, {bars}: BarsBlock): void {
    const style = {size: 9};
    const values = bars.map(bar => (Number.isFinite(bar.value) ? bar.value : 0));
    const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
    const scale = (WIDTH - BAR.labelWidth - BAR.textWidth) / (high - low || 1);
    const axis = PAGE.left + BAR.labelWidth - low * scale;
    canvas.reserve(Math.min(bars.length, 14) * BAR.row);
    bars.forEach(({label, text}, at) => {
        const lines = canvas.wrap(label, style, BAR.labelWidth - 14, 2);
        const height = BAR.row + (lines.length - 1) * leadingOf(style);
        const length = values[at] * scale;
        canvas.reserve(height);
        canvas.write(lines, PAGE.left, canvas.y + 2, style);
        canvas.box(axis - 0.25, canvas.y, 0.5, height, COLORS.rule);
        const color = length < 0 ? COLORS.alert : COLORS.accent;
        canvas.box(Math.min(axis, axis + length), canvas.y + 3.5, Math.abs(length), BAR.thickness, color);
        canvas.write([text], PAGE.left + WIDTH, canvas.y + 2, style, 'right');
        canvas.y += height;
    });
}

function drawStrokes(canvas: Canvas, strokes: number[][], left: number, width: number): void {
    const runs = strokes.map(stroke => stroke.flatMap((x, at) => (at % 2 ? [] : [[x, stroke[at + 1] ?? 0]])));
    const [[minX, maxX], [minY, maxY]] = [0, 1].map(axis =>
        runs
            .flat()
            .reduce(([min, max], point) => [Math.min(min, point[axis]), Math.max(max, point[axis])], [Infinity, 0]),
    );
    const scale = Math.min(0.5, width / (maxX - minX), (SIGNING.height - 6) / (maxY - minY));
    const place = ([x, y]: number[]) => [
        left + width / 2 + (x - (minX + maxX) / 2) * scale,
        canvas.y + SIGNING.height - 3 - (maxY - y) * scale,
    ];
    const pen = {borderColor: COLORS.ink, borderWidth: 1.1, borderLineCap: LineCapStyle.Round};
    canvas.trace(
        runs.map(run => run.map(place)),
        pen,
    );
}

export function drawSignatures(canvas: Canvas, {signers}: SignaturesBlock): void {
    const width = (WIDTH - SIGNING.gap) / 2;
    for (const two of inChunks(signers, 2)) {
        const pair = two.map(({name, detail = '', strokes}) => ({
            strokes,
            name: canvas.wrap(name, STYLES.strong, width),
            detail: canvas.wrap(detail, STYLES.small, width),
        }));
        const captions = pair.map(
            ({name, detail}) => name.length * leadingOf(STYLES.strong) + detail.length * leadingOf(STYLES.small),
        );
        const height = SIGNING.height + 4 + Math.max(...captions);
        canvas.reserve(height);
        pair.forEach(({name, detail, strokes}, at) => {
            const left = PAGE.left + at * (width + SIGNING.gap);
            const line = canvas.y + SIGNING.height;
            if (strokes?.length) {
                drawStrokes(canvas, strokes, left, width);
            }
            canvas.rule(line, left, width, COLORS.muted);
            const nameHeight = canvas.write(name, left + width / 2, line + 4, STYLES.strong, 'center');
            canvas.write(detail, left + width / 2, line + 4 + nameHeight, STYLES.small, 'center');
        });
        canvas.y += height;
    }
}
