/** Lower case without accents or doubled spaces: the form in which names are compared and sorted. */
export function fold(text: string): string {
    if (!/[^ -~]| {2}/.test(text)) {
        return text.toLowerCase().trim();
    }
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/ß/g, 'ss')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .trim();
}

export function countOf(part: string, text: string): number {
    let count = 0;
    for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
        count++;
    }
    return count;
}

/** A copy to keep of a part of a large text, which would otherwise hold all of that text in memory. */
export const detached = (part: string): string => JSON.parse(JSON.stringify(part));
