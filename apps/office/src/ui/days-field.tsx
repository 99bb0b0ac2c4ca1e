// oxlint-disable-next-line import/no-unassigned-import -- a locale registers itself
import 'dayjs/locale/ja';
import { Center, Input, Text } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import type { Day } from '@single-shift/rules';
import { dotted, formatDay, formatFullDay, formatYearAndMonth } from '@single-shift/words';
import { useController } from 'react-hook-form';
import { useLanguage } from '../i18n/language.ts';

const TEXT = {
  earlier: { ja: '前の月', en: 'Previous month' },
  later: { ja: '次の月', en: 'Next month' },
};

/** A calendar on which any number of days are picked. */
export function DaysField({
  name,
  earliest,
  opensAt,
}: {
  name: string;
  earliest: Day;
  opensAt: Day;
}) {
  const { t, language } = useLanguage();
  const { field, fieldState } = useController<Record<string, Day[]>>({ name });
  const days = [field.value].flat();
  return (
    <Input.Wrapper error={fieldState.error?.message}>
      <Center>
        <DatePicker
          type="multiple"
          size="md"
          maxLevel="month"
          locale={language}
          weekendDays={[]}
          hideOutsideDates
          minDate={earliest}
          defaultDate={opensAt}
          monthLabelFormat={(month) => formatYearAndMonth(month, language)}
          getDayAriaLabel={(day) => formatFullDay(day, language)}
          ariaLabels={{ previousMonth: t(TEXT.earlier), nextMonth: t(TEXT.later) }}
          value={days}
          onChange={field.onChange}
        />
      </Center>
      <Text size="sm" fw={700} mih={22} aria-live="polite">
        {dotted(...days.toSorted().map((day) => formatDay(day, language)))}
      </Text>
    </Input.Wrapper>
  );
}
