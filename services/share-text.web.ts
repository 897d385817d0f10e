/** Many desktop browsers have no share sheet, and none offers it over plain HTTP. */
export const canShareText: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
