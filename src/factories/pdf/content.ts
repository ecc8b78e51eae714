import type {Boundary, Vertex} from '../../rules/geo';
import type {BasemapSource} from './basemap';

/** What a document says. The kit decides where on which page it goes. */
export interface PdfContent {
    /** What to draw under its maps. */
    basemapFor?: BasemapSource;
    organization: string;
    /** JPEG or PNG, at the head of the first page. */
    logo?: {bytes: Uint8Array | null};
    title: string;
    subtitle?: string;
    /** Printed at the foot of every page, beside the page number. */
    footer?: string;
    /** Empty entries are skipped, so a block can be written as `condition && {…}`. */
    blocks: (Block | false | null | undefined | '')[];
}

export type Block =
    /** It starts a new page unless there are `room` points for what follows. */
    | {kind: 'heading'; text: string; level?: 1 | 2; room?: number}
    | {kind: 'text'; text: string; style?: 'body' | 'small' | 'strong'}
    | {kind: 'notice'; text: string}
    | FactsBlock
    | TableBlock
    | PhotosBlock
    | MapBlock
    | BarsBlock
    | SignaturesBlock
    | {kind: 'pageBreak'};

/** Labelled values in a grid. Those with no value are left out. */
export interface FactsBlock {
    kind: 'facts';
    facts: [label: string, value: string | false | null | undefined][];
    columns?: number;
    /** A small map to their right. */
    beside?: MapBlock;
}

export interface TableBlock {
    kind: 'table';
    /** `width` is a share against the other columns; without it, a column is sized by what it holds. */
    columns: {title: string; align?: 'right'; width?: number}[];
    rows: string[][];
    total?: string[];
}

/** JPEG or PNG. A photo that is missing or unreadable leaves a frame that says so. */
export interface PhotosBlock {
    kind: 'photos';
    photos: {bytes: Uint8Array | null; caption?: string}[];
    perRow?: number;
}

export interface MapBlock {
    kind: 'map';
    /** Drawn in order. A shape is filled green unless it is `plain` (white) or an `outline` (dashed, unfilled). */
    shapes: {boundary: Boundary; label?: string; style?: 'plain' | 'strong' | 'outline'}[];
    /** Rings whose vertices are marked and numbered from 1, wherever a number has room. */
    numbered?: Vertex[][];
    points?: {lat: number; lng: number; label?: string}[];
    height?: number;
}

export interface BarsBlock {
    kind: 'bars';
    /** `text` is the value as it should be printed. Negative values run left of the axis. */
    bars: {label: string; value: number; text: string}[];
}

export interface SignaturesBlock {
    kind: 'signatures';
    /** What is being signed. It stays on the page of the lines. */
    statement?: string;
    /** A drawn signature's strokes are each x, y, x, y… with y running down. */
    signers: {name: string; detail?: string; strokes?: number[][]}[];
}
