import {fold} from '../../lib/text';

/** Reads `14:30`, `14h30`, `1430`, `9` or `2:30 pm` as minutes after midnight, or gives NaN. */
export function parseTime(text: string): number {
    const parts = /^(\d{1,2}) ?[:h.]? ?([0-5]\d)? ?(am|pm)?$/.exec(fold(text));
    if (!parts || Number(parts[1]) > (parts[3] ? 12 : 23)) {
        return NaN;
    }
    const hour = parts[3] ? (Number(parts[1]) % 12) + (parts[3] === 'pm' ? 12 : 0) : Number(parts[1]);
    return hour * 60 + Number(parts[2] ?? 0);
}
