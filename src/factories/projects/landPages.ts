import type {ProjectPlot, ProjectProperty} from '../../entities/SubmittedLand';
import {t} from '../../locales';
import {formatArea} from '../../locales/measures';
import type {FinancedArea} from '../../rules/projects/financedAreas';
import type {Block} from '../pdf';
import {type Blocks, column, type FigureTable, note, subheading, tableBlock, titled} from './figureTable';
import {orNotGiven, type ProjectFile} from './projectFile';
import {areasOf} from './tables';

/** Beyond these, numbers no longer fit on the property's sketch, and each area gets its own. */
const CROWDED = {vertices: 60, leastShare: 0.04};
const SKETCH_HEIGHT = 320;
const PROPERTY_FACTS_HEIGHT = 130;

export const markOf = ({number}: FinancedArea) => t('lender.areas.mark', {number: String(number)});
export const areaTitle = (area: FinancedArea) => `${markOf(area)} · ${area.parcel.name}`;

export function financedAreasTable(areas: FinancedArea[]): FigureTable {
    return {
        title: t('lender.areas.title'),
        columns: [
            column('lender.areas.area', 'text'),
            column('lender.areas.drawnVertices', 'number'),
            column('lender.areas.vertices', 'number'),
            column('lender.areas.drawn', 'number', 'ha'),
            column('lender.areas.given', 'number', 'ha'),
            column('lender.areas.change', 'number', '%'),
        ],
        rows: areas.map(area => [
            areaTitle(area),
            ...[area.drawnVertices, area.part[0].length, area.drawnHa, area.areaHa],
            Math.round((area.areaHa / area.drawnHa - 1) * 10_000) / 100,
        ]),
    };
}

/** As banks take it: area, point, latitude and longitude, each ring closed by its first point again. */
export function ringsTable(areas: FinancedArea[]): FigureTable {
    return {
        title: t('lender.areas.coordinates'),
        columns: [
            column('lender.areas.area', 'text'),
            column('projectPapers.point', 'number'),
            column('projectPapers.latitude', 'degrees'),
            column('projectPapers.longitude', 'degrees'),
        ],
        rows: areas.flatMap(({number, part}) =>
            part.flatMap((ring, hole) =>
                [...ring, ring[0]].map(([lng, lat], at) => [
                    hole ? t('lender.areas.hole', {number, hole}) : number,
                    at + 1,
                    lat,
                    lng,
                ]),
            ),
        ),
    };
}

export const describePlots = (plots: ProjectPlot[]) =>
    plots
        .map(plot => `${plot.name} (${formatArea(plot.areaHa)}, ${t(`projectPapers.tenures.${plot.tenure}`)})`)
        .join('; ');

export function propertyBlocks({plots}: ProjectFile, property: ProjectProperty, room?: number): Blocks {
    return [
        subheading(property.name, room),
        {
            kind: 'facts',
            columns: 2,
            facts: [
                [t('projectPapers.municipality'), property.municipality],
                [t('projects.crops.area'), property.areaHa !== null && formatArea(property.areaHa)],
                [t('projectPapers.landRegistry'), orNotGiven(property.landRegistry)],
                [t('projectPapers.ruralRegistry'), orNotGiven(property.ruralRegistry)],
            ],
        },
        {
            kind: 'facts',
            columns: 1,
            facts: [[t('projectPapers.plots'), describePlots(plots.filter(plot => plot.propertyId === property.id))]],
        },
    ];
}

const outlinesOf = (properties: ProjectProperty[]) =>
    properties.flatMap(({boundary}) => (boundary ? [{boundary, style: 'outline' as const}] : []));

/** All of the project's land on one map. */
export function landMap(file: ProjectFile): Block | false {
    const areas = areasOf(file);
    const points = file.properties.flatMap(({name, lat, lng}) =>
        areas.length === 0 && lat !== null && lng !== null ? [{lat, lng, label: name}] : [],
    );
    const shapes = [...outlinesOf(file.properties), ...areas.map(({boundary, name}) => ({boundary, label: name}))];
    return shapes.length + points.length > 0 && {kind: 'map', shapes, points};
}

function sketches(property: ProjectProperty, areas: FinancedArea[]): Blocks {
    const shapeOf = (area: FinancedArea) => ({boundary: [area.part], label: markOf(area)});
    const shapes = [...areas.map(shapeOf), ...outlinesOf([property])];
    const rings = areas.flatMap(area => area.part);
    const isCrowded = areas.length > 1 && rings.flat().length > CROWDED.vertices;
    const apart = areas.filter(area => isCrowded || area.areaHa < CROWDED.leastShare * (property.areaHa ?? 0));
    const numbered = areas.filter(area => !apart.includes(area)).flatMap(area => area.part);
    return [
        shapes.length > 0 && {kind: 'map', shapes, numbered, height: SKETCH_HEIGHT},
        !!property.boundary && note(t('lender.areas.outline')),
        ...apart.flatMap(
            (area): Blocks => [
                subheading(areaTitle(area)),
                {kind: 'map', shapes: [shapeOf(area)], numbered: area.part, height: SKETCH_HEIGHT},
            ],
        ),
    ];
}

/** Each property with its own sketch, and the coordinates that the sketch numbers. */
export function landPages(file: ProjectFile): Blocks {
    return file.properties.flatMap((property): Blocks => {
        const {id, lat, lng} = property;
        const areas = file.financedAreas.filter(({parcel}) => parcel.propertyId === id);
        const place = areas.length === 0 && lat !== null && `${lat.toFixed(6)}, ${lng?.toFixed(6)}`;
        return [
            ...propertyBlocks(file, property, PROPERTY_FACTS_HEIGHT + (areas.length > 0 ? SKETCH_HEIGHT : 0)),
            place && {kind: 'facts', facts: [[t('projectPapers.coordinates'), place]]},
            ...sketches(property, areas),
            tableBlock(financedAreasTable(areas)),
            areas.length > 0 && note(t('lender.areas.note', {limit: file.project.maxPoints})),
            ...titled(ringsTable(areas)),
        ];
    });
}
