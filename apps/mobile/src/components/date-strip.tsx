import { addDays, type Day, dayOf } from '@single-shift/rules';
import { formatDay, formatWeekday } from '@single-shift/words';
import { StyleSheet } from 'react-native';
import { useNow } from '../data/clock';
import { useLanguage } from '../i18n/language';
import { Strip } from '../ui/chip';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { radius, space, useTheme } from '../ui/theme';

const DAYS_SHOWN = 35;
const TODAY = { ja: '今日', en: 'Today' };

interface Props {
  label: string;
  from: Day | undefined;
  to: Day | undefined;
  onPress: (day: Day) => void;
  daysBack?: number;
}

export function DateStrip({ label, from, to, onPress, daysBack = 0 }: Props) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const today = dayOf(useNow());
  return (
    <Strip label={label}>
      {Array.from({ length: DAYS_SHOWN }, (_, offset) => addDays(today, offset - daysBack)).map(
        (day) => {
          const isSelected = from !== undefined && to !== undefined && day >= from && day <= to;
          const ink = isSelected ? colors.onPrimary : colors.text;
          const [month, date] = day.slice(5).split('-').map(Number);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-label={formatDay(day, language)}
              aria-checked={isSelected}
              onPress={() => onPress(day)}
              style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.card }]}
            >
              <Text size="small" color={ink}>
                {day === today ? t(TODAY) : formatWeekday(day, language)}
              </Text>
              <Text size="large" bold color={ink}>
                {date === 1 ? t({ ja: `${month}/1`, en: `1/${month}` }) : date}
              </Text>
            </Tappable>
          );
        },
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 52, alignItems: 'center', padding: space.sm, borderRadius: radius.control },
});
