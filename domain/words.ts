/** Facts on one line, without the ones that are missing. */
export const joinWords = (...words: (string | null | undefined | false)[]): string =>
  words.filter(Boolean).join(' · ');
