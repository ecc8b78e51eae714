import {memo} from 'react';
import {useTheme} from 'react-native-paper';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import type {MapInks, MapScene} from '../../device/map/scene';
import {
    captionsOn,
    dotPath,
    gridPath,
    handlesOn,
    linePath,
    mergeByColor,
    pointsOn,
    projectShape,
    shapePath,
    shapesOn,
    type Viewport,
} from './layout';

type Props = Viewport &
    Pick<MapScene, 'shapes' | 'markers' | 'lines' | 'handles' | 'selectedId'> & {inks: MapInks; hasGrid: boolean};

/** The scene as one SVG picture. */
export const Drawing = memo(({camera, size, inks, hasGrid, selectedId, ...scene}: Props) => {
    const {fontFamily} = useTheme().fonts.labelMedium;
    const viewport = {camera, size};
    const shapes = shapesOn(viewport, (scene.shapes ?? []).map(projectShape));
    const markers = pointsOn(viewport, scene.markers);
    const chosenShape = shapes.find(shape => shape.id === selectedId);
    const chosenMarker = markers.find(marker => marker.id === selectedId);
    const shapePaths = (outline: boolean) =>
        mergeByColor(
            shapes.filter(shape => !!shape.outline === outline),
            inks.main,
            shape => shapePath(viewport, shape),
        );
    const dots = mergeByColor(
        markers.filter(marker => marker.label === undefined),
        inks.main,
        dot => dotPath(dot, 7),
    );
    // The first stop is drawn last, so that it stays on top where stops share a place.
    const numbered = markers.filter(marker => marker.label !== undefined).reverse();
    const lettering = {fontFamily, fontSize: 12, fontWeight: '600', textAnchor: 'middle'} as const;

    return (
        <Svg width={size.width} height={size.height}>
            {hasGrid && <Path d={gridPath(viewport)} stroke={inks.grid} strokeOpacity={0.6} fill="none" />}
            <G strokeLinejoin="round" strokeLinecap="round">
                {shapePaths(true).map(([color, d]) => (
                    <Path
                        key={`outline ${color}`}
                        d={d}
                        stroke={color}
                        strokeWidth={2}
                        fill={color}
                        fillOpacity={0.06}
                    />
                ))}
                {shapePaths(false).map(([color, d]) => (
                    <Path
                        key={color}
                        d={d}
                        stroke={color}
                        strokeWidth={shapes.length > 200 ? 1 : 1.5}
                        fill={color}
                        fillOpacity={0.35}
                    />
                ))}
                {chosenShape && (
                    <Path d={shapePath(viewport, chosenShape)} stroke={inks.selected} strokeWidth={3.5} fill="none" />
                )}
                {scene.lines?.map(line => (
                    <Path
                        key={line.id}
                        d={linePath(viewport, line)}
                        stroke={line.color ?? inks.main}
                        strokeWidth={3}
                        strokeDasharray={line.dashed ? [4, 7] : undefined}
                        fill="none"
                    />
                ))}
            </G>
            {chosenMarker && (
                <Circle
                    cx={chosenMarker.x}
                    cy={chosenMarker.y}
                    r={chosenMarker.label === undefined ? 11 : 17}
                    fill={inks.selected}
                />
            )}
            {dots.map(([color, d]) => (
                <Path key={color} d={d} fill={color} stroke={inks.paper} strokeWidth={2} />
            ))}
            {numbered.map(({id, x, y, color = inks.main, label}) => (
                <G key={id}>
                    <Circle cx={x} cy={y} r={13} fill={color} stroke={inks.paper} strokeWidth={2} />
                    <Text {...lettering} x={x} y={y + 4.5} fontSize={13} fill={inks.paper}>
                        {String(label)}
                    </Text>
                </G>
            ))}
            {captionsOn(viewport, shapes, markers, selectedId).map(({x, y, text}, index) => (
                <G key={index}>
                    <Text {...lettering} x={x} y={y + 4} stroke={inks.paper} strokeWidth={3} strokeLinejoin="round">
                        {text}
                    </Text>
                    <Text {...lettering} x={x} y={y + 4} fill={inks.text}>
                        {text}
                    </Text>
                </G>
            ))}
            {handlesOn(viewport, scene.handles, selectedId).map(({id, kind, x, y}) => (
                <Circle
                    key={id}
                    testID={`map-${kind}`}
                    cx={x}
                    cy={y}
                    r={kind === 'between' ? 4 : id === selectedId ? 10 : 8}
                    fill={id === selectedId ? inks.selected : inks.paper}
                    stroke={id === selectedId ? inks.paper : inks.main}
                    strokeWidth={2}
                />
            ))}
        </Svg>
    );
});
