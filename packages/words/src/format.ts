import {
  type Day,
  dayOf,
  type Instant,
  type Language,
  type TimeOfDay,
  timeOf,
  weekdayOf,
} from '@single-shift/rules';

// Written out because the phone's engine has only part of Intl, and must print the same.
const WEEKDAYS = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function partsOf(day: Day) {
  const month = Number(day.slice(5, 7));
  return { year: day.slice(0, 4), month, monthName: MONTHS[month - 1], date: Number(day.slice(8)) };
}

const NUMBERS = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number): string => NUMBERS.format(value);

/** `¥8,400` */
export const formatYen = (yen: number): string =>
  `${yen < 0 ? '−' : ''}¥${formatNumber(Math.abs(yen))}`;

/** `土`, `Sat` */
export const formatWeekday = (day: Day, language: Language): string =>
  WEEKDAYS[language][weekdayOf(day)] ?? '';

/** `1/9(土)`, `Sat 9 Jan` */
export function formatDay(day: Day, language: Language): string {
  const { month, monthName, date } = partsOf(day);
  const weekday = formatWeekday(day, language);
  return { ja: `${month}/${date}(${weekday})`, en: `${weekday} ${date} ${monthName}` }[language];
}

/** `2027年1月9日`, `9 Jan 2027` */
export function formatFullDay(day: Day, language: Language): string {
  const { year, month, monthName, date } = partsOf(day);
  return { ja: `${year}年${month}月${date}日`, en: `${date} ${monthName} ${year}` }[language];
}

/** `1/9(土) 18:00`, in Japan time. */
export const formatInstant = (instant: Instant, language: Language): string =>
  `${formatDay(dayOf(instant), language)} ${timeOf(instant)}`;

interface Hours {
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

/** `10:00–17:00`, and past midnight `22:00–翌02:00`, `22:00–02:00 (+1)` */
export function formatHours({ startTime, endTime }: Hours, language: Language): string {
  if (endTime > startTime) return `${startTime}–${endTime}`;
  return { ja: `${startTime}–翌${endTime}`, en: `${startTime}–${endTime} (+1)` }[language];
}

/** `1/9(土) 10:00–17:00` */
export const formatShiftTime = (shift: Hours & { date: Day }, language: Language): string =>
  `${formatDay(shift.date, language)} ${formatHours(shift, language)}`;

/** `5時間30分`, `5 h 30 min` */
export function formatDuration(totalMinutes: number, language: Language): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [];
  if (hours > 0) parts.push({ ja: `${hours}時間`, en: `${hours} h` });
  if (minutes > 0 || hours === 0) parts.push({ ja: `${minutes}分`, en: `${minutes} min` });
  return parts.map((part) => part[language]).join(language === 'ja' ? '' : ' ');
}

/** `0.8 km`, `12 km` */
export const formatDistance = (meters: number): string =>
  `${meters < 9950 ? (meters / 1000).toFixed(1) : formatNumber(Math.round(meters / 1000))} km`;

/** Groups the numbers whose grouping is certain. A landline's area code varies in length. */
export const formatPhone = (digits: string): string =>
  digits.replace(/^(0120|0800|0570)(\d{3})(\d{3,4})$|^(0[36]|0[5-9]0)(\d{4})(\d{4})$/, (...match) =>
    match.slice(1, 7).filter(Boolean).join('-'),
  );

/** `1月`, `Jan`, for a month written `2027-01`. */
export function formatMonth(yearAndMonth: string, language: Language): string {
  const { month, monthName = '' } = partsOf(yearAndMonth);
  return { ja: `${month}月`, en: monthName }[language];
}

/** `2027年1月`, `Jan 2027` */
export const formatYearAndMonth = (month: string, language: Language): string => {
  const [year, name] = [month.slice(0, 4), formatMonth(month, language)];
  return { ja: `${year}年${name}`, en: `${name} ${year}` }[language];
};

/** `+¥350`, `−¥700` */
export const formatYenChange = (yen: number): string => (yen < 0 ? '' : '+') + formatYen(yen);

/** `520 pt`, and as a change `+10 pt` */
export const formatPoints = (points: number, { signed = false } = {}): string =>
  `${points < 0 ? '−' : signed ? '+' : ''}${formatNumber(Math.abs(points))} pt`;

/** Joins the parts of a line, leaving out those that are empty. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
