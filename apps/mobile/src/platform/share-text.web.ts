/** Many desktop browsers have no share sheet, and none has one on a page served over plain HTTP. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await navigator.share({ text: message });
    return true;
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    return wasDismissed;
  }
}
