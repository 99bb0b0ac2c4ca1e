import type { Day } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { memo, useState } from 'react';
import { DateStrip, DAYS_SHOWN } from '../../components/date-strip';
import { changeFilters, useLocalState } from '../../data/local-state';
import { type Search, useDayCounts } from '../../data/postings';
import { useLanguage } from '../../i18n/language';

/** More than the widest screen shows before the strip is scrolled. */
const DAYS_IN_SIGHT = 10;

function toggleDay(day: Day): void {
  const { dateFrom, dateTo } = useLocalState.getState().filters;
  const only = dateFrom === day && dateTo === day ? undefined : day;
  changeFilters({ dateFrom: only, dateTo: only });
}

export const SearchDays = memo(function SearchDays({
  search: { dateFrom, dateTo, ...rest },
}: {
  search: Search;
}) {
  const { language } = useLanguage();
  const [daysCounted, setDaysCounted] = useState(DAYS_IN_SIGHT);
  return (
    <DateStrip
      label={fieldName('date', language)}
      from={dateFrom}
      to={dateTo}
      counts={useDayCounts(rest, daysCounted)}
      onPress={toggleDay}
      onScroll={() => setDaysCounted(DAYS_SHOWN)}
    />
  );
});
