import { type Day, dayOf, LIMIT_REACH_DAYS } from '@single-shift/rules';
import { fieldName, formatDay, formatDuration, formatFullDay } from '@single-shift/words';
import { useState } from 'react';
import { DateStrip } from '../../components/date-strip';
import { HourMeters } from '../../components/hour-meters';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useNow } from '../../data/clock';
import { useMe } from '../../data/me';
import { useSchedule } from '../../data/schedule';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Detail, LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { OtherJobSheet } from './other-job-sheet';

const TEXT = {
  otherJobs: { ja: 'ほかの仕事', en: 'Other jobs' },
  why: {
    ja: '法律の上限は、すべての仕事の合計です。ほかで働く時間を入れておくと、上限を超えるシフトを避けられます。',
    en: 'The law adds up all your jobs. Tell us the hours that you work at other places, and no shift here will take you over the limit.',
  },
  declare: (day: string) => ({ ja: `${day}のほかの仕事を入力`, en: `Enter other jobs for ${day}` }),
  past: {
    ja: `過去${LIMIT_REACH_DAYS}日分も入力する`,
    en: `Enter the last ${LIMIT_REACH_DAYS} days too`,
  },
  holiday: { ja: '学校の長期休暇', en: 'School holiday' },
};

export function HoursScreen() {
  const { t, language } = useLanguage();
  const today = dayOf(useNow());
  const [query, me] = [useSchedule(), useMe().data];
  const [day, setDay] = useState(today);
  const [editedDay, setEditedDay] = useState<Day>();
  const [showsPast, setShowsPast] = useState(false);
  const otherJobs = query.data?.otherJobs ?? [];
  const footer = query.data && (
    <WriteButton
      label={t(TEXT.declare(formatDay(day, language)))}
      onPress={() => setEditedDay(day)}
    />
  );
  return (
    <Screen title={t(COMMON.hours)} source={query} footer={footer}>
      <DateStrip
        label={t(COMMON.hours)}
        daysBack={showsPast ? LIMIT_REACH_DAYS : 0}
        from={day}
        to={day}
        onPress={setDay}
      />
      <HourMeters day={day} />
      <QueryView query={query}>
        {({ schoolHolidays }) => (
          <Card>
            {me?.hasProfile && (
              <Detail
                label={fieldName('cardExpiresOn', language)}
                value={me.cardExpiresOn && formatFullDay(me.cardExpiresOn, language)}
              />
            )}
            <Detail
              label={t(TEXT.holiday)}
              value={schoolHolidays
                .map(
                  ({ firstDay, lastDay }) =>
                    `${formatDay(firstDay, language)} – ${formatDay(lastDay, language)}`,
                )
                .join('\n')}
            />
            <Detail label={t(TEXT.otherJobs)} value={t(TEXT.why)} />
            {otherJobs.map(({ date, paidMinutes }) => (
              <LinkRow
                key={date}
                label={formatDay(date, language)}
                onPress={() => setEditedDay(date)}
              >
                <Text bold>{formatDuration(paidMinutes, language)}</Text>
              </LinkRow>
            ))}
            {!showsPast && (
              <Button kind="link" label={t(TEXT.past)} onPress={() => setShowsPast(true)} />
            )}
          </Card>
        )}
      </QueryView>
      {editedDay && (
        <OtherJobSheet
          day={editedDay}
          minutes={otherJobs.find(({ date }) => date === editedDay)?.paidMinutes ?? 0}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </Screen>
  );
}
