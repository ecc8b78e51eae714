export async function stretchPassword(password: string, salt: string, iterations: number): Promise<Uint8Array> {
    const bytesOf = (text: string) => new TextEncoder().encode(text);
    const key = await crypto.subtle.importKey('raw', bytesOf(password), 'PBKDF2', false, ['deriveBits']);
    const settings = {name: 'PBKDF2', hash: 'SHA-256', salt: bytesOf(salt), iterations};
    return new Uint8Array(await crypto.subtle.deriveBits(settings, key, 256));
}
