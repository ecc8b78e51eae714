/** Lower case without accents or doubled spaces: the form in which names are compared and sorted. */
export function fold(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/ß/g, 'ss')
        .replace(/\s+/g, ' ')
        .trim();
}
