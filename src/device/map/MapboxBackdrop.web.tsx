import mapboxgl from 'mapbox-gl';
import 'mapbox-gl/dist/mapbox-gl.css';
import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {type Camera, fromWorld, zoomOf} from '../../rules/geo/projection';
import {mapboxToken} from '../runtime/config';
import {MAP_STYLE} from './scene';

export interface BackdropProps {
    camera: Camera;
    onReady(): void;
}

const FILL = {position: 'absolute', inset: 0} as const;
const viewOf = (camera: Camera) => ({center: fromWorld(camera), zoom: zoomOf(camera)});

export default function MapboxBackdrop({camera, onReady}: BackdropProps) {
    const container = useRef<HTMLDivElement>(null);
    const map = useRef<mapboxgl.Map>(null);

    const open = useEffectEvent(() => {
        const options = {
            ...viewOf(camera),
            container: container.current as HTMLDivElement,
            accessToken: mapboxToken,
            style: MAP_STYLE,
            // The style's own globe would not line up with the shapes drawn over it.
            projection: {name: 'mercator' as const},
            interactive: false,
            performanceMetricsCollection: false,
        };
        return new mapboxgl.Map(options).once('load', onReady) as mapboxgl.Map;
    });

    useEffect(() => {
        if (!mapboxgl.supported()) {
            return;
        }
        const opened = (map.current = open());
        const resizing = new ResizeObserver(() => opened.resize());
        resizing.observe(opened.getContainer());
        return () => {
            resizing.disconnect();
            opened.remove();
        };
    }, []);

    useLayoutEffect(() => void map.current?.jumpTo(viewOf(camera)), [camera]);

    return <div ref={container} style={FILL} />;
}
