export async function shareLink(text: string, url: string): Promise<boolean> {
  try {
    await navigator.share({ text, url });
    return true;
  } catch (error) {
    // This one is the person closing the sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}
