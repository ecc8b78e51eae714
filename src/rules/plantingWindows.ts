/** ZARC's cultivar groups, from the shortest cycle to the longest. */
export const CULTIVAR_GROUPS = ['I', 'II', 'III', 'IV', 'V', 'VI'] as const;
/** The older texture types, and the available-water classes that replace them crop by crop. */
export const SOIL_CLASSES = ['sandy', 'medium', 'clay', 'AD1', 'AD2', 'AD3', 'AD4', 'AD5', 'AD6'] as const;
export const WATER_REGIMES = ['rainfed', 'irrigated'] as const;
