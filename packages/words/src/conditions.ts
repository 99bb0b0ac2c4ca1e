import { type Conditions, type Language, paydayFor, type Terms } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import {
  dotted,
  formatDuration,
  formatFullDay,
  formatHours,
  formatPhone,
  formatYen,
} from './format.ts';
import { html, printablePage } from './html.ts';

export const CONDITIONS_TITLE: Bilingual = {
  ja: '労働条件通知書',
  en: 'Notice of working conditions',
};

const inBoth = (word: (language: Language) => string): Bilingual => ({
  ja: word('ja'),
  en: word('en'),
});
const asTyped = (text: string): Bilingual => inBoth(() => text);

function wage({ hourlyYen, dailyWageYen, transportYen }: Terms): Bilingual {
  const [rate, transport] = [formatYen(dailyWageYen ?? hourlyYen), formatYen(transportYen)];
  return dailyWageYen === null
    ? {
        ja: `時給 ${rate}、交通費 ${transport}`,
        en: `${rate} an hour, and ${transport} for transport`,
      }
    : {
        ja: `日給 ${rate}（所定労働時間で割り、1分単位で計算）、交通費 ${transport}`,
        en: `${rate} for the day, divided by its planned minutes, and ${transport} for transport`,
      };
}

function payday({ terms, paydayOfMonth }: Conditions): Bilingual {
  const day = inBoth((language) => formatFullDay(paydayFor(terms.date, paydayOfMonth), language));
  const early = terms.dailyPayOk
    ? { ja: '申請すれば日払いも可能。', en: ' Same-day pay on request.' }
    : asTyped('');
  return {
    ja: `月末締め、${day.ja}に本人名義の口座へ振込。${early.ja}控除は所得税のみ。`,
    en: `The month closes at its end, and is paid into your bank account on ${day.en}.${early.en} Only income tax is withheld.`,
  };
}

/** What the Labour Standards Act, art. 15, and the Part-Time and Fixed-Term Work Act, art. 6, require. */
export function conditionRows(conditions: Conditions): [label: Bilingual, value: Bilingual][] {
  const { terms, workerName, agencyName, agencyPhone, compensationPercent: percent } = conditions;
  const day = inBoth((language) => formatFullDay(terms.date, language));
  const duties = [terms.title, ...terms.duties].join('、');
  const consult = dotted(agencyName, agencyPhone && formatPhone(agencyPhone));
  return [
    [{ ja: '労働者', en: 'Worker' }, asTyped(workerName)],
    [{ ja: '使用者', en: 'Employer' }, asTyped(terms.employerName)],
    [
      { ja: '契約期間', en: 'Term' },
      {
        ja: `${day.ja}に始まる勤務1回限り。更新はしない。`,
        en: `The one shift that starts on ${day.en}. It is not renewed.`,
      },
    ],
    [{ ja: '就業の場所', en: 'Place' }, asTyped(`${terms.venueName}\n${terms.address}`)],
    [{ ja: '業務の内容', en: 'Duties' }, asTyped(duties)],
    [
      { ja: '変更の範囲', en: 'Scope of change' },
      { ja: '就業の場所・業務とも変更なし。', en: 'Neither the place nor the duties will change.' },
    ],
    [{ ja: '始業・終業', en: 'Hours' }, inBoth((language) => formatHours(terms, language))],
    [
      { ja: '休憩', en: 'Break' },
      terms.breakMinutes === 0
        ? { ja: 'なし', en: 'None' }
        : inBoth((language) => formatDuration(terms.breakMinutes, language)),
    ],
    [
      { ja: '所定時間外労働', en: 'Overtime' },
      {
        ja: 'あり（法令の範囲内で、本人が同意した場合）',
        en: 'Possible, within the law and with your agreement.',
      },
    ],
    [
      { ja: '休日・休暇', en: 'Days off and leave' },
      {
        ja: '勤務日以外は休日。1日限りのため年次有給休暇はない。',
        en: 'All days but this one are off. A single day earns no paid leave.',
      },
    ],
    [{ ja: '賃金', en: 'Wage' }, wage(terms)],
    [
      { ja: '計算の方法', en: 'How it is worked out' },
      {
        ja: '1分単位で計算し、1円未満は切り上げ。22時〜5時は25%、1日8時間・週40時間超は25%、月60時間超はさらに25%を割増。最低賃金を下回るときは最低賃金で計算。',
        en: 'By the minute, rounded up to the yen. +25% from 22:00 to 05:00, +25% past 8 hours a day or 40 a week, and +25% more past 60 such hours a month. Never under the minimum wage.',
      },
    ],
    [{ ja: '締切日・支払日', en: 'Cut-off and payday' }, payday(conditions)],
    [
      { ja: '昇給・賞与・退職手当', en: 'Raise, bonus, severance' },
      { ja: 'いずれもなし', en: 'None' },
    ],
    [
      { ja: '退職・解雇', en: 'Ending the contract' },
      {
        ja: `勤務の終了で契約は満了する。本人は開始の24時間前まで解約できる。使用者が解約できるのは、欠勤、重大な規律違反、災害などのやむを得ない事由があるとき。使用者の都合による中止・早上がりには、予定の賃金の${percent}%を支払う。`,
        en: `It ends with the shift. You may cancel until 24 hours before the start. The employer may end it for an unavoidable cause, such as absence, serious misconduct or a disaster. If it cancels or sends you home for its own reasons, you are paid ${percent}% of the expected wage.`,
      },
    ],
    [
      { ja: '相談窓口', en: 'Whom to consult' },
      {
        ja: `${consult}\n通常の労働者との待遇の違いの内容や理由について、説明を求めることができます。`,
        en: `${consult}\nYou may ask how and why your treatment differs from that of regular staff.`,
      },
    ],
  ];
}

export const describeVersion = ({ version, issuedOn }: Conditions): Bilingual => ({
  ja: `第${version}版 · ${formatFullDay(issuedOn, 'ja')}交付`,
  en: `Version ${version}, issued ${formatFullDay(issuedOn, 'en')}`,
});

/** In Japanese, which is the text that binds, with English beside it. */
export function conditionsPage(conditions: Conditions): string {
  const version = describeVersion(conditions);
  const rows = conditionRows(conditions).map(
    ([label, { ja, en }]) =>
      html`<tr>
        <th style="width: 20%">${`${label.ja}\n${label.en}`}</th>
        ${
          ja === en
            ? html`<td colspan="2">${ja}</td>`
            : html`<td style="width: 40%">${ja}</td>
                <td lang="en">${en}</td>`
        }
      </tr>`,
  );
  return printablePage(
    `${CONDITIONS_TITLE.ja} ${CONDITIONS_TITLE.en}`,
    'ja',
    html`<p>${version.ja} / ${version.en}</p>
      <table>
        ${rows}
      </table>`,
  );
}
