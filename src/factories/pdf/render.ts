import {PDFDocument} from 'pdf-lib';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {currentLanguage} from '../../locales/language';
import type {Block, PdfContent} from './content';
import {drawBars, drawSignatures} from './figures';
import {drawMap} from './map';
import {drawPhotos} from './photos';
import {BLOCK_GAP, COLORS, leadingOf, PAGE, Sheet, STYLES, type TextStyle, WIDTH} from './sheet';
import {drawFacts, drawTable} from './table';
import {embedTypefaces} from './typeface';

const NEVER_TEXT = ['bytes', 'boundary', 'strokes'];

function holdText(sheet: Sheet, text: string, style: TextStyle, above: number): void {
    const lines = sheet.wrap(text, style);
    sheet.holdForNextBlock(above + lines.length * leadingOf(style) + 4, () => {
        sheet.y += above + sheet.write(lines, PAGE.left, sheet.y + above, style) + 4;
    });
}

function drawNotice(sheet: Sheet, text: string): void {
    const style = {size: 9};
    const lines = sheet.wrap(text, style, WIDTH - 20, 45);
    const height = lines.length * leadingOf(style) + 14;
    sheet.reserve(height);
    sheet.box(PAGE.left, sheet.y, WIDTH, height, COLORS.tint);
    sheet.write(lines, PAGE.left + 10, sheet.y + 7, style);
    sheet.y += height;
}

function drawBlock(sheet: Sheet, block: Block): void | Promise<void> {
    switch (block.kind) {
        case 'heading':
            return block.level === 2
                ? holdText(sheet, block.text, STYLES.subheading, 2)
                : holdText(sheet, block.text, STYLES.heading, 8);
        case 'text':
            return sheet.flow(block.text, STYLES[block.style ?? 'body']);
        case 'notice':
            return drawNotice(sheet, block.text);
        case 'facts':
            return drawFacts(sheet, block);
        case 'table':
            return drawTable(sheet, block);
        case 'photos':
            return drawPhotos(sheet, block);
        case 'map':
            return drawMap(sheet, block);
        case 'bars':
            return drawBars(sheet, block);
        case 'signatures':
            if (block.statement) {
                holdText(sheet, block.statement, STYLES.body, 0);
            }
            return drawSignatures(sheet, block);
        case 'pageBreak':
            return sheet.y > PAGE.top ? sheet.newPage() : undefined;
    }
}

async function drawMasthead(sheet: Sheet, {organization, title, subtitle}: PdfContent): Promise<void> {
    sheet.box(0, 0, PAGE.width, 10, COLORS.accent);
    sheet.y = 40;
    await sheet.flow(organization, {...STYLES.subheading, color: COLORS.accent});
    await sheet.flow(title, STYLES.title);
    if (subtitle) {
        await sheet.flow(subtitle, {size: 12, color: COLORS.muted});
    }
    sheet.rule(sheet.y + 8);
    sheet.y += 18;
}

function drawMargins(sheet: Sheet, {organization, title, subtitle, footer = ''}: PdfContent): void {
    const pages = sheet.document.getPages();
    const runningHead = sheet.wrap(joinDetails(organization, title, subtitle), STYLES.small, WIDTH - 8, 1);
    const foot = sheet.wrap(footer, STYLES.small, WIDTH - 90, 2);
    pages.forEach((page, at) => {
        sheet.page = page;
        if (at > 0) {
            sheet.write(runningHead, PAGE.left, 32, STYLES.small);
        }
        const number = t('pdf.page', {page: at + 1, pages: pages.length});
        sheet.rule(PAGE.bottom + 12);
        sheet.write(foot, PAGE.left, PAGE.bottom + 17, STYLES.small);
        sheet.write([number], PAGE.left + WIDTH, PAGE.bottom + 17, STYLES.small, 'right');
    });
}

function textsIn(value: unknown): string[] {
    if (typeof value === 'string') {
        return [value];
    }
    const parts = value && typeof value === 'object' ? Object.entries(value) : [];
    return parts.flatMap(([key, part]) => (NEVER_TEXT.includes(key) ? [] : textsIn(part)));
}

export async function render(content: PdfContent, onProgress?: (fraction: number) => unknown): Promise<Uint8Array> {
    const document = await PDFDocument.create({updateMetadata: false});
    document.setTitle(joinDetails(content.title, content.subtitle));
    document.setAuthor(content.organization);
    document.setLanguage(currentLanguage());
    const typefaces = await embedTypefaces(document, textsIn(content));
    const sheet = new Sheet(document, typefaces);

    await drawMasthead(sheet, content);
    for (const [at, block] of content.blocks.entries()) {
        if (block) {
            await drawBlock(sheet, block);
            sheet.y += block.kind === 'heading' || block.kind === 'pageBreak' ? 0 : BLOCK_GAP;
            await onProgress?.((at + 1) / content.blocks.length);
            // Lets the screen draw between blocks.
            await new Promise(resolve => setTimeout(resolve));
        }
    }
    drawMargins(sheet, content);
    typefaces.finish?.();
    return document.save();
}
