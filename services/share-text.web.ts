/** Many desktop browsers have no share sheet, and none offers it over plain HTTP. */
export const canShareText: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

/** Plain HTTP has no `navigator.clipboard`, and expo-clipboard's hidden field loses to a dialog's focus trap. */
export async function copyText(text: string): Promise<boolean> {
  if (window.isSecureContext) return navigator.clipboard.writeText(text).then(() => true);
  let copied = false;
  const supply = (event: ClipboardEvent): void => {
    event.preventDefault();
    event.clipboardData?.setData('text/plain', text);
    copied = Boolean(event.clipboardData);
  };
  document.addEventListener('copy', supply);
  document.execCommand('copy');
  document.removeEventListener('copy', supply);
  return copied;
}
