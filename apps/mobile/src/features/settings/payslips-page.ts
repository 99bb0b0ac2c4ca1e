import type { OwnData } from '@single-shift/api-client';
import { fullName, type Language, PAY_LINES } from '@single-shift/rules';
import {
  dotted,
  fieldName,
  formatDuration,
  formatYen,
  html,
  PAYSLIP_LABELS,
  printablePage,
} from '@single-shift/words';
import { COMMON } from '../../i18n/common';

const TITLE = { ja: '給与明細', en: 'Payslips' };

/** Every payslip, a row each, to print or keep as a PDF. */
export function payslipsPage({ account, earnings }: OwnData, language: Language): string {
  const headings = [
    fieldName('date', language),
    fieldName('employerName', language),
    ...[COMMON.timeWorked, ...PAY_LINES.map((line) => PAYSLIP_LABELS[line])].map(
      (label) => label[language],
    ),
    ...(['amountYen', 'taxYen', 'netYen'] as const).map((line) => PAYSLIP_LABELS[line][language]),
  ];
  const rows = earnings.map((earning) => {
    const { workDate, shift, workedMinutes, approvedYen, withheldYen } = earning;
    const yen = [
      ...PAY_LINES.map((line) => earning[line]),
      approvedYen,
      withheldYen,
      approvedYen - withheldYen,
    ];
    return html`<tr>
      <td class="figure">${workDate}</td>
      <td>${shift.employerName}</td>
      <td>${formatDuration(workedMinutes ?? 0, language)}</td>
      ${yen.map((figure) => html`<td class="figure">${formatYen(figure)}</td>`)}
    </tr>`;
  });
  return printablePage(
    dotted(TITLE[language], account.hasProfile && fullName(account)),
    language,
    html`<table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      ${rows}
    </table>`,
  );
}
