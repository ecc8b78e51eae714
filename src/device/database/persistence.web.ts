export async function keepStorage(): Promise<boolean> {
    return (await navigator.storage.persisted()) || navigator.storage.persist();
}
