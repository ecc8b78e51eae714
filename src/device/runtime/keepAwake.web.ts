export function keepAwake(): () => void {
    // A browser may say no, as on a low battery.
    const lock = navigator.wakeLock?.request('screen').catch(() => null);
    return () => void lock?.then(held => held?.release());
}
