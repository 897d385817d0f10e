/** A browser hears keys with no field focused. */
export function ScanCatcher(): null {
  return null;
}
