/** The server that the app itself came from. A phone's came from none. */
export const ownAddress: string = '';
