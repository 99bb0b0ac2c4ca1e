import type { Language } from '@single-shift/rules';
import { escape } from 'html-escaper';

export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return typeof part === 'object' ? part.markup : escape(String(part));
}

/** A template whose values stay text, unless they are themselves made by it. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: literals.map((literal, index) => literal + markupOf(parts[index])).join(''),
});

/** An A4 page that needs nothing from the network. */
export const printablePage = (title: string, language: Language, body: Html): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        <style>
          @page {
            size: A4;
            margin: 12mm;
          }
          body {
            max-width: 186mm;
            margin: auto;
            font: 9pt/1.4 sans-serif;
            color: #000;
            background: #fff;
          }
          h1 {
            font-size: 15pt;
            margin: 0 0 2mm;
          }
          h2 {
            font-size: 11pt;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            border: 1px solid #777;
            padding: 1mm 2mm;
            text-align: left;
            vertical-align: top;
            white-space: pre-line;
            overflow-wrap: anywhere;
          }
          th {
            background: #f2f2f2;
          }
          .figure {
            text-align: right;
            white-space: nowrap;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.markup;
