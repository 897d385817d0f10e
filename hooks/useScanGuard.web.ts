import type { TextInputProps } from 'react-native';
import type { FieldKeys } from './useScanGuard';

/** In a browser the page-wide listener guards every field, and only needs to know what each one takes. */
export function useScanGuard(_input: TextInputProps, keys: FieldKeys): TextInputProps {
  return { dataSet: { keys } } as TextInputProps;
}
