import type {Texts} from './keys';

export const land = {
    plotNeedsArea: [
        'Draw the boundary or type an area above zero.',
        'Desenhe o limite ou digite uma área maior que zero.',
    ],
    faults: {
        tooFewVertices: ['A boundary needs at least 3 points.', 'Um limite precisa de pelo menos 3 pontos.'],
        tooManyVertices: [
            'A boundary can have at most {{limit}} points. Simplify it first.',
            'Um limite pode ter no máximo {{limit}} pontos. Simplifique-o antes.',
        ],
        tooManyRings: [
            'A boundary can have at most {{limit}} parts and holes.',
            'Um limite pode ter no máximo {{limit}} partes e recortes.',
        ],
        notDegrees: [
            'Its coordinates are not latitudes and longitudes.',
            'As coordenadas não são latitudes e longitudes.',
        ],
        antimeridian: [
            'The boundary crosses the 180° meridian. Split it there into two parts.',
            'O limite cruza o meridiano de 180°. Divida-o ali em duas partes.',
        ],
        crosses: ['The boundary crosses itself at {{place}}.', 'O limite cruza a si mesmo em {{place}}.'],
        flat: ['The boundary encloses no area.', 'O limite não cerca nenhuma área.'],
        strayHole: [
            'A hole lies outside the outline or inside another hole.',
            'Um recorte está fora do contorno ou dentro de outro recorte.',
        ],
        partsOverlap: ['One part of the boundary lies on another.', 'Uma parte do limite está sobre outra.'],
    },
} satisfies Texts;
