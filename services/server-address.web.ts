/** The server that serves the web app also serves the API. */
export const defaultServerAddress: string = window.location.origin;
export const serverAddressIsSetting: boolean = false;
