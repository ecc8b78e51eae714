type Ring = number[][];

/** A closed, anticlockwise square from its south-west corner. */
export function boxAt(west: number, south: number, side = 0.01): Ring {
    const [east, north] = [west + side, south + side].map(degrees => Number(degrees.toFixed(9)));
    return [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
    ];
}

export function placemark(name: string, ...rings: Ring[]): string {
    const sides = rings.map((ring, index) => {
        const side = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
        return `<${side}><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></${side}>`;
    });
    return `<Placemark><name>${name}</name><Polygon>${sides.join('')}</Polygon></Placemark>`;
}

export function kmlOf(...content: string[]): string {
    return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content.join(
        '',
    )}</Document></kml>`;
}

export function geoJsonOf(...geometries: object[]): string {
    const features = geometries.map(geometry => ({type: 'Feature', properties: null, geometry}));
    return JSON.stringify({type: 'FeatureCollection', features});
}

/** A .shp of polygons, each given as its rings. Bounding boxes are left at zero. */
export function shapefileOf(...polygons: Ring[][]): Uint8Array {
    const POLYGON = 5;
    const records = polygons.map(rings => {
        const points = rings.flat();
        const pointsAt = 52 + 4 * rings.length;
        const record = Buffer.alloc(pointsAt + 16 * points.length);
        record.writeInt32BE((record.length - 8) / 2, 4);
        record.writeInt32LE(POLYGON, 8);
        record.writeInt32LE(rings.length, 44);
        record.writeInt32LE(points.length, 48);
        rings.forEach((_, at) => record.writeInt32LE(rings.slice(0, at).flat().length, 52 + 4 * at));
        points.flat().forEach((figure, at) => record.writeDoubleLE(figure, pointsAt + 8 * at));
        return record;
    });
    const file = Buffer.concat([Buffer.alloc(100), ...records]);
    file.writeInt32BE(9994, 0);
    file.writeInt32BE(file.length / 2, 24);
    file.writeInt32LE(POLYGON, 32);
    return new Uint8Array(file);
}

/** A track for each ring. */
export function gpxOf(...rings: Ring[]): string {
    const points = (ring: Ring) => ring.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('');
    return `<gpx>${rings.map(ring => `<trk><trkseg>${points(ring)}</trkseg></trk>`).join('')}</gpx>`;
}

/** A closed square with so many points along its sides, as a GPS or a GIS leaves them. */
export function denseBox(points: number): Ring {
    const corners = boxAt(-53.5, -25, 0.1);
    return Array.from({length: points + 1}, (_, at) => {
        const [side, share] = [Math.floor((4 * at) / points) % 4, ((4 * at) / points) % 1];
        return corners[side].map((from, axis) => Number((from + share * (corners[side + 1][axis] - from)).toFixed(9)));
    });
}
