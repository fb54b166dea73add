/**
 * Most desktop browsers have no share sheet, so there the text is copied.
 * @type {typeof import('./share').shareText}
 */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}
