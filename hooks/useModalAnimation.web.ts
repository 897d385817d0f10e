/** A browser dialog ignores Escape and holds no focus until its animation ends, so it has none. */
export function useModalAnimation(): 'fade' | 'none' {
  return 'none';
}
