/** Only a browser has a window title. */
export const PageTitle: (props: {title: string}) => null = () => null;
