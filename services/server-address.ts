/** A phone has to be told where the shop's server is. `npm run phone` fills this in. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const serverAddressIsSetting: boolean = true;
