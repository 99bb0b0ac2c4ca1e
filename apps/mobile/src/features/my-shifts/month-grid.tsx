import type { Application } from '@single-shift/api-client';
import {
  addDays,
  addMonths,
  type Day,
  dayOf,
  monthStartOf,
  sevenDaysFrom,
  weekStartOf,
} from '@single-shift/rules';
import { APPLICATION_STATUS_LABELS, dotted, formatDay, formatWeekday } from '@single-shift/words';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { Column, Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';

interface Props {
  month: Day;
  shifts: Application[];
  selected: Day | undefined;
  onSelect: (day: Day) => void;
}

export function MonthGrid({ month, shifts, selected, onSelect }: Props) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const today = dayOf(useNow());
  const weeks = Array.from({ length: 6 }, (_, week) => addDays(weekStartOf(month), 7 * week))
    .filter((sunday) => sunday < addMonths(month, 1))
    .map(sevenDaysFrom);

  function cell(day: Day) {
    if (monthStartOf(day) !== month) return <View key={day} style={styles.cell} />;
    const own = shifts.filter(({ posting }) => posting.date === day);
    const isBooked = own.some(({ status }) => status !== 'applied');
    const isSelected = day === selected;
    const ink = isSelected ? colors.onPrimary : colors.primary;
    return (
      <Tappable
        key={day}
        aria-label={dotted(
          formatDay(day, language),
          ...own.map(({ status }) => t(APPLICATION_STATUS_LABELS[status])),
        )}
        onPress={() => onSelect(day)}
        style={[
          styles.cell,
          day === today && { backgroundColor: colors.info.tint },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text bold={own.length > 0} color={isSelected ? ink : undefined}>
          {Number(day.slice(8))}
        </Text>
        <View
          style={[
            styles.dot,
            { borderColor: own.length > 0 ? ink : 'transparent' },
            isBooked && { backgroundColor: ink },
          ]}
        />
      </Tappable>
    );
  }

  return (
    <Column gap="none" style={[styles.grid, { backgroundColor: colors.card }]}>
      <Row gap="none" aria-hidden>
        {sevenDaysFrom(weekStartOf(month)).map((day) => (
          <Text key={day} size="small" quiet center fill>
            {formatWeekday(day, language)}
          </Text>
        ))}
      </Row>
      {weeks.map((days) => (
        <Row key={days[0]} gap="none">
          {days.map(cell)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: radius.card, padding: space.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, borderWidth: 1.5 },
});
