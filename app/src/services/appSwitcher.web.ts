/** A page has no say in what the browser's tab switcher shows. */
export const hideFromAppSwitcher = async (): Promise<void> => undefined;
