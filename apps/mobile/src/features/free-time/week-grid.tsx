import { dayOf, type FreeTime, sevenDaysFrom, weekStartOf } from '@single-shift/rules';
import { dotted, formatWeekday } from '@single-shift/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data/clock';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { TARGET, useTheme } from '../../ui/theme';
import { GridCell } from './grid-cell';
import { HourGrid } from './hour-grid';
import { formatRuns, fromRows, markOf, PARTS_OF_DAY, toRows, withHours } from './hours';

const TEXT = {
  day: (day: string) => ({ ja: `${day}曜日`, en: day }),
  byHour: (day: string) => ({ ja: `${day}を1時間ずつ選ぶ`, en: `${day}, hour by hour` }),
  everyDay: { ja: '毎日', en: 'Every day' },
};

interface DayProps {
  weekday: string;
  hours: number[];
  onChange: (hours: number[]) => void;
}

function DayRow({ weekday, hours, onChange }: DayProps) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const day = t(TEXT.day(weekday));
  const close = () => setIsOpen(false);
  return (
    <Row gap="xs">
      <Tappable aria-label={t(TEXT.byHour(day))} onPress={() => setIsOpen(true)} style={styles.day}>
        <Text bold color={colors.primary}>
          {weekday}
        </Text>
      </Tappable>
      {PARTS_OF_DAY.map((part) => {
        const mark = markOf(hours, part.hours);
        const some =
          mark === 'mixed' ? formatRuns(hours.filter((hour) => part.hours.includes(hour))) : '';
        return (
          <GridCell
            key={part.name.en}
            name={dotted(day, t(part.name), some)}
            label={some}
            mark={mark}
            onChange={(isFree) => onChange(withHours(hours, part.hours, isFree))}
          />
        );
      })}
      {isOpen && (
        <Sheet
          title={t(TEXT.byHour(day))}
          onClose={close}
          footer={<Button label={t(COMMON.done)} onPress={close} />}
        >
          <HourGrid hours={hours} onChange={onChange} />
        </Sheet>
      )}
    </Row>
  );
}

interface Props {
  weeklyHours: FreeTime['weeklyHours'];
  onChange: (weeklyHours: FreeTime['weeklyHours']) => void;
}

/** A row for each weekday and a column for each part of the day. A column's head marks all of it. */
export function WeekGrid({ weeklyHours, onChange }: Props) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const week = sevenDaysFrom(weekStartOf(dayOf(useNow())));
  const rows = toRows(weeklyHours);
  const changeRows = (change: (row: number[], weekday: number) => number[]) =>
    onChange(fromRows(rows.map(change)));
  return (
    <Column gap="xs">
      <Row gap="xs">
        <View style={styles.day} />
        {PARTS_OF_DAY.map(({ name, hours }) => {
          const isMarked = rows.every((row) => markOf(row, hours) === true);
          return (
            <Tappable
              key={name.en}
              role="checkbox"
              aria-label={dotted(t(TEXT.everyDay), t(name), formatRuns(hours))}
              aria-checked={isMarked}
              onPress={() => changeRows((row) => withHours(row, hours, !isMarked))}
              style={styles.part}
            >
              <Text size="small" bold center color={colors.primary}>
                {t(name)}
              </Text>
              <Text size="small" quiet center>
                {formatRuns(hours)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      {week.map((day, weekday) => (
        <DayRow
          key={day}
          weekday={formatWeekday(day, language)}
          hours={rows[weekday] ?? []}
          onChange={(hours) => changeRows((row, each) => (each === weekday ? hours : row))}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { width: TARGET, justifyContent: 'center' },
  part: { flex: 1, justifyContent: 'center' },
});
