import type { DayCount } from '@single-shift/api-client';
import { addDays, type Day, dayOf, isPublicHoliday } from '@single-shift/rules';
import { dotted, formatDay, formatWeekday } from '@single-shift/words';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../data/clock';
import { useLanguage } from '../i18n/language';
import { Strip } from '../ui/chip';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { radius, space, useTheme } from '../ui/theme';

export const DAYS_SHOWN = 35;

const TEXT = {
  today: { ja: '今日', en: 'Today' },
  holidayMark: { ja: '祝', en: 'Hol' },
  holiday: { ja: '祝日', en: 'public holiday' },
  tally: (tally: string) => ({ ja: `${tally}件`, en: tally }),
  shifts: (tally: string) => ({
    ja: `${tally}件`,
    en: tally === '1' ? '1 shift' : `${tally} shifts`,
  }),
};

/** Keeps a line's height while it has nothing to say. */
const BLANK = '\u00a0';

interface CellProps {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
  /** Empty until it is known. */
  tally: string | undefined;
  onPress: (day: Day) => void;
}

const DayCell = memo(function DayCell({ day, isToday, isSelected, tally, onPress }: CellProps) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const isHoliday = isPublicHoliday(day);
  const ink = (usual: string) => (isSelected ? colors.onPrimary : usual);
  const dayInk = ink(isHoliday ? colors.bad.text : colors.text);
  const marks = dotted(isToday && t(TEXT.today), isHoliday && t(TEXT.holidayMark));
  const [month, date] = day.slice(5).split('-').map(Number);
  return (
    <Tappable
      role="checkbox"
      aria-label={dotted(
        formatDay(day, language),
        isHoliday && t(TEXT.holiday),
        tally && t(TEXT.shifts(tally)),
      )}
      aria-checked={isSelected}
      onPress={() => onPress(day)}
      style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.card }]}
    >
      <Text size="small" color={dayInk}>
        {marks || formatWeekday(day, language)}
      </Text>
      <Text size="large" bold color={dayInk}>
        {date === 1 ? t({ ja: `${month}/1`, en: `1/${month}` }) : date}
      </Text>
      {tally !== undefined && (
        <Text size="small" color={ink(colors.quiet)}>
          {tally ? t(TEXT.tally(tally)) : BLANK}
        </Text>
      )}
    </Tappable>
  );
});

function tallyOn(day: Day, counts: DayCount[]): string {
  const counted = counts.find(({ date }) => date === day);
  if (!counted?.more) return counted?.count.toString() ?? '';
  return counted.count > 0 ? `${counted.count}+` : '';
}

interface Props {
  label: string;
  from: Day | undefined;
  to: Day | undefined;
  onPress: (day: Day) => void;
  daysBack?: number;
  /** How many shifts each day has, as far as that is known. */
  counts?: DayCount[];
  onScroll?: () => void;
}

export function DateStrip({ label, from, to, onPress, daysBack = 0, counts, onScroll }: Props) {
  const today = dayOf(useNow());
  const days = useMemo(
    () => Array.from({ length: DAYS_SHOWN }, (_, offset) => addDays(today, offset - daysBack)),
    [today, daysBack],
  );
  return (
    <Strip label={label} onScroll={onScroll}>
      {days.map((day) => (
        <DayCell
          key={day}
          day={day}
          isToday={day === today}
          isSelected={from !== undefined && to !== undefined && day >= from && day <= to}
          tally={counts && tallyOn(day, counts)}
          onPress={onPress}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 52, alignItems: 'center', padding: space.xs + 2, borderRadius: radius.control },
});
