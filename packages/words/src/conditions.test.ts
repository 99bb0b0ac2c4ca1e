import { expect, test } from 'vitest';
import { conditionsPage } from './conditions.ts';

test("the printed notice has both languages, and staff's text stays text", () => {
  const page = conditionsPage({
    version: 2,
    issuedOn: '2027-01-06',
    workerName: '<script>alert(1)</script>',
    agencyName: 'A & B',
    agencyPhone: '0300000000',
    paydayOfMonth: 15,
    compensationPercent: 100,
    terms: {
      title: '配膳',
      employerName: '株式会社白波',
      venueName: 'ホテル白波',
      address: '港区',
      date: '2027-04-10',
      startTime: '18:00',
      endTime: '23:00',
      breakMinutes: 0,
      hourlyYen: 1400,
      dailyWageYen: null,
      transportYen: 500,
      dailyPayOk: true,
      duties: [],
      dressCode: '',
      meetingPoint: '',
      whatToBring: [],
    },
  });

  expect(page).toContain('&lt;script&gt;');
  expect(page).not.toContain('<script');
  // 15 May 2027 is a Saturday.
  expect(page).toMatch(/2027年5月14日[^]*14 May 2027/);
  expect(page).toContain('A &amp; B · 03-0000-0000');
});
