export const ownAddress: string = location.origin;
