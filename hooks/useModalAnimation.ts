import { useReducedMotion } from './useReducedMotion';

export function useModalAnimation(): 'fade' | 'none' {
  return useReducedMotion() ? 'none' : 'fade';
}
