import { addMonths, dayOf, monthStartOf } from '@single-shift/rules';
import { formatDay, formatYearAndMonth } from '@single-shift/words';
import { useState } from 'react';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useMonthOfShifts } from '../../data/calendar';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { ChevronLeftIcon, ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { ApplicationCard } from './application-card';
import { FeedCard } from './feed-card';
import { MonthGrid } from './month-grid';

export const CALENDAR = { ja: 'カレンダー', en: 'Calendar' };

const TEXT = {
  previous: { ja: '前の月', en: 'Previous month' },
  next: { ja: '次の月', en: 'Next month' },
  key: { ja: '● 確定　○ 応募中', en: '● Confirmed   ○ Applied' },
  free: { ja: 'この日のシフトはありません。', en: 'No shift on this day.' },
};

export function CalendarScreen() {
  const { t, language } = useLanguage();
  const [day, setDay] = useState(dayOf(useNow()));
  const month = monthStartOf(day);
  const query = useMonthOfShifts(month);
  const onDay = (query.data ?? []).filter(({ posting }) => posting.date === day);
  return (
    <Screen title={t(CALENDAR)} source={query}>
      <Row spread>
        <IconButton
          icon={ChevronLeftIcon}
          label={t(TEXT.previous)}
          onPress={() => setDay(addMonths(month, -1))}
        />
        <Heading>{formatYearAndMonth(month, language)}</Heading>
        <IconButton
          icon={ChevronRightIcon}
          label={t(TEXT.next)}
          onPress={() => setDay(addMonths(month, 1))}
        />
      </Row>
      <MonthGrid month={month} shifts={query.data ?? []} selected={day} onSelect={setDay} />
      <Text size="small" quiet center aria-hidden>
        {t(TEXT.key)}
      </Text>
      <Heading size="body">{formatDay(day, language)}</Heading>
      <QueryView query={query}>
        {() =>
          onDay.length === 0 ? (
            <Text quiet center>
              {t(TEXT.free)}
            </Text>
          ) : (
            onDay.map((application) => (
              <ApplicationCard key={application.id} application={application} />
            ))
          )
        }
      </QueryView>
      <FeedCard />
    </Screen>
  );
}
