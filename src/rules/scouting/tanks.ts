import {tidy} from '../units';

interface Spraying {
    areaHa: number;
    waterLHa: number;
    tankL: number;
}

/** How a field's water is shared among tanks, and what a dose comes to in each. */
export function tanksFor({areaHa, waterLHa, tankL}: Spraying) {
    const waterL = tidy(areaHa * waterLHa);
    const fullTanks = Math.floor(tidy(waterL / tankL));
    const lastTankL = Number((waterL - tidy(fullTanks * tankL)).toFixed(6));
    return {
        fullTanks,
        lastTankL,
        perFullTank: (dosePerHa: number) => tidy((tankL / waterLHa) * dosePerHa),
        inLastTank: (dosePerHa: number) => tidy((lastTankL / waterLHa) * dosePerHa),
    };
}
