/**
 * CI sets THOROUGH=1. That adds the second width, the other tours, the long stories, the stand-in server's
 * contract and the soak's mutations.
 */
export const isThorough = !!process.env.THOROUGH;

export const firstUnlessThorough = <Case>(cases: Case[]) => (isThorough ? cases : cases.slice(0, 1));
