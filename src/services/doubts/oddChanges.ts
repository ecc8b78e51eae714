import {formatNumber} from '../../locales/format';
import {oddFigure} from './doubt';

/** Less than a lost or added zero, even with another digit changed. */
const TIMES = 5;

/** The figures that an edit made several times what they were, or a fraction of it. */
export function oddChanges<Field extends string>(
    fields: readonly Field[],
    after: Record<Field, number | null>,
    before?: Record<Field, number | null> | null,
    {path = '', show = formatNumber}: {path?: string; show?(figure: number): string} = {},
) {
    return fields.map(field => oddFigure(path + field, after[field], before?.[field], show, TIMES));
}
