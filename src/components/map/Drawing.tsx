import {memo} from 'react';
import {useTheme} from 'react-native-paper';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {LINE_WIDTH, type MapInks, type MapScene, markerRadius} from '../../device/map/scene';
import type {Town} from '../../rules/roads/roadMap';
import {captionsOn} from './captions';
import {
    arrowsPath,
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
    Pick<MapScene, 'shapes' | 'markers' | 'lines' | 'handles' | 'here' | 'selectedId'> & {
        towns?: Town[];
        inks: MapInks;
        hasGrid: boolean;
    };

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
        dot => dotPath(dot, markerRadius(dot)),
    );
    const numbered = markers.filter(marker => marker.label !== undefined);
    const arrows = mergeByColor(scene.lines?.filter(line => line.isDirected) ?? [], inks.main, line =>
        arrowsPath(viewport, line),
    );
    const captions = captionsOn(viewport, {shapes, markers, selectedId, towns: scene.towns});
    const townDots = captions.map(({kind, anchor}) => (kind === 'town' ? dotPath(anchor, 3) : '')).join('');
    const lettering = {fontFamily, fontSize: 12, textAnchor: 'middle'} as const;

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
                        testID={`map-line-${line.id}`}
                        strokeWidth={line.width ?? LINE_WIDTH}
                        strokeDasharray={line.dashed ? [4, 7] : undefined}
                        fill="none"
                    />
                ))}
                {arrows.map(([color, d]) => (
                    <Path key={color} d={d} fill={color} stroke={inks.paper} />
                ))}
            </G>
            {!!townDots && <Path d={townDots} fill={inks.paper} stroke={inks.quiet} strokeWidth={1.5} />}
            {chosenMarker && (
                <Circle
                    cx={chosenMarker.x}
                    cy={chosenMarker.y}
                    r={markerRadius(chosenMarker) + 4}
                    fill={inks.selected}
                />
            )}
            {dots.map(([color, d]) => (
                <Path key={color} d={d} fill={color} stroke={inks.paper} strokeWidth={2} />
            ))}
            {numbered.map(({x, y, color = inks.main, ...marker}) => (
                <G key={marker.id}>
                    <Circle cx={x} cy={y} r={markerRadius(marker)} fill={color} stroke={inks.paper} strokeWidth={2} />
                    <Text {...lettering} x={x} y={y + 4.5} fontSize={13} fontWeight="600" fill={inks.paper}>
                        {String(marker.label)}
                    </Text>
                </G>
            ))}
            {captions.map(({x, y, text, kind}, index) => (
                <G
                    key={index}
                    fontWeight={kind === 'title' ? '600' : '400'}
                    fontStyle={kind === 'village' ? 'italic' : 'normal'}>
                    <Text {...lettering} x={x} y={y + 4} stroke={inks.paper} strokeWidth={3} strokeLinejoin="round">
                        {text}
                    </Text>
                    <Text {...lettering} x={x} y={y + 4} fill={kind === 'title' ? inks.text : inks.quiet}>
                        {text}
                    </Text>
                </G>
            ))}
            {pointsOn(viewport, scene.here ? [scene.here] : []).map(({x, y}) => (
                <G key="here" testID="map-here">
                    <Circle cx={x} cy={y} r={16} fill={inks.here} fillOpacity={0.25} />
                    <Circle cx={x} cy={y} r={7} fill={inks.here} stroke={inks.paper} strokeWidth={2} />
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
