export function watchNetwork(listener: (isOnline: boolean) => void): () => void {
    const watching = new AbortController();
    const tell = () => listener(navigator.onLine);
    ['online', 'offline'].forEach(event => window.addEventListener(event, tell, {signal: watching.signal}));
    tell();
    return () => watching.abort();
}
