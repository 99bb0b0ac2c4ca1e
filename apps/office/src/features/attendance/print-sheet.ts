import type { StaffPosting } from '@single-shift/api-client';
import { fullName, type Language } from '@single-shift/rules';
import { dotted, fieldName, formatShiftTime, html, printablePage } from '@single-shift/words';
import { printInBrowser } from '@single-shift/words/print';
import { renderSVG } from 'uqr';
import { clockCodeOf, wholeRoster } from '../../data/attendance.ts';

const TEXT = {
  title: { ja: '出退勤コード', en: 'Clock code' },
  how: {
    ja: '着いたときと帰るときに、アプリの「当日の案内」からこのコードを読み取ってください。',
    en: 'Scan or type this in the app, on your shift day card, when you arrive and when you leave.',
  },
  crew: { ja: '出勤簿（責任者用）', en: 'Roster, for the person in charge' },
};

const COLUMNS = ['name', 'kana', 'checkIn', 'checkOut', 'breakMinutes'];

/** A page for the wall with the code, and one for the clipboard with the names. */
async function sheetOf(posting: StaffPosting, language: Language) {
  const [{ code }, lines] = await Promise.all([clockCodeOf(posting.id), wholeRoster(posting.id)]);
  const crew = lines
    .map((line) => line.application.worker)
    .toSorted((a, b) => a.kana.localeCompare(b.kana, 'ja'));
  const shift = dotted(formatShiftTime(posting, language), posting.venueName);
  return html`<div style="text-align: center; font-size: 14pt">
      <p style="font-size: 24pt; font-weight: bold">${posting.title}</p>
      <p>${shift}</p>
      <div style="width: 120mm; margin: auto">${{ markup: renderSVG(code, { border: 4 }) }}</div>
      <p style="font-size: 48pt; letter-spacing: 0.2em; margin: 0">${code}</p>
      <p>${TEXT.how.ja}<br />${TEXT.how.en}</p>
    </div>
    <h2 style="break-before: page">${dotted(TEXT.crew[language], posting.title, shift)}</h2>
    <table style="line-height: 2.2">
      <thead>
        <tr>
          ${COLUMNS.map((column) => html`<th>${fieldName(column, language)}</th>`)}
        </tr>
      </thead>
      ${crew.map(
        (worker) =>
          html`<tr>
            <td>${fullName(worker)}</td>
            <td>${worker.kana}</td>
            <td></td>
            <td></td>
            <td></td>
          </tr>`,
      )}
    </table>`;
}

export async function printSheets(postings: StaffPosting[], language: Language): Promise<void> {
  const [first, ...others] = await Promise.all(
    postings.map((posting) => sheetOf(posting, language)),
  );
  const body = html`${first}${others.map((sheet) => html`<div style="break-before: page">${sheet}</div>`)}`;
  printInBrowser(printablePage(TEXT.title[language], language, body));
}
