export const FAR_FROM_PROPERTY_M = 500;

interface Mark {
    position: {accuracyM: number | null; manual: boolean} | null;
    distanceM: number | null;
}

export function isManual({position}: Mark): boolean {
    return !position || position.manual;
}

/** A poor fix gets the benefit of the doubt: only what lies beyond its accuracy counts. */
export function isFar({position, distanceM}: Mark): boolean {
    return distanceM !== null && distanceM - (position?.accuracyM ?? 0) > FAR_FROM_PROPERTY_M;
}

export function checkInFlagOf(checkIn: Mark | null): 'manual' | 'far' | null {
    if (!checkIn) {
        return null;
    }
    return isManual(checkIn) ? 'manual' : isFar(checkIn) ? 'far' : null;
}
