export interface DeliveryShare {
    /** What our deliveries were set against. */
    basis: 'outlets' | 'plans';
    fraction: number;
}

/** Against the volumes stated for other outlets, else against the plans' production, else unknown. */
export function deliveryShareOf(oursKg: number, statedKg: (number | null)[], plannedKg: number): DeliveryShare | null {
    const stated = statedKg.filter(kg => kg !== null);
    const allKg = stated.reduce((sum, kg) => sum + kg, oursKg);
    if (stated.length > 0 && allKg > 0) {
        return {basis: 'outlets', fraction: oursKg / allKg};
    }
    return plannedKg > 0 ? {basis: 'plans', fraction: oursKg / plannedKg} : null;
}

/** With no planned inputs it is unknown, which is not the same as none. */
export function walletShareOf(purchasesCents: number, plannedCents: number): number | null {
    return plannedCents > 0 ? purchasesCents / plannedCents : null;
}
