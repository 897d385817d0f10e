/** Phones use their system font. */
export const fontFamily: string | undefined = undefined;
