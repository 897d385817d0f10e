/** Only fonts that are already on the computer: nothing is downloaded. */
export const fontFamily: string | undefined =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, "Noto Sans", Helvetica, Arial, sans-serif';
