import { printInBrowser } from '@single-shift/words/print';

export const printPage = async (html: string): Promise<void> => printInBrowser(html);

export async function saveFile(name: string, type: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
