export function watchNetwork(listener: (isOnline: boolean) => void): () => void {
    listener(true);
    return () => {};
}
