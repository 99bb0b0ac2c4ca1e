import { DAY, dateAt, midnightOf, sum } from './books.ts';

/** A date that the month lacks becomes the 1st of the next. */
function monthsAfter(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const at = Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 1));
  return dateAt(at / 60_000);
}

/** The daily table covers the first two months of work for an employer with no gap of a month. */
function isOnDailyTable(worker, employerId, date) {
  const workDates = worker.approved
    .filter(({ posting }) => posting.venue.employerId === employerId)
    .map(({ terms }) => dateAt(terms.start));
  const continues = (start) => (earlier) =>
    earlier < start && start < monthsAfter(dateAt(midnightOf(earlier) + DAY), 1);
  let start = date;
  while (workDates.some(continues(start))) start = workDates.find(continues(start));
  return date < monthsAfter(start, 2);
}

function taxOn({ taxBands }, yen) {
  const band = taxBands.findLast(({ fromYen }) => fromYen <= yen);
  return band ? band.taxYen + Math.floor(((yen - band.fromYen) * band.excessRate) / 100_000) : 0;
}

/** A line for each day and employer. Its tax is null where payroll must enter it. */
export function taxLines(books, worker, entries) {
  const withheld = worker.payouts
    .filter(({ status }) => status !== 'failed')
    .flatMap(({ lines }) => lines);
  const units = Map.groupBy(
    entries,
    ({ application, date }) => `${application.posting.venue.employerId} ${date}`,
  );
  return [...units].map(([unit, own]) => {
    const [employerId, workDate] = unit.split(' ');
    const before = withheld.filter((line) => line.unit === unit);
    const taxableYen = sum(own, 'taxableYen');
    const taxYen = isOnDailyTable(worker, employerId, workDate)
      ? taxOn(books, taxableYen + sum(before, 'taxableYen')) - sum(before, 'taxYen')
      : null;
    return { unit, employerId, workDate, taxableYen, taxYen };
  });
}
