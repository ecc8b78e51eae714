/** Only a browser has a window title. */
export const usePageTitle: (title: string) => void = () => {};
