import { Group, Text } from '@mantine/core';
import { addDays, type Day, dayOf, weekStartOf } from '@single-shift/rules';
import { formatDay, formatYearAndMonth } from '@single-shift/words';
import { useSearch } from '@tanstack/react-router';
import { ChevronLeftIcon, ChevronRightIcon } from 'lucide-react';
import { useNow } from '../../data/clock.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { SMALL } from '../../ui/form-dialog.tsx';
import { ButtonLink } from '../../ui/links.tsx';
import { Page } from '../../ui/page.tsx';
import { ListActions } from './list-actions.tsx';
import { FillLegend, WeekDay } from './week-day.tsx';
import classes from './week.module.css';

const TEXT = {
  earlier: { ja: '前の週', en: 'Previous week' },
  now: { ja: '今週', en: 'This week' },
  later: { ja: '次の週', en: 'Next week' },
};

/** Unlike the legal week, this one keeps a weekend together. */
const mondayOf = (day: Day): Day => addDays(weekStartOf(addDays(day, -1)), 1);

const linkTo = (date?: Day) => ({ ...SMALL, to: '/postings/week', search: { date } }) as const;

export function WeekPage() {
  const { t, language } = useLanguage();
  const today = dayOf(useNow());
  const monday = mondayOf(useSearch({ from: '/postings/week' }).date ?? today);
  const days = Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
  return (
    <Page title={t(PAGES.postings)} actions={<ListActions showing="week" />}>
      <Group justify="space-between">
        <Group gap="xs">
          <ButtonLink {...linkTo(addDays(monday, -7))} aria-label={t(TEXT.earlier)}>
            <ChevronLeftIcon size={16} />
          </ButtonLink>
          <ButtonLink {...linkTo()}>{t(TEXT.now)}</ButtonLink>
          <ButtonLink {...linkTo(addDays(monday, 7))} aria-label={t(TEXT.later)}>
            <ChevronRightIcon size={16} />
          </ButtonLink>
          <Text fw={700}>{formatYearAndMonth(monday, language)}</Text>
        </Group>
        <FillLegend />
      </Group>
      <div className={classes.week}>
        {days.map((day) => (
          <WeekDay key={day} day={day} title={formatDay(day, language)} isToday={day === today} />
        ))}
      </div>
    </Page>
  );
}
