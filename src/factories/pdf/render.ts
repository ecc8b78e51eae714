import {PDFDocument} from 'pdf-lib';
import type {Watcher} from '../../lib/steps';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {currentLanguage} from '../../locales/language';
import type {Block, FactsBlock, MapBlock, PdfContent} from './content';
import {drawBars, drawSignatures} from './figures';
import {drawMap} from './map';
import {drawLogo, drawPhotos} from './photos';
import {BLOCK_GAP, COLORS, leadingOf, PAGE, Canvas, STYLES, type TextStyle, WIDTH} from './canvas';
import {drawFacts, drawTable} from './table';
import {embedTypefaces} from './fonts';

const NEVER_TEXT = ['bytes', 'boundary', 'strokes'];
const SIDE_MAP_WIDTH = 160;

function holdText(canvas: Canvas, text: string, style: TextStyle, above: number): void {
    const lines = canvas.wrap(text, style);
    canvas.holdForNextBlock(above + lines.length * leadingOf(style) + 4, () => {
        canvas.y += above + canvas.write(lines, PAGE.left, canvas.y + above, style) + 4;
    });
}

function drawHeading(canvas: Canvas, {text, level, room}: Extract<Block, {kind: 'heading'}>): void {
    holdText(canvas, text, level === 2 ? STYLES.subheading : STYLES.heading, level === 2 ? 2 : 8);
    if (room) {
        canvas.reserve(room);
    }
}

function drawNotice(canvas: Canvas, text: string): void {
    const style = {size: 9};
    const lines = canvas.wrap(text, style, WIDTH - 20, 45);
    const height = lines.length * leadingOf(style) + 14;
    canvas.reserve(height);
    canvas.box(PAGE.left, canvas.y, WIDTH, height, COLORS.tint);
    canvas.write(lines, PAGE.left + 10, canvas.y + 7, style);
    canvas.y += height;
}

async function drawFactsBeside(canvas: Canvas, facts: FactsBlock, map: MapBlock, basemapFor: PdfContent['basemapFor']) {
    const {height = SIDE_MAP_WIDTH} = map;
    await drawMap(canvas, {...map, height}, basemapFor, SIDE_MAP_WIDTH);
    const {page, y: foot} = canvas;
    canvas.y -= height;
    drawFacts(canvas, facts, WIDTH - SIDE_MAP_WIDTH);
    canvas.y = canvas.page === page ? Math.max(canvas.y, foot) : canvas.y;
}

function drawBlock(canvas: Canvas, block: Block, {basemapFor}: PdfContent): void | Promise<void> {
    switch (block.kind) {
        case 'heading':
            return drawHeading(canvas, block);
        case 'text':
            return canvas.flow(block.text, STYLES[block.style ?? 'body']);
        case 'notice':
            return drawNotice(canvas, block.text);
        case 'facts':
            return block.beside ? drawFactsBeside(canvas, block, block.beside, basemapFor) : drawFacts(canvas, block);
        case 'table':
            return drawTable(canvas, block);
        case 'photos':
            return drawPhotos(canvas, block);
        case 'map':
            return drawMap(canvas, block, basemapFor);
        case 'bars':
            return drawBars(canvas, block);
        case 'signatures':
            if (block.statement) {
                holdText(canvas, block.statement, STYLES.body, 0);
            }
            return drawSignatures(canvas, block);
        case 'pageBreak':
            return canvas.y > PAGE.top ? canvas.newPage() : undefined;
    }
}

async function drawMasthead(canvas: Canvas, {organization, logo, title, subtitle}: PdfContent): Promise<void> {
    canvas.box(0, 0, PAGE.width, 10, COLORS.accent);
    canvas.y = 40;
    const width = WIDTH - (logo?.bytes ? await drawLogo(canvas, logo.bytes) : 0);
    await canvas.flow(organization, {...STYLES.subheading, color: COLORS.accent}, width);
    await canvas.flow(title, STYLES.title, width);
    if (subtitle) {
        await canvas.flow(subtitle, {size: 12, color: COLORS.muted}, width);
    }
    canvas.rule(canvas.y + 8);
    canvas.y += 18;
}

function drawMargins(canvas: Canvas, {organization, title, subtitle, footer = ''}: PdfContent): void {
    const pages = canvas.document.getPages();
    const runningHead = canvas.wrap(joinDetails(organization, title, subtitle), STYLES.small, WIDTH - 8, 1);
    const foot = canvas.wrap(footer, STYLES.small, WIDTH - 90, 2);
    pages.forEach((page, at) => {
        canvas.page = page;
        if (at > 0) {
            canvas.write(runningHead, PAGE.left, 32, STYLES.small);
        }
        const number = t('pdf.page', {page: at + 1, pages: pages.length});
        canvas.rule(PAGE.bottom + 12);
        canvas.write(foot, PAGE.left, PAGE.bottom + 17, STYLES.small);
        canvas.write([number], PAGE.left + WIDTH, PAGE.bottom + 17, STYLES.small, 'right');
    });
}

function textsIn(value: unknown): string[] {
    if (typeof value === 'string') {
        return [value];
    }
    const parts = value && typeof value === 'object' ? Object.entries(value) : [];
    return parts.flatMap(([key, part]) => (NEVER_TEXT.includes(key) ? [] : textsIn(part)));
}

export async function render(content: PdfContent, onProgress?: Watcher): Promise<Uint8Array> {
    const document = await PDFDocument.create({updateMetadata: false});
    document.setTitle(joinDetails(content.title, content.subtitle));
    document.setAuthor(content.organization);
    document.setLanguage(currentLanguage());
    const typefaces = await embedTypefaces(document, textsIn(content));
    const canvas = new Canvas(document, typefaces);

    await drawMasthead(canvas, content);
    for (const [at, block] of content.blocks.entries()) {
        if (block) {
            await drawBlock(canvas, block, content);
            canvas.y += block.kind === 'heading' || block.kind === 'pageBreak' ? 0 : BLOCK_GAP;
            await onProgress?.((at + 1) / content.blocks.length);
            // Lets the screen draw between blocks.
            await new Promise(resolve => setTimeout(resolve));
        }
    }
    drawMargins(canvas, content);
    typefaces.finish?.();
    return document.save();
}
