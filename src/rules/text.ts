/** Lower case without accents or doubled spaces: the form in which names are compared and sorted. */
export function fold(text: string): string {
    const bare = /[^ -~]/.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : text;
    return bare
        .toLowerCase()
        .replace(/ß/g, 'ss')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .trim();
}
