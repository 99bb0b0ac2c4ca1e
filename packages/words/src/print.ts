/// <reference lib="dom" />

/** Opens a browser's print dialog on a page, which also saves it as PDF. It is not for phones. */
export function printInBrowser(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
