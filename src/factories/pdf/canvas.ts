import {type Color, type PDFDocument, type PDFPage, rgb} from 'pdf-lib';
import {takingTurns} from '../../lib/steps';
import type {Typefaces} from './typeface';
import {wrap} from './wrap';

export const PAGE = {width: 595.28, height: 841.89, left: 48, top: 62, bottom: 780};
export const WIDTH = PAGE.width - 2 * PAGE.left;
export const BLOCK_GAP = 10;

export const COLORS = {
    ink: rgb(0.1, 0.11, 0.1),
    muted: rgb(0.35, 0.39, 0.36),
    accent: rgb(0.15, 0.4, 0.22),
    tint: rgb(0.93, 0.96, 0.92),
    fill: rgb(0.71, 0.86, 0.7),
    rule: rgb(0.79, 0.83, 0.79),
    alert: rgb(0.7, 0.2, 0.12),
    paper: rgb(1, 1, 1),
};

export interface TextStyle {
    size: number;
    bold?: boolean;
    color?: Color;
}

export const STYLES = {
    title: {size: 21, bold: true},
    heading: {size: 13, bold: true, color: COLORS.accent},
    subheading: {size: 11, bold: true},
    body: {size: 10},
    strong: {size: 10, bold: true},
    small: {size: 8, color: COLORS.muted},
} satisfies Record<string, TextStyle>;

export const leadingOf = ({size}: TextStyle) => size * 1.4;

export type Align = 'left' | 'center' | 'right';
const ANCHORS = {left: 0, center: 0.5, right: 1};

/** The pages being filled. Here y runs down from the top of the page, as text does; in a PDF it runs up. */
export class Canvas {
    page!: PDFPage;
    y = 0;
    /** Headings wait for the block after them, so that none is left alone at the foot of a page. */
    private waiting: {height: number; draw(): void}[] = [];
    /** Lets the screen draw now and then, since other scripts are slow to shape. */
    private readonly breathe = takingTurns();

    constructor(readonly document: PDFDocument, private readonly faces: Typefaces) {
        this.newPage();
    }

    newPage(): void {
        this.page = this.document.addPage([PAGE.width, PAGE.height]);
        this.y = PAGE.top;
    }

    holdForNextBlock(height: number, draw: () => void): void {
        this.waiting.push({height, draw});
    }

    /** Makes room for something this tall, and says whether that took a new page. */
    reserve(height: number): boolean {
        const waiting = this.waiting.splice(0);
        const needed = waiting.reduce((sum, held) => sum + held.height, height);
        const turns = this.y + needed > PAGE.bottom && this.y > PAGE.top;
        if (turns) {
            this.newPage();
        }
        waiting.forEach(held => held.draw());
        return turns;
    }

    widthOf(text: string, style: TextStyle): number {
        return this.faces[style.bold ? 'bold' : 'regular'].widthOf(text, style.size);
    }

    wrap(text: string, style: TextStyle, width = WIDTH, maxLines = Infinity): string[] {
        const lines = [...wrap(text.trim(), width, piece => this.widthOf(piece, style))];
        return lines.length > maxLines ? [...lines.slice(0, maxLines - 1), `${lines[maxLines - 1]}…`] : lines;
    }

    /** Draws lines down from `top`, and gives their height. */
    write(lines: string[], x: number, top: number, style: TextStyle, align: Align = 'left'): number {
        const {size, bold, color = COLORS.ink} = style;
        lines.forEach((line, index) => {
            const left = align === 'left' ? x : x - ANCHORS[align] * this.widthOf(line, style);
            const y = PAGE.height - top - index * leadingOf(style) - size * 1.04;
            this.faces[bold ? 'bold' : 'regular'].draw(line, {page: this.page, x: left, y, size, color});
        });
        return lines.length * leadingOf(style);
    }

    /** Running text, which may go on to the next pages. */
    async flow(text: string, style: TextStyle, width = WIDTH): Promise<void> {
        const lines: string[] = [];
        for (const line of wrap(text.trim(), width, piece => this.widthOf(piece, style))) {
            lines.push(line);
            await this.breathe();
        }
        this.reserve(Math.min(2, lines.length) * leadingOf(style));
        for (const line of lines) {
            this.reserve(leadingOf(style));
            this.y += this.write([line], PAGE.left, this.y, style);
            await this.breathe();
        }
    }

    box(x: number, top: number, width: number, height: number, color: Color): void {
        this.page.drawRectangle({x, y: PAGE.height - top - height, width, height, color});
    }

    rule(y: number, x = PAGE.left, width = WIDTH, color = COLORS.rule): void {
        this.box(x, y - 0.25, width, 0.5, color);
    }

    /** Lines through points, each run of points a stroke or a ring of its own. */
    trace(runs: number[][][], options: Parameters<PDFPage['drawSvgPath']>[1], closed = false): void {
        const pointOf = ([x, y]: number[]) => `${x.toFixed(2)},${y.toFixed(2)}`;
        const path = runs
            .filter(run => run.length > 0)
            .map(run => `M${[run[0], ...run].map(pointOf).join('L')}${closed ? 'Z' : ''}`)
            .join('');
        this.page.drawSvgPath(path, {x: 0, y: PAGE.height, ...options});
    }
}
