import type {Boundary, Bounds, LatLng} from '../../rules/geo/shapes';

export interface MapShape {
    id: string;
    boundary: Boundary;
    color?: string;
    /** Written inside the shape once there is room for it. */
    label?: string;
    /** Only its edge is drawn, as for a property around its plots. */
    outline?: boolean;
}

export interface MapMarker extends LatLng {
    id: string;
    /** A stop's number or a letter, written in the marker. */
    label?: string | number;
    /** Written under it. */
    title?: string;
    color?: string;
    /** The map does not move to take it in. */
    isAside?: boolean;
    /** It is never folded into a group, and keeps its title on a crowded map. */
    isLandmark?: boolean;
}

export const markerRadius = ({label = ''}: MapMarker) => [7, 13, 13, 16][String(label).length] ?? 18;

export interface MapLine {
    id: string;
    /** Nothing is drawn between one segment and the next, so a gap in a track shows as one. */
    segments: LatLng[][];
    color?: string;
    dashed?: boolean;
    /** Each segment long enough gets an arrow, on the map that needs no tiles. */
    isDirected?: boolean;
    width?: number;
    isAside?: boolean;
}

/** A point of the shape being edited. Pressing or dragging a `between` handle makes a new vertex. */
export interface MapHandle extends LatLng {
    id: string;
    kind: 'vertex' | 'between';
}

/** What a map shows and reports, whichever way it is drawn. */
export interface MapScene {
    shapes?: MapShape[];
    markers?: MapMarker[];
    lines?: MapLine[];
    handles?: MapHandle[];
    /** Where the device is. */
    here?: LatLng | null;
    /** The shape, marker or handle to highlight. */
    selectedId?: string | null;
    /** A tap on a handle, marker or shape. Shapes and markers take no taps where `onPress` is given. */
    onSelect?(id: string): void;
    /** A tap on the ground. */
    onPress?(point: LatLng): void;
    onDrag?(handleId: string, to: LatLng, isFirstMove: boolean): void;
}

export interface MapInks {
    main: string;
    selected: string;
    text: string;
    quiet: string;
    here: string;
    paper: string;
    ground: string;
    grid: string;
}

export interface MapControls {
    zoomBy(factor: number): void;
    show(bounds: Bounds): void;
    /** Centres on a place, at `CLOSE_UP_ZOOM` unless the map is already closer. */
    closeIn(place: LatLng): void;
}

export interface CanvasProps {
    scene: MapScene;
    inks: MapInks;
    initialBounds: Bounds;
    controls: React.RefObject<MapControls | null>;
    /** Inside a page that scrolls, which keeps the wheel and upright swipes. */
    embedded: boolean;
}

export interface TileMapProps extends CanvasProps {
    onZoom(zoom: number): void;
    onFail(): void;
}

export const LINE_WIDTH = 3;
/** Every class of road is drawn, and a finger can tell one from the next. */
export const CLOSE_UP_ZOOM = 12.5;
/** The sides also clear the map's buttons. */
export const FIT_PADDING = {x: 70, y: 36};
export const MAP_STYLE = 'mapbox://styles/mapbox/satellite-streets-v12';
