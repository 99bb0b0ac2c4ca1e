// A labour inspector, written from the statutes. It shares no code with the product's rules.

const TOKYO_MINIMUM_YEN = 1280;
const DAY = 86_400_000;
const dayNumber = (date) => Date.parse(date) / DAY;
const minutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function toShift({ posting, status }) {
  const start = minutes(posting.startTime);
  const length = (minutes(posting.endTime) - start + 1440) % 1440 || 1440;
  const day = dayNumber(posting.date);
  return {
    ...posting,
    status,
    day,
    start,
    length,
    work: length - posting.breakMinutes,
    from: day * 1440 + start,
  };
}

function birthday(birthDate, age) {
  const [year, month, date] = birthDate.split('-').map(Number);
  // Date.UTC rolls a missing 29 February over to 1 March.
  return Date.UTC(year + age, month - 1, date) / DAY;
}

/** Every offence in one worker's applications, by name. */
export function offences(worker, applications, { otherJobs, schoolHolidays }) {
  const shifts = applications
    .filter(({ status }) => ['applied', 'confirmed'].includes(status))
    .map(toShift);
  const work = [
    ...shifts,
    ...otherJobs.map((job) => ({ day: dayNumber(job.date), work: job.paidMinutes })),
  ];
  const isHoliday = (day) =>
    schoolHolidays.some(
      (each) => dayNumber(each.firstDay) <= day && day <= dayNumber(each.lastDay),
    );
  const total = (first, days, counts = () => true) =>
    work
      .filter(({ day }) => day >= first && day < first + days && counts(day))
      .reduce((sum, each) => sum + each.work, 0);

  return shifts.flatMap((shift) => {
    const { day, start, length } = shift;
    const sunday = day - ((day + 4) % 7);
    const april = Date.UTC(new Date(day * DAY).getUTCFullYear(), 3, 1) / DAY;
    const lastApril =
      april <= day ? april : Date.UTC(new Date(day * DAY).getUTCFullYear() - 1, 3, 1) / DAY;
    const isMinor = day < birthday(worker.birthDate, 18);
    const isStudent = worker.workStatus === 'hour_limited';
    const isBooked = shift.status === 'confirmed';
    const checks = {
      overlap: shifts.some(
        (other) =>
          other !== shift &&
          other.from < shift.from + length &&
          shift.from < other.from + other.length,
      ),
      break: shift.breakMinutes < (shift.work > 480 ? 60 : shift.work > 360 ? 45 : 0),
      'under the minimum':
        (shift.dailyWageYen ?? (shift.hourlyYen * shift.work) / 60) <
        (TOKYO_MINIMUM_YEN * shift.work) / 60,
      'too young': birthday(worker.birthDate, 15) > lastApril,
      'no day off':
        new Set(
          shifts.map((each) => each.day).filter((each) => each >= sunday && each < sunday + 7),
        ).size === 7,
      'adults only': isMinor && shift.adultsOnly,
      night: isMinor && (start < 300 || start + length > 1320),
      '8 hours': (isMinor || (isStudent && isHoliday(day))) && total(day, 1) > 480,
      '40 hours': (isMinor || (isStudent && isHoliday(day))) && total(sunday, 7) > 2400,
      '28 hours':
        isStudent &&
        !isHoliday(day) &&
        [0, 1, 2, 3, 4, 5, 6].some(
          (back) => total(day - back, 7, (each) => !isHoliday(each)) > 1680,
        ),
      'no papers': isBooked && isMinor && !worker.minorDocumentsChecked,
      'no card':
        isBooked &&
        worker.workStatus !== 'unrestricted' &&
        !((dayNumber(worker.cardExpiresOn) + 1) * 1440 >= shift.from + length),
    };
    return Object.keys(checks)
      .filter((name) => checks[name])
      .map((name) => `${name} on ${shift.date}`);
  });
}
