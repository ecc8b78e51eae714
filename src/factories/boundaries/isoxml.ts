import type {RawFeature} from './layer';

/** ISO 11783-10 gives an element's type in its attribute A. */
const TYPES = {boundary: '1', outline: '1', hole: '2'};

const childrenOf = (parent: Element, name: string, type?: string) =>
    (Array.from(parent.childNodes) as Element[]).filter(
        child => child.nodeName === name && (!type || child.getAttribute('A') === type),
    );

const ringOf = (line: Element) =>
    childrenOf(line, 'PNT').map(point => [point.getAttribute('D'), point.getAttribute('C')]);

/** The fields (PFD) of a tractor terminal's task data, without their guidance lines and treatment zones. */
export function partfieldsIn(parent: Element): RawFeature[] {
    return childrenOf(parent, 'PFD').map(field => {
        const lines = childrenOf(field, 'PLN', TYPES.boundary).flatMap(polygon =>
            [TYPES.outline, TYPES.hole].flatMap(type => childrenOf(polygon, 'LSG', type)),
        );
        return {geometry: {type: 'Rings', coordinates: lines.map(ringOf)}, properties: {name: field.getAttribute('C')}};
    });
}
