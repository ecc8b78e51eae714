export const isOnlyApproximateAllowed = async () => false;
